import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen} from "@testing-library/react-native";
import {getDocumentAsync} from "expo-document-picker";
import {DriveError} from "../../src/features/backup/lib/drive/driveError";
import {mergeSeen, tagsOf, withLineage} from "../../src/features/backup/lib/lineage";
import {backUpNow} from "../../src/features/backup/stores/backupActions";
import {writeDataFile} from "../../src/shared/domain/dataFile";
import {readPhoto, writePhoto} from "../../src/shared/lib/photos/photoFiles";
import {useDevice} from "../../src/shared/stores/deviceStore";
import {
  changeRecords,
  flushSpareCopy,
  putRecord,
  useRecords,
} from "../../src/shared/stores/recordStore";
import {addPerson, launch, openTab, relaunch, returnAt, settle, tap} from "../support/app";
import {files} from "../support/fakeFileSystem";
import {createMemoryDrive} from "../support/memoryDrive";
import {network} from "../support/network";
import {notifier} from "../support/notifier";
import {family, recordsOf, ruleOf} from "../support/records";

jest.mock("expo-crypto", () => {
  const {randomUUID, createHash} = require("node:crypto");
  const digestStringAsync = async (_name, text) => createHash("sha256").update(text).digest("hex");
  return {randomUUID, digestStringAsync};
});

const DATA = family({Eva: "1990-03-20", Jan: "1985-04-02", Ota: "1970-05-01"});
const CONFLICT = "This phone and Drive have different changes";
const LOSS = "Data may be missing from this phone";
let drive;

beforeEach(() => {
  network.connected = true;
  network.drive = drive = createMemoryDrive();
});

const shows = (text) => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
const namesOf = ({people}) => people.map(({name}) => name).join(" ");
const onPhone = () => namesOf(useRecords.getState());
/** The people of each backup, oldest first. */
const inDrive = () => [...drive.files.values()].map(({content}) => namesOf(JSON.parse(content)));
const newest = () => withLineage([...drive.files.values()].at(-1).meta);
const add = (name) => act(() => putRecord("people", {id: name, name}));
const aMinute = () => settle(61000);
const reopen = () => relaunch().then(() => settle(3000));

async function openBackup() {
  await openTab("Settings");
  await tap("Backup");
}

async function signedIn(data = DATA) {
  await launch({tier: "pro", data});
  await openBackup();
  await tap("Sign in with Google");
}

async function backUpElevenTimes() {
  for (let count = 0; count < 11; count++) await act(backUpNow);
}

async function leaveBackup() {
  await tap("Back");
  await openTab("Upcoming");
}

/** Another phone uploads the people named, having last synced with `parent`. */
function otherPhoneUploads(names, parent, content) {
  const records = recordsOf(family(Object.fromEntries(names.split(" ").map((n) => [n, "06-01"]))));
  const stamp = (parent?.stamp ?? 0) + 1;
  const [people, events] = [records.people.length, records.events.length];
  const seen = mergeSeen(parent?.seen ?? {}, {other: stamp});
  const tags = tagsOf({writer: "other", stamp, seen, print: names, people, events, kept: []});
  drive.put({content: content ?? writeDataFile(records), deviceName: "Tablet", tags});
}

async function restoreFile(text) {
  files.set("file:///cache/picked.json", Buffer.from(text));
  getDocumentAsync.mockResolvedValue({assets: [{uri: "file:///cache/picked.json", size: 1}]});
  await tap("Restore from a file");
}

