import AsyncStorage from "@react-native-async-storage/async-storage";
import {getLocales} from "expo-localization";
import {create} from "zustand";
import {upsert} from "../domain/lookups";
import {assertWithinLimits, COLLECTIONS, emptyRecords} from "../domain/records";
import {settingsSchema} from "../domain/schemas";
import {setLocale} from "../i18n/i18n";
import {suggestRegion} from "../i18n/regions";
import {reportError} from "../lib/crashReports";
import {createRecordArchive} from "../lib/storage/recordArchive";
import {NewerFormatError} from "../lib/storage/shelf";
import {readSpareCopy, writeSpareCopy} from "../lib/storage/spareCopy";
import {createTaskQueue} from "../lib/taskQueue";
import {UserError} from "../lib/userError";

const SPARE_COPY_DELAY_MS = 5000;

/** The records themselves. Change them only through the functions below. */
export const useRecords = create(() => emptyRecords());

/** `phase` is "loading", "ready", "unreadable" or "newerFormat". */
export const useStorageStatus = create(() => ({
  phase: "loading",
  saveFailed: false,
  recovered: false,
  setAside: [],
  damagedKeys: [],
}));

const archive = createRecordArchive(AsyncStorage, readSpareCopy);
const inTurn = createTaskQueue();
let saved = null;
let spareCopyTimer = null;

useRecords.subscribe(({settings}) => setLocale(settings.locale));

export const loadRecords = () =>
  inTurn(async () => {
    try {
      const {records, isNew, ...findings} = await archive.load();
      if (isNew) records.settings = settingsSchema.parse(suggestRegion(getLocales()));
      useRecords.setState(records, true);
      saved = findings.recovered ? null : useRecords.getState();
      useStorageStatus.setState({phase: "ready", saveFailed: false, ...findings});
      if (findings.recovered) saveRecords();
    } catch (error) {
      const newer = error instanceof NewerFormatError;
      if (!newer) reportError(error);
      useStorageStatus.setState({phase: newer ? "newerFormat" : "unreadable"});
    }
  });

/** Writes the spare copy now, if one is waiting. */
export async function flushSpareCopy() {
  if (spareCopyTimer === null) return;
  clearTimeout(spareCopyTimer);
  spareCopyTimer = null;
  await writeSpareCopy(saved).catch(reportError);
}

/** Resolves to whether all changes so far are stored. A failure also shows as a banner. */
export const saveRecords = () =>
  inTurn(async () => {
    const records = useRecords.getState();
    if (useStorageStatus.getState().phase !== "ready") return false;
    try {
      if (records !== saved) {
        await archive.save(records);
        saved = records;
        spareCopyTimer ??= setTimeout(flushSpareCopy, SPARE_COPY_DELAY_MS);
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
  if (useStorageStatus.getState().phase !== "ready") throw new UserError("errors.notLoaded");
  const changes = recipe(useRecords.getState());
  assertWithinLimits(changes);
  useRecords.setState(changes);
  return saveRecords();
}

/** For imports and restores: when the save fails, the change is taken back and this rejects. */
export async function changeRecordsOrNothing(recipe) {
  const before = useRecords.getState();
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
