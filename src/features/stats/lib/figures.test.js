import fc from "fast-check";
import {addDays, daysBetween, fallsOn} from "../../../../test/support/plainCalendar";
import {family, recordsOf} from "../../../../test/support/records";
import {sampleData, sampleWishLogs, seededRandom} from "../../../../test/support/sampleData";
import {dayOfIso, isoOf} from "../../../shared/domain/days";
import {completedMonths, STAR_SIGNS} from "./ages";
import {figuresOf} from "./figures";
import {wholeShares} from "./split";

const CELEBRATIONS = ["birthday", "nameday", "anniversary", "work", "pet"];
const figures = (data, today = "2027-03-05", options) =>
  figuresOf(recordsOf(data), {today: dayOfIso(today), tier: "pro", ...options});
const sum = (values) => values.reduce((total, value) => total + value, 0);

describe("ages", () => {
  test("namesakes count separately", () => {
    const data = family({
      Anna: "1997-01-01",
      Other: "1957-01-01",
      Petr: "2007-01-01",
      Eva: "1987-01-01",
      Jan: "1977-01-01",
    });
    data.people[1].name = "Anna";
    expect(figures(data).ages).toMatchObject({
      average: 42,
      median: 40,
      covered: 5,
      byDecade: [0, 0, 1, 1, 1, 1, 0, 1],
    });
  });

  test("memorials, pets, yearless birthdays and people who have died stay out", () => {
    const data = family({
      A: "1997-01-01",
      B: "1977-01-01",
      C: {memorial: "2000-05-05"},
      D: {pet: "2020-05-05"},
      E: "05-05",
      F: {birthday: "1930-01-01", deceased: true},
    });
    expect(figures(data).ages).toMatchObject({
      average: 40,
      covered: 2,
      withoutYear: 1,
      oldest: {age: 50},
      youngest: {age: 30},
    });
  });

  test.each([
    ["1997-03-05", "2027-03-05", 30],
    ["1997-03-06", "2027-03-05", 29],
    ["1996-02-29", "2027-02-28", 31],
    ["1996-02-29", "2028-02-28", 31],
    ["2027-03-05", "2027-03-05", 0],
    ["03-05", "2027-03-05", null],
  ])("born %s, on %s the average is %s", (born, today, average) => {
    expect(figures(family({Eva: born}), today).ages.average).toBe(average);
  });

  test("a baby's age is in completed months", () => {
    const months = (today) => completedMonths({year: 2026, month: 8, day: 31}, dayOfIso(today));
    expect(["2026-09-29", "2026-09-30", "2027-02-28", "2027-03-30"].map(months)).toEqual([
      0, 1, 6, 6,
    ]);
  });

  test("ties are kept as ties, and signs change on the right day", () => {
    const {weekday, decade, sign} = figures(
      family({A: "1990-03-20", B: "1985-03-21", C: "12-22", D: "01-19"}),
    ).ages.commonest;
    expect([weekday.values, decade.values]).toEqual([
      [2, 4],
      [198, 199],
    ]);
    expect([sign.values.map((index) => STAR_SIGNS[index]), sign.count]).toEqual([["capricorn"], 2]);
  });

  test("round ones are birthdays in tens and anniversaries in fives", () => {
    const data = family({
      A: "1987-06-01",
      B: "1992-06-01",
      C: {anniversary: "2002-07-01", memorial: "2017-07-01"},
    });
    expect(figures(data).ages.round.map(({event}) => event.id)).toEqual([
      "A birthday",
      "C anniversary",
    ]);
  });
});

test("shares are whole, add up to 100 and stay within a point of the truth", () => {
  expect(wholeShares([1, 1, 1])).toEqual([34, 33, 33]);
  const property = fc.property(
    fc.array(fc.integer({min: 1, max: 9999}), {minLength: 1, maxLength: 7}),
    (counts) => {
      const shares = wholeShares(counts);
      expect(sum(shares)).toBe(100);
      shares.forEach((share, at) =>
        expect(Math.abs(share - (counts[at] * 100) / sum(counts))).toBeLessThan(1),
      );
    },
  );
  fc.assert(property, {seed: 4});
});

test("the nearest five do not cut a day in half", () => {
  const data = family({
    A: "03-05",
    B: "03-06",
    C: "03-07",
    D: "03-08",
    E: "03-09",
    F: "03-12",
    G: "03-12",
    H: "03-13",
  });
  const {next, following, counts} = figures(data).nearest;
  expect([next, ...following].map(({event}) => event.personId).join("")).toBe("ABCDEFG");
  expect(counts).toEqual({today: 1, week: 7, month: 8});
});

