import fc from "fast-check";
import Papa from "papaparse";
import {fileOf, runImport, TODAY} from "../../../../test/support/importing";
import {family, recordsOf, ruleOf} from "../../../../test/support/records";
import {LEAD_DAYS} from "../../../shared/domain/constants";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {isRealDate} from "../../../shared/domain/days";
import {readRecords} from "../../../shared/domain/records";
import {UserError} from "../../../shared/lib/userError";
import {dateFrom, ORDERS, scanDate} from "./dateText";
import {exportFile} from "./exporter";

const XLSX = require("xlsx/dist/xlsx.mini.min");

const exported = (format, records) => exportFile(format, records, {today: TODAY});
const maybe = (arbitrary) => fc.option(arbitrary, {freq: 2});
const glued = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), {minLength: 1, maxLength}).map((parts) => parts.join(""));

const PIECES = [
  ..."=+-@'\";,\t\n 0ž😀<*",
  "Anna",
  "_x000D_",
  "&amp;",
  ":::",
  "Birthday",
  "1.2.1990",
];
const text = glued(PIECES, 4).map((value) => value.trim() || "Anna");
const event = fc
  .record({
    type: fc.constantFrom(...EVENT_TYPES),
    title: maybe(text),
    month: fc.constantFrom(2, 12),
    day: fc.constantFrom(3, 29),
    year: fc.constantFrom(null, 1604, 1899, 1992, 2040),
    repeat: fc.constantFrom("yearly", "once"),
    rule: maybe(
      fc.record({
        enabled: fc.boolean(),
        timeOfDay: fc.constant("18:30"),
        leadDays: fc.subarray(LEAD_DAYS),
        advanceTime: fc.constantFrom(undefined, "17:00"),
        followUpTime: fc.constantFrom(undefined, "21:00"),
      }),
    ),
  })
  .filter(isRealDate)
  .map(({rule, ...fields}) => ({
    ...fields,
    nameDayKey: fields.type === "nameday" ? "GR/Γιώργος/lateEaster:04-23:04-23:+1" : null,
    reminderOverride: rule && {eventType: fields.type, ...rule},
    trackedSince: "2027-03-05",
  }));
const person = fc.record({
  name: fc.oneof(fc.constant("Anna"), text),
  nickname: maybe(text),
  phone: maybe(fc.constantFrom("+420601000111", "0601000111")),
  note: maybe(text),
  labels: fc.subarray(["a;b", "* star", "=x"]),
  deceased: fc.boolean(),
  groupId: maybe(fc.constant("group")),
  events: fc.array(event, {maxLength: 3}),
});
const anyRecords = fc
  .tuple(
    fc.array(person, {minLength: 1, maxLength: 5}),
    fc.array(event, {maxLength: 2}),
    fc.constantFrom("GB", "CZ"),
  )
  .map(([people, loose, country]) =>
    recordsOf({
      people: people.map((fields, index) => ({...fields, id: `p${index}`})),
      events: [
        ...people.flatMap(({events}, index) =>
          events.map((one) => ({...one, personId: `p${index}`})),
        ),
        ...loose.map((one) => ({...one, personId: null})),
      ].map((fields, index) => ({...fields, id: `e${index}`})),
      groups: [{id: "group", name: "=Family", color: "mint"}],
      settings: {country},
    }),
  );

const essence = ({people, events, groups}) => ({
  events,
  people: people.map(({groupId, createdAt, updatedAt, ...fields}) => {
    const {name, color} = groups.find(({id}) => id === groupId) ?? {};
    return {...fields, group: [name, color]};
  }),
});

test.each(["json", "csv", "xlsx"])("any records come back from %s, and only once", (format) =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const file = exported(format, records);
      expect(essence((await runImport(file)).records)).toEqual(essence(records));
      expect((await runImport(file, {into: records})).records).toEqual({
        ...records,
        streakDays: expect.any(Array),
      });
    }),
    {seed: 7, numRuns: format === "xlsx" ? 25 : 80},
  ),
);

test("an own rule without the later fields, as format 1 exported it, still imports", async () => {
  const {records} = await runImport(
    "Name,Date,Own reminder\nEva,--03-10,on 18:30 0 7\nJan,--03-11,off 09:00",
  );
  expect(records.events.map((one) => one.reminderOverride)).toEqual([
    {eventType: "birthday", enabled: true, timeOfDay: "18:30", leadDays: [0, 7]},
    {eventType: "birthday", enabled: false, timeOfDay: "09:00", leadDays: []},
  ]);
});

test.each(["csv", "xlsx"])(
  "JSON after %s fills in photos and groups' rules, once",
  async (format) => {
    const reminder = {enabled: true, leadDays: [0, 7]};
    const weeklyOverview = {weekday: 1, timeOfDay: "08:00"};
    const records = recordsOf({
      ...family({Eva: {birthday: "1990-03-10", photoUri: "eva.jpg", groupId: "g"}}),
      groups: [{id: "g", name: "Family", color: "mint", reminder}],
      settings: {weeklyOverview},
    });
    const json = exported("json", records);
    const into = (await runImport(exported(format, records))).records;
    const filled = (await runImport(json, {into})).records;
    expect(filled).toMatchObject({
      people: [{photoUri: "eva.jpg"}],
      groups: [{reminder}],
      settings: {weeklyOverview},
    });
    expect((await runImport(json)).records.groups).toEqual(records.groups);

    const edited = {...filled, people: [{...filled.people[0], photoUri: null}]};
    expect((await runImport(json, {into: edited})).records.people).toEqual(edited.people);
  },
);

