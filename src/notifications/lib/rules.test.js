// Advance times, follow-ups, group rules and the weekly overview.
import fc from "fast-check";
import {
  addDays,
  overviewsBetween,
  remindersBetween,
  wallTime,
} from "../../../test/support/plainCalendar";
import {namedData, randomEdit} from "../../../test/support/randomEdits";
import {family, recordsOf, ruleOf} from "../../../test/support/records";
import {seededRandom} from "../../../test/support/sampleData";
import {isoOf} from "../../shared/domain/days";
import {epochDayAt} from "../../shared/domain/zones";
import {setLocale} from "../../shared/i18n/i18n";
import {planReminders} from "./plan";
import {describe as wordingOf} from "./wording";

const zone = "Europe/Prague";
const birthdays = (leadDays, times) => [{...ruleOf("birthday", "08:00", leadDays), ...times}];
const MONDAYS = {weeklyOverview: {weekday: 1, timeOfDay: "07:30"}};

function plan(data, {now = "2027-03-01T06:00+01:00", ...options} = {}) {
  const records = recordsOf(data);
  const state = {records, tier: "pro", now: Date.parse(now), zone, capacity: 64, ...options};
  return planReminders(state).notifications.map((notification) => ({
    ...wordingOf(notification, records.people, epochDayAt(notification.fireAt, zone)),
    at: wallTime(notification.fireAt, zone),
  }));
}
const timesOf = (notifications) => notifications.map(({at}) => at);

beforeAll(() => setLocale("en-GB"));

test("an advance reminder has its own time, and gives the weekday", () => {
  const reminderRules = birthdays([0, 7], {advanceTime: "17:00"});
  expect(plan({...family({Eva: "1990-03-10"}), reminderRules})).toMatchObject([
    {at: "2027-03-03 17:00", title: "Eva turns 37 in 7 days, Wednesday 10 March"},
    {at: "2027-03-10 08:00", title: "Eva turns 37 today, 10 March"},
  ]);
});

describe("a follow-up", () => {
  const reminderRules = birthdays([0], {followUpTime: "19:00"});

  test("names only those not wished, even if they were added after the first reminder", () => {
    const wish = {
      id: "w",
      eventId: "Eva birthday",
      occurrenceYear: 2027,
      wishedAt: "2027-03-10T08:00:00Z",
      onTime: true,
    };
    const data = {...family({Eva: "03-10", Jan: "03-10"}), reminderRules, wishLogs: [wish]};
    expect(plan(data, {now: "2027-03-10T12:00+01:00"})[0]).toMatchObject({
      at: "2027-03-10 19:00",
      title: "Jan has a birthday today, 10 March",
      body: expect.stringContaining("Not wished yet."),
    });
  });

  test.each([
    ["without lead day 0", "birthday", [1], "19:00"],
    ["before the first reminder", "birthday", [0], "07:00"],
    ["for a memorial", "memorial", [0], "19:00"],
  ])("does not come %s", (_, type, leadDays, followUpTime) => {
    const rule = {...ruleOf(type, "08:00", leadDays), followUpTime};
    expect(plan({...family({Eva: {[type]: "03-10"}}), reminderRules: [rule]})).toHaveLength(1);
  });

  test("and an overview wait for a slot until each event has its last reminder", () => {
    const data = {
      ...family({A: "03-10", B: "08-10", C: "10-10"}),
      reminderRules,
      settings: MONDAYS,
    };
    expect(timesOf(plan(data, {capacity: 5}))).toEqual([
      "2027-03-08 07:30",
      "2027-03-10 08:00",
      "2027-03-10 19:00",
      "2027-08-10 08:00",
      "2027-10-10 08:00",
    ]);
  });
});

describe("a group's rule", () => {
  const groups = [
    {id: "g", name: "Family", color: "blue", reminder: {enabled: true, leadDays: [7]}},
  ];
  const data = {...family({Eva: {birthday: "03-10", memorial: "04-10", groupId: "g"}}), groups};

  test("replaces the lead days of its people's celebrations, on Free too", () => {
    expect(timesOf(plan(data))).toEqual(["2027-03-03 09:00", "2027-04-10 09:00"]);
    expect(timesOf(plan(data, {tier: "free"}))).toEqual(["2027-03-03 09:00"]);
  });

  test("leaves a type that is off, and an event's own rule, as they are", () => {
    const off = {...data, reminderRules: birthdays([0], {enabled: false})};
    expect(timesOf(plan(off, {tier: "free"}))).toEqual([]);
    const events = [{...data.events[0], reminderOverride: birthdays([1])[0]}];
    expect(timesOf(plan({...off, events}))).toEqual(["2027-03-09 08:00"]);
  });
});

test("the overview lists a muted group by weekday, but no memorial, and skips an empty week", () => {
  const groups = [
    {id: "g", name: "Office", color: "blue", reminder: {enabled: false, leadDays: [0]}},
  ];
  const people = family({
    Eva: {birthday: "1990-03-10", groupId: "g"},
    Jan: {nameday: "03-14", groupId: "g"},
    Karel: {memorial: "03-11"},
  });
  expect(plan({...people, groups, settings: MONDAYS})).toMatchObject([
    {
      at: "2027-03-08 07:30",
      title: "The week ahead: 8 March – 14 March",
      body: "Wednesday 10 March: Eva · Birthday (37)\nSunday 14 March: Jan · Name day",
      data: {eventId: "", days: "20885,20886,20887,20888,20889,20890,20891"},
    },
    {title: "Remembering Karel today, 11 March"},
  ]);
});

test("up to the end of cover, all four give exactly the independent count", () => {
  const starts = ["2027-03-20", "2027-10-24", "2027-12-20", "2028-02-20"];
  const inputs = [
    fc.integer({min: 1, max: 60}),
    fc.constantFrom(...starts),
    fc.constantFrom("free", "pro"),
    fc.nat(),
  ];
  const property = fc.property(...inputs, (people, today, tier, seed) => {
    const random = seededRandom(seed);
    let data = {...namedData(people, seed), settings: MONDAYS};
    for (let edits = 0; edits < 25; edits++) data = randomEdit(data, addDays(today, 5), random);
    const [records, now] = [recordsOf(data), Date.parse(`${today}T10:00Z`)];
    const {notifications, coverEndsAt} = planReminders({records, tier, now, zone, capacity: 64});
    const end = coverEndsAt ?? now + 4e10;
    const span = [records, today, isoOf(epochDayAt(end, zone)), zone, tier];
    const expected = [
      ...remindersBetween(...span).map(({event, date, fireAt}) => [fireAt, `${event.id} ${date}`]),
      ...overviewsBetween(...span).flatMap(({listed, fireAt}) =>
        listed.map(({event, date}) => [fireAt, `${event.id} ${date} overview`]),
      ),
    ];
    const planned = notifications.flatMap(({fireAt, items, overview}) =>
      items.map(({event, epochDay}) => [
        fireAt,
        `${event.id} ${isoOf(epochDay)}${overview ? " overview" : ""}`,
      ]),
    );
    const covered = (list) =>
      new Set(list.filter(([fireAt]) => fireAt > now && fireAt < end).map(String));
    expect(covered(planned)).toEqual(covered(expected));
  });
  fc.assert(property, {seed: 5, numRuns: 40});
});