describe("streak", () => {
  const log = (name, onTime = true) => ({
    id: name,
    eventId: `${name} birthday`,
    occurrenceYear: 2027,
    wishedAt: "2027-03-01T10:00:00Z",
    onTime,
  });
  function streak(members, wishLogs, {today, since = {}} = {}) {
    const {people, events} = family(members);
    const tracked = events.map((event) => ({
      ...event,
      trackedSince: since[event.personId] ?? "2027-01-01",
    }));
    const {current, best} = figures({people, events: tracked, wishLogs}, today).streak;
    return [current, best];
  }

  test("today's open event breaks nothing until midnight", () => {
    const members = {A: "03-01", B: "03-05", C: "03-05"};
    expect(streak(members, [log("A"), log("B")])).toEqual([2, 2]);
    expect(streak(members, [log("A"), log("B")], {today: "2027-03-06"})).toEqual([0, 2]);
  });

  test("a late wish repairs nothing, and a repeated one counts once", () => {
    expect(
      streak({A: "03-01", B: "03-02", C: "03-03"}, [
        log("A"),
        log("B", false),
        log("C"),
        {...log("C"), id: "again"},
      ]),
    ).toEqual([1, 1]);
  });

  test("adding someone cannot break it, even on their day", () => {
    const since = {B: "2027-03-04", C: "2027-03-04"};
    expect(streak({A: "03-01", B: "03-02", C: "03-04"}, [log("A")], {since})).toEqual([1, 1]);
  });

  test("a wish on time still counts after flying back across the date line", () => {
    expect(streak({A: "03-06"}, [log("A")])).toEqual([1, 1]);
  });
});

test("every figure agrees with an independent day-by-day count", () => {
  const inputs = [
    fc.integer({min: 0, max: 40}),
    fc.nat(1000),
    fc.nat(700),
    fc.constantFrom("free", "pro"),
    fc.boolean(),
  ];
  const property = fc.property(...inputs, (size, seed, offset, tier, oneGroup) => {
    const random = seededRandom(seed);
    const today = addDays("2027-01-01", offset);
    const data = sampleData(size, seed);
    for (const person of data.people) person.deceased = random(12) === 0;
    for (const event of data.events) {
      event.trackedSince = addDays(today, -random(700));
      if (random(15) === 0) Object.assign(event, {month: 2, day: 29, year: 1996});
      if (random(15) === 0)
        event.reminderOverride = {enabled: false, timeOfDay: "09:00", leadDays: [0]};
    }
    const wishLogs = sampleWishLogs(data.events, [2025, 2026, 2027, 2028], seed).filter(
      ({wishedAt}) => wishedAt < addDays(today, -1),
    );
    const groupId = oneGroup ? data.groups[0].id : null;
    const result = figures({...data, wishLogs}, today, {tier, groupId});

    const personOf = (event) => data.people.find(({id}) => id === event.personId);
    const events = data.events.filter(
      (event) =>
        (!groupId || personOf(event).groupId === groupId) &&
        !(personOf(event).deceased && CELEBRATIONS.includes(event.type)),
    );
    const coming = Array.from({length: 367}, (_, days) => addDays(today, days));
    const nextDates = events.map((event) => coming.find((date) => fallsOn(event, date)));
    const within = (days) => nextDates.filter((date) => daysBetween(today, date) <= days).length;
    expect(result.nearest.counts).toEqual({today: within(0), week: within(7), month: within(30)});
    expect(result.nearest.next && isoOf(result.nearest.next.day)).toBe(
      [...nextDates].sort()[0] ?? null,
    );
    expect(result.byMonth).toEqual(
      Array.from(
        {length: 12},
        (_, at) => nextDates.filter((date) => +date.slice(5, 7) === at + 1).length,
      ),
    );
    expect(result.byType.flatMap(({type, count}) => Array(count).fill(type)).sort()).toEqual(
      events.map(({type}) => type).sort(),
    );

    const thisYear = +today.slice(0, 4);
    const ages = events
      .flatMap((event, at) => {
        if (event.type !== "birthday" || !event.year) return [];
        const stillAhead = nextDates[at] !== today && nextDates[at].startsWith(`${thisYear}`);
        return thisYear - event.year - (stillAhead ? 1 : 0);
      })
      .sort((a, b) => a - b);
    expect(result.ages.covered).toBe(ages.length);
    if (ages.length > 0) {
      expect(Math.abs(result.ages.average - sum(ages) / ages.length)).toBeLessThanOrEqual(0.0501);
      const middle =
        (ages[Math.floor((ages.length - 1) / 2)] + ages[Math.floor(ages.length / 2)]) / 2;
      expect(result.ages).toMatchObject({
        median: middle,
        youngest: {age: ages[0]},
        oldest: {age: ages.at(-1)},
      });
    }

    const counted = events.filter(
      ({type, reminderOverride}) =>
        CELEBRATIONS.slice(0, tier === "pro" ? 5 : 2).includes(type) && !reminderOverride,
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
    expect(result.streak).toMatchObject({current, best});
  });
  fc.assert(property, {seed: 5, numRuns: 60});
});
