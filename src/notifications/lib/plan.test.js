import fc from "fast-check";
import {addDays, remindersBetween} from "../../../test/support/plainCalendar";
import {eventOn, family, recordsOf, ruleOf} from "../../../test/support/records";
import {sampleData} from "../../../test/support/sampleData";
import {EVENT_TYPES} from "../../shared/domain/eventTypes";
import {isoOf} from "../../shared/domain/days";
import {epochDayAt} from "../../shared/domain/zones";
import {setLocale} from "../../shared/i18n/i18n";
import {planReminders} from "./plan";
import {describe as wordingOf} from "./wording";

const zone = "Europe/Prague";
const everyType = (time, leadDays) => EVENT_TYPES.map((type) => ruleOf(type, time, leadDays));
const keysOf = ({items}) =>
  items.map(
    ({event, epochDay, leadDays, followUp}) =>
      `${event.id} ${isoOf(epochDay)} ${followUp ? "again" : leadDays}`,
  );

function plan(
  data,
  {now = "2027-03-05T08:00:00+01:00", time = "09:00", leads = [0], ...options} = {},
) {
  const records = recordsOf({reminderRules: everyType(time, leads), ...data});
  const result = planReminders({
    records,
    tier: "pro",
    now: Date.parse(now),
    zone,
    capacity: 64,
    ...options,
  });
  const texts = result.notifications.map((entry) =>
    wordingOf(entry, records.people, epochDayAt(entry.fireAt, zone)),
  );
  const times = result.notifications.map(({fireAt}) => new Date(fireAt).toISOString().slice(0, 16));
  return {...result, records, texts, times};
}

beforeAll(() => setLocale("en-GB"));

test.each([
  ["midnight of a 25-hour day", "10-31", "00:00", "2027-10-30T22:00"],
  ["a time that does not exist moves on by the gap", "03-28", "02:30", "2027-03-28T01:30"],
  ["a time that comes twice fires the first time", "10-31", "02:30", "2027-10-31T00:30"],
])("%s", (_, date, time, utc) => {
  expect(plan(family({Eva: date}), {time}).times).toEqual([utc]);
});

test("between the two 02:30s the reminder is not planned again", () => {
  const {times} = plan(family({Eva: "10-31"}), {time: "02:30", now: "2027-10-31T02:10:00+01:00"});
  expect(times).toEqual(["2028-10-31T01:30"]);
});

test("02:30 and 03:30 share one notification on the night the clocks go forward", () => {
  const reminderRules = [ruleOf("birthday", "02:30", [0]), ruleOf("nameday", "03:30", [0])];
  expect(
    plan({...family({Eva: "03-28", Soňa: {nameday: "03-28"}}), reminderRules}).texts,
  ).toMatchObject([{title: "Eva, Soňa"}]);
});

test("29 February is reminded of on the 27th and 28th, and in a leap year on the 28th and 29th", () => {
  const timesFrom = (now) => plan(family({Ida: "1992-02-29"}), {leads: [0, 1], now}).times;
  expect(timesFrom("2027-01-06")).toEqual(["2027-02-27T08:00", "2027-02-28T08:00"]);
  expect(timesFrom("2028-01-06")).toEqual(["2028-02-28T08:00", "2028-02-29T08:00"]);
});

test("today's reminder whose time has passed moves to next year, and the others stay", () => {
  const {times} = plan(family({Eva: "03-05", Jan: "03-06"}), {now: "2027-03-05T15:00:00+01:00"});
  expect(times).toEqual(["2027-03-06T08:00", "2028-03-05T08:00"]);
});

test("a lead across New Year gives the age reached in January", () => {
  const {times, texts} = plan(family({Eva: "1990-01-03"}), {leads: [7]});
  expect([times, texts[0].title]).toEqual([
    ["2027-12-27T08:00"],
    "Eva turns 38 in 7 days, Monday 3 January",
  ]);
});

test("a one-off event fires once, and so never asks to open the app", () => {
  const events = [
    eventOn("2029-03-10", {id: "e", type: "other", title: "Passport", repeat: "once"}),
  ];
  expect(plan({events})).toMatchObject({
    times: ["2029-03-10T08:00"],
    coverEndsAt: null,
    notifications: [{asksToOpen: false}],
  });
  expect(plan({events}, {now: "2029-03-11"}).times).toEqual([]);
});

test("one notification names today's first, and memorials stay apart", () => {
  const data = family({
    A: "03-17",
    B: "03-10",
    C: "03-10",
    D: "03-10",
    E: "03-10",
    Karel: {memorial: "03-10"},
  });
  const {texts} = plan(data, {leads: [0, 7]});
  expect(texts[0].title).toBe("B, C, D and 2 more");
  expect(texts[0].body.split("\n")[0]).toBe("B has a birthday today, 10 March");
  expect(texts[1]).toMatchObject({title: "Remembering Karel today, 10 March", actions: ["later"]});
});

