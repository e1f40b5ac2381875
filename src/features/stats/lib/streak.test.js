import {addDays, fallsOn} from "../../../../test/support/plainCalendar";
import {family, recordsOf} from "../../../../test/support/records";
import {sampleData, sampleWishLogs, seededRandom} from "../../../../test/support/sampleData";
import {epochDayOfIso} from "../../../shared/domain/days";
import {
  importedStreakDays,
  restoredStreakDays,
  settleStreakDays,
} from "../../../shared/domain/streakDays";
import {wishLogOf} from "../../../shared/domain/wishLogs";
import {streakOf} from "./streak";

const on = (date, tier = "pro") => ({today: epochDayOfIso(date), tier});
const settled = (records, date) => ({...records, streakDays: settleStreakDays(records, on(date))});

function counts(records, date = "2027-03-05", tier) {
  const {current, best} = streakOf(records, on(date, tier));
  return [current, best];
}

/** Birthdays known since New Year unless `since` differs, with those of `wished` wished on time. */
function household(members, wished, since = {}) {
  const {people, events} = family(members);
  return recordsOf({
    people,
    events: events.map((event) => ({
      ...event,
      trackedSince: since[event.personId] ?? "2027-01-01",
    })),
    wishLogs: [...wished].map((name, index) => ({
      id: `${index}`,
      eventId: `${name.toUpperCase()} birthday`,
      occurrenceYear: 2027,
      wishedAt: `2027-${members[name.toUpperCase()]}T10:00:00Z`,
      // A small letter is a late wish.
      onTime: name === name.toUpperCase(),
    })),
  });
}

test("today's open event breaks nothing until midnight", () => {
  const records = household({A: "03-01", B: "03-05", C: "03-05"}, "AB");
  expect(counts(records)).toEqual([2, 2]);
  expect(counts(records, "2027-03-06")).toEqual([0, 2]);
});

test("a late wish repairs nothing, and a repeated one counts once", () => {
  expect(counts(household({A: "03-01", B: "03-02", C: "03-03"}, "AbCC"))).toEqual([1, 1]);
});

test("adding someone cannot break it, even on their day", () => {
  const since = {B: "2027-03-04", C: "2027-03-04"};
  const records = household({A: "03-01", B: "03-02", C: "03-04"}, "A", since);
  expect(counts(records)).toEqual([1, 1]);
  expect(streakOf(records, on("2027-03-04")).today).toMatchObject({
    due: [],
    optional: [{personId: "C"}],
  });
});

test("only the last ten marks keep their event", () => {
  const members = Object.fromEntries(
    [..."ABCDEFGHIJKL"].map((name, at) => [name, `02-${10 + (at >> 2)}`]),
  );
  const {recent, best} = streakOf(household(members, "ABCDEFGHIJK"), on("2027-03-05"));
  expect(recent.map(({eventId, wished}) => (wished ? eventId[0] : "-")).join("")).toBe(
    "CDEFGHIJK-",
  );
  expect(best).toBe(11);
});

describe("a clock that goes back", () => {
  test("after a flight west counts a wish once, and reopens its day", () => {
    const records = settled(household({A: "03-06", B: "03-06"}, "A"), "2027-03-07");
    expect(counts(records, "2027-03-07")).toEqual([0, 1]);
    expect(counts(records, "2027-03-06")).toEqual([1, 1]);
    expect(counts(records, "2027-03-05")).toEqual([1, 1]);
  });

  test("from ten days ahead leaves no misses of days to come", () => {
    const members = {A: "03-01", B: "03-08"};
    const {streakDays} = settled(settled(household(members, "A"), "2027-03-15"), "2027-03-05");
    expect(counts({...household(members, "AB"), streakDays}, "2027-03-20")).toEqual([2, 2]);
  });

  test("by years, as after a flat battery, loses nothing", () => {
    const records = settled(household({A: "03-01"}, "A"), "2027-03-05");
    expect(settleStreakDays(records, on("2020-01-01"))).toBe(records.streakDays);
  });
});

