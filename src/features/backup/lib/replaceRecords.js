import {restoredStreakDays} from "../../../shared/domain/streakDays";
import {currentDay} from "../../../shared/lib/clock";
import {reportError} from "../../../shared/lib/crashReports";
import {storePhotos} from "../../../shared/lib/photos/photoBundle";
import {currentTier} from "../../../shared/stores/deviceStore";
import {deleteUnusedPhotos} from "../../../shared/stores/photoActions";
import {changeRecordsOrNothing, saveRecords, useRecords} from "../../../shared/stores/recordStore";
import {
  addLocalCopy,
  closeUndo,
  finishRestore,
  loadLocalCopies,
  removeLocalCopy,
} from "../stores/localCopies";
import {isUntouched, summarise} from "./summary";

/** Resolves to false, with nothing changed, when the records have been edited since `before`. */
async function replaceRecords({records, photos}, before, streakDaysOf) {
  let replaced = false;
  try {
    await storePhotos(records.people, photos);
    if (!isUntouched(useRecords.getState(), before)) return false;
    await changeRecordsOrNothing((current) => ({
      ...records,
      streakDays: streakDaysOf(current),
      settings: {...records.settings, lastSyncAt: current.settings.lastSyncAt},
    }));
    replaced = true;
    return true;
  } finally {
    await deleteUnusedPhotos((replaced ? before : records).people);
  }
}

/** For a backup that grew out of `before`, which therefore needs no copy. */
export async function takeBackup(content, before) {
  await closeUndo();
  return replaceRecords(content, before, () => content.records.streakDays);
}

/**
 * For a restore that the user has confirmed. What it replaces is copied first, a late edit included.
 * `undone` is the local copy that `content` came from, when this undoes a restore.
 */
export async function restoreRecords(content, {undone} = {}) {
  await loadLocalCopies();
  const {fingerprint} = await summarise(content.records);
  const streakDaysOf = (current) =>
    restoredStreakDays(current, content.records, {today: currentDay(), tier: currentTier()});
  for (let replaced = false; !replaced;) {
    const before = useRecords.getState();
    const isSame = (await summarise(before)).fingerprint === fingerprint;
    const copy = isSame ? null : await addLocalCopy(before, {undoable: !undone});
    try {
      replaced = await replaceRecords(content, before, streakDaysOf);
    } finally {
      // The copy of a restore that failed goes only when the storage is known to hold the old data.
      if (copy && !replaced && (await saveRecords()))
        await removeLocalCopy(copy).catch(reportError);
    }
  }
  await finishRestore(fingerprint, undone).catch(reportError);
}
