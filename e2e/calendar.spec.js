import {eventOn, family} from "../test/support/records";
import {sampleData} from "../test/support/sampleData";
import {
  expect,
  expectAccessible,
  expectTidy,
  launch,
  openTab,
  screenshot,
  tap,
  test,
  type,
} from "./support/app";

const now = "2027-05-03T08:00:00+02:00";
const {people, events} = family({
  "Eva Malá": {birthday: "1990-05-10", nameday: "12-24", anniversary: "2015-05-10"},
  "Jan Novák": {birthday: "1984-05-03", nameday: "06-24", work: "2010-05-21"},
});
const data = {
  people,
  events: [
    ...events,
    eventOn("2024-02-01", {id: "visa", type: "other", repeat: "once", title: "Visa"}),
  ],
  notableDays: ["GR.mothers-day", "CZ.fathers-day"].map((id) => ({id, enabled: true})),
  settings: {country: "GR"},
};
const LOOKS = {
  light: {colorScheme: "light", width: 390},
  dark: {colorScheme: "dark", width: 390},
  large: {colorScheme: "light", width: 320, textScale: 2},
};

for (const [look, {colorScheme, width, textScale}] of Object.entries(LOOKS)) {
  test(`name days, the calendar, notable days and About, ${look}`, async ({page}) => {
    const check = async (name) => {
      await screenshot(page, `${name}-${look}`);
      if (!textScale) await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height: 844});
    await launch(page, {now, data, textScale});
    await check("name-day-card");
    await tap(page, /^Add person: /);
    await check("name-sheet");
    await tap(page, "Γιώργος");
    await expect(page.getByText(/moves from year to year.*3\sMay\s2027/)).toBeVisible();
    await check("movable-name-day");
    await type(page, "Name", "Andrzej");
    await tap(page, "Calendar: Greece");
    await tap(page, "Poland", "radio");
    await tap(page, /^Andrzej · 6\sJanuary/, "radio");
    await check("name-day-suggestions");
    await tap(page, "Save");

    await openTab(page, "Calendar");
    const today = page.getByRole("button", {name: /^Today, Monday,? 3 May/});
    await expect(today).toBeInViewport();
    const box = await today.boundingBox();
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    await check("calendar");
    await tap(page, /10 May, 2 events/);
    await check("day-sheet");
    await tap(page, /Eva Malá.*Anniversary/);
    await expect(page.getByRole("dialog")).toBeHidden();
    await tap(page, "Back");
    await expect(today).toBeInViewport();
    await tap(page, "Year", "radio");
    await check("year");
    await tap(page, "December, 1 event");
    await expect(page.getByRole("button", {name: /24 December/})).toBeInViewport();
    await tap(page, "Past events");
    await check("past-sheet");
    await tap(page, "Close");

    await openTab(page, "Settings");
    await tap(page, "Notable days");
    await check("notable-days");
    await tap(page, "Back");
    await tap(page, "About");
    await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await check("about");
    await tap(page, /^MIT License/);
    await check("notice-sheet");
    await tap(page, "Close");
    await tap(page, "Open-source licences");
    await check("licenses");
    await tap(page, "@babel/runtime");
    await check("license-sheet");
  });
}

test("with 4,000 people the calendar opens on this month and draws only a few", async ({page}) => {
  await launch(page, {now: "2027-12-31T08:00:00+01:00", tier: "pro", data: sampleData(4000)});
  await openTab(page, "Calendar");
  const today = page.getByRole("button", {name: /^Today, Friday/});
  await expect(today).toBeInViewport();
  expect(await page.getByRole("button", {name: /\d events?, /}).count()).toBeLessThan(93);
  await screenshot(page, "calendar-full");
  await tap(page, "Year", "radio");
  await screenshot(page, "year-full");
  await tap(page, "Months", "radio");
  await tap(page, "Next year");
  await expect(page.getByRole("heading", {name: "January"})).toBeInViewport();
  await tap(page, "Today");
  await expect(today).toBeInViewport();
});

test("no week in view is blank, on opening or after scrolling, on any screen", async ({page}) => {
  await launch(page, {now});
  await openTab(page, "Calendar");
  const list = page.getByTestId("months");
  // Every point down the middle of the list lies in a month that is drawn.
  const blanks = () =>
    list.evaluate((view) => {
      const {top, bottom} = view.getBoundingClientRect();
      const months = [...view.firstChild.children].map((month) => month.getBoundingClientRect());
      const points = Array.from({length: (bottom - top) / 4}, (_, at) => top + at * 4 + 1);
      return points.filter((y) => !months.some((box) => box.top <= y && y <= box.bottom));
    });
  for (const height of [568, 1100, 844]) {
    await page.setViewportSize({width: 390, height});
    await expect.poll(blanks).toEqual([]);
  }
  for (const distance of [-30, -5000, 700, 5000]) {
    await list.evaluate((view, by) => view.scrollBy(0, by), distance);
    await expect.poll(blanks).toEqual([]);
  }
  await page.getByRole("button", {name: /31 December$/}).press("Enter");
  await expect(page.getByRole("dialog", {name: "31 December 2027"})).toBeVisible();
});

for (const locale of ["de-DE", "el"]) {
  test(`on a small screen with large text, the months keep their room in ${locale}`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 640});
    const crowd = sampleData(400);
    const stored = {...crowd, events: [...crowd.events, data.events.at(-1)], settings: {locale}};
    await launch(page, {now, tier: "pro", data: stored, textScale: 2});
    await openTab(page, "Calendar");
    await screenshot(page, `calendar-${locale}`);
    await expectTidy(page);
    expect((await page.getByTestId("months").boundingBox()).height).toBeGreaterThan(144);
    await page.getByRole("radio").last().click();
    await screenshot(page, `year-${locale}`);
    await expectTidy(page);
  });
}