describe("another copy of the data", () => {
  const members = {A: "02-01", B: "02-10", C: "03-01"};
  const now = on("2027-03-05");
  const olderBackup = settled(household({...members, D: "02-20"}, "A"), "2027-02-05");
  const after = (join, records, other) => counts({...other, streakDays: join(records, other, now)});

  test("restored by hand leaves the days that this phone has settled", () => {
    expect(after(restoredStreakDays, household(members, "ABC"), olderBackup)).toEqual([3, 3]);
  });

  test("restored to a phone that has just begun comes before that phone's days", () => {
    const backup = settled(household({A: "02-01", B: "02-10"}, "AB"), "2027-02-15");
    expect(after(restoredStreakDays, household({C: "03-01"}, "C"), backup)).toEqual([3, 3]);
  });

  test("restored by hand brings the wishes that this phone never saw", () => {
    expect(after(restoredStreakDays, household(members, "A"), household(members, "ABC"))).toEqual([
      3, 3,
    ]);
  });

  test("imported gives its past only to an app that has counted nothing", () => {
    const file = household(members, "ABC");
    expect(after(importedStreakDays, recordsOf(), file)).toEqual([3, 3]);
    expect(after(importedStreakDays, household({E: "01-15"}, "E"), file)).toEqual([1, 1]);
  });
});

describe("data of format 1", () => {
  test("does not keep a tick that a corrected date took along", () => {
    const {people, events} = family({A: "03-12"});
    const event = {...events[0], trackedSince: "2027-03-01"};
    const wishedAt = "2027-03-01T10:00:00Z";
    const wishLogs = [{id: "1", eventId: event.id, occurrenceYear: 2027, wishedAt, onTime: true}];
    const records = recordsOf({people, events: [event], wishLogs});
    expect(
      wishLogOf(records.wishLogs, {event, epochDay: epochDayOfIso("2027-03-12")}),
    ).toBeUndefined();
    expect(counts(records)).toEqual([1, 1]);
    expect(counts(records, "2027-03-20")).toEqual([1, 1]);
  });

  /** The streak as format 1 defined it, day by day. */
  function formatOneStreak({people, events, wishLogs}, today, tier) {
    const types = [
      "birthday",
      "nameday",
      ...(tier === "pro" ? ["anniversary", "work", "pet"] : []),
    ];
    const counted = events.filter(
      ({type, reminderOverride, personId}) =>
        types.includes(type) &&
        !reminderOverride &&
        !people.find(({id}) => id === personId).deceased,
    );
    let [current, best] = [0, 0];
    for (let date = addDays(today, -700); date <= today; date = addDays(date, 1)) {
      const due = counted.filter((event) => event.trackedSince <= date && fallsOn(event, date));
      const wished = ({id}) =>
        wishLogs.some(
          (log) => log.eventId === id && log.onTime && date.startsWith(`${log.occurrenceYear}`),
        );
      best = Math.max(best, (current += due.filter(wished).length));
      if (date < today && due.some((event) => !wished(event) && event.trackedSince < date))
        current = 0;
    }
    return [current, best];
  }

  test("keeps at least the streak and best that it had", () => {
    let longest = 0;
    for (let seed = 1; seed <= 40; seed++) {
      const random = seededRandom(seed);
      const [today, tier] = [addDays("2027-01-01", random(700)), seed % 2 ? "pro" : "free"];
      const data = sampleData(1 + random(25), seed);
      for (const person of data.people) person.deceased = random(8) === 0;
      for (const event of data.events) {
        event.trackedSince = addDays(today, -random(700));
        if (random(15) === 0)
          event.reminderOverride = {enabled: false, timeOfDay: "09:00", leadDays: [0]};
      }
      data.wishLogs = sampleWishLogs(data.events, [2025, 2026, 2027, 2028], seed).filter(
        ({wishedAt}) => wishedAt.slice(0, 10) <= today,
      );
      const had = formatOneStreak(data, today, tier);
      const has = counts(recordsOf(data), today, tier);
      expect(has.map((count, at) => Math.min(count, had[at]))).toEqual(had);
      longest = Math.max(longest, had[0]);
    }
    expect(longest).toBeGreaterThan(10);
  });
});
