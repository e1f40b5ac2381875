// The fixtures are frozen. A change of format must open them, never edit them.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {screen} from "@testing-library/react-native";
import {readDataFile, writeDataFile} from "../src/shared/domain/dataFile";
import {useRecords} from "../src/shared/stores/recordStore";
import storageOne from "./fixtures/format-1-storage.json";
import fileOne from "./fixtures/format-1.json";
import storageTwo from "./fixtures/format-2-storage.json";
import fileTwo from "./fixtures/format-2.json";
import {launch, openTab, relaunch} from "./support/app";
import {files} from "./support/fakeFileSystem";
import {notifier} from "./support/notifier";

const recordsIn = ({formatVersion, photos, ...records}) => records;

async function launchOn(storage) {
  await AsyncStorage.multiSet(Object.entries(storage));
  await launch({fresh: true});
}

const firstReminders = (count) =>
  notifier
    .pending()
    .slice(0, count)
    .map(({fireAt, title}) => `${new Date(fireAt).toISOString().slice(0, 16)} ${title}`);

describe.each([
  {format: 1, file: fileOne, storage: storageOne, best: 2},
  {format: 2, file: fileTwo, storage: storageTwo, best: 5},
])("format $format", ({file, storage, best}) => {
  const wishDates = [{date: "2027-02-24"}, {date: "2027-02-28"}];

  async function expectWhole() {
    expect(useRecords.getState()).toMatchObject(recordsIn(file));
    expect(useRecords.getState().wishLogs).toMatchObject(wishDates);
    await openTab("Stats");
    expect(screen.getByLabelText("2 Wished on time in a row")).toBeOnTheScreen();
    expect(screen.getByText(`Best: ${best}`)).toBeOnTheScreen();
  }

  test("a data file opens whole, and is written back as it was read", () => {
    const {records, photos} = readDataFile(file);
    expect({records, photos}).toMatchObject({records: recordsIn(file), photos: file.photos});
    expect(records.wishLogs).toMatchObject(wishDates);
    expect(readDataFile(JSON.parse(writeDataFile(records, photos)))).toEqual({records, photos});
  });

  test("storage opens whole, and a second launch finds the same", async () => {
    await launchOn(storage);
    expect(screen.getByText("in 5 days, turns 37")).toBeOnTheScreen();
    await expectWhole();
    const opened = useRecords.getState();
    await relaunch();
    expect(useRecords.getState()).toEqual(opened);
  });

  test("the spare copy opens whole after a reset of the storage", async () => {
    const {photos, ...copy} = file;
    files.set("file:///documents/records-copy.json", Buffer.from(JSON.stringify(copy)));
    await launchOn({device: storage.device});
    await expectWhole();
  });
});

test("migrated storage is saved as format 2, which an older app refuses", async () => {
  await launchOn(storageOne);
  const {formatVersion, pages} = JSON.parse(await AsyncStorage.getItem("records/index"));
  const stored = (list) => AsyncStorage.getItem(pages.find((key) => key.includes(list)));
  expect(formatVersion).toBe(2);
  expect(await stored("wishLogs")).toContain('"date":"2027-02-24"');
  expect(await stored("streakDays")).toContain('"date":"2027-03-04"');
});

test.each([
  ["a long text", "x".repeat(1000)],
  ["a list", ["x"]],
])("photos that are %s are no photos", (_kind, photos) => {
  expect(readDataFile({...fileTwo, photos}).photos).toEqual({});
});

test("format-1 storage keeps its tier, its snooze and its reminders", async () => {
  await launchOn(storageOne);
  expect(firstReminders(6)).toEqual([
    "2027-03-05T07:30 Eva Malá turns 37 in 5 days, Wednesday 10 March",
    "2027-03-10T17:30 Eva Malá turns 37 today, 10 March",
    "2027-04-02T07:00 Remembering Karel Malý: 7 years today, 2 April",
    "2027-05-03T07:00 Γιώργος Νικολάου has a name day today, 3 May",
    "2027-05-08T08:00 Mother’s Day is tomorrow, Sunday 9 May",
    "2027-06-06T05:45 🎉 Eva Malá (Wedding): 10 years together in 14 days, Sunday 20 June",
  ]);
});

test("format-2 storage keeps its advance times, follow-ups, group rules and overview", async () => {
  await launchOn(storageTwo);
  expect(firstReminders(9)).toEqual([
    "2027-03-07T16:00 Eva Malá turns 37 in 3 days, Wednesday 10 March",
    "2027-03-07T17:00 The week ahead: 7 March – 13 March",
    "2027-03-10T17:30 Eva Malá turns 37 today, 10 March",
    "2027-03-10T20:00 Eva Malá turns 37 today, 10 March",
    "2027-04-02T07:00 Remembering Karel Malý: 7 years today, 2 April",
    "2027-05-02T16:00 The week ahead: 2 May – 8 May",
    "2027-05-08T08:00 Mother’s Day is tomorrow, Sunday 9 May",
    "2027-05-09T16:00 The week ahead: 9 May – 15 May",
    "2027-06-06T14:15 🎉 Eva Malá (Wedding): 10 years together in 14 days, Sunday 20 June",
  ]);
});
