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
    await tap(page, /^Next reminder/);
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

// Name, birthday, and the name day that the Czech calendar gives.
const FAMILY = [
  ["Jana Nováková", "1962-01-01", "05-24"],
  ["Karel Novák", "1960-02-02", "11-04"],
  ["Honza", "1988-03-03", "06-24"],
  ["Verunka", "1990-04-14", "02-07"],
  ["teta Zdena", "1955-05-25", "06-23"],
  ["Jiří Dvořák", "1971-06-30", "04-24"],
  ["Maruška", "1937-07-07", "09-12"],
  ["Pepa", "1935-08-18", "03-19"],
  ["Kuba", "2015-09-09", "07-25"],
  ["Anička", "2018-10-20", "07-26"],
  ["Láďa", "1966-11-11", "06-27"],
  ["Eva Malá", "1992-02-29", "12-24"],
  ["tomas", "1985-12-31", "03-07"],
  ["Lucka", "1994-01-15", "12-13"],
  ["Vašek", "1958-03-10", "09-28"],
  ["Katka", "1983-04-01", "11-25"],
  ["Ondra", "2001-05-05", "11-30"],
  ["Bára", "2004-06-16", "12-04"],
  ["Franta", "1949-07-27", "10-04"],
  ["Ludmila Veselá", "1944-08-08", "09-16"],
];

test("a family of 20 takes four taps a person, and every name day is there", async ({page}) => {
  test.slow();
  await launch(page, {data: {settings: {country: "CZ"}}});
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  const textbox = (name) => page.getByRole("textbox", {name, exact: true});

  for (const [at, [name, born]] of FAMILY.entries()) {
    const [year, , day] = born.split("-").map(Number);
    const month = new Date(born).toLocaleString("en-GB", {month: "long", timeZone: "UTC"});
    const opener = at === 0 ? "Add person" : "Add another";
    await page.getByRole("button", {name: opener, exact: true}).first().click();
    await expect(textbox("Name")).toBeFocused();
    await page.keyboard.type(name);
    await textbox("Birthday: Day").click();
    await page.keyboard.type(`${day}`);
    await tap(page, month, "radio");
    await expect(textbox("Birthday: Year")).toBeFocused();
    await expect(page.getByRole("radio", {name: month, exact: true})).toBeHidden();
    await page.keyboard.type(`${year}`);
    await tap(page, "Save");
    await expect(page.getByRole("status")).toContainText("First reminder");
  }

  expect(await page.evaluate(() => window.taps)).toBe(4 * FAMILY.length);
  const stored = (list) =>
    page.evaluate(
      (prefix) =>
        JSON.parse(localStorage.getItem("records/index"))
          .pages.filter((key) => key.startsWith(prefix))
          .flatMap((key) => JSON.parse(localStorage.getItem(key))),
      `records/page/${list}/`,
    );
  const events = await stored("events");
  const dateOf = (person, kind) => {
    const {year, month, day} = events.find((e) => e.personId === person.id && e.type === kind);
    return [year, month, day].flatMap((part) => (part ? `${part}`.padStart(2, "0") : [])).join("-");
  };
  expect(
    (await stored("people")).map((person) => [
      person.name,
      dateOf(person, "birthday"),
      dateOf(person, "nameday"),
    ]),
  ).toEqual(FAMILY);
});

for (const width of [320, 390]) {
  test(`at ${width} wide Person has equal tiles, and Delete far from Edit`, async ({page}) => {
    await page.setViewportSize({width, height: 844});
    const people = [{id: "eva", name: "Eva Malá", phone: "601000111"}];
    await launch(page, {tier: "pro", data: {people}});
    await tap(page, "People");
    await tap(page, /Eva Malá/);
    const boxOf = (name) => page.getByRole("button", {name, exact: true}).boundingBox();
    const tiles = await Promise.all(["Call", "SMS", "WhatsApp", "Copy number"].map(boxOf));
    for (const tile of tiles) expect(tile.width).toBeCloseTo(tiles[0].width, 0);
    expect((await boxOf("Delete person")).y).toBeGreaterThan(tiles.at(-1).y);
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
  await expect(page.getByRole("button", {name: "Edit person"})).toBeVisible();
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