describe("backing up", () => {
  test("acceptance check 10: offline, a person is saved and Backup waits", async () => {
    await signedIn();
    network.connected = false;
    await reopen();
    drive.calls = [];
    await addPerson("Olga", {day: 10, month: "March", year: 1990});
    await aMinute();
    await reopen();
    shows("Olga");
    await openBackup();
    shows("Waiting for connection");
    shows("Last sync: 5 March 2027, 08:00");
    expect(drive.calls).toEqual([]);

    await act(async () => network.setConnected(true));
    await settle();
    shows("Up to date");
    expect(inDrive()).toEqual(["Eva Jan Ota", "Eva Jan Ota Olga"]);
  });

  test("a request made offline survives a restart", async () => {
    await signedIn();
    await act(async () => network.setConnected(false));
    await tap("Back up now");
    network.connected = true;
    await reopen();
    expect(inDrive()).toHaveLength(2);
  });

  test("several edits make one backup, and a sync is not itself a change", async () => {
    await signedIn();
    await add("A");
    await add("B");
    await settle(10 * 60000);
    await reopen();
    await returnAt("2020-01-01T00:00:00Z");
    expect(inDrive()).toEqual(["Eva Jan Ota", "Eva Jan Ota A B"]);
  });

  test("nothing is asked of Drive when signed out, on Free or without client ids", async () => {
    await signedIn();
    await tap("Sign out");
    await tap("Sign out");
    drive.calls = [];
    await add("A");
    await aMinute();
    expect(drive.calls).toEqual([]);

    await tap("Sign in with Google");
    await act(() => useDevice.update({entitlement: {tier: "free", lifetime: false}}));
    drive.calls = [];
    await add("B");
    await aMinute();
    await returnAt();
    expect(drive.calls).toEqual([]);

    network.drive = null;
    await launch({tier: "pro"});
    await openBackup();
    shows("Google Drive is not set up");
    expect(screen.queryByText("Sign in with Google")).toBeNull();
  });

  test("keeps the last ten, and prunes only after an upload has succeeded", async () => {
    await signedIn();
    await backUpElevenTimes();
    expect(screen.getAllByRole("button", {name: /kB$/})).toHaveLength(10);
    const before = [...drive.files.keys()];
    expect(before[0]).toBe("file-3");
    drive.failures.upload = new DriveError("busy");
    await tap("Back up now");
    expect([...drive.files.keys()]).toEqual(before);
  });

  test("a timeout is retried, and an upload whose answer was lost is not repeated", async () => {
    await signedIn();
    await add("A");
    drive.during.upload = () => Promise.reject(new DriveError("busy"));
    await aMinute();
    shows(/will try again by itself/);
    await aMinute();
    shows("Up to date");
    expect(inDrive()).toEqual(["Eva Jan Ota", "Eva Jan Ota A"]);
  });

  test.each([
    ["full", /Drive is full/, "Back up now"],
    ["signIn", /sign in again/, "Sign in with Google"],
    ["refused", /refused the request: Policy/, "Back up now"],
  ])("a refusal (%s) is told on any screen, and keeps the job", async (kind, reason, remedy) => {
    await signedIn();
    await leaveBackup();
    drive.failures.upload = new DriveError(kind, "Policy");
    await add("A");
    await aMinute();
    shows(reason);
    await tap("OK");
    drive.calls = [];
    await settle(5 * 60000);
    expect(drive.calls).toEqual([]);
    await reopen();
    await tap("OK");
    await openBackup();
    shows(reason);
    drive.failures = {};
    await tap(remedy);
    shows("Up to date");
    expect(inDrive().at(-1)).toBe("Eva Jan Ota A");
  });

  test("an edit during an upload goes into the next one", async () => {
    await signedIn();
    drive.during.upload = () => putRecord("people", {id: "A", name: "A"});
    await tap("Back up now");
    shows("Waiting to sync");
    await aMinute();
    expect(inDrive().at(-1)).toBe("Eva Jan Ota A");
  });

  test("a wiped Drive is filled again and deletes nothing here", async () => {
    await signedIn();
    drive.files.clear();
    await returnAt();
    expect([onPhone(), ...inDrive()]).toEqual(["Eva Jan Ota", "Eva Jan Ota"]);
  });
});

