// What the user can ask for.
import {errorText} from "../../../shared/i18n/errorText";
import {t} from "../../../shared/i18n/i18n";
import {reportError} from "../../../shared/lib/crashReports";
import {newId} from "../../../shared/lib/newId";
import {showError} from "../../../shared/lib/showError";
import {UserError} from "../../../shared/lib/userError";
import {confirm, showDialog} from "../../../shared/stores/dialogStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {pickBackupFile, unpackBackup} from "../lib/backupFile";
import {readCopyFile} from "../lib/copyFiles";
import {openDrive} from "../lib/drive/googleDrive";
import {restoreRecords} from "../lib/replaceRecords";
import {countsOf, summarise} from "../lib/summary";
import {lossSettled, uploadRecords} from "../lib/syncPass";
import {unseenHeads} from "../lib/syncRules";
import {runExclusively, sync} from "../lib/syncRunner";
import {mergeSeen, versionId} from "../lib/versions";
import {comparison, formatDateTime, deviceAndSizeOf} from "../lib/wording";
import {removeLocalCopy} from "./localCopies";
import {useSyncMetadata} from "./syncMetadata";
import {syncStatus} from "./syncStatus";

const metadata = () => useSyncMetadata.getState();

export async function signIn() {
  await runExclusively(async () => {
    if (!(await openDrive().signIn())) return;
    syncStatus.accountChanged();
    await useSyncMetadata.update({writer: newId().slice(0, 8), blocked: undefined});
  });
  await sync();
}

export async function signOut() {
  const title = t("backup.signOut");
  if (!(await confirm({title, message: t("backup.signOutHelp"), confirmLabel: title}))) return;
  await runExclusively(async () => {
    await useSyncMetadata.update({writer: undefined, blocked: undefined});
    syncStatus.accountChanged();
    await openDrive().signOut();
  });
}

export async function backUpNow() {
  syncStatus.backupRequested();
  await useSyncMetadata.update({requested: true, blocked: undefined});
  await sync();
}

/** The ids to shield from pruning, with those of `versions` first. */
const replacedWith = (...versions) => [
  ...new Set([...versions.filter(Boolean).map(versionId), ...metadata().replaced]),
];

/**
 * Makes the phone's records the successor of `backups`, but not of any that came after them. `own`
 * is the backup that holds what the phone had before, if that was replaced too.
 */
function supersede(backups, own) {
  const {seen} = metadata();
  const synced = backups.filter(({aside}) => !aside);
  const heads = unseenHeads(backups, seen);
  syncStatus.questionAnswered();
  return useSyncMetadata.update({
    replaced: replacedWith(own, ...(heads.length > 0 ? heads : synced.slice(0, 1))),
    seen: mergeSeen(seen, ...synced.map((backup) => backup.seen)),
    base: undefined,
    sending: undefined,
    requested: true,
    blocked: undefined,
  });
}

async function download(backup) {
  try {
    return unpackBackup(await openDrive().download(backup));
  } catch (error) {
    if (error.kind === "missing") sync();
    throw error;
  }
}

/** Resolves to the backup that holds this phone's records, uploading one if need be, or to null. */
async function secureInDrive(backups) {
  const records = useRecords.getState();
  const {fingerprint, empty} = await summarise(records);
  const inDrive = backups.find((backup) => backup.fingerprint === fingerprint);
  if (inDrive || empty) return inDrive ?? null;
  // A full Drive must not stand in the way of a restore. The local copy holds this phone's data.
  return uploadRecords(records, backups, {aside: true}).catch((error) =>
    error.kind === "full" ? null : Promise.reject(error),
  );
}

async function switchTo(content, backups) {
  const own = await secureInDrive(backups);
  await restoreRecords(content);
  await supersede(backups, own).catch(reportError);
}

async function settleQuestion({kind, backup, backups, records, error}) {
  const choice = await showDialog({
    title: t(`backup.questions.${kind}`),
    message: [
      error ? errorText(error) : comparison(useRecords.getState(), records),
      t("backup.madeAt", {
        source: `${formatDateTime(backup.createdAt)} · ${deviceAndSizeOf(backup)}`,
      }),
      t("backup.chooseHelp"),
    ].join("\n\n"),
    actions: [
      ...(error ? [] : [{label: t("backup.useBackup"), value: "backup", kind: "outline"}]),
      {label: t("backup.keepPhone"), value: "phone", kind: "outline"},
      {label: t("backup.later"), kind: "quiet"},
    ],
  });
  if (!choice) return;
  await runExclusively(async () =>
    choice === "phone" ? supersede(backups) : switchTo(await download(backup), backups),
  );
  await sync();
}

export const askWhichVersion = (question) => settleQuestion(question).catch(showError);

async function confirmRestore({records}, restore) {
  const confirmed = await confirm({
    title: t("backup.restoreTitle"),
    message: `${comparison(useRecords.getState(), records)}\n\n${t("backup.restoreHelp")}`,
    confirmLabel: t("backup.restore"),
    danger: true,
  });
  if (!confirmed) return;
  await runExclusively(restore);
  showToast(t("backup.restored"));
  await sync();
}

export async function restoreFromDrive(backup) {
  const {backups} = syncStatus.get();
  const content = await runExclusively(() => download(backup));
  await confirmRestore(content, () => switchTo(content, backups));
}

const restoreWithoutDrive = (content, options) =>
  confirmRestore(content, async () => {
    await restoreRecords(content, options);
    const {base} = metadata();
    if (!base) return;
    await useSyncMetadata
      .update({replaced: replacedWith(base), restored: countsOf(content.records), ...lossSettled()})
      .catch(reportError);
  });

export async function restoreFromFile() {
  const content = await pickBackupFile();
  if (content) await restoreWithoutDrive(content);
}

const openLocalCopy = (copy) =>
  runExclusively(async () => {
    const text = await readCopyFile(copy.slot);
    if (text !== null) return unpackBackup(text);
    await removeLocalCopy(copy);
    throw new UserError("backup.copyGone");
  });

export const restoreLocalCopy = async (copy) => restoreWithoutDrive(await openLocalCopy(copy));

export const undoRestore = async (copy) =>
  restoreWithoutDrive(await openLocalCopy(copy), {undone: copy});
