import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen, within} from "@testing-library/react-native";
import {Platform} from "react-native";
import Share from "react-native-share";
import {readPhoto, writePhoto} from "../../src/shared/lib/photos/photoFiles";
import {pickFile} from "../../src/shared/lib/pickFile";
import {putRecord, useRecords} from "../../src/shared/stores/recordStore";
import {launch, openTab, relaunch, settle, tap} from "../support/app";
import {addressBook} from "../support/fakeContacts";
import {chooseFile, pickerCopies} from "../support/fakeDocumentPicker";
import {disk, files} from "../support/fakeFileSystem";
import {fileOf, fixture} from "../support/importing";
import {family, ruleOf} from "../support/records";

let mockSpreadsheetLoaded = false;
jest.mock("xlsx/dist/xlsx.mini.min", () => {
  mockSpreadsheetLoaded = true;
  return jest.requireActual("xlsx/dist/xlsx.mini.min");
});

const names = () => useRecords.getState().people.map(({name}) => name);
const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

function expectSummary(...lines) {
  const summary = within(screen.UNSAFE_getAllByProps({role: "status"})[0]);
  for (const line of lines) expect(summary.getByText(line)).toBeOnTheScreen();
}

async function openTransfer(data) {
  await launch({tier: "pro", data});
  await openTab("Settings");
  await tap("Import and export");
}

async function pick(file) {
  chooseFile(file);
  await tap(/^From a file/);
  await settle();
  expect(pickerCopies()).toEqual([]);
}

async function exportAs(format) {
  await tap(new RegExp(`^${format}`));
  await settle();
  const {url, filename} = Share.open.mock.lastCall[0];
  return {name: filename, bytes: files.get(url)};
}

async function clearApp() {
  AsyncStorage.values.clear();
  files.clear();
  await openTransfer();
}

afterEach(() => Object.assign(addressBook, {access: "all", contacts: [], hidden: []}));

test("the spreadsheet library is evaluated only for a workbook", async () => {
  await openTransfer(family({Eva: "1990-03-10"}));
  await exportAs("CSV");
  expect(mockSpreadsheetLoaded).toBe(false);
  await exportAs("XLSX");
  expect(mockSpreadsheetLoaded).toBe(true);
});

test("acceptance check 8: a CSV import reports 3 added, 1 failed and 1 skipped", async () => {
  await openTransfer();
  await pick(fixture("plain.csv"));
  expectSummary("To add: 3", "Already here: 1", "With errors: 1");
  expect(names()).toEqual([]);

  await tap("Import");
  expectSummary("Added: 3", "Skipped: 1", "Failed: 1");
  expectText("Row 5 · Petr Černý");
  expectText("The date is missing.");
  await relaunch();
  expect(names()).toEqual(["Eva Malá", "Jan Novák", "Olga Bílá"]);
  expectText("in 5 days, turns 37");
});

test("the preview can flip the date order and change a column, and Cancel saves nothing", async () => {
  await openTransfer();
  await pick(fileOf("Name,Date\nEva,03/10/1990"));
  expectText("Birthday · 3 October 1990");
  expectText(/more than one way/);
  await tap("Month first");
  expectText("Birthday · 10 March 1990");
  await tap(/^Date/, "button");
  await tap("Anniversary", "radio");
  expectText("Anniversary · 10 March 1990");
  await tap("Cancel");
  expectText("From contacts");
  expect(names()).toEqual([]);
});

test("a column of dates whose meaning is open is asked about before Import", async () => {
  await openTransfer();
  await pick(fileOf("Nom;Naissance\nEva;24/12/1990"));
  expectText(/what column 2, “Naissance”, holds/);
  expect(screen.getByRole("button", {name: "Import"})).toBeDisabled();
  await tap(/^Naissance/);
  await tap("Birthday", "radio");
  await tap("Import");
  expect(useRecords.getState().events).toMatchObject([{year: 1990, month: 12, day: 24}]);
});

