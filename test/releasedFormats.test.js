// The two fixtures are frozen. A change of format must open them, never edit them.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {screen} from "@testing-library/react-native";
import {readDataFile} from "../src/shared/domain/dataFile";
import {useRecords} from "../src/shared/stores/recordStore";
import storageDump from "./fixtures/format-1-storage.json";
import dataFile from "./fixtures/format-1.json";
import {launch} from "./support/app";
import {notifier} from "./support/notifier";

const {formatVersion, photos, ...records} = dataFile;

test("a format-1 data file opens whole", () => {
  expect(readDataFile(dataFile)).toMatchObject({records, photos});
});

test("format-1 storage opens whole, with its tier, its snooze and its reminders", async () => {
  await AsyncStorage.multiSet(Object.entries(storageDump));
  await launch({fresh: true});
  expect(useRecords.getState()).toMatchObject(records);
  expect(screen.getByText("in 5 days, turns 37")).toBeOnTheScreen();
  const schedule = notifier
    .pending()
    .map(({fireAt, title}) => `${new Date(fireAt).toISOString().slice(0, 16)} ${title}`);
  expect(schedule.slice(0, 6)).toEqual([
    "2027-03-05T07:30 Eva Malá turns 37 in 5 days, 10 March",
    "2027-03-10T17:30 Eva Malá turns 37 today, 10 March",
    "2027-04-02T07:00 Remembering Karel Malý: 7 years today, 2 April",
    "2027-05-03T07:00 Γιώργος Νικολάου has a name day today, 3 May",
    "2027-05-08T08:00 Mother’s Day is tomorrow, 9 May",
    "2027-06-06T05:45 🎉 Eva Malá (Wedding): 10 years together in 14 days, 20 June",
  ]);
});
