// One round with Drive. Callers run these one at a time, through `inTurn` in syncRunner.js.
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
import {useSyncPosition, useSyncStatus} from "../stores/backupStore";
import {openDrive} from "./drive/googleDrive";
import {hasSeen, mergeSeen, tagsOf, trimSeen, withLineage} from "./lineage";
import {packBackup, replaceRecords, unpackBackup} from "./replaceRecords";
import {isUntouched, summarise} from "./summary";
import {marksToKeep, nextStep, outdated} from "./syncRules";

const position = () => useSyncPosition.getState();

function unreadableCount() {
  const {setAside, damagedKeys} = useStorageStatus.getState();
  return setAside.length + damagedKeys.length;
}

/** Notes that the records, as they were summarised, equal a backup in Drive. */
async function settleOn({writer, stamp, seen, print, people, events}, changes) {
  await useSyncPosition.update({
    base: {writer, stamp, seen, print, people, events},
    seen: mergeSeen(position().seen, seen),
    sending: undefined,
    ...changes,
  });
  await changeSettings({lastSyncAt: timestamp()});
}

const trusted = () => ({recovered: false, unreadable: unreadableCount()});

async function listBackups() {
  const backups = (await openDrive().list()).map(withLineage);
  useSyncStatus.setState({backups});
  const {sending} = position();
  if (sending && backups.some(({seen, aside}) => !aside && hasSeen(seen, sending))) {
    await settleOn(sending, {requested: false});
  }
  return backups;
}

/** An upload `aside` is only there to be restored by hand: no phone syncs to it. */
export async function uploadRecords(records, backups, {aside = false} = {}) {
  const {writer, seen, lastStamp, replaced} = position();
  const stamp = Math.max(lastStamp, ...Object.values(seen)) + 1;
  const version = {
    ...(await summarise(records)),
    writer,
    stamp,
    seen: {...trimSeen(seen, backups), [writer]: stamp},
  };
  const content = await packBackup(records);
  await useSyncPosition.update({lastStamp: stamp, ...(!aside && {sending: version})});
  const tags = tagsOf({...version, aside, kept: marksToKeep(backups, replaced)});
  const deviceName = Constants.deviceName ?? "";
  return withLineage(await openDrive().upload({content, deviceName, tags}));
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
  useSyncStatus.setState({backups: backups.filter((backup) => !gone.has(backup))});
}

/** Resolves to the kind of question to ask, when the backup cannot simply be taken. */
async function take(backup, before) {
  const text = await openDrive().download(backup);
  let content;
  try {
    content = unpackBackup(text);
  } catch {
    return "unusable";
  }
  const summary = await summarise(content.records);
  if (!(await replaceRecords(content, before))) return "conflict";
  await settleOn({...backup, ...summary}, trusted());
  showToast(t("backup.taken"));
  return null;
}

/** Resolves to `{question, pending}`, as in `useSyncStatus`. */
export async function syncOnce() {
  const backups = await listBackups();
  const records = useRecords.getState();
  // Were unsaved records uploaded, the older ones would pass for a change at the next launch.
  if (!(await saveRecords())) throw new UserError("storage.saveFailedHelp");
  const local = await summarise(records);
  const doubtful = position().recovered || unreadableCount() > position().unreadable;
  const {action, backup, question} = nextStep({...position(), backups, local, doubtful});

  if (action === "upload") {
    const uploaded = await uploadRecords(records, backups);
    await settleOn(uploaded, {...trusted(), requested: false, replaced: []});
    await prune([uploaded, ...backups]);
  }
  if (action === "adopt") await settleOn(backup, trusted());
  if (action === "rest" && doubtful) await useSyncPosition.update(trusted());
  const kind = action === "take" ? await take(backup, records) : question;
  if (kind) return {question: {kind, backup, backups}, pending: true};
  const edited = action !== "take" && !isUntouched(useRecords.getState(), records);
  return {question: null, pending: edited || position().requested};
}
