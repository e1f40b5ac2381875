import {fileOf, fixture, runImport, TODAY, workbook} from "../../../../test/support/importing";
import {family, recordsOf} from "../../../../test/support/records";
import {MAX_PEOPLE} from "../../../shared/domain/constants";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {nameOf} from "../../../shared/i18n/phrases";

const EVA = ["Eva Malá birthday 1990-03-10"];
const datesOf = async (...given) => (await runImport(...given)).dates;
const refusalOf = (...given) => runImport(...given).catch((error) => error.key);

describe("files that other apps get wrong", () => {
  test("Czech Excel", async () => {
    expect(await runImport(fixture("czech-excel.csv"), {country: "US"})).toMatchObject({
      dates: ["Jiří Dvořák birthday 1990-03-10", "Žofie Šťastná birthday --12-24"],
      failures: ["7 noSuchDate"],
    });
  });

  test("Windows-1250", async () => {
    const file = fixture("windows-1250.csv");
    expect(await refusalOf(file)).toBe("transfer.refusals.notUtf8");
    expect(await datesOf(file, {encoding: "windows-1250", country: "US"})).toEqual([
      "Jiří Dvořák birthday 1990-03-10",
    ]);
  });

  test("Google Contacts", async () => {
    const {dates, records} = await runImport(fixture("google-contacts.csv"));
    expect(dates).toEqual([
      "Mara Lind birthday 1988-07-04",
      "Mara Lind anniversary 2015-06-20",
      "Tom Reed birthday --12-25",
      "Ida Wolf birthday --02-29",
    ]);
    expect(records.people).toMatchObject([
      {labels: ["Family"], note: "two\nlines", phone: "+44 7700 900123"},
      {nickname: "Tommy", labels: []},
      {},
    ]);
    expect(records.events[0].trackedSince).toBe("2027-03-05");
  });

  test("Outlook", async () => {
    expect(await runImport(fixture("outlook.csv"))).toMatchObject({
      dates: [
        "Sam Hill birthday 1990-03-10",
        "Kim Park anniversary 2015-06-20",
        "Kim Park birthday 1979-11-23",
      ],
      failures: ["4 noDate"],
    });
  });

  test("a plain list", async () => {
    expect(await runImport(fixture("plain.csv"))).toMatchObject({
      counts: {added: 3, skipped: 1, failed: 1},
      failures: ["5 noDate"],
    });
  });

  const ROES = ["Anna Roe birthday 1990-03-10", "Bob Roe birthday 1985-12-24"];
  const WITH_PARENTS = [...ROES, "Mum and Dad anniversary 1980-06-20"];
  const WITH_WEDDING = [ROES[0], "Anna Roe anniversary 2015-06-20", ROES[1]];

  test.each([
    ["two-tables.csv", "US", 3, WITH_PARENTS],
    ["titled-blocks.csv", "US", 3, WITH_PARENTS],
    ["spouse.csv", "US", 1, ["John Hale birthday 1960-03-10", "Mary Hale birthday 1962-07-22"]],
    ["birthdate.csv", "US", 2, WITH_WEDDING],
    ["office.csv", "GB", 1, ["Ava Hughes birthday 1984-04-19", "Ava Hughes work 2017-09-21"]],
    [
      "dots-and-slashes.csv",
      "US",
      2,
      ["Anna Roe birthday 1985-03-25", "Helga Lenz birthday 1940-03-10"],
    ],
    ["death-rows.csv", "US", 2, ["Joe Hale birthday 1930-03-10", "Joe Hale memorial 2010-11-22"]],
    ["type-is-a-relation.csv", "US", 2, ROES],
    ["name-to-date.json", "GB", 2, ["Tamsin birthday 1971-04-23", "Owain birthday 1969-03-17"]],
  ])("%s", async (name, country, added, dates) => {
    expect(await runImport(fixture(name), {country})).toMatchObject({
      counts: {added, skipped: 0, failed: 0},
      dates,
    });
  });

  test("a second sheet headed Birthdate", async () => {
    const rows = `${fixture("birthdate.csv").bytes}`
      .trim()
      .split(/\r?\n/)
      .map((row) => row.split(","));
    const file = workbook({
      A: [
        ["Name", "Birthday"],
        ["Eva Malá", "1990-03-10"],
      ],
      B: rows,
    });
    expect(await datesOf(file, {country: "US"})).toEqual([...EVA, ...WITH_WEDDING]);
  });

  test("a department is a group, and a relation is a label", async () => {
    const {people, groups} = (await runImport(fixture("office.csv"))).records;
    expect(groups).toMatchObject([{id: people[0].groupId, name: "Finance"}]);
    const {records} = await runImport(fixture("type-is-a-relation.csv"));
    expect(records.people.map(({labels}) => labels)).toEqual([["Family"], ["Friend"]]);
  });

  test.each([
    ["death-rows.csv", [true], ["Joe Hale memorial"]],
    ["born-died.csv", [true, true, true, false], ["Anna Roe birthday", "Joe Hale memorial"]],
  ])("in %s, those who died get no countdown", async (name, deceased, upcoming) => {
    const {records, failures} = await runImport(fixture(name), {country: "US"});
    expect(failures).toEqual([]);
    expect(records.people.map((person) => person.deceased)).toEqual(deceased);
    const shown = upcomingOccurrences(records, TODAY);
    expect(shown.map(({event}) => `${nameOf(event, records.people)} ${event.type}`)).toEqual(
      upcoming,
    );
  });

  test.each(["?", "", "unknown", "1990"])("a headerless first row dated %j fails", async (date) => {
    expect(await runImport(`Bob Roe,${date}\nEva Malá,1990-03-10`)).toMatchObject({
      counts: {added: 1, skipped: 0, failed: 1},
      dates: EVA,
    });
  });

  test("Birday", async () => {
    const {dates, records} = await runImport(fixture("birday.csv"));
    expect(dates).toEqual([
      "Eva Malá birthday 1970-03-10",
      "Eva Malá nameday --12-24",
      "Karel Malý memorial 2020-03-01",
    ]);
    expect(records.people).toHaveLength(2);
  });

  test("date cells are read from their number, in either date system", async () => {
    const sheet = (v, z = "m/d/yy") => ({
      List: [
        ["Name", "Date"],
        ["Eva Malá", {t: "n", v, z}],
      ],
    });
    expect(await datesOf(workbook(sheet(32942)))).toEqual(EVA);
    expect(await datesOf(workbook(sheet(32942 - 1462), true))).toEqual(EVA);
    expect(await datesOf(workbook(sheet(32942 - 1462, "General"), true))).toEqual(EVA);
    expect((await runImport(workbook(sheet(24.1, "General")))).failures).toEqual(["2 notADate"]);
    expect(await datesOf(workbook(sheet(46091, "d-mmm")))).toEqual(["Eva Malá birthday --03-10"]);
  });

  test("the same file after edits changes nothing", async () => {
    const {records} = await runImport(fixture("plain.csv"));
    const into = {
      ...records,
      people: records.people.map((person) => ({...person, name: `Dr ${person.name}`, phone: null})),
      events: records.events.map((event) => ({...event, day: 1})),
    };
    const again = await runImport(fixture("plain.csv"), {into});
    expect(again.counts).toEqual({added: 0, skipped: 4, failed: 1});
    expect(again.records).toEqual(into);
  });
});

