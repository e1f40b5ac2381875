import fc from "fast-check";
import {addDays, daysBetween, fallsOn} from "../../../../test/support/plainCalendar";
import {family, recordsOf} from "../../../../test/support/records";
import {sampleData, seededRandom} from "../../../../test/support/sampleData";
import {epochDayOfIso, isoOf} from "../../../shared/domain/days";
import {completedMonths, roundOnes} from "./ages";
import {commonestOf, STAR_SIGNS} from "./commonest";
import {figuresOf} from "./figures";

const ENDED_BY_DEATH = ["birthday", "nameday", "anniversary", "work"];
const figures = (data, today = "2027-03-05", options) =>
  figuresOf(recordsOf(data), {today: epochDayOfIso(today), tier: "pro", ...options});
const commonestIn = (data) => commonestOf(figures(data).occurrences, epochDayOfIso("2027-03-05"));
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
      byDecade: [1, 1, 1, 1, 0, 1].map((count, at) => ({decade: 2 + at, count})),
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
      leftOut: [{event: {id: "E birthday"}}, {person: {id: "D"}}],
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
    const months = (today) =>
      completedMonths({year: 2026, month: 8, day: 31}, epochDayOfIso(today));
    expect(["2026-09-29", "2026-09-30", "2027-02-28", "2027-03-30"].map(months)).toEqual([
      0, 1, 6, 6,
    ]);
  });

  test("nothing is commonest unless it repeats, and signs change on the right day", () => {
    const data = family({A: "1990-03-20", B: "1985-03-21", C: "12-22", D: "01-19"});
    expect(commonestIn(data)).toEqual({
      weekday: null,
      decade: null,
      sign: {values: [STAR_SIGNS.indexOf("capricorn")], count: 2},
    });
  });

  test("ties are kept as ties, and twins are both the oldest", () => {
    const data = family({A: "1990-03-20", B: "1991-05-01", C: "1985-03-21", D: "1985-03-21"});
    const {ages} = figures(data);
    expect(commonestIn(data).decade).toEqual({values: [198, 199], count: 2});
    expect(ages.oldest.events.map(({personId}) => personId)).toEqual(["C", "D"]);
  });

  test("round ones are birthdays in tens and anniversaries in fives", () => {
    const data = family({
      A: "1987-06-01",
      B: "1992-06-01",
      C: {anniversary: "2002-07-01", memorial: "2017-07-01"},
    });
    expect(roundOnes(figures(data).occurrences).map(({event}) => event.id)).toEqual([
      "A birthday",
      "C anniversary",
    ]);
  });
});

test("equal counts get equal shares", () => {
  const shares = (members) => figures(family(members)).byType.map(({share}) => share);
  const three = {A: {birthday: "01-01", nameday: "01-02", work: "01-03"}};
  expect(shares(three)).toEqual([33, 33, 33]);
  const nineMore = Object.fromEntries([..."BCDEFGHIJ"].map((name) => [name, "05-05"]));
  expect(shares({...three, ...nineMore})).toEqual([83, 8, 8]);
});

test("neither the nearest day nor the five after it cut a day in half", () => {
  const data = family({
    A: "03-05",
    a: "03-05",
    B: "03-06",
    C: "03-07",
    D: "03-08",
    E: "03-09",
    F: "03-12",
    G: "03-12",
    H: "03-13",
  });
  const {first, following, counts} = figures(data).nearest;
  const names = (list) => list.map(({event}) => event.personId).join("");
  expect([names(first), names(following)]).toEqual(["Aa", "BCDEFG"]);
  expect(counts).toEqual({today: 2, week: 8, month: 9});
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
      if (random(15) === 0) Object.assign(event, {month: 2, day: 29, year: 1996});
    }
    const groupId = oneGroup ? data.groups[0].id : null;
    const result = figures(data, today, {tier, groupId});

    const personOf = (event) => data.people.find(({id}) => id === event.personId);
    const events = data.events.filter(
      (event) =>
        (!groupId || personOf(event).groupId === groupId) &&
        !(personOf(event).deceased && ENDED_BY_DEATH.includes(event.type)),
    );
    const coming = Array.from({length: 367}, (_, days) => addDays(today, days));
    const nextDates = events.map((event) => coming.find((date) => fallsOn(event, date)));
    const within = (days) => nextDates.filter((date) => daysBetween(today, date) <= days).length;
    expect(result.nearest.counts).toEqual({today: within(0), week: within(7), month: within(30)});
    const [soonest] = [...nextDates].sort();
    expect(result.nearest.first.map(({epochDay}) => isoOf(epochDay))).toEqual(
      nextDates.filter((date) => date === soonest),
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
  });
  fc.assert(property, {seed: 5, numRuns: 60});
});
