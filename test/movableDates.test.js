import {planReminders} from "../src/notifications/lib/plan";
import {COUNTRIES} from "../src/shared/domain/constants";
import {dayOfRule} from "../src/shared/domain/dateRules";
import {epochDayOfIso, isoOf} from "../src/shared/domain/days";
import {namesOn} from "../src/shared/domain/nameDayCalendars";
import {nameDaysFor} from "../src/shared/domain/nameDays";
import {notableDaysOf} from "../src/shared/domain/notableDays";
import {upcomingOccurrences} from "../src/shared/domain/occurrences";
import english from "../src/shared/i18n/locales/en-US";
import {recordsOf} from "./support/records";
import {NAME_DAY_DATES, NOTABLE_DATES} from "./support/tenYears";

const START = epochDayOfIso("2027-01-01");
const kindOf = (rule) => rule.split(":")[0];

/** The dates that Upcoming gives for the only event, each asked on the day after the one before. */
function nextTenDates(records) {
  const dates = [];
  for (let from = START; dates.length < 10;) {
    const [{epochDay, years}] = upcomingOccurrences(records, from);
    expect(years).toBeNull();
    dates.push(isoOf(epochDay));
    from = epochDay + 1;
  }
  return dates;
}

/** The instants of the reminders, with the app opened again just after each one. */
function nextTenReminders(records) {
  const instants = [];
  for (let now = Date.parse("2027-01-01T00:00Z"); instants.length < 10;) {
    const [{fireAt}] = planReminders({
      records,
      tier: "free",
      now,
      zone: "UTC",
      capacity: 64,
    }).notifications;
    instants.push(new Date(fireAt).toISOString());
    now = fireAt + 60000;
  }
  return instants;
}

function expectTenYears(data, dates) {
  const records = recordsOf(data);
  expect(nextTenDates(records)).toEqual(dates);
  expect(nextTenReminders(records)).toEqual(dates.map((date) => `${date}T09:00:00.000Z`));
}

test.each(NOTABLE_DATES)("%s is listed and reminded right for ten years", (id, dates) => {
  expectTenYears({notableDays: [{id, enabled: true}]}, dates);
});

test.each(NAME_DAY_DATES)(
  "%s, saved once, is listed and reminded right for ten years",
  (label, dates) => {
    const [country, name] = label.split(" ");
    const {month, day, nameDayKey} = nameDaysFor({country, name, today: START}).find(
      ({movable}) => movable,
    );
    const event = {id: "e", type: "nameday", month, day, year: 1990, nameDayKey};
    expectTenYears({events: [event]}, dates);
    for (const date of dates) {
      expect(namesOn(country, epochDayOfIso(date)).map((entry) => entry.name)).toContain(name);
    }
  },
);

test("St George moves when Easter is on his very day", () => {
  expect(isoOf(dayOfRule("orthodoxEaster:+0", 2079))).toBe("2079-04-23");
  expect(isoOf(dayOfRule("lateEaster:04-23:04-23:+1", 2079))).toBe("2079-04-24");
});

test("every notable day has an English name, and a kind of rule that is checked above", () => {
  const catalog = COUNTRIES.flatMap(notableDaysOf);
  const checked = NOTABLE_DATES.map(([id]) => catalog.find((entry) => entry.id === id));
  const kindsOf = (entries) => new Set(entries.map(({rule}) => kindOf(rule)));
  expect(new Set(catalog.map(({country}) => country)).size).toBe(11);
  expect(kindsOf(catalog)).toEqual(kindsOf(checked));
  expect(catalog.filter(({rule}) => dayOfRule(rule, 2027) === null)).toEqual([]);
  expect(new Set(catalog.map(({key}) => key))).toEqual(new Set(Object.keys(english.notableNames)));
});