test("users' text never becomes a formula", () => {
  const records = recordsOf(family({"=1+1": {birthday: "03-10", phone: "+420601000111"}}));
  const [, row] = Papa.parse(Buffer.from(exported("csv", records).bytes).toString()).data;
  expect(row).toEqual(expect.arrayContaining(["'=1+1", "'+420601000111", "'--03-10"]));
  expect(row.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const {A2, G2} = XLSX.read(exported("xlsx", records).bytes).Sheets.People;
  expect([A2, G2].map(({t, v, f}) => [t, v, f])).toEqual([
    ["s", "=1+1", undefined],
    ["s", "+420601000111", undefined],
  ]);
});

test("an exported row that was copied and typed over is a new person", async () => {
  const into = recordsOf({
    people: [{id: "p", name: "Eva"}],
    events: [{id: "e", personId: "p", type: "birthday", month: 3, day: 10}],
  });
  const csv = Buffer.from(exported("csv", into).bytes).toString();
  const {dates} = await runImport(csv + csv.split("\n")[1].replace("Eva", "Jan"), {into});
  expect(dates).toEqual(["Eva birthday --03-10", "Jan birthday --03-10"]);
});

test("a data file merges: the app's records stay, and the rest follows its people", async () => {
  const gift = {
    id: "g",
    personId: "EVA",
    eventId: "EVA birthday",
    occasion: "event",
    title: "Tea",
    currency: "CZK",
    status: "given",
    year: 2026,
  };
  const file = recordsOf({
    ...family({EVA: {birthday: "1990-03-10", phone: "2", note: "likes tea"}, Jan: "1985-11-30"}),
    gifts: [gift],
    wishLogs: [
      {
        id: "w",
        eventId: "EVA birthday",
        occurrenceYear: 2026,
        wishedAt: "2026-03-10T10:00:00Z",
        onTime: true,
      },
    ],
    groups: [{id: "empty", name: "Choir", color: "blue"}],
    wishTemplates: [{id: "t", text: "Hi {name}"}],
    budgets: [{year: 2026, kind: "general", limit: 5}],
    reminderRules: [ruleOf("birthday", "18:30", [0, 7]), ruleOf("pet", "07:00", [1])],
  });
  const into = recordsOf({
    ...family({Eva: {birthday: "1990-03-10", phone: "1"}}),
    reminderRules: [ruleOf("birthday", "08:00", [0])],
  });
  expect((await runImport(exported("json", file), {into})).records).toMatchObject({
    people: [{name: "Eva", phone: "1", note: "likes tea"}, {name: "Jan"}],
    events: [{id: "Eva birthday"}, {id: "Jan birthday"}],
    gifts: [{personId: "Eva", eventId: "Eva birthday"}],
    wishLogs: [{eventId: "Eva birthday"}],
    groups: file.groups,
    wishTemplates: file.wishTemplates,
    budgets: file.budgets,
    reminderRules: [{timeOfDay: "08:00"}, {timeOfDay: "07:00"}],
  });
});

const DATE_PIECES = [
  ..."./- T:Z",
  "--",
  "0",
  "2",
  "12",
  "29",
  "31",
  "1900",
  "1990",
  "9999",
  "March",
  "října",
  "x",
];

test("any text is a real date or a named error", () =>
  fc.assert(
    fc.property(
      fc.oneof(glued(DATE_PIECES, 6), fc.string({unit: "binary"})),
      fc.constantFrom(...ORDERS),
      fc.constantFrom(...EVENT_TYPES),
      (written, order, type) => {
        const scan = scanDate(written);
        fc.pre(scan !== null);
        const {date, error} = dateFrom(scan, {order, type, today: TODAY});
        expect(
          error ? ["noSuchDate", "otherOrder", "future"].includes(error) : isRealDate(date),
        ).toBe(true);
      },
    ),
    {seed: 7, numRuns: 300},
  ));

test("any file gives valid records or a clear error, and leaves the app's records alone", () => {
  const into = recordsOf(family({Anna: "1990-02-01"}));
  const before = JSON.stringify(into);
  const headers = [
    "Name",
    "Date",
    "Type",
    "Day",
    "Month",
    "Year",
    "Title",
    "Died",
    "Labels",
    "Own reminder",
    "Event key",
  ];
  const cell = fc.oneof(text, glued(DATE_PIECES, 5), fc.constantFrom("", "2.2.", "1990-02-01"));
  const table = fc
    .tuple(fc.shuffledSubarray(headers), fc.array(fc.array(cell, {maxLength: 4}), {maxLength: 5}))
    .map(([header, rows]) => fileOf(Papa.unparse([["Name", "Date", ...header], ...rows])));
  const anyFile = fc.oneof(
    table,
    fc.json().map((json) => fileOf(json, "a.json")),
    fc
      .tuple(fc.constantFrom([], [80, 75, 3, 4]), fc.uint8Array())
      .map(([start, bytes]) => fileOf([...start, ...bytes])),
  );
  return fc.assert(
    fc.asyncProperty(anyFile, async (file) => {
      const result = await runImport(file, {into}).catch((error) => error);
      if (result.records) expect(readRecords(result.records).rejected).toEqual([]);
      else expect(result).toBeInstanceOf(UserError);
      expect(JSON.stringify(into)).toBe(before);
    }),
    {seed: 7, numRuns: 400},
  );
});
