import fc from "fast-check";
import Papa from "papaparse";
import {fileOf, runImport, workbook} from "../../../../test/support/importing";

const ANNA = "Anna birthday 1990-03-25";
const MUM = "Mum anniversary 1980-06-20";

test.each([
  ["no gap", "Name,Birthday\nAnna,25.3.1990\nName,Anniversary,Note\nMum,20.6.1980,x"],
  ["swapped columns", "Name,Birthday\nAnna,25.3.1990\n\nAnniversary,Couple\n20.6.1980,Mum"],
  ["one header", "Name,Date\nAnna,25.3.1990\nAnniversaries\nMum,20.6.1980"],
  ["no header", "Birthdays\nAnna,25.3.1990\n\nWedding anniversaries\nMum,20.6.1980"],
  ["a plain title", "Name,Birthday\nAnna,25.3.1990\n\nThe others\nName,Anniversary\nMum,20.6.1980"],
  ["the two side by side", "Name,Birthday,,Name,Anniversary\nAnna,25.3.1990,,Mum,20.6.1980"],
  ["a type beside Birthday", "Name,Type,Birthday\nAnna,,25.3.1990\nMum,Anniversary,20.6.1980"],
])("two lists with %s", async (_, text) => {
  expect(await runImport(text)).toMatchObject({dates: [ANNA, MUM], failures: []});
});

test("a table takes the date order that another table shows", async () => {
  const {dates} = await runImport("Name,Birthday\nAnna,3/25/1990\nName,Anniversary\nMum,6/7/1980");
  expect(dates).toEqual([ANNA, "Mum anniversary 1980-06-07"]);
});

test("a list above the first header is read, and a lone date there fails", async () => {
  const rest = "Name,Date\nMum,20.6.1980";
  expect((await runImport(`Anna,25.3.1990\nBob,1.2.1985\n${rest}`)).counts.added).toBe(3);
  expect(await runImport(`Anniversaries\nPrinted,1.3.2027\n${rest}`)).toMatchObject({
    dates: [MUM],
    failures: ["2 aboveHeader"],
  });
});

test("the rows of a hidden sheet, or of one without dates, fail", async () => {
  const list = (name) => [
    ["Name", "Birthday"],
    [name, "25.3.1990"],
  ];
  const file = workbook({A: list("Anna"), Hidden: list("Bob"), Notes: [["Buy candles"]]});
  expect(await runImport(file)).toMatchObject({
    dates: [ANNA],
    failures: ["2 hiddenSheet", "1 noDate"],
  });
});

test("the phone number after a spouse's birthday stays the first person's", async () => {
  const {records} = await runImport(
    "Name,Birthday,Spouse,Birthday,Phone\nJohn,1.2.1960,Mary,3.4.1962,555\nTom,5.6.1970,Sue,,",
  );
  expect(records.people).toMatchObject([
    {name: "John", phone: "555"},
    {name: "Mary", phone: null},
    {name: "Tom"},
  ]);
});

test("a row never gives one person two birthdays", async () => {
  const {failures} = await runImport("Name,Birthday\nJohn,1960-03-10 ::: 1962-07-22");
  expect(failures).toEqual(["2 twoOfAKind"]);
});