test("a spouse's birthday goes to the spouse, once the preview is told whose it is", async () => {
  await openTransfer();
  await pick(fileOf("Name,Birthday,Other half,Birthday\nJohn,25/3/1960,Mary,22/7/1962"));
  await tap(/such as “22\/7\/1962”/);
  await tap("Birthday", "radio");
  expectText(/gives one person two birthdays/);
  await tap(/^Other half/);
  await tap("Another person’s name", "radio");
  await tap("Import");
  expectSummary("Added: 1", "Failed: 0");
  const {people, events} = useRecords.getState();
  expect(names()).toEqual(["John", "Mary"]);
  expect(events.map(({personId}) => personId)).toEqual(people.map(({id}) => id));
});

test("a column that is asked about can be left out", async () => {
  await openTransfer();
  await pick(fileOf("Name,Birthday,Last seen\nEva,1990-03-10,2020-01-01"));
  await tap(/^Last seen/);
  await tap("Not imported", "radio");
  await tap("Import");
  expect(useRecords.getState().events).toMatchObject([{type: "birthday", year: 1990}]);
});

describe("the file picker", () => {
  test("can be cancelled, and clears a copy that an earlier run left", async () => {
    await openTransfer();
    files.set("file:///cache/DocumentPicker/old.json", Buffer.from("{}"));
    await pick(null);
    expectText("From contacts");
    expect(screen.queryByText("That didn’t work")).toBeNull();
  });

  test.each([
    [/has room for a copy/, {...fixture("plain.csv"), diskFull: true}],
    [/files of up to 20 MB/, fileOf(Buffer.alloc(20 * 1024 * 1024 + 1))],
  ])("says %s, and works afterwards", async (message, file) => {
    await openTransfer();
    await pick(file);
    expectText(message);
    await tap("OK");
    await pick(fixture("plain.csv"));
    expectSummary("To add: 3");
  });

  test("opens once for a double tap", async () => {
    chooseFile(fixture("plain.csv"));
    const picked = await Promise.all([pickFile({maxBytes: 1000}), pickFile({maxBytes: 1000})]);
    expect(picked).toMatchObject([{name: "plain.csv"}, null]);
  });
});

test("a file that is not UTF-8 asks for its encoding", async () => {
  await openTransfer();
  await pick(fixture("windows-1250.csv"));
  expectText(/not saved as UTF-8/);
  await tap("Choose the encoding");
  await tap("Central European (Windows-1250)");
  await tap("Import");
  expect(names()).toEqual(["Jiří Dvořák"]);
});

test("a change made while the preview is open is kept", async () => {
  await openTransfer();
  await pick(fixture("plain.csv"));
  await act(() => putRecord("people", {id: "new", name: "Zoe"}));
  await tap("Import");
  expect(names()).toEqual(["Zoe", "Eva Malá", "Jan Novák", "Olga Bílá"]);
});