describe("restoring", () => {
  test("a restored backup has the same rule, schedule and photos, and can be undone", async () => {
    const reminderRules = [ruleOf("birthday", "18:30", [0, 7])];
    await writePhoto("eva.jpg", "AAAA");
    await signedIn({...family({Eva: {birthday: "03-20", photoUri: "eva.jpg"}}), reminderRules});
    const schedule = () => notifier.pending().map(({fireAt, title}) => [fireAt, title]);
    const planned = schedule();
    expect(planned[0][0]).toBe(Date.parse("2027-03-13T18:30:00+01:00"));
    await restoreFile(writeDataFile(recordsOf(family({Jan: "04-02"}))));
    await tap("Restore");
    await settle(3000);
    expect(await readPhoto("eva.jpg")).toBeNull();
    expect(schedule()).not.toEqual(planned);

    await tap(/kB$/);
    await tap("Cancel");
    expect(onPhone()).toBe("Jan");
    await tap(/kB$/);
    await tap("Restore");
    await settle(3000);
    expect(useRecords.getState().reminderRules).toEqual(reminderRules);
    expect(schedule()).toEqual(planned);
    expect(await readPhoto("eva.jpg")).toBe("AAAA");

    await reopen();
    await openBackup();
    await tap(/Undo the last restore/);
    await tap("Restore");
    expect(onPhone()).toBe("Jan");
  });

  test("a cut-off backup gives a clear error and leaves the data untouched", async () => {
    await signedIn();
    const before = useRecords.getState();
    const [file] = drive.files.values();
    file.content = file.content.slice(0, -40);
    for (const restore of [() => tap(/kB$/), () => restoreFile(file.content)]) {
      await restore();
      shows("The file is cut off or damaged. Nothing was changed.");
      await tap("OK");
    }
    expect(useRecords.getState()).toBe(before);
  });

  test("a file restores without Drive, and its entitlement is ignored", async () => {
    network.drive = null;
    await launch({tier: "pro", data: DATA});
    await openBackup();
    const entitlement = {tier: "free", lifetime: false};
    await restoreFile(JSON.stringify({formatVersion: 1, ...family({Ida: "02-29"}), entitlement}));
    shows(/On this phone – people: 3.*\s+In the backup – people: 1/);
    await tap("Restore");
    await relaunch();
    expect([onPhone(), useDevice.getState().entitlement.tier]).toEqual(["Ida", "pro"]);
  });

  test("a restore that cannot be saved changes nothing", async () => {
    network.drive = null;
    await launch({tier: "pro", data: DATA});
    await openBackup();
    await restoreFile(writeDataFile(recordsOf(family({Ida: "02-29"}))));
    AsyncStorage.cutAfter(1);
    await tap("Restore");
    shows(/nothing was changed/);
    expect(onPhone()).toBe("Eva Jan Ota");
    AsyncStorage.cutAfter(Infinity);
    await relaunch();
    expect(onPhone()).toBe("Eva Jan Ota");
  });
});