test.each([
  ["Naissance", 2, "Nom;Naissance\nEva;24/12/1990"],
  ["Last seen", 3, "Name,Birthday,Last seen\nEva,1.2.1990,2020-01-01"],
  ["Date", 3, "Name,Birthday,Date\nEva,1.2.1990,3.4.2015"],
  ["Birthday", 4, "Name,Birthday,Other half,Birthday\nJohn,1.2.1960,Mary,3.4.1962"],
  ["Birthday", 3, "Birthday,Spouse,Birthday,Name\n3.4.1962,Mary,1.2.1960,John"],
  ["Child", 2, "Name,Child,Birthday\nJohn,Tim,1.2.2020"],
  ["Spouse birthday", 4, "Name,Birthday,Spouse,Spouse birthday\nJohn,1.2.1960,Mary,3.4.1962"],
  ["Parent", 1, "Parent,Pupil's name,Birthday\nJohn,Tim,1.2.2020"],
  ["Start date", 2, "Name,Start date\nAva,1.2.2017"],
  ["Date", 2, "Wedding guests\nName,Date\nAva,1.2.1990"],
  ["1.2.1990", 2, "Eva,1.2.1990,3.4.2015"],
  ["Birthday", 2, "Name,Birthday\nEva,1.2.1990\nPets\nRex,3.4.2020"],
  ["Wed on", 2, "Name,Birthday\nEva,1.2.1990\n\nCouple,Wed on\nMum,20.6.1980"],
])("asks about %s, column %i, in %j", (name, number, text) =>
  expect(runImport(text)).rejects.toMatchObject({
    key: "transfer.refusals.openColumn",
    values: {name, number},
  }),
);

test("a first row that was taken for the header is reported", async () => {
  expect(await runImport("Bob,soon\nAnna,25.3.1990", {answer: "birthday"})).toMatchObject({
    dates: [ANNA],
    failures: ["1 takenForHeader"],
  });
});

const HEADERS = [
  ["Name", "Birthday"],
  ["Name", "Date", "Notes"],
  ["Jméno", "Výročí"],
  ["Friend", "Birthdate"],
  ["Name", "Birthday", "Spouse", "Birthday"],
];
const date = fc.constantFrom("1990-03-10", "24.12.", "25/3/1985", "31.2.1980", "2090-01-01");
const name = fc.constantFrom("Anna Roe", "Bob", "Nick", "Art", "Mum and Dad");
const anyRow = fc.oneof(
  fc.tuple(fc.oneof(name, fc.constant("")), date),
  fc.tuple(name, fc.constantFrom("", "?", "1990", "March 1990")),
  fc.tuple(name, date, name, date),
);
const anyBlock = fc.record({
  title: fc.constantFrom([], [["Birthdays"]], [[], ["Anniversaries"], []]),
  header: fc.constantFrom(...HEADERS),
  first: fc.tuple(name, date),
  rows: fc.array(fc.tuple(anyRow, fc.boolean()), {maxLength: 4}),
  last: fc.tuple(name, fc.oneof(date, fc.constant("?"))),
});
const anySheet = fc
  .tuple(fc.boolean(), fc.array(anyBlock, {minLength: 1, maxLength: 3}))
  .map(([isHeadless, blocks]) => ({
    filled: blocks.reduce((sum, {rows}) => sum + rows.length + 2, 0),
    grid: blocks.flatMap(({title, header, first, rows, last}, at) => [
      ...title,
      ...(isHeadless && at === 0 ? [] : [header]),
      first,
      ...rows.flatMap(([row, hasGap]) => (hasGap ? [[], row] : [row])),
      last,
    ]),
  }));

test.each([
  ["CSV", 1, 400, ([{grid}]) => fileOf(Papa.unparse(grid))],
  [
    "XLSX",
    3,
    60,
    (sheets) =>
      workbook(Object.fromEntries(sheets.map(({grid}, at) => [["A", "Hidden", "B"][at], grid]))),
  ],
  ["JSON", 3, 100, (sheets) => fileOf(JSON.stringify({...sheets.map(({grid}) => grid)}), "a.json")],
])(
  "in %s, added, skipped and failed rows add up to the filled ones",
  (_, maxLength, numRuns, fileFrom) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anySheet, {minLength: 1, maxLength}),
        fc.constantFrom("birthday", "anniversary", "other"),
        async (sheets, answer) => {
          const result = await runImport(fileFrom(sheets), {answer}).catch((error) => error);
          fc.pre(result.key !== "transfer.refusals.noColumns");
          const {added, skipped, failed} = result.counts;
          expect(added + skipped + failed).toBe(sheets.reduce((sum, {filled}) => sum + filled, 0));
        },
      ),
      {seed: 7, numRuns},
    ),
);