describe("the app's own JSON", () => {
  const data = {
    ...family({Eva: {birthday: "1990-03-10", photoUri: "eva.jpg"}}),
    reminderRules: [ruleOf("birthday", "18:30", [0, 7])],
  };
  async function exported() {
    await openTransfer(data);
    await writePhoto("eva.jpg", "AAAA");
    const file = await exportAs("JSON");
    await clearApp();
    return file;
  }

  test("comes back with its photos and rules", async () => {
    await pick(await exported());
    await tap("Import");
    expect(useRecords.getState()).toMatchObject({
      people: data.people,
      reminderRules: data.reminderRules,
    });
    expect(await readPhoto("eva.jpg")).toBe("AAAA");
  });

  test("is saved whole or not at all", async () => {
    await pick(await exported());
    AsyncStorage.cutAfter(1);
    await tap("Import");
    expectText("There was no room to save this, so nothing was changed.");
    expect(names()).toEqual([]);
    expect(await readPhoto("eva.jpg")).toBeNull();
    AsyncStorage.cutAfter(Infinity);
    await relaunch();
    expect(names()).toEqual([]);
  });

  test("says when the disk has no room for its photos", async () => {
    await pick(await exported());
    const {free} = disk;
    disk.free = 0;
    await tap("Import");
    disk.free = free;
    expectText("There was no room to save this, so nothing was changed.");
    expect(names()).toEqual([]);
  });

  test("brings its photos to people who came from the CSV", async () => {
    await openTransfer(data);
    const csv = await exportAs("CSV");
    const json = await exported();
    for (const file of [csv, json]) {
      await pick(file);
      await tap("Import");
      await tap("OK");
    }
    expect(useRecords.getState().people).toMatchObject([{photoUri: "eva.jpg"}]);
    expect(await readPhoto("eva.jpg")).toBe("AAAA");
  });

  test("gets a clear error when it is cut off", async () => {
    const {name, bytes} = await exported();
    const before = useRecords.getState();
    await pick({name, bytes: bytes.subarray(0, -20)});
    expectText("The file is cut off or damaged. Nothing was changed.");
    expect(useRecords.getState()).toBe(before);
  });
});

describe("contacts", () => {
  const born = {year: 1990, month: 3, day: 10};
  const dates = () =>
    useRecords.getState().events.map(({type, year, month, day}) => [type, year, month, day]);

  test("a refused permission is explained", async () => {
    addressBook.access = "none";
    await openTransfer();
    await tap("From contacts");
    expectText(/may not read your contacts/);
    expectText("Open settings");
  });

  test("on iOS, limited access can be widened, and a missing year stays missing", async () => {
    Object.assign(addressBook, {
      access: "limited",
      contacts: [{fullName: "No Date"}],
      hidden: [
        {
          fullName: "Ida",
          birthday: {year: 1604, month: 2, day: 29},
          dates: [{label: "anniversary", date: {year: 2 ** 63, month: 6, day: 20}}],
        },
      ],
    });
    await openTransfer();
    await tap("From contacts");
    expectText("Contacts without a date, left out: 1");
    await tap("Choose more contacts");
    await tap("Import");
    expect(dates()).toEqual([
      ["birthday", null, 2, 29],
      ["anniversary", null, 6, 20],
    ]);
  });

  test("cancelling the choice of more contacts keeps the preview", async () => {
    Object.assign(addressBook, {access: "limited", contacts: [{fullName: "Eva", birthday: born}]});
    await openTransfer();
    await tap("From contacts");
    await tap("Choose more contacts");
    expectSummary("To add: 1");
  });

  test("with storage full, nobody is added, and the import can be tried again", async () => {
    addressBook.contacts = [{fullName: "Eva", birthday: born}];
    await openTransfer();
    await tap("From contacts");
    AsyncStorage.cutAfter(0);
    await tap("Import");
    expectText("There was no room to save this, so nothing was changed.");
    expect(names()).toEqual([]);
    AsyncStorage.cutAfter(Infinity);
    await tap("OK");
    await tap("Import");
    expect(names()).toEqual(["Eva"]);
  });

  test("on Android, one odd contact does not stop the others", async () => {
    const system = jest.replaceProperty(Platform, "OS", "android");
    addressBook.contacts = [
      {fullName: "Odd One", odd: true},
      {
        fullName: "Eva",
        phones: [
          {label: "home", number: "1"},
          {label: "mobile", number: "2"},
        ],
        dates: [{label: "birthday", date: born}],
      },
    ];
    await openTransfer();
    await tap("From contacts");
    await tap("Import");
    system.restore();
    expectSummary("Added: 1", "Failed: 1");
    expectText("Row 1 · Odd One");
    expect(useRecords.getState().people).toMatchObject([{name: "Eva", phone: "2"}]);
    expect(dates()).toEqual([["birthday", 1990, 3, 10]]);
  });
});
