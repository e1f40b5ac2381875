import {eventOn, family} from "../test/support/records";
import {sampleData} from "../test/support/sampleData";
import {
  expect,
  expectAccessible,
  expectTidy,
  launch,
  screenshot,
  tap,
  test,
  type,
} from "./support/app";
import {watchNotifications} from "./support/shownNotifications";

// The app opens on Friday 5 March 2027.
const RELATIVES = {
  "Tomáš Malý": {birthday: "1987-03-08", nameday: "03-07"},
  "Anna Horáková": {birthday: "1958-03-11", nameday: "07-26"},
  "Klára Malá": {birthday: "2019-03-24", nameday: "08-12"},
  "Josef Horák": {birthday: "1953-04-18", nameday: "03-19"},
  "Sam (work)": "04-29",
  "Kateřina Procházková": {birthday: "1992-05-24", nameday: "11-25"},
  "Martin Veselý": {birthday: "1998-09-24", nameday: "11-11"},
};
const GRANDMA = {"Ludmila Horáková": {birthday: "1937-03-05", phone: "+420 601 000 111"}};
const settingsIn = (locale = "en-GB", theme = "light") => ({locale, theme, country: "CZ"});
const rowsOf = (page) => page.getByRole("button").filter({hasText: " · "});

test.describe("at 390 × 844", () => {
  test.use({viewport: {width: 390, height: 844}});

  for (const tier of ["free", "pro"]) {
    test(`with nothing today, eight rows are in view on ${tier}`, async ({page}) => {
      await launch(page, {tier, data: {...family(RELATIVES), settings: settingsIn()}});
      await expect(page.getByText("Today’s name day")).toBeVisible();
      await expect(page.getByText("in 6 days, turns 69", {exact: true})).toBeVisible();
      await screenshot(page, `upcoming-rows-${tier}`);
      await expect(rowsOf(page).nth(7)).toBeInViewport({ratio: 1});
    });
  }

  test("search, multi-select and the delete dialog", async ({page}) => {
    await launch(page, {tier: "pro", data: {...family(RELATIVES), settings: settingsIn()}});
    await rowsOf(page).filter({hasText: "Sam"}).click({delay: 800});
    await type(page, "Search by name or label", "Hanna");
    await expect(page.getByText("No exact match. Did you mean:")).toBeVisible();
    await type(page, "Search by name or label", "Martina");
    await expect(page.getByText(/^Martina: Saturday/)).toBeVisible();
    await expect(page.getByText("Selected: 1")).toBeVisible();
    await screenshot(page, "upcoming-search");
    await expectAccessible(page);
    await tap(page, "Delete selected");
    await expect(page.getByText("Sam (work) will be deleted")).toBeVisible();
    await screenshot(page, "upcoming-delete");
  });

  test("a long list fills as it scrolls, and a search starts at its top", async ({page}) => {
    await launch(page, {tier: "pro", data: sampleData(400)});
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(page.getByRole("heading", {name: "May"})).toBeVisible({timeout: 300});
    }).toPass({intervals: [0]});
    expect(await rowsOf(page).count()).toBeLessThan(60);
    await type(page, "Search by name or label", "m");
    await expect(rowsOf(page).first()).toBeInViewport();
    await expect(rowsOf(page).nth(7)).toBeInViewport();
  });

  test("today's card shows the photo", async ({page}) => {
    await page.setContent('<body style="background: linear-gradient(teal, gold)">');
    const picture = await page.screenshot({type: "jpeg", quality: 20});
    await launch(page, {
      data: family({Eva: {birthday: "1990-03-05", photoUri: "eva.jpg"}, ...RELATIVES}),
    });
    await page.evaluate(
      (text) => localStorage.setItem("photos/eva.jpg", text),
      picture.toString("base64"),
    );
    await page.reload();
    await expect(rowsOf(page).first().locator("img")).toHaveAttribute("src", /^data:image\/jpeg/);
    await screenshot(page, "upcoming-photo");
  });

  test("the empty app", async ({page}) => {
    await launch(page, {data: {settings: settingsIn()}});
    await expect(page.getByText("No one yet – add your first person")).toBeVisible();
    await screenshot(page, "upcoming-empty");
    await expectTidy(page);
  });

  test("the weekly overview opens its days, with Call and Wished on each row", async ({page}) => {
    const shown = await watchNotifications(page);
    const settings = {...settingsIn(), weeklyOverview: {weekday: 5, timeOfDay: "08:30"}};
    await launch(page, {data: {...family({...GRANDMA, ...RELATIVES}), settings}});
    await page.waitForTimeout(2000);
    await page.clock.fastForward("31:00");
    await expect.poll(shown).toHaveLength(1);
    await page.evaluate(() => window.shown[0].dispatchEvent(new Event("click")));
    await expect(page.getByRole("heading", {name: /Thursday,?\s11\sMarch/})).toBeVisible();
    await expect(page.getByRole("button", {name: /^Call: /})).toHaveCount(4);
    await tap(page, "Wished: Ludmila Horáková", "checkbox");
    await expect(page.getByRole("checkbox", {checked: true})).toHaveCount(1);
    await screenshot(page, "upcoming-days");
    await expectAccessible(page);
  });

  test("a busy day stays compact", async ({page}) => {
    const data = family({
      ...RELATIVES,
      ...GRANDMA,
      "Eva Malá": "1990-03-05",
      "Kazimír Beneš": {birthday: "06-01", phone: "1"},
      "Petr Černý": {work: "2021-03-05", phone: "2"},
      "Karel Horák": {memorial: "2022-03-05", deceased: true},
    });
    await launch(page, {tier: "pro", data: {...data, settings: settingsIn()}});
    await screenshot(page, "upcoming-busy");
    await tap(page, "Kazimír Beneš: add this name day");
    await expect(page.getByRole("checkbox", {name: "Wished: Kazimír Beneš"})).toBeInViewport();
    await expect(page.getByText("Today’s name day")).toBeInViewport();
    await expectTidy(page);
    await expectAccessible(page);
    await rowsOf(page).first().click({delay: 800});
    await expect(page.getByText("Selected: 1")).toBeVisible();
  });
});

for (const [width, theme, textScale, locale] of [
  [390, "light", 1, "en-US"],
  [390, "dark", 1, "uk"],
  [320, "light", 1, "en-GB"],
  [320, "dark", 1, "de-DE"],
  [390, "dark", 2, "en-GB"],
  [320, "light", 2, "el"],
]) {
  test(`Upcoming holds together at ${width} wide, ${theme}, text × ${textScale}, ${locale}`, async ({
    page,
  }) => {
    await page.setViewportSize({width, height: textScale > 1 ? 2000 : 844});
    const {people, events} = family({...GRANDMA, ...RELATIVES, "Eva Malá": "1990-03-04"});
    const wedding = eventOn("2021-03-09", {id: "w", type: "anniversary", personId: "Eva Malá"});
    const data = {people, events: [...events, wedding], settings: settingsIn(locale, theme)};
    await launch(page, {tier: theme === "dark" ? "pro" : "free", data, textScale});
    await expect(page.getByText("Kazimír")).toBeVisible();
    await screenshot(page, `upcoming-${width}-${theme}-${textScale}-${locale}`);
    await expectTidy(page);
    await expectAccessible(page);

    await rowsOf(page).first().click({delay: 800});
    await expect(page.getByRole("checkbox", {checked: true})).toHaveCount(1);
    await screenshot(page, `upcoming-selecting-${width}-${theme}-${textScale}`);
    await expectTidy(page);
  });
}
