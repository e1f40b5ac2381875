import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen} from "@testing-library/react-native";
import {backUpNow} from "../../src/features/backup/stores/backupActions";
import {writeDataFile} from "../../src/shared/domain/dataFile";
import {
  changeRecords,
  changeSettings,
  putRecord,
  useRecords,
} from "../../src/shared/stores/recordStore";
import formatOneStorage from "../fixtures/format-1-storage.json";
import formatOneFile from "../fixtures/format-1.json";
import {launch, relaunch, returnAt, settle, tap, type} from "../support/app";
import {
  add,
  aMinute,
  CONFLICT,
  DATA,
  drive,
  inDrive,
  lacks,
  leaveBackup,
  makeElevenBackups,
  newest,
  onPhone,
  openBackup,
  otherPhoneUploads,
  reopen,
  restoreFile,
  shows,
  signedIn,
} from "../support/backingUp";
import {eventOn, family, ruleOf} from "../support/records";
import {restoreSnapshot, takeSnapshot} from "../support/storedData";

jest.mock("expo-crypto", () => require("../support/fakeCrypto"));

/** A fresh phone signs in, makes `edit` and uploads it. The first phone then shows what it had. */
async function onSecondPhone(edit) {
  screen.unmount();
  const firstPhone = takeSnapshot();
  restoreSnapshot();
  await launch({tier: "pro", now: new Date().toISOString()});
  await openBackup();
  await tap("Sign in with Google");
  await edit();
  await aMinute();
  screen.unmount();
  restoreSnapshot(firstPhone);
  await relaunch();
}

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

  restoreSnapshot();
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
  await makeElevenBackups();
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
  const deviceBackup = takeSnapshot();
  await add("A");
  await aMinute();
  restoreSnapshot(deviceBackup);
  await reopen();
  expect([onPhone(), drive.files.size]).toEqual(["Eva Jan Ota A", 2]);
});

test("a backup from a newer app says to update, and cannot be chosen", async () => {
  await signedIn();
  otherPhoneUploads("Eva Jan Ota", newest(), '{"formatVersion": 99}');
  await returnAt();
  shows(/Update the app to open it/);
  lacks("Use the backup");
});

test("the question says who is in one version and not the other, with one download", async () => {
  await signedIn();
  await onSecondPhone(async () => {
    await add("Bea");
    await act(() => putRecord("events", {...DATA.events[1], day: 3}));
  });
  await add("Adam");
  drive.calls = [];
  await reopen();
  shows(/Only on this phone: Adam Only in the backup: Bea In both, with different details: Jan On/);
  await tap("Decide later");
  await returnAt();
  expect(drive.calls.filter((call) => call === "download")).toHaveLength(1);
});

test("a sync that brings another phone's edit ends the undo of an earlier restore", async () => {
  await signedIn();
  await restoreFile("Ida Tom Una");
  await onSecondPhone(() => add("Eve"));
  await reopen();
  await openBackup();
  expect(onPhone()).toBe("Ida Tom Una Eve");
  lacks("Undo the last restore");
  await tap(/People: 3, events: 3/);
  shows(/Only in the backup: Eva, Jan, Ota/);
});

test("records whose keys were made in another order give no false conflict", async () => {
  await signedIn();
  const imported = {labels: [], note: undefined, name: "Ida", id: "Ida"};
  await act(() => changeRecords(({people}) => ({people: [...people, imported]})));
  await aMinute();
  await onSecondPhone(() => add("Bea"));
  await reopen();
  lacks(CONFLICT);
  expect(onPhone()).toBe("Eva Jan Ota Ida Bea");
});

test("days that pass, and settle the streak, are no change on either phone", async () => {
  const events = DATA.events.map((event) => ({...event, trackedSince: "2027-01-01"}));
  await signedIn({...DATA, events});
  await returnAt("2027-03-25T08:00:00+01:00");
  await tap("Back up now");
  expect(useRecords.getState().streakDays[0]).toMatchObject({date: "2027-03-20", missed: 1});
  expect(drive.files.size).toBe(1);
  await onSecondPhone(() => add("Bea"));
  await reopen();
  expect([onPhone(), drive.files.size]).toEqual(["Eva Jan Ota Bea", 2]);
});