test.each([
  ["birthday", "1987", "🎉 Eva turns 40 tomorrow, Wednesday 10 March"],
  ["nameday", "1987", "Eva has a name day tomorrow, Wednesday 10 March"],
  ["anniversary", "2002", "🎉 Eva: 25 years together tomorrow, Wednesday 10 March"],
  ["work", "2026", "Eva: 1 year at work tomorrow, Wednesday 10 March"],
  ["memorial", "2017", "Remembering Eva: 10 years tomorrow, Wednesday 10 March"],
  ["pet", "2020", "🐾 Eva turns 7 tomorrow, Wednesday 10 March"],
  ["other", "2020", "Eva: tomorrow, Wednesday 10 March"],
])("a %s has its own words", (type, year, title) => {
  expect(plan(family({Eva: {[type]: `${year}-03-10`}}), {leads: [1]}).texts[0].title).toBe(title);
});

test("25 people with two leads get every on-the-day reminder of the year from one launch", () => {
  const {notifications} = plan(sampleData(25, 7), {leads: [0, 7]});
  const onTheDay = notifications.flatMap(({items}) => items).filter(({leadDays}) => leadDays === 0);
  expect([notifications.length, onTheDay.length]).toEqual([64, 50]);
});

test("slots go to the next 60 days, then to last reminders, and the request precedes the first gap", () => {
  const data = family({A: "03-20", B: "08-20", C: "10-20"});
  const {times, notifications} = plan(data, {leads: [0, 7], capacity: 4});
  expect(times.map((time) => time.slice(5, 10))).toEqual(["03-13", "03-20", "08-20", "10-20"]);
  expect(notifications.map(({asksToOpen}) => asksToOpen)).toEqual([false, true, true, true]);
  expect(plan(family({B: "08-20"}), {leads: [0, 7], capacity: 1}).times).toEqual([
    "2027-08-13T07:00",
  ]);
});

test("up to the end of cover, the plan is exactly the independent count", () => {
  const leads = fc.subarray([0, 1, 2, 3, 7, 14], {minLength: 1});
  const inputs = [
    fc.integer({min: 1, max: 400}),
    leads,
    fc.integer({min: 1, max: 64}),
    fc.nat(365),
  ];
  const property = fc.property(...inputs, (people, leadDays, capacity, offset) => {
    const today = addDays("2027-06-01", offset);
    const now = `${today}T10:00:00Z`;
    const {notifications, coverEndsAt, records} = plan(sampleData(people, offset), {
      leads: leadDays,
      capacity,
      now,
    });
    const due = remindersBetween(records, today, isoOf(epochDayAt(coverEndsAt, zone)), zone).filter(
      ({fireAt}) => fireAt > Date.parse(now),
    );
    const planned = notifications.flatMap((entry) =>
      keysOf(entry).map((key) => ({key, fireAt: entry.fireAt})),
    );
    const covered = (list) =>
      list
        .filter(({fireAt}) => fireAt < coverEndsAt)
        .map(({key, fireAt}) => `${key} ${fireAt}`)
        .sort();

    expect(notifications.length).toBeLessThanOrEqual(capacity);
    expect(covered(planned)).toEqual(covered(due));
    const scheduled = new Set(planned.map(({key}) => key));
    expect(due.some(({key, fireAt}) => fireAt === coverEndsAt && !scheduled.has(key))).toBe(true);
    expect(notifications.find(({asksToOpen}) => asksToOpen).fireAt).toBeLessThanOrEqual(
      coverEndsAt,
    );
  });
  fc.assert(property, {seed: 3, numRuns: 25});
});

test.each(["{{when}}", "$t(app.name)", "$& {{count}}"])("the name %s stays text", (name) => {
  expect(plan(family({[name]: "1990-03-10"})).texts[0].title).toBe(
    `${name} turns 37 today, 10 March`,
  );
});

test("the window is 60 days: an advance reminder on its last day comes before a later last one", () => {
  const datesFor = (birthday) =>
    plan(family({A: "03-20", B: birthday, C: "04-01"}), {leads: [0, 7], capacity: 5}).times.at(-1);
  expect(datesFor("05-11")).toBe("2027-05-04T07:00");
  expect(datesFor("05-12")).toBe("2027-05-12T07:00");
});

test("a snoozed or late reminder gets a slot before all but the very next", () => {
  const data = family({A: "03-06", B: "03-07", C: "03-20"});
  const [{event}] = plan(family({C: "03-20"})).notifications[0].items;
  const carried = [
    {event, epochDay: 20897, leadDays: 7, fireAt: Date.parse("2027-03-13T12:00Z"), carried: true},
  ];
  expect(plan(data, {capacity: 2, carried}).times).toEqual([
    "2027-03-06T08:00",
    "2027-03-13T12:00",
  ]);
});

test("only a reminder on the day offers Wished, and one ahead is snoozed until tomorrow", () => {
  const {texts} = plan(family({Eva: {birthday: "03-20", phone: "1"}}), {leads: [0, 7]});
  expect(texts.map(({actions}) => actions)).toEqual([
    ["call", "tomorrow"],
    ["call", "wished", "later"],
  ]);
});
