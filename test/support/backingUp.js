// Steps and checks that the flows of Backup share.
import {act, screen} from "@testing-library/react-native";
import {mergeSeen, tagsOf, withVersion} from "../../src/features/backup/lib/versions";
import {backUpNow} from "../../src/features/backup/stores/backupActions";
import {writeDataFile} from "../../src/shared/domain/dataFile";
import {changeSettings, putRecord, useRecords} from "../../src/shared/stores/recordStore";
import {launch, openTab, relaunch, settle, tap} from "./app";
import {chooseFile} from "./fakeDocumentPicker";
import {createMemoryDrive} from "./memoryDrive";
import {network} from "./network";
import {family, recordsOf} from "./records";

export const DATA = family({Eva: "1990-03-20", Jan: "1985-04-02", Ota: "1970-05-01"});
export const CONFLICT = "This phone and Drive have different changes";
export const LOSS = "Data may be missing from this phone";
export const NO_ROOM = "There was no room to save this, so nothing was changed.";

/** Emptied before each test. */
export const drive = createMemoryDrive();

beforeEach(() => {
  drive.reset();
  Object.assign(network, {connected: true, drive});
});

export const shows = (text) => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
export const lacks = (text) => expect(screen.queryByText(text)).toBeNull();

const namesOf = ({people}) => people.map(({name}) => name).join(" ");
export const onPhone = () => namesOf(useRecords.getState());
/** The people of each backup, oldest first. */
export const inDrive = () =>
  [...drive.files.values()].map(({content}) => namesOf(JSON.parse(content)));
export const newest = () => withVersion([...drive.files.values()].at(-1).meta);

export const add = (name) => act(() => putRecord("people", {id: name, name}));
export const aMinute = () => settle(61000);
export const reopen = () => relaunch().then(() => settle(3000));

export async function openBackup() {
  await openTab("Settings");
  await tap(/^Backup/);
}

export async function leaveBackup() {
  await tap("Back");
  await openTab("Upcoming");
}

export async function signedIn(data = DATA) {
  await launch({tier: "pro", data});
  await openBackup();
  await tap("Sign in with Google");
}

export async function withoutDrive(data = DATA) {
  network.drive = null;
  await launch({tier: "pro", data});
  await openBackup();
}

export async function makeElevenBackups() {
  for (let count = 0; count < 11; count++) {
    await act(() => changeSettings({todayCard: !useRecords.getState().settings.todayCard}));
    await act(backUpNow);
  }
}

const recordsNamed = (names) =>
  recordsOf(family(Object.fromEntries(names.split(" ").map((name) => [name, "06-01"]))));

/** A backup file of the people named, as in "Eva Jan". */
export const backupOf = (names) => writeDataFile(recordsNamed(names));

/** Another phone uploads the people named, or else `content`, having last synced with `parent`. */
export function otherPhoneUploads(names, parent, content = backupOf(names)) {
  const stamp = (parent?.stamp ?? 0) + 1;
  const count = names.split(" ").length;
  const seen = mergeSeen(parent?.seen ?? {}, {other: stamp});
  const version = {writer: "other", stamp, seen, fingerprint: names, people: count, events: count};
  return drive.put({content, deviceName: "Tablet", tags: tagsOf({...version, kept: []})});
}

export async function pickBackup(text) {
  chooseFile({name: "backup.json", bytes: Buffer.from(text)});
  await tap("Restore from a file");
}

export async function restoreFile(names) {
  await pickBackup(backupOf(names));
  await tap("Restore");
}

export async function undoRestore() {
  await tap(/Undo the last restore/);
  await tap("Restore");
}
