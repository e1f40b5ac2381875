import {sampleData} from "../test/support/sampleData";
import {
  expect,
  expectAccessible,
  fillDate,
  launch,
  openTab,
  screenshot,
  tap,
  test,
  type,
} from "./support/app";

for (const colorScheme of ["light", "dark"]) {
  test(`from onboarding to a person and their events, ${colorScheme}`, async ({page}) => {
    const check = async (name) => {
      await screenshot(page, `${name}-${colorScheme}`);
      await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    await launch(page, {fresh: true});
    await check("onboarding");
    await tap(page, /^Language/);
    await check("choice-sheet");
    await tap(page, "English (UK)", "radio");
    await tap(page, "Continue");
    await check("permission");
    await tap(page, "Allow notifications");
    await check("empty");
    await tap(page, "Load a sample family");
    await check("upcoming");

    await tap(page, "Add person");
    await type(page, "Name", "Olga Bílá");
    await fillDate(page, "Birthday", {day: 10, month: "March", year: 1990});
    await check("person-edit");
    await tap(page, "Back");
    await check("discard");
    await tap(page, "Cancel");
    await tap(page, "Save");
    await tap(page, /Olga Bílá/);
    await expect(page.getByText("36 years old · 10 March 1990")).toBeVisible();
    await check("person");
    await tap(page, /^Birthday/);
    await check("event-edit");
    await tap(page, /Its own reminder/, "switch");
    await check("rule-sheet");
    await tap(page, "Close");
    await tap(page, "Back");
    await tap(page, "Back");

    await tap(page, "People");
    await page.getByRole("button", {name: /Olga/}).click({delay: 800});
    await expect(page.getByText("Selected: 1")).toBeVisible();
    await check("people");
    await tap(page, "Back");
    await openTab(page, "Settings");
    await check("settings");
  });
}

test("a long list keeps its place and its few rows while another screen covers it", async ({
  page,
}) => {
  await launch(page, {tier: "pro", data: sampleData(1000)});
  const rows = page.locator("button", {hasText: " · "});
  await rows.first().hover();
  await page.mouse.wheel(0, 3000);
  await page.waitForTimeout(500);
  const middle = () =>
    page.evaluate(() => document.elementFromPoint(150, 400).closest("button").textContent);
  const before = await middle();
  await page.mouse.click(150, 400);
  await expect(page.getByRole("heading", {name: "Person"})).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
  await tap(page, "Back");
  await expect.poll(middle).toBe(before);
});

test("two tabs of one browser keep each other's changes", async ({page, context}) => {
  await launch(page, {now: null, data: sampleData(2)});
  const other = await context.newPage();
  await other.goto("/");
  for (const [tab, name] of [
    [page, "Olga Bílá"],
    [other, "Petr Černý"],
  ]) {
    await tap(tab, "Add person");
    await type(tab, "Name", name);
    await fillDate(tab, "Birthday", {day: 10, month: "March"});
    await tap(tab, "Save");
    for (const each of [page, other]) await expect(each.getByText(name)).toBeVisible();
  }
  await page.reload();
  await expect(page.getByText(/Olga Bílá|Petr Černý/)).toHaveCount(2);
});
