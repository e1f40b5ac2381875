// A kill leaves whatever is stored at that moment. Each test notes that before every write of an
// action, to the storage or to a file, and then starts the app on each of these states.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {disk} from "../../../../test/support/fakeFileSystem";
import {family, recordsOf} from "../../../../test/support/records";
import {restoreSnapshot, takeSnapshot} from "../../../../test/support/storedData";
import {collectPhotos} from "../../../shared/lib/photos/photoBundle";
import {loadStores} from "../../../shared/stores/loadStores";
import {putRecord, useRecords, useStorageStatus} from "../../../shared/stores/recordStore";
import {loadLocalCopies, undoTargetOf, useLocalCopies} from "../stores/localCopies";
import {unpackBackup} from "./backupFile";
import {readCopyFile} from "./copyFiles";
import {restoreRecords, takeBackup} from "./replaceRecords";

jest.mock("expo-crypto", () => require("../../../../test/support/fakeCrypto"));

const backupOf = (name) => ({
  records: recordsOf(family({[name]: {birthday: "03-10", photoUri: `${name}.jpg`}})),
  photos: {[`${name}.jpg`]: btoa(name)},
});
const gist = ({records: {people, events}, photos}) => JSON.stringify({people, events, photos});
const [ORIGINAL, WRONG, OTHER] = ["Original", "Wrong", "Other"].map(backupOf);

const copies = () => useLocalCopies.getState().copies;
const openCopy = async ({slot}) => unpackBackup(await readCopyFile(slot));
const inCopies = () => Promise.all(copies().map((copy) => openCopy(copy).then(gist)));

async function onPhone() {
  const records = useRecords.getState();
  return gist({records, photos: await collectPhotos(records.people)});
}

async function startOn(snapshot) {
  restoreSnapshot(snapshot);
  useStorageStatus.setState({phase: "loading"});
  await loadStores();
  await loadLocalCopies();
  expect(useStorageStatus.getState()).toMatchObject({phase: "ready", setAside: []});
}

async function undo() {
  const undone = undoTargetOf(copies());
  if (undone) await restoreRecords(await openCopy(undone), {undone});
}

async function afterEveryKillOf(action, check) {
  const snapshots = [];
  AsyncStorage.onChange = disk.onChange = () => snapshots.push(takeSnapshot());
  await action();
  AsyncStorage.onChange = disk.onChange = null;
  expect(snapshots.length).toBeGreaterThan(15);
  for (const snapshot of [...snapshots, takeSnapshot()]) {
    await startOn(snapshot);
    await check();
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startOn();
  await takeBackup(ORIGINAL, useRecords.getState());
});

test("a restore killed at any write leaves one whole version, and Undo gives the original", () =>
  afterEveryKillOf(
    () => restoreRecords(WRONG),
    async () => {
      expect([ORIGINAL, WRONG].map(gist)).toContain(await onPhone());
      await undo();
      expect(await onPhone()).toBe(gist(ORIGINAL));
    },
  ));

test("a restore that is killed and made again is undone in one step", () =>
  afterEveryKillOf(
    () => restoreRecords(WRONG),
    async () => {
      await restoreRecords(WRONG);
      expect(await onPhone()).toBe(gist(WRONG));
      await undo();
      expect(await onPhone()).toBe(gist(ORIGINAL));
    },
  ));

test("an undo killed at any write and made again gives the original, and keeps later edits", async () => {
  await restoreRecords(WRONG);
  await putRecord("people", {id: "Later", name: "Later"});
  const edited = await onPhone();
  await afterEveryKillOf(undo, async () => {
    expect([gist(ORIGINAL), edited]).toContain(await onPhone());
    await undo();
    expect(await onPhone()).toBe(gist(ORIGINAL));
    expect(await inCopies()).toContain(edited);
  });
});

test("a restore that pushes a copy out, killed at any write, loses neither of the two that matter", async () => {
  for (const name of "ABCD") await restoreRecords(backupOf(name));
  await restoreRecords(WRONG);
  await afterEveryKillOf(
    () => restoreRecords(OTHER),
    async () => {
      const available = [await onPhone(), ...(await inCopies())];
      expect(available).toEqual(expect.arrayContaining([ORIGINAL, WRONG].map(gist)));
    },
  );
});

test("an edit made while a restore writes its copy is in the copy", async () => {
  disk.onChange = () => {
    disk.onChange = null;
    putRecord("people", {id: "Late", name: "Late"});
  };
  await restoreRecords(WRONG);
  await undo();
  expect(useRecords.getState().people.map(({name}) => name)).toEqual(["Original", "Late"]);
});
