import {sampleData, sampleWishLogs} from "../test/support/sampleData";
import {
  expect,
  expectAccessible,
  expectTidy,
  launch,
  openTab,
  screenshot,
  tap,
  test,
} from "./support/app";

for (const people of [0, 1, 25, 2000]) {
  test(`Stats with ${people} people is tidy at both widths, light and dark`, async ({page}) => {
    const data = sampleData(people, 11);
    const lately = data.events.filter(({month, day}) => month < 3 || (month === 3 && day < 5));
    await launch(page, {tier: "pro", data: {...data, wishLogs: sampleWishLogs(lately, [2027])}});
    await openTab(page, "Stats");
    await expect(
      page.getByText(people === 0 ? "No figures yet" : "Commonest star sign"),
    ).toBeVisible();
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({colorScheme});
      for (const width of [320, 390]) {
        await page.setViewportSize({width, height: people === 0 ? 700 : 3100});
        await screenshot(page, `stats-${people}-${width}-${colorScheme}`);
        await expectTidy(page);
      }
      await expectAccessible(page);
    }
  });
}

test("Free sees what the full stats are, and a count opens its list", async ({page}) => {
  await launch(page, {data: sampleData(25, 11)});
  await openTab(page, "Stats");
  await page.getByRole("button", {name: "Unlock full stats"}).scrollIntoViewIfNeeded();
  await screenshot(page, "stats-free");
  await tap(page, /^Within 30 days/);
  await expect(page.getByRole("heading", {name: "Within 30 days"})).toBeVisible();
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({colorScheme});
    await expectAccessible(page);
  }
});
