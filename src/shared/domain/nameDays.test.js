import {NAME_DAY_COUNTRIES} from "./constants";
import {dayOfRule} from "./dateRules";
import {epochDayOfIso, isoOf} from "./days";
import {calendarOf, nameDayOfKey, namesOn} from "./nameDayCalendars";
import {nameDaysFor, searchNameDays, soleNameDayFor} from "./nameDays";

const today = epochDayOfIso("2027-01-01");

const offered = (country, name, more) =>
  nameDaysFor({country, name, today, ...more}).map(
    (nameDay) => `${nameDay.name} ${isoOf(nameDay.nextDay).slice(5)}`,
  );
const names = (country, iso) => namesOn(country, epochDayOfIso(iso)).map(({name}) => name);

describe("looking up a name", () => {
  test.each([
    ["CZ", "jiri", ["Jiří 04-24"]],
    ["CZ", "  JIR\u030CI\u0301 ", ["Jiří 04-24"]],
    ["CZ", "Honza", ["Jan 06-24"]],
    ["CZ", "Verunka", ["Veronika 02-07"]],
    ["CZ", "Zdena", ["Zdeňka 06-23"]],
    ["CZ", "Míša", ["Michal 09-29", "Michaela 10-19"]],
    ["CZ", "Láďa", ["Ladislav 06-27"]],
    ["CZ", "Lada", ["Lada 08-07"]],
    ["HU", "Nagy Matyi", ["Mátyás 02-24"]],
    ["CZ", "Jiří Pavel", ["Jiří 04-24"]],
    ["CZ", "Anna Marie Nová", ["Anna 07-26", "Marie 09-12"]],
    ["CZ", "Novák, Jiří", ["Jiří 04-24"]],
    ["CZ", "teta Eva", ["Eva 12-24"]],
    ["HU", "László Mátyás", ["Mátyás 02-24"]],
    ["HU", "Mátyás Kovács", ["Mátyás 02-24"]],
    ["GR", "ΓΙΩΡΓΟΣ Παπάς", ["Γιώργος 05-03"]],
    ["CZ", "Jiř", []],
    ["CZ", "constructor", []],
    ["CZ", " - ", []],
    ["SK", "", []],
    ["US", "Anna", []],
  ])("%s %j", (country, name, expected) => {
    expect(offered(country, name)).toEqual(expected);
  });

  test("the nickname counts, after the name, and adds no date twice", () => {
    expect(offered("CZ", "Babička", {nickname: "Anička"})).toEqual(["Anna 07-26"]);
    expect(offered("CZ", "Jan Novák", {nickname: "Honza"})).toEqual(["Jan 06-24"]);
    expect(offered("CZ", "Jan", {nickname: "Jiří"})).toEqual(["Jan 06-24", "Jiří 04-24"]);
  });

  test("a double name comes before its parts", () => {
    expect(offered("AT", "Maria Magdalena Huber")[0]).toMatch(/^Maria Magdalena/);
    expect(offered("AT", "Maria Magdalena")[0]).toMatch(/^Maria Magdalena/);
    expect(offered("DE", "anne kathrin Meier")[0]).toMatch(/^Anne-Kathrin/);
  });

  test("of several dates, the first after the birthday leads", () => {
    const dates = offered("PL", "Andrzej", {birthday: {month: 11, day: 20}});
    expect(dates).toHaveLength(15);
    expect(dates.slice(0, 3)).toEqual(["Andrzej 11-30", "Andrzej 12-10", "Andrzej 01-06"]);
    expect(offered("PL", "Andrzej", {birthday: {month: 12, day: 31}})[0]).toBe("Andrzej 01-06");
  });

  test("the calendar's main date leads whatever the birthday", () => {
    const dates = offered("IT", "Andrea", {birthday: {month: 12, day: 1}});
    expect(dates[0]).toBe("Andrea 11-30");
    expect(dates.length).toBeGreaterThan(1);
  });

  test("29 February is stored as such, though it falls on the 28th this year", () => {
    expect(nameDaysFor({country: "CZ", name: "Horymír", today})).toMatchObject([
      {month: 2, day: 29, nextDay: epochDayOfIso("2027-02-28"), movable: false},
    ]);
  });

  test.each([null, "", "Jiří", "CZ/Jiří", "CZ/Jiří/soon", "XX/Jiří/fixed:04-24"])(
    "the key %j names no calendar entry",
    (key) => expect(nameDayOfKey(key, today)).toBeNull(),
  );
});