test.each([
  "Birthdays 2027\n\nDATE OF BIRTH;NAME\n;\n10.3.1990;Eva Malá\n",
  "sep=|\rfirst_name|lastName|DOB (dd/mm/yyyy)\rEva|Malá|10/03/1990",
  "Name\tVorname\tGeburtsdatum\nMalá\tEva\t10. März 1990",
  "Imię,Nazwisko,Data urodzenia\nEva,Malá,10 marca 1990 r.",
  "Nome;Cognome;Data di nascita\nEva;Malá;10 marzo 90",
  "Név;Születési dátum\nEva Malá;1990. márc. 10.",
  "ΟΝΟΜΑΤΕΠΩΝΥΜΟ;Ημερομηνία γέννησης\nEva Malá;10 Μαρτίου 1990",
  "Ім’я;Дата народження\nEva Malá;10 березня 1990 р.",
  'Name,Born\nEva  Malá,"Saturday, March 10th, 1990"',
  "Meno;Deň;Mesiac;Rok\nEva Malá;10;3;1990",
  "Name,Date\nEva Malá,1990-03-09T23:00:00.000Z",
  "Eva,Malá,19900310",
  "Name,Type,Date\nEva Malá,Ｂｉｒｔｈｄａｙ,1990-03-10",
  "Name,Date\n----,----\nEva Malá,32942",
])("reads %j", async (text) => expect(await datesOf(text)).toEqual(EVA));

test.each([
  [[{name: "Eva Malá", birthday: {year: 1990, month: 3, day: 10}}]],
  [{birthdays: {"Eva Malá": "10.3.1990"}}],
  [{"Eva Malá": {birthday: "1990-03-10", createdAt: "2020-01-01T10:00:00Z"}}],
  [
    [
      ["Name", "Born"],
      ["Eva Malá", "1990-03-10"],
    ],
  ],
  [{contacts: [{name: "Eva Malá", events: [{type: "birthday", date: "1990-03-10"}]}]}],
])("reads the JSON %j", async (value) => {
  expect(await datesOf(fileOf(JSON.stringify(value), "list.json"))).toEqual(EVA);
});

test.each([
  ["03/10/1990", "US", "1990-03-10"],
  ["03/10/1990", "GB", "1990-10-03"],
  ["03.10.", "HU", "--03-10"],
  ["10.3.1990", "HU", "1990-03-10"],
  ["5.3.27", "CZ", "2027-03-05"],
  ["6.3.27", "CZ", "1927-03-06"],
  ["29.2.1900", "CZ", "--02-29"],
  ["1. července", "CZ", "--07-01"],
  ["1 červen", "CZ", "--06-01"],
])("the birthday %s in %s is %s", async (date, country, iso) => {
  expect(await datesOf(`Name;Date\nEva;${date}`, {country})).toEqual([`Eva birthday ${iso}`]);
});

