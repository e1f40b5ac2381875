import {family} from "../test/support/records";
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
  type,
} from "./support/app";

function withWishes(people) {
  const data = sampleData(people, 11);
  const lately = data.events.filter(({month, day}) => month < 3 || (month === 3 && day < 5));
  return {...data, wishLogs: sampleWishLogs(lately, [2027])};
}

const heading = (page, name) => page.getByRole("heading", {name, exact: true});

for (const people of [3, 25, 400]) {
  test(`with ${people} people the three core figures come first, and all is tidy`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 390, height: 844});
    await launch(page, {tier: "pro", data: withWishes(people)});
    await openTab(page, "Stats");
    for (const part of [
      heading(page, "Nearest events"),
      page.getByRole("button", {name: /^Within 30 days/}),
      heading(page, "Split by type"),
      page.getByRole("img", {name: /^\d+ events\. Birthday/}),
      heading(page, "Average age"),
      page.getByRole("button", {name: /^Aged/}).last(),
    ]) {
      await expect(part).toBeInViewport({ratio: 0.99});
    }
    await expect(heading(page, "By month")).toHaveCount(0);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({colorScheme});
      await screenshot(page, `stats-${people}-${colorScheme}`);
    }

    const last = heading(page, "Round birthdays and anniversaries");
    await page.mouse.move(195, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 700);
      await expect(last).toBeInViewport({timeout: 300});
    }).toPass();
    for (const [width, colorScheme] of [
      [320, "dark"],
      [390, "light"],
    ]) {
      await page.emulateMedia({colorScheme});
      await page.setViewportSize({width, height: 2900});
      await screenshot(page, `stats-${people}-${width}-whole`);
      await expectTidy(page);
      await expectAccessible(page);
    }
  });
}

test("Greek at 200% text on a narrow phone is tidy, with the details open too", async ({page}) => {
  await page.setViewportSize({width: 320, height: 7000});
  await launch(page, {
    tier: "pro",
    textScale: 2,
    data: {...withWishes(25), settings: {locale: "el"}},
  });
  await openTab(page, "Stats");
  await expect(page.getByRole("heading")).toHaveCount(10);
  await screenshot(page, "stats-large-text");
  await expectTidy(page);
  for (let card = 0; card < 2; card++)
    await page.getByRole("button", {expanded: false}).first().click();
  await screenshot(page, "stats-large-text-details");
  await expectTidy(page);
});

test("Free leads with nearest events and the streak, and a count opens its list", async ({
  page,
}) => {
  await launch(page, {data: withWishes(25)});
  await openTab(page, "Stats");
  await expect(page.getByText("Wished on time in a row")).toBeInViewport();
  await screenshot(page, "stats-free");
  await expectAccessible(page);
  await tap(page, /^Within 30 days/);
  await expect(heading(page, "Within 30 days")).toBeVisible();
  await expectAccessible(page);
});

test("a missing birth year is filled in from the list of those left out", async ({page}) => {
  const data = family({Eva: "1997-03-05", Olga: "03-05", Jan: {nameday: "06-24"}});
  await launch(page, {tier: "pro", data});
  await openTab(page, "Stats");
  await screenshot(page, "stats-two-today");
  await tap(page, /^Left out/);
  await screenshot(page, "stats-left-out");
  await tap(page, /^Olga/);
  await type(page, "Birth year", "1977");
  await screenshot(page, "stats-birth-year");
  await tap(page, "Save");
  await tap(page, "Back");
  await expect(page.getByText("40.0")).toBeVisible();
});