test.each([
  ["CZ", "Honza Novák", null, "Jan"],
  ["CZ", "Jan Novák", "Míša", "Jan"],
  ["CZ", "Babička", "Anička", "Anna"],
  ["IT", "Andrea", null, "Andrea"],
  ["CZ", "Míša", null, undefined],
  ["CZ", "Anna Marie Nová", null, undefined],
  ["PL", "Andrzej", null, undefined],
  ["CZ", "Maminka", null, undefined],
  ["US", "Anna", null, undefined],
])("in %s, %s (%s) is filled in with %s", (country, name, nickname, expected) => {
  expect(soleNameDayFor({country, name, nickname, today})?.name).toBe(expected);
});

test.each([
  ["mari", ["Marián", "Mariana", "Marie", "Marika", "Marina"]],
  ["LUDM", ["Ludmila"]],
  ["honz", ["Jan"]],
  ["Jana", ["Jana"]],
  [" ", []],
])("searching the Czech calendar for %j", (query, expected) => {
  expect(searchNameDays({country: "CZ", query, today}).map(({name}) => name)).toEqual(expected);
});

describe("a day's names", () => {
  test("those of 29 February join the 28th in a common year", () => {
    expect(names("CZ", "2027-02-28")).toEqual(["Lumír", "Horymír"]);
    expect(names("CZ", "2028-02-28")).toEqual(["Lumír"]);
    expect(names("CZ", "2028-02-29")).toEqual(["Horymír"]);
    expect(names("PL", "2027-02-28").filter((name) => name === "Roman")).toHaveLength(1);
  });

  test("Hungary's leap day is 24 February, and has none", () => {
    expect(names("HU", "2027-02-24")).toEqual(["Mátyás", "Jázmin"]);
    expect(names("HU", "2028-02-24")).toEqual([]);
    expect(names("HU", "2028-02-25")).toEqual(["Mátyás", "Jázmin"]);
    expect(names("HU", "2028-02-29")).toEqual(["Elemér", "Oszvald", "Román"]);
  });

  test("a Greek movable feast is among the first names of its day", () => {
    expect(names("GR", "2027-04-23")).not.toContain("Γιώργος");
    expect(names("GR", "2027-05-03").slice(0, 4)).toContain("Γιώργος");
    expect(names("GR", "2027-06-27").length).toBeGreaterThan(1000);
  });

  test.each(["US", "GB", "UA"])("%s has none", (country) => {
    expect(names(country, "2027-03-19")).toEqual([]);
  });
});

test.each(NAME_DAY_COUNTRIES)("every entry and nickname of %s can be found", (country) => {
  const {names: lists, main, aliases} = calendarOf(country);
  const rulesFor = (name) => nameDaysFor({country, name, today}).map(({rule}) => rule);
  const entries = Object.entries(lists).flatMap(([rule, list]) =>
    list.split(",").map((name) => ({name, rule})),
  );
  expect(entries.length).toBeGreaterThan(400);
  expect(entries.filter(({rule}) => dayOfRule(rule, 2027) === null)).toEqual([]);
  expect(entries.filter(({name, rule}) => !rulesFor(name).includes(rule))).toEqual([]);
  expect(Object.entries(main).filter(([name, rule]) => rulesFor(name)[0] !== rule)).toEqual([]);
  expect(Object.keys(aliases).filter((alias) => rulesFor(alias).length === 0)).toEqual([]);
});
