import AsyncStorage from "@react-native-async-storage/async-storage";
import {act} from "@testing-library/react-native";
import {DriveError} from "../../src/features/backup/lib/drive/driveError";
import {writeDataFile} from "../../src/shared/domain/dataFile";
import {currentDay} from "../../src/shared/lib/clock";
import {readPhoto, writePhoto} from "../../src/shared/lib/photos/photoFiles";
import {useDevice} from "../../src/shared/stores/deviceStore";
import {changeRecords, useRecords} from "../../src/shared/stores/recordStore";
import {markWished} from "../../src/shared/stores/wishActions";
import {relaunch, returnAt, settle, tap} from "../support/app";
import {
  add,
  aMinute,
  backupOf,
  drive,
  inDrive,
  lacks,
  LOSS,
  NO_ROOM,
  onPhone,
  openBackup,
  pickBackup,
  reopen,
  restoreFile,
  shows,
  signedIn,
  undoRestore,
  withoutDrive,
} from "../support/backingUp";
import {pickerCopies} from "../support/fakeDocumentPicker";
import {disk, files} from "../support/fakeFileSystem";
import {notifier} from "../support/notifier";
import {family, recordsOf, ruleOf} from "../support/records";

jest.mock("expo-crypto", () => require("../support/fakeCrypto"));

const tapOldestBackup = () => tap(/kB$/);
const copyFiles = () => [...files.keys()].filter((uri) => uri.includes("before-restore"));

test("a restored backup has the same rule, schedule and photos, and can be undone", async () => {
  const reminderRules = [ruleOf("birthday", "18:30", [0, 7])];
  await writePhoto("eva.jpg", "AAAA");
  await signedIn({...family({Eva: {birthday: "03-20", photoUri: "eva.jpg"}}), reminderRules});
  const schedule = () => notifier.pending().map(({fireAt, title}) => [fireAt, title]);
  const planned = schedule();
  expect(planned[0][0]).toBe(Date.parse("2027-03-13T18:30:00+01:00"));
  await pickBackup(backupOf("Jan"));
  await tap("Restore");
  await settle(3000);
  expect(await readPhoto("eva.jpg")).toBeNull();
  expect(schedule()).not.toEqual(planned);

  await tapOldestBackup();
  await tap("Cancel");
  expect(onPhone()).toBe("Jan");
  await tapOldestBackup();
  await tap("Restore");
  await settle(3000);
  expect(useRecords.getState().reminderRules).toEqual(reminderRules);
  expect(schedule()).toEqual(planned);
  expect(await readPhoto("eva.jpg")).toBe("AAAA");

  await reopen();
  await openBackup();
  await undoRestore();
  expect(onPhone()).toBe("Jan");
});

test("a cut-off backup gives a clear error and leaves the data untouched", async () => {
  await signedIn();
  const before = useRecords.getState();
  const [file] = drive.files.values();
  file.content = file.content.slice(0, -40);
  for (const restore of [tapOldestBackup, () => pickBackup(file.content)]) {
    await restore();
    shows("The file is cut off or damaged. Nothing was changed.");
    await tap("OK");
  }
  expect(useRecords.getState()).toBe(before);
});

test("a file restores without Drive, and its entitlement is ignored", async () => {
  await withoutDrive();
  const entitlement = {tier: "free", lifetime: false};
  await pickBackup(JSON.stringify({formatVersion: 1, ...family({Ida: "02-29"}), entitlement}));
  shows(/On this phone – people: 3.*\s+In the backup – people: 1/);
  await tap("Restore");
  await relaunch();
  expect([onPhone(), useDevice.getState().entitlement.tier]).toEqual(["Ida", "pro"]);
});

test("a restore that cannot be saved changes nothing", async () => {
  await withoutDrive();
  await pickBackup(backupOf("Ida"));
  AsyncStorage.cutAfter(1);
  await tap("Restore");
  shows(NO_ROOM);
  expect(onPhone()).toBe("Eva Jan Ota");
  AsyncStorage.cutAfter(Infinity);
  await relaunch();
  expect(onPhone()).toBe("Eva Jan Ota");
});

test("a file leaves nothing in the cache, and cancelling the picker says nothing", async () => {
  await withoutDrive();
  await tap("Restore from a file");
  lacks("OK");
  await restoreFile("Ida");
  expect([onPhone(), pickerCopies()]).toEqual(["Ida", []]);
});

