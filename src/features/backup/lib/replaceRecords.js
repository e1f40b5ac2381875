import {parseJson, readDataFile, writeDataFile} from "../../../shared/domain/dataFile";
import {timestamp} from "../../../shared/lib/clock";
import {reportError} from "../../../shared/lib/crashReports";
import {collectPhotos, storePhotos} from "../../../shared/lib/photos/photoBundle";
import {deletePhoto} from "../../../shared/lib/photos/photoFiles";
import {UserError} from "../../../shared/lib/userError";
import {changeRecordsOrNothing, useRecords} from "../../../shared/stores/recordStore";
import {useSyncPosition} from "../stores/backupStore";
import {isUntouched} from "./summary";
import {deleteUndoCopy, writeUndoCopy} from "./undoCopy";

export const packBackup = async (records) =>
  writeDataFile(records, await collectPhotos(records.people));

/** Gives `{records, photos}`, or throws a UserError. */
export const unpackBackup = (text) => readDataFile(parseJson(text));

async function deleteUnusedPhotos(people) {
  const used = new Set(useRecords.getState().people.map(({photoUri}) => photoUri));
  for (const {photoUri} of people) if (photoUri && !used.has(photoUri)) await deletePhoto(photoUri);
}

/**
 * Puts a backup in place of `before`, which is kept for undoing. Resolves to false, with nothing
 * changed, when the records have been edited since `before`.
 */
export async function replaceRecords({records, photos}, before) {
  const {undo} = useSyncPosition.getState();
  const slot = undo?.slot === 1 ? 2 : 1;
  let replaced = false;
  try {
    await writeUndoCopy(slot, await packBackup(before));
    await storePhotos(records.people, photos);
    await useSyncPosition.update({undo: {slot, savedAt: timestamp()}});
    if (isUntouched(useRecords.getState(), before)) {
      await changeRecordsOrNothing(({settings: {lastSyncAt}}) => ({
        ...records,
        settings: {...records.settings, lastSyncAt},
      }));
      replaced = true;
    }
  } catch (error) {
    reportError(error);
    throw new UserError("errors.notSaved");
  } finally {
    if (!replaced) await useSyncPosition.update({undo}).catch(reportError);
    await deleteUndoCopy(replaced ? 3 - slot : slot).catch(reportError);
    await deleteUnusedPhotos((replaced ? before : records).people).catch(reportError);
  }
  return replaced;
}

/** For a restore that the user has confirmed: a late edit goes into the undo copy too. */
export async function restoreRecords(backup) {
  while (!(await replaceRecords(backup, useRecords.getState())));
}