test("the fields of format 2 reach the other phone, and a change of one alone is synced", async () => {
  await signedIn();
  const rule = {
    ...ruleOf("birthday", "08:00", [0, 7]),
    advanceTime: "17:00",
    followUpTime: "19:00",
  };
  const group = {
    id: "g",
    name: "Family",
    color: "orange",
    reminder: {enabled: true, leadDays: [7]},
  };
  const event = {...DATA.events[0], reminderOverride: rule};
  const weeklyOverview = {weekday: 1, timeOfDay: "07:30"};
  await onSecondPhone(async () => {
    await act(() => putRecord("reminderRules", rule));
    await act(() => putRecord("groups", group));
    await act(() => putRecord("events", event));
    await aMinute();
    await act(() => changeSettings({weeklyOverview}));
  });
  await reopen();
  expect(useRecords.getState()).toMatchObject({
    reminderRules: [rule],
    groups: [group],
    events: [event, {}, {}],
    settings: {weeklyOverview},
  });
});

test("what an app of format 1 put in place of a newer backup is not taken silently", async () => {
  await signedIn();
  delete otherPhoneUploads("Eva Jan Ota", newest()).tags.format;
  await returnAt();
  shows(CONFLICT);
});

describe("a phone updated from format 1", () => {
  // What format 1's app worked out for the fixture, and stored.
  const fingerprint = "f072bcfbebe9ebba3e1c66aaf53cb93e694ecf09964cbb24753a24c7d4c8249d";
  const version = {writer: "old", stamp: 1, seen: {old: 1}, people: 4, events: 11};
  const base = {...version, print: fingerprint};

  beforeEach(async () => {
    const tags = {writer: "old", stamp: "1", print: fingerprint, people: "4", events: "11"};
    drive.put({content: JSON.stringify(formatOneFile), deviceName: "", tags});
    const metadata = JSON.stringify({writer: "old", seen: version.seen, lastStamp: 1, base});
    await AsyncStorage.multiSet(Object.entries({...formatOneStorage, backup: metadata}));
  });

  test("finds nothing to upload, and keeps the names that it stores", async () => {
    await launch({fresh: true});
    await act(backUpNow);
    expect(drive.calls).toEqual(["list"]);
    expect(JSON.parse(AsyncStorage.values.get("backup")).base).toEqual(base);
    await add("A");
    await aMinute();
    expect([...drive.files.values()].at(-1).meta.tags.print).toMatch(/^[\da-f]{64}$/);
  });

  test("takes the other phone's edit with no question", async () => {
    const people = [...formatOneFile.people, {id: "Bea", name: "Bea"}];
    const content = JSON.stringify({...formatOneFile, people});
    delete otherPhoneUploads("a b c d e f g", newest(), content).tags.format;
    await launch({fresh: true});
    await settle(3000);
    expect(onPhone()).toMatch(/Bea$/);
  });
});

test("a form left open while a sync brings edits to the same person keeps both", async () => {
  await signedIn();
  await leaveBackup();
  await tap(/Eva/);
  await tap("Edit person");
  const {people, events, ...rest} = useRecords.getState();
  const theirs = {
    ...rest,
    people: [{...people[0], phone: "+420601000111", photoUri: "eva.jpg"}, ...people.slice(1)],
    events: [...events, eventOn("12-24", {id: "Eva nameday", personId: "Eva", type: "nameday"})],
  };
  otherPhoneUploads("Eva Jan Ota", newest(), writeDataFile(theirs, {"eva.jpg": "AAAA"}));
  await returnAt();
  await type("Nickname", "Evička");
  await tap("Save");
  await aMinute();

  const uploaded = JSON.parse([...drive.files.values()].at(-1).content);
  for (const records of [useRecords.getState(), uploaded]) {
    const eva = {nickname: "Evička", phone: "+420601000111", photoUri: "eva.jpg"};
    expect(records.people[0]).toMatchObject(eva);
    expect(records.events).toContainEqual(expect.objectContaining({id: "Eva nameday", day: 24}));
  }
  expect(uploaded.photos).toEqual({"eva.jpg": "AAAA"});
});
