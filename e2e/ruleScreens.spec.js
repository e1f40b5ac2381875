// Every screen that sets a reminder rule, in each language on a narrow phone.
import {LOCALES} from "../src/shared/domain/constants";
import {family, ruleOf} from "../test/support/records";
import {
  expect,
  expectAccessible,
  expectTidy,
  launch,
  openTab,
  screenshot,
  tap,
  test,
  untilSheetsRest,
} from "./support/app";

const BASES = {"en-GB": "en-US", "de-AT": "de-DE"};
const FULL_RULE = {
  ...ruleOf("birthday", "08:00", [0, 2, 7]),
  advanceTime: "17:00",
  followUpTime: "19:00",
};
const CASES = [
  ...LOCALES.map((locale) => ({locale, width: 320, textScale: 2})),
  {locale: "el", width: 320, textScale: 1},
  {locale: "en-GB", width: 390, textScale: 1, colorScheme: "light"},
  {locale: "en-GB", width: 390, textScale: 1, colorScheme: "dark"},
];

function dataIn(locale) {
  const {people, events} = family({
    "Alexandra Nováková-Dvořáková": {birthday: "1937-03-12", groupId: "family"},
    Karel: {birthday: "1980-03-10", nameday: "11-04", groupId: "office"},
    Olga: "1992-03-09",
  });
  return {
    people,
    events: events.with(0, {...events[0], reminderOverride: {...FULL_RULE, leadDays: [0, 14]}}),
    reminderRules: [FULL_RULE],
    groups: [
      {id: "family", name: "Family", color: "pink", reminder: {enabled: true, leadDays: [0, 7]}},
      {id: "office", name: "Office", color: "blue", reminder: {enabled: false, leadDays: [0]}},
    ],
    settings: {locale, weeklyOverview: {weekday: 1, timeOfDay: "08:00"}},
  };
}

for (const {locale, width, textScale, colorScheme} of CASES) {
  const name = [locale, width, `${textScale * 100}%`, colorScheme].filter(Boolean).join(" ");
  const words = require(`../src/shared/i18n/locales/${BASES[locale] ?? locale}.js`);
  const starting = (text) => new RegExp(`^${text}`);

  async function check(page, screen) {
    await untilSheetsRest(page);
    await screenshot(page, `${screen} ${name}`);
    await expectTidy(page);
    if (colorScheme) await expectAccessible(page);
  }

  test.describe(name, () => {
    test.use({locale, colorScheme, viewport: {width, height: 844}});

    test("onboarding's rule is readable", async ({page}) => {
      await launch(page, {fresh: true, textScale});
      await tap(page, words.onboarding.next);
      await check(page, "onboarding");
      await tap(page, /7/, "checkbox");
      await tap(page, words.rule.advance, "switch");
      await tap(page, /:00/, "switch");
      await check(page, "onboarding-full");
    });

    test("an event's next reminder and the group picker are readable", async ({page}) => {
      await launch(page, {tier: "pro", data: dataIn(locale), textScale});
      await page.getByRole("button", {name: /Olga/}).click({delay: 800});
      await tap(page, words.groups.pick);
      await check(page, "group-picker");
      await tap(page, /^Family/);
      await tap(page, /Olga/);
      await expect(
        page.getByText(words.rule.sources.group.replace("{{name}}", "Family")),
      ).toBeVisible();
      await check(page, "next-reminder");
      await tap(page, starting(words.rule.next));
      await check(page, "event-usual");
    });

    test("Reminders, its sheets and a group are readable", async ({page}) => {
      await launch(page, {tier: "pro", data: dataIn(locale), textScale});
      await openTab(page, "Settings");
      await check(page, "settings");
      await tap(page, starting(words.settings.rows.Reminders));
      await check(page, "reminders");
      const sheets = {
        type: `${words.types.birthday} \\d`,
        overview: words.reminders.overview.title,
        event: "Alexandra",
      };
      for (const [sheet, label] of Object.entries(sheets)) {
        await tap(page, starting(label));
        await check(page, sheet);
        await expect(page.getByRole("button", {name: words.common.save})).toBeInViewport({
          ratio: 1,
        });
        await tap(page, words.common.close);
      }
      await check(page, "reminders-end");
      await tap(page, /^Family/);
      await check(page, "group");
      await tap(page, starting(words.groups.rule));
      await check(page, "group-rule");
      await tap(page, words.common.close);
      await tap(page, words.groups.choosePeople);
      await check(page, "group-members");
    });
  });
}