test("a CSV is sent to Import, and not called damaged", async () => {
  await withoutDrive();
  await pickBackup("\uFEFFName,Date\r\nEva,1990-03-20\r\n");
  shows(/^This is not a backup.*import it in Settings/);
});

test("after two wrong files, Undo leads back through both", async () => {
  await withoutDrive();
  await restoreFile("Ida");
  await restoreFile("Tom");
  await undoRestore();
  expect(onPhone()).toBe("Ida");
  await undoRestore();
  expect(onPhone()).toBe("Eva Jan Ota");
  lacks("Undo the last restore");
});

test("no number of wrong files pushes the original out, and few copies are kept", async () => {
  await withoutDrive();
  for (const name of "ABCDEFGH") await restoreFile(name);
  expect(copyFiles()).toHaveLength(4);
  await relaunch();
  await openBackup();
  await tap(/People: 3, events: 3/);
  shows(/Only on this phone: H\s+Only in the backup: Eva, Jan, Ota/);
  await tap("Restore");
  expect(onPhone()).toBe("Eva Jan Ota");
});

test("what was added after a restore can still be had after undoing it", async () => {
  await withoutDrive();
  await restoreFile("Ida");
  await add("New");
  await undoRestore();
  await tap(/People: 2, events: 1/);
  await tap("Restore");
  expect(onPhone()).toBe("Ida New");
});

test("the undo copy of format 1 is still offered", async () => {
  files.set("file:///documents/before-restore-2.json", Buffer.from(backupOf("Old")));
  await AsyncStorage.setItem("backup", '{"undo":{"slot":2,"savedAt":"2027-03-01T10:00:00Z"}}');
  await withoutDrive();
  shows("Go back to what this phone held on 1 March 2027, 11:00");
  await undoRestore();
  expect(onPhone()).toBe("Old");
});

test("a copy whose file is gone says so once", async () => {
  await withoutDrive();
  await restoreFile("Ida");
  copyFiles().forEach((uri) => files.delete(uri));
  await tap(/Undo the last restore/);
  shows("The copy is no longer on this phone.");
  lacks("Undo the last restore");
});

test("signed in, a much smaller file is accepted, but a later loss is still asked about", async () => {
  await signedIn(family(Object.fromEntries([..."ABCDEFGH"].map((name) => [name, "06-01"]))));
  await restoreFile("Ida Tom");
  lacks(LOSS);
  expect(inDrive()).toEqual(["A B C D E F G H", "Ida Tom"]);
  await act(() => changeRecords(() => ({people: [], events: []})));
  await aMinute();
  shows(LOSS);
});

test("a download that fails says so, and promises no retry", async () => {
  await signedIn();
  drive.failures.download = new DriveError("busy");
  await tapOldestBackup();
  shows("Google Drive is not answering, so nothing was changed. Try again later.");
  lacks(/by itself/);
});

test("a full Drive does not stand in the way of a restore", async () => {
  await signedIn();
  await add("A");
  drive.failures.upload = new DriveError("full");
  await tapOldestBackup();
  await tap("Restore");
  expect(onPhone()).toBe("Eva Jan Ota");
  await tap("OK");
  await undoRestore();
  expect(onPhone()).toBe("Eva Jan Ota A");
});

test.each([
  ["the undo copy", () => (disk.free = 10)],
  ["a photo", () => (disk.free = 5000)],
  ["anything in the storage", () => AsyncStorage.cutAfter(0)],
])("with no room for %s, a restore says so and leaves nothing behind", async (_name, fill) => {
  await signedIn();
  const photos = {"ida.jpg": Buffer.alloc(10000).toString("base64")};
  await pickBackup(writeDataFile(recordsOf(family({Ida: {photoUri: "ida.jpg"}})), photos));
  fill();
  await tap("Restore");
  shows(NO_ROOM);
  lacks("Undo the last restore");
  expect([onPhone(), copyFiles(), await readPhoto("ida.jpg")]).toEqual(["Eva Jan Ota", [], null]);
});

test("restoring an older backup keeps the days that the streak has settled", async () => {
  await signedIn();
  await returnAt("2027-03-20T10:00:00+01:00");
  const [event] = useRecords.getState().events;
  await act(() => markWished({event, epochDay: currentDay()}));
  await returnAt("2027-03-22T10:00:00+01:00");
  await tapOldestBackup();
  await tap("Restore");
  expect(useRecords.getState().wishLogs).toEqual([]);
  expect(useRecords.getState().streakDays[0]).toMatchObject({date: "2027-03-20", wished: 1});
});