describe("two phones", () => {
  test("a newer backup is taken when nothing changed here, whatever the clocks say", async () => {
    await signedIn();
    jest.setSystemTime(new Date("2001-01-01"));
    otherPhoneUploads("Eva Jan Ota Ida", newest());
    await returnAt("2031-01-01T00:00:00Z");
    expect(onPhone()).toBe("Eva Jan Ota Ida");
    await aMinute();
    await reopen();
    expect(inDrive()).toHaveLength(2);
  });

  test("a fresh install takes what is there, or asks if it has people of its own", async () => {
    otherPhoneUploads("Ida Tom");
    await signedIn({});
    expect([onPhone(), ...inDrive()]).toEqual(["Ida Tom", "Ida Tom"]);

    AsyncStorage.values.clear();
    await signedIn(family({Eva: "03-20"}));
    shows(CONFLICT);
    await tap("Decide later");
    await act(backUpNow);
    await tap("Choose a version");
    shows("Keep this phone’s data");
    expect([onPhone(), ...inDrive()]).toEqual(["Eva", "Ida Tom"]);
  });

  test.each([
    ["Keep this phone’s data", "Eva Jan Ota A", "Eva Jan Ota B"],
    ["Use the backup", "Eva Jan Ota B", "Eva Jan Ota A"],
  ])("a conflict is asked on any screen, and “%s” keeps both", async (choice, chosen, other) => {
    await signedIn();
    await leaveBackup();
    otherPhoneUploads("Eva Jan Ota B", newest());
    await add("A");
    await aMinute();
    await tap("Decide later");
    await reopen();
    shows(CONFLICT);
    await tap(choice);
    expect([onPhone(), inDrive().at(-1)]).toEqual([chosen, chosen]);

    await openBackup();
    await backUpElevenTimes();
    expect(inDrive()).toContain(other);
  });

  test("an upload that raced with this phone's is not taken silently", async () => {
    await signedIn();
    const parent = newest();
    await add("A");
    drive.during.upload = () => otherPhoneUploads("Eva Jan Ota B", parent);
    await aMinute();
    await returnAt();
    shows(CONFLICT);
    expect(onPhone()).toBe("Eva Jan Ota A");
  });

  test("an edit during a download is not overwritten", async () => {
    await signedIn();
    otherPhoneUploads("Eva Jan Ota B", newest());
    drive.during.download = () => putRecord("people", {id: "A", name: "A"});
    await returnAt();
    shows(CONFLICT);
    expect(onPhone()).toBe("Eva Jan Ota A");
  });

  test.each([
    ["Eva", undefined, "The latest backup holds much less than this phone"],
    ["Eva Jan Ota", '{"formatVersion": 99}', "The latest backup cannot be opened here"],
  ])("a suspect backup is neither taken nor uploaded over (%#)", async (names, content, title) => {
    await signedIn();
    otherPhoneUploads(names, newest(), content);
    await returnAt();
    shows(title);
    expect([onPhone(), drive.files.size]).toEqual(["Eva Jan Ota", 2]);
  });

  test("a phone set up from an old device backup catches up instead of uploading", async () => {
    await signedIn();
    const deviceBackup = [...AsyncStorage.values];
    await add("A");
    await aMinute();
    AsyncStorage.values.clear();
    deviceBackup.forEach(([key, value]) => AsyncStorage.values.set(key, value));
    await reopen();
    expect([onPhone(), drive.files.size]).toEqual(["Eva Jan Ota A", 2]);
  });
});

describe("a phone that has lost data", () => {
  test("an emptied app asks before it uploads, and the full backup outlives pruning", async () => {
    await signedIn();
    await act(() => changeRecords(() => ({people: [], events: []})));
    await aMinute();
    shows(LOSS);
    expect(inDrive()).toEqual(["Eva Jan Ota"]);
    await tap("Keep this phone’s data");
    await backUpElevenTimes();
    expect(inDrive()).toEqual(["Eva Jan Ota", ...Array(10).fill("")]);
  });

  test("a storage that was reset says that the backups have stopped", async () => {
    await signedIn();
    await act(flushSpareCopy);
    AsyncStorage.values.clear();
    await reopen();
    shows("Backups have stopped");
    expect([onPhone(), drive.files.size]).toEqual(["Eva Jan Ota", 1]);
  });

  test.each([
    ["set aside", (text) => text.replace('"name":"A"', '"name":7')],
    ["recovered from an older spare copy", () => "{"],
  ])("storage that was %s asks, also at later launches", async (_name, damage) => {
    await signedIn();
    await act(flushSpareCopy);
    const spare = [...files];
    await add("A");
    await aMinute();
    spare.forEach(([uri, content]) => files.set(uri, content));
    const key = [...AsyncStorage.values.keys()].find((other) => other.includes("/people/"));
    AsyncStorage.values.set(key, damage(AsyncStorage.values.get(key)));
    await reopen();
    expect(onPhone()).toBe("Eva Jan Ota");
    await tap("Decide later");
    await add("B");
    await reopen();
    shows(LOSS);
    expect(drive.files.size).toBe(2);
    await tap("Use the backup");
    expect(onPhone()).toBe("Eva Jan Ota A");
    await add("C");
    await aMinute();
    expect(inDrive().at(-1)).toBe("Eva Jan Ota A C");
  });
});
