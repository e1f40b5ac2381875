import {
  expect,
  expectAccessible,
  expectTidy,
  fillDate,
  launch,
  openTab,
  screenshot,
  tap,
  test,
  type,
} from "./support/app";
import {watchNotifications} from "./support/shownNotifications";

const DAY_MS = 86400000;

test("a birthday typed in is reminded of 7 days ahead and on the day, after a reload", async ({
  page,
}) => {
  const shown = () => page.evaluate(() => window.shown.map(({title}) => title));
  await watchNotifications(page);
  await launch(page, {fresh: true});
  await tap(page, "Continue");
  await tap(page, "Allow notifications");
  await tap(page, "Add a person");
  await type(page, "Name", "Eva");
  await fillDate(page, "Birthday", {day: 13, month: "March", year: 1990});
  await tap(page, "Save");
  await openTab(page, "Settings");
  await tap(page, /^Reminders/);
  await tap(page, /^Birthday/);
  await page.getByLabel("Time", {exact: true}).fill("09:00");
  await tap(page, "7 days before", "checkbox");
  await screenshot(page, "rule");
  await tap(page, "Save");
  await expect(page.getByText("Eva turns 37 in 7 days, Saturday 13 March")).toHaveCount(1);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({colorScheme});
    await screenshot(page, `reminders-${colorScheme}`);
    await expectAccessible(page);
    await expectTidy(page);
  }

  await page.reload();
  await expect(page.getByText("in 8 days, turns 37")).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  expect(await shown()).toEqual([]);
  await page.clock.fastForward("01:00:00");
  await expect.poll(shown).toEqual(["Eva turns 37 in 7 days, Saturday 13 March"]);
  await page.clock.fastForward(7 * DAY_MS);
  await expect
    .poll(shown)
    .toEqual(["Eva turns 37 in 7 days, Saturday 13 March", "Eva turns 37 today, 13 March"]);

  await page.evaluate(() => window.shown[1].dispatchEvent(new Event("click")));
  await expect(page.getByText("37 years old · 13 March 1990")).toBeVisible();
});

test("the banner for refused notifications clears once they are allowed", async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await launch(page);
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await screenshot(page, "permission-banner");
  await expectAccessible(page);
  await context.grantPermissions(["notifications"]);
  await expect(page.getByText("Notifications are off")).toBeHidden();
});
