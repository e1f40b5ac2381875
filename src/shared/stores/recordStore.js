import AsyncStorage from "@react-native-async-storage/async-storage";
import {getLocales} from "expo-localization";
import {create} from "zustand";
import {upsert} from "../domain/lookups";
import {migrateRecords} from "../domain/migrations";
import {assertWithinLimits, COLLECTIONS, emptyRecords} from "../domain/records";
import {settingsSchema} from "../domain/schemas";
import {settleStreakDays} from "../domain/streakDays";
import {setLocale} from "../i18n/i18n";
import {suggestRegion} from "../i18n/regions";
import {currentDay} from "../lib/clock";
import {reportError} from "../lib/crashReports";
import {createRecordArchive} from "../lib/storage/recordArchive";
import {NewerFormatError} from "../lib/storage/pagedStorage";
import {readSpareCopy, scheduleSpareCopy} from "../lib/storage/spareCopy";
import {createTaskQueue} from "../lib/taskQueue";
import {UserError} from "../lib/userError";
import {currentTier, noteRecovery, useDevice} from "./deviceStore";

/** The records themselves. Change them only through the functions below. */
export const useRecords = create(() => emptyRecords());

/** `phase` is "loading", "ready", "unreadable" or "newerFormat". */
export const useStorageStatus = create(() => ({
  phase: "loading",
  saveFailed: false,
  setAside: [],
  damagedKeys: [],
}));

const archive = createRecordArchive(AsyncStorage, readSpareCopy, noteRecovery);
const enqueue = createTaskQueue();
let saved = null;

const isReady = () => useStorageStatus.getState().phase === "ready";
const applyLanguage = ({settings}) => setLocale(settings.locale);

/** Keeps the translator on the language of the settings. A second call changes nothing. */
export const followLanguageSetting = () => useRecords.subscribe(applyLanguage);

/** The records with the streak settled up to yesterday, which must come before any change. */
function settledRecords(tier = currentTier()) {
  const records = useRecords.getState();
  const streakDays = settleStreakDays(records, {today: currentDay(), tier});
  return streakDays === records.streakDays ? records : {...records, streakDays};
}

function settleStreak(tier) {
  const records = settledRecords(tier);
  if (records.events.length > 0) useRecords.setState(records, true);
}

// The days that have ended are judged by the tier that they had.
function settleOnTierChange(device, old) {
  if (!isReady() || device.entitlement.tier === old.entitlement.tier) return;
  settleStreak(old.entitlement.tier);
  saveRecords();
}

export const loadRecords = () =>
  enqueue(async () => {
    try {
      const {records, isNew, recovered, ...findings} = await archive.load();
      if (isNew) records.settings = settingsSchema.parse(suggestRegion(getLocales()));
      saved = recovered ? null : records;
      useRecords.setState(migrateRecords(records), true);
      // Later days can wait for the next change, since nothing that they depend on moves until then.
      if (records.streakDays.length === 0) settleStreak();
      useDevice.subscribe(settleOnTierChange);
      useStorageStatus.setState({phase: "ready", saveFailed: false, ...findings});
      if (useRecords.getState() !== saved) saveRecords();
      else if (!isNew) scheduleSpareCopy(records);
    } catch (error) {
      const newer = error instanceof NewerFormatError;
      if (!newer) reportError(error);
      useStorageStatus.setState({phase: newer ? "newerFormat" : "unreadable"});
    }
  });

/** Resolves to whether all changes so far are stored. A failure also shows as a banner. */
export const saveRecords = () =>
  enqueue(async () => {
    const records = useRecords.getState();
    if (!isReady()) return false;
    try {
      if (records !== saved) {
        await archive.save(records);
        saved = records;
        scheduleSpareCopy(records);
      }
    } catch (error) {
      reportError(error);
    }
    useStorageStatus.setState({saveFailed: records !== saved});
    return records === saved;
  });

/**
 * `recipe(records)` returns the collections to replace; all of them change together. Throws a
 * UserError past the limits. When the save fails, the change stays in memory for the next try.
 */
export function changeRecords(recipe) {
  if (!isReady()) throw new UserError("errors.notLoaded");
  const records = settledRecords();
  const changes = recipe(records);
  assertWithinLimits(changes);
  useRecords.setState({streakDays: records.streakDays, ...changes});
  return saveRecords();
}

/** For imports and restores: when the save fails, the change is taken back and this rejects. */
export async function changeRecordsOrNothing(recipe) {
  const before = settledRecords();
  const changes = recipe(before);
  if (await changeRecords(() => changes)) return;
  const names = Object.keys(changes);
  await changeRecords(() => Object.fromEntries(names.map((name) => [name, before[name]])));
  throw new UserError("errors.notSaved");
}

/** The collection with a validated record added, or put in place of the one with its key. */
export function withRecord(collection, name, record) {
  const {schema, keyOf} = COLLECTIONS[name];
  return upsert(collection, schema.parse(record), keyOf);
}

export const putRecord = (name, record) =>
  changeRecords((records) => ({[name]: withRecord(records[name], name, record)}));

export function dropRecords(name, ids) {
  const gone = new Set(ids);
  return changeRecords((records) => ({[name]: records[name].filter(({id}) => !gone.has(id))}));
}

export const changeSettings = (changes) =>
  changeRecords(({settings}) => ({settings: settingsSchema.parse({...settings, ...changes})}));

export const useSetting = (name) => useRecords((records) => records.settings[name]);
