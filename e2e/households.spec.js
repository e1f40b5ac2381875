// Three households use the app from a fresh install, each in its own language and look.
import {utils, write} from "xlsx";
import cs from "../src/shared/i18n/locales/cs";
import el from "../src/shared/i18n/locales/el";
import {sampleData} from "../test/support/sampleData";
import {expect, expectTidy, launch, openTab, screenshot, tap, test, type} from "./support/app";

function checker(page, household) {
  return async (step) => {
    await screenshot(page, `${household}-${step}`);
    await expectTidy(page);
  };
}

/** Settings' row, whose name goes on with the rule. */
const remindersRow = (words) => new RegExp(`^${words.settings.rows.Reminders}.*9:00`);

async function onboard(page, words) {
  await tap(page, words.onboarding.next);
  await tap(page, words.onboarding.allow);
}

test.describe("a Czech family of 24 on Free, with 200% text", () => {
  test.use({locale: "cs-CZ"});
  const label = (part) => `${cs.types.birthday}: ${cs.dateField.parts[part]}`;

  async function addJiri(page) {
    await type(page, cs.person.name, "Jiří Dvořák");
    await page.getByRole("textbox", {name: label("day")}).click();
    await page.keyboard.type("10");
    await page.getByRole("group", {name: cs.types.birthday}).getByRole("button").click();
    await tap(page, "březen", "radio");
    await page.getByRole("textbox", {name: label("year")}).click();
    await page.keyboard.type("1990");
    await tap(page, "Jiří · 24. dubna", "radio");
  }

  test("the first reminder is set within ten taps", async ({page}) => {
    const check = checker(page, "czech");
    await launch(page, {fresh: true, textScale: 2});
    await page.evaluate(() =>
      addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true),
    );
    await check("welcome");
    await onboard(page, cs);
    await tap(page, cs.upcoming.addFirst);
    await addJiri(page);
    await check("form");
    await tap(page, cs.common.save);
    expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(10);

    await openTab(page, "Settings");
    await check("settings");
    await tap(page, remindersRow(cs));
    await expect(page.getByText("Jiří Dvořák slaví 37. narozeniny dnes, 10. března")).toBeVisible();
    await expect(page.getByText("Jiří Dvořák má svátek dnes, 24. dubna")).toBeVisible();
    await check("reminders");
    await tap(page, /^Narozeniny\s*09/);
    await check("rule");
  });

  test("the 25th person fits and the 26th meets the Paywall", async ({page}) => {
    const check = checker(page, "czech");
    const {people, events} = sampleData(24, 5);
    const free = events.filter(({type}) => ["birthday", "nameday"].includes(type));
    await launch(page, {
      textScale: 2,
      data: {people, events: free, settings: {locale: "cs", country: "CZ"}},
    });
    await page.getByRole("button", {name: cs.person.add, exact: true}).first().click();
    await addJiri(page);
    await tap(page, cs.common.save);
    await check("upcoming");
    await type(page, cs.search.label, "jiri dvorak");
    await tap(page, /Jiří Dvořák.*10\. března/);
    await check("person");
    await tap(page, cs.common.back);
    for (const tab of ["Calendar", "Stats", "Upcoming"]) {
      await openTab(page, tab);
      await check(`tab-${tab}`);
    }
    await tap(page, cs.person.add);
    await expect(page.getByText("Limit ve Free je 25.")).toBeVisible();
    await check("paywall");
  });
});

test.describe("a Greek family in the dark theme", () => {
  test.use({locale: "el-GR", timezoneId: "Europe/Athens", colorScheme: "dark"});

  test("movable name days are suggested, and follow Easter into next year", async ({page}) => {
    const check = checker(page, "greek");
    await launch(page, {fresh: true});
    await onboard(page, el);
    for (const [name, date] of [
      ["Γιώργος Νικολάου", /3 Μαΐου 2027/],
      ["Αναστασία", /2 Μαΐου 2027/],
      ["Θεόδωρος", /20 Μαρτίου 2027/],
    ]) {
      await page.getByRole("button", {name: el.person.add, exact: true}).first().click();
      await type(page, el.person.name, name);
      await tap(page, date, "radio");
      await check("form");
      await tap(page, el.common.save);
    }
    await expect(page.getByText("Γιορτή · 3 Μαΐου")).toBeVisible();
    await check("upcoming");

    await page.clock.setSystemTime(new Date("2027-06-01T12:00:00+03:00"));
    await page.clock.fastForward("01:00");
    await openTab(page, "Settings");
    await tap(page, remindersRow(el));
    await expect(page.getByText("Γιώργος Νικολάου: γιορτάζει σήμερα, 23 Απριλίου")).toBeVisible();
    await check("reminders");
  });
});

test("an office of 400 buys Pro and imports its spreadsheet", async ({page}) => {
  const check = checker(page, "office");
  const {people, events} = sampleData(400, 9);
  const rows = people.map(({name}, at) => {
    const {day, month, year = 1990} = events[at * 2];
    return [name, ["Sales", "Support", "Finance"][at % 3], `${day}/${month}/${year}`];
  });
  const book = utils.book_new(
    utils.aoa_to_sheet([["Staff birthdays"], [], ["Name", "Group", "Date of birth"], ...rows]),
  );

  await launch(page, {fresh: true});
  await tap(page, "Continue");
  await tap(page, "Allow notifications");
  await tap(page, "Import from contacts or a file");
  await tap(page, "Subscribe");
  await expect(page.getByText("Pro is active")).toBeVisible();
  await tap(page, "Import from contacts or a file");
  const chooser = page.waitForEvent("filechooser");
  await tap(page, /^From a file/);
  await (
    await chooser
  ).setFiles({
    name: "staff.xlsx",
    mimeType: "application/zip",
    buffer: write(book, {type: "buffer"}),
  });
  await expect(page.getByText("To add: 400").first()).toBeVisible();
  await check("preview");
  await tap(page, "Import");
  await expect(page.getByText("Added: 400").first()).toBeVisible();

  await page.reload();
  await check("upcoming");
  await openTab(page, "Stats");
  await expect(page.getByText("from 400 people with a birth year")).toBeVisible();
  await tap(page, "Group: Everyone");
  await tap(page, "Sales", "radio");
  await expect(page.getByText("from 134 people with a birth year")).toBeVisible();
  await check("stats");
  await openTab(page, "Upcoming");
  await tap(page, "Reminders");
  await expect(page.getByText(/^Covered until \d+ (May|June|July) 2027/)).toBeVisible();
  await tap(page, "Show 30 more");
  await tap(page, "Show 30 more");
  await expect(page.getByText(/^Please open the app/)).toHaveCount(1);
  await check("reminders");
});
