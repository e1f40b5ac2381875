import {family} from "../test/support/records";
import {expect, fillDate, launch, openTab, tap, test, type} from "./support/app";
import {watchNotifications} from "./support/shownNotifications";

const HOUR_MS = 3600000;
const DAY_MS = 24 * HOUR_MS;

async function openReminders(page) {
  await openTab(page, "Settings");
  await tap(page, /^Reminders/);
}

test("a new user has a week's notice and a follow-up within ten taps", async ({page}) => {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, {capture: true});
  });
  await launch(page, {fresh: true});
  await tap(page, "Continue");
  await tap(page, "7 days before", "checkbox");
  await tap(page, "Again at 19:00 if not wished", "switch");
  await tap(page, "Allow notifications");
  await tap(page, "Add a person");
  await type(page, "Name", "Eva");
  await fillDate(page, "Birthday", {day: 13, month: "March"});
  await tap(page, "Save");
  // Typing here needs no tap, while a hand may need one for each of the two fields.
  expect((await page.evaluate(() => window.taps)) + 2).toBeLessThanOrEqual(10);
  await openReminders(page);
  for (const time of ["Sat 6 March, 09:00", "Sat 13 March, 09:00", "Sat 13 March, 19:00"])
    await expect(page.getByText(time, {exact: true})).toBeVisible();
});

test("a follow-up comes for the one of two people who was not wished", async ({page}) => {
  const shown = await watchNotifications(page);
  await launch(page, {data: family({Eva: "03-05", Olga: "03-05"})});
  await openReminders(page);
  await tap(page, /^Birthday/);
  await tap(page, "Again at 19:00 if not wished", "switch");
  await tap(page, "Save");
  await expect(page.getByText("Fri 5 March, 19:00")).toBeVisible();

  await page.clock.fastForward(HOUR_MS);
  await expect.poll(shown).toEqual([expect.stringContaining("Eva, Olga")]);
  await page.evaluate(() => window.shown[0].dispatchEvent(new Event("click")));
  await expect(page.getByRole("heading", {name: /Friday,? 5\sMarch/})).toBeVisible();
  await tap(page, "Wished: Eva", "checkbox");

  await page.clock.fastForward(9 * HOUR_MS);
  expect(await shown()).toHaveLength(1);
  await page.clock.fastForward(HOUR_MS);
  await expect.poll(shown).toHaveLength(2);
  const [, followUp] = await shown();
  expect(followUp).toContain("Olga");
  expect(followUp).not.toContain("Eva");
});

test("a muted group is in the weekly overview and nowhere else", async ({page}) => {
  const shown = await watchNotifications(page);
  const data = {
    ...family({Karel: "03-09", Olga: "03-11", Eva: "03-12"}),
    groups: [{id: "office", name: "Office", color: "blue"}],
  };
  await launch(page, {tier: "pro", data});
  await openReminders(page);
  await tap(page, /^Weekly overview/);
  await tap(page, /^Send it every week/, "switch");
  await tap(page, "Save");
  await tap(page, /^Give a group a rule/);
  await tap(page, /^Office/);
  await tap(page, "Choose its people");
  await tap(page, /Karel/, "checkbox");
  await tap(page, /Olga/, "checkbox");
  await tap(page, "Save");
  await tap(page, /^Group reminders/);
  await tap(page, "Not at all", "radio");
  await tap(page, "Save");
  await expect(page.getByRole("button", {name: "Group reminders Off"})).toBeVisible();

  // From Friday to the Saturday after, a day at a time.
  for (let day = 0; day < 8; day++) {
    await page.clock.fastForward(DAY_MS);
    await page.clock.runFor(2000);
  }
  const [overview, ...others] = await shown();
  for (const line of [/Tue.*Karel/, /Thu.*Olga/, /Fri.*Eva/]) expect(overview).toMatch(line);
  expect(others).toEqual([expect.stringMatching(/^Eva has a birthday today/)]);

  await page.evaluate(() => window.shown[0].dispatchEvent(new Event("click")));
  for (const name of ["Karel", "Olga", "Eva"])
    await expect(
      page.getByRole("button", {name: new RegExp(`^${name} Birthday`)}).last(),
    ).toBeVisible();
});
