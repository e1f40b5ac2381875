// One round with Drive. Callers run these one at a time, through `runExclusively` in syncRunner.js.
import Constants from "expo-constants";
import {t} from "../../../shared/i18n/i18n";
import {timestamp} from "../../../shared/lib/clock";
import {UserError} from "../../../shared/lib/userError";
import {
  changeSettings,
  saveRecords,
  useRecords,
  useStorageStatus,
} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {useSyncMetadata} from "../stores/syncMetadata";
import {syncStatus} from "../stores/syncStatus";
import {packBackup, unpackBackup} from "./backupFile";
import {openDrive} from "./drive/googleDrive";
import {takeBackup} from "./replaceRecords";
import {isUntouched, summarise} from "./summary";
import {nextStep, outdated, versionsToKeep} from "./syncRules";
import {hasSeen, mergeSeen, tagsOf, trimSeen, withVersion} from "./versions";

const metadata = () => useSyncMetadata.getState();

function unreadableCount() {
  const {setAside, damagedKeys} = useStorageStatus.getState();
  return setAside.length + damagedKeys.length;
}

/** The metadata which says that whatever the storage has lost is dealt with. */
export const lossSettled = () => ({recovered: false, unreadable: unreadableCount()});

async function noteSync(changes) {
  await useSyncMetadata.update({requested: false, ...changes});
  await changeSettings({lastSyncAt: timestamp()});
}

/** The metadata which says that the records, as they were summarised, equal a backup in Drive. */
const basedOn = ({writer, stamp, seen, fingerprint, people, events}) => ({
  base: {writer, stamp, seen, fingerprint, people, events},
  seen: mergeSeen(metadata().seen, seen),
  sending: undefined,
});

const noteInSync = (version, changes) =>
  noteSync({...basedOn(version), ...lossSettled(), restored: undefined, ...changes});

async function listBackups() {
  const backups = (await openDrive().list()).map(withVersion);
  syncStatus.backupsListed(backups);
  const {sending} = metadata();
  if (sending && backups.some(({seen, aside}) => !aside && hasSeen(seen, sending))) {
    await noteSync(basedOn(sending));
  }
  return backups;
}

/** An upload `aside` is only there to be restored by hand: no phone syncs to it. */
export async function uploadRecords(records, backups, {aside = false} = {}) {
  const {writer, seen, lastStamp, replaced} = metadata();
  const stamp = Math.max(lastStamp, ...Object.values(seen)) + 1;
  const version = {
    ...(await summarise(records)),
    writer,
    stamp,
    seen: {...trimSeen(seen, backups), [writer]: stamp},
  };
  const content = await packBackup(records);
  await useSyncMetadata.update({lastStamp: stamp, ...(!aside && {sending: version})});
  const tags = tagsOf({...version, aside, kept: versionsToKeep(backups, replaced)});
  const deviceName = Constants.deviceName ?? "";
  return withVersion(await openDrive().upload({content, deviceName, tags}));
}

async function prune(backups) {
  const gone = new Set();
  for (const backup of outdated(backups)) {
    // What stays behind goes after the next upload.
    await openDrive()
      .remove(backup)
      .then(
        () => gone.add(backup),
        () => {},
      );
  }
  syncStatus.backupsListed(backups.filter((backup) => !gone.has(backup)));
}

/** Resolves to `{records, photos}`, or to `{error}` when the backup cannot be opened. */
async function openBackup(backup) {
  const text = await openDrive().download(backup);
  try {
    return unpackBackup(text);
  } catch (error) {
    return {error};
  }
}

/** Resolves to whether it did; an edit made meanwhile stands in the way. */
async function take(backup, content, before) {
  const summary = await summarise(content.records);
  if (!(await takeBackup(content, before))) return false;
  await noteInSync({...backup, ...summary});
  showToast(t("backup.taken"));
  return true;
}

/** Resolves to `{question, pending}`, as in syncStatus.js. */
export async function syncOnce() {
  const backups = await listBackups();
  const records = useRecords.getState();
  // Were unsaved records uploaded, the older ones would pass for a change at the next launch.
  if (!(await saveRecords())) throw new UserError("storage.saveFailedHelp");
  const local = await summarise(records);
  const mayHaveLostData = metadata().recovered || unreadableCount() > metadata().unreadable;
  const {action, backup, question} = nextStep({...metadata(), backups, local, mayHaveLostData});

  const ask = (kind, {records: theirs, error}) => ({
    question: {kind: error ? "unusable" : kind, backup, backups, records: theirs, error},
    pending: true,
  });
  if (action === "ask") {
    const open = syncStatus.get().question;
    return ask(question, open?.backup.fileId === backup.fileId ? open : await openBackup(backup));
  }
  if (action === "take") {
    const content = await openBackup(backup);
    const taken = !content.error && (await take(backup, content, records));
    return taken ? {question: null, pending: false} : ask("conflict", content);
  }

  if (action === "upload") {
    const uploaded = await uploadRecords(records, backups);
    await noteInSync(uploaded, {replaced: []});
    await prune([uploaded, ...backups]);
  } else if (action === "adopt") await noteInSync(backup);
  else if (metadata().requested || metadata().restored || mayHaveLostData) {
    await noteSync({...lossSettled(), restored: undefined});
  }
  return {question: null, pending: !isUntouched(useRecords.getState(), records)};
}