test("each failure has its row and reason", async () => {
  const rows = [
    ",1990-03-10",
    "A,soon",
    "B,1990",
    "C,2090-01-01",
    "D,March 10, 1990",
    "E,25/12/1990",
    "F,26/12/1990",
    "G,12/27/1990",
    `${"H".repeat(201)},1990-03-10`,
    "I,29/02/1990",
  ];
  expect((await runImport(["Name,Date", ...rows].join("\n"))).failures).toEqual([
    "2 noName",
    "3 notADate",
    "4 number",
    "5 future",
    "6 extraCells",
    "9 otherOrder",
    "10 tooLong",
    "11 noSuchDate",
  ]);
});

test("ddmmyy without its leading zero is not taken for a count of days", async () => {
  const {failures} = await runImport("Name,Date\nEva,10390\nJan,241290");
  expect(failures).toEqual(["2 number", "3 number"]);
});

test("a name-day column gives name days and nothing else", async () => {
  expect(await datesOf("Jméno;Svátek\nJan;24.6.2027")).toEqual(["Jan nameday --06-24"]);
});

test("every sheet is read, and its name can give the type", async () => {
  const sheet = (name) => [
    ["Name", "Date"],
    [name, "2015-06-20"],
  ];
  expect(await datesOf(workbook({Work: sheet("Eva"), Anniversaries: sheet("Jan")}))).toEqual([
    "Eva birthday 2015-06-20",
    "Jan anniversary 2015-06-20",
  ]);
});

test("a duplicate is found whatever its case, accents or spacing, and a new event joins", async () => {
  const into = recordsOf(family({"Eva Malá": {birthday: "1990-03-10", phone: "1"}}));
  const text = "Name,Type,Date,Phone\n EVA  mala,,10.3.1990,2\nEva Mala,Name day,24.12.,2";
  const {counts, records} = await runImport(text, {into});
  expect(counts).toEqual({added: 1, skipped: 1, failed: 0});
  expect(records.people).toEqual(into.people);
});

test("namesakes with different birthdays each keep their name day", async () => {
  const {records} = await runImport(
    "Name,Birthday,Name day\nAnna,1.2.1990,26.7.\nAnna,3.4.1950,26.7.",
  );
  const eventsOf = ({id}) => records.events.filter(({personId}) => personId === id).length;
  expect(records.people.map(eventsOf)).toEqual([2, 2]);
});

test("a date of death stops that person's celebrations, and not a namesake's", async () => {
  const {records} = await runImport("Name,Born,Died\nKarel,,1.3.2020\nKarel,1.2.1990,");
  expect(records.people.map(({deceased}) => deceased)).toEqual([true, false]);
});

test.each([
  ["the death first", "Joe,Death,2010-11-22\nJoe,Birthday,1930-03-10", [true]],
  ["only its year", "Joe,Birthday,1930-03-10\nJoe,Death,2010", [true]],
  ["a namesake born later", "Joe,Birthday,2015-03-10\nJoe,Death,2010-11-22", [null, true]],
  [
    "two namesakes",
    "Joe,Birthday,1930-03-10\nJoe,Birthday,1990-04-01\nJoe,Death,2010-11-22",
    [null, null, true],
  ],
])("a death in a row of its own, with %s", async (_, rows, deceased) => {
  const {records} = await runImport(`Name,Event,Date\n${rows}`);
  expect(records.people.map((person) => person.deceased)).toEqual(deceased);
});

test("a saved person is marked as having died only by a file that has their birthday", async () => {
  const hasDied = async (file) => {
    const into = recordsOf(family({"Joe Hale": "1930-03-10"}));
    return Boolean((await runImport(file, {into, country: "US"})).records.people[0].deceased);
  };
  expect(await hasDied(fixture("death-rows.csv"))).toBe(true);
  expect(await hasDied("Name,Died\nJoe Hale,11/22/2010")).toBe(false);
});

const listOf = (count) =>
  `Name,Date\n${Array.from({length: count}, (_, n) => `P${n},1990-03-10`).join("\n")}`;

test.each([
  ["pickFile.tooLarge", () => fileOf(Buffer.alloc(20 * 1024 * 1024 + 1))],
  ["transfer.refusals.tooManyRows", () => listOf(20001)],
  ["errors.tooManyPeople", () => listOf(MAX_PEOPLE + 1)],
  ["transfer.refusals.openQuote", () => 'Name,Date\n"Eva,1990-03-10\nJan,1985-11-30'],
  ["transfer.refusals.empty", () => "Name,Date\n"],
  ["transfer.refusals.noColumns", () => "Name,Town\nEva,Brno"],
  ["transfer.refusals.tooManyColumns", () => `Name,Date\nEva${",".repeat(500)}x`],
  ["transfer.refusals.unsupported", () => fileOf("Name,Date", "list.xls")],
  ["errors.damagedFile", () => fileOf(workbook({A: [["Name"]]}).bytes.subarray(0, 900), "a.xlsx")],
])("refuses with %s", async (key, file) => expect(await refusalOf(file())).toBe(key));
