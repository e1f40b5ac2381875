import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen} from "@testing-library/react-native";
import {DriveError} from "../../src/features/backup/lib/drive/driveError";
import {useSyncMetadata} from "../../src/features/backup/stores/syncMetadata";
import {refill} from "../../src/notifications/lib/handleEvent";
import {flushSpareCopy} from "../../src/shared/lib/storage/spareCopy";
import {useDevice} from "../../src/shared/stores/deviceStore";
import {
  changeRecords,
  putRecord,
  useRecords,
  useStorageStatus,
} from "../../src/shared/stores/recordStore";
import {addPerson, launch, returnAt, settle, tap} from "../support/app";
import {
  add,
  aMinute,
  drive,
  inDrive,
  lacks,
  leaveBackup,
  LOSS,
  makeElevenBackups,
  onPhone,
  openBackup,
  reopen,
  shows,
  signedIn,
} from "../support/backingUp";
import {files} from "../support/fakeFileSystem";
import {network} from "../support/network";
import {notifier} from "../support/notifier";
import {family} from "../support/records";
import {damagePage} from "../support/storedData";

jest.mock("expo-crypto", () => require("../support/fakeCrypto"));

/** Forgets what a new process would not know. */
function endProcess() {
  for (const store of [useDevice, useSyncMetadata, useRecords, useStorageStatus]) {
    store.setState(store.getInitialState(), true);
  }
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
    await add("A");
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
    await makeElevenBackups();
    expect(screen.getAllByRole("button", {name: /kB$/})).toHaveLength(10);
    const before = [...drive.files.keys()];
    expect(before[0]).toBe("file-3");
    drive.failures.upload = new DriveError("busy");
    await add("A");
    await tap("Back up now");
    shows(/will try again by itself/);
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
    await add("A");
    drive.during.upload = () => putRecord("people", {id: "B", name: "B"});
    await tap("Back up now");
    shows("Waiting to sync");
    await aMinute();
    expect(inDrive().at(-1)).toBe("Eva Jan Ota A B");
  });

  test("a wiped Drive is filled again and deletes nothing here", async () => {
    await signedIn();
    drive.files.clear();
    await returnAt();
    expect([onPhone(), ...inDrive()]).toEqual(["Eva Jan Ota", "Eva Jan Ota"]);
  });

  test("Back up now with no change notes the sync and leaves the history alone", async () => {
    await signedIn();
    await add("A");
    await settle(5 * 60000);
    for (let count = 0; count < 9; count++) await tap("Back up now");
    shows("Up to date");
    shows("Last sync: 5 March 2027, 08:05");
    expect(inDrive()).toEqual(["Eva Jan Ota", "Eva Jan Ota A"]);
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
    await makeElevenBackups();
    expect(inDrive()).toEqual(["Eva Jan Ota", ...Array(10).fill("")]);
  });

  test("a reset that a background pass meets keeps Pro, and the next launch reports it", async () => {
    await signedIn(family({Eva: {birthday: "1990-03-20", anniversary: "2015-04-04"}}));
    await settle(6000);
    const planned = notifier.pending();
    expect(planned).toHaveLength(2);
    const {lastOpenedAt} = useDevice.getState();
    screen.unmount();
    AsyncStorage.values.clear();

    endProcess();
    await refill();
    expect(notifier.pending()).toEqual(planned);
    expect(useDevice.getState()).toMatchObject({entitlement: {tier: "pro"}, lastOpenedAt});

    // Closed again unread, the reports come once more.
    for (let launches = 0; launches < 2; launches++) {
      endProcess();
      await reopen();
      shows("Backups have stopped");
      screen.unmount();
    }
    await reopen();
    await tap("OK");
    shows(/restored from the spare copy/);
    await tap("OK");
    await reopen();
    lacks(/Backups have stopped|spare copy/);
    expect([onPhone(), drive.files.size]).toEqual(["Eva", 1]);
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
    damagePage("people", damage);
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
