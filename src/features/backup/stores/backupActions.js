// What the user can ask for.
import {t} from "../../../shared/i18n/i18n";
import {newId} from "../../../shared/lib/newId";
import {showError} from "../../../shared/lib/showError";
import {UserError} from "../../../shared/lib/userError";
import {confirm, showDialog} from "../../../shared/stores/dialogStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {openDrive} from "../lib/drive/googleDrive";
import {markOf, mergeSeen} from "../lib/lineage";
import {pickBackupFile} from "../lib/pickBackupFile";
import {restoreRecords, unpackBackup} from "../lib/replaceRecords";
import {countsOf, summarise} from "../lib/summary";
import {uploadRecords} from "../lib/syncPass";
import {unseenTips} from "../lib/syncRules";
import {inTurn, sync} from "../lib/syncRunner";
import {readUndoCopy} from "../lib/undoCopy";
import {comparison, formatMoment, sourceOf} from "../lib/wording";
import {useSyncPosition, useSyncStatus} from "./backupStore";

const position = () => useSyncPosition.getState();

export async function signIn() {
  await inTurn(async () => {
    if (!(await openDrive().signIn())) return;
    useSyncStatus.setState({problem: null, question: null, pending: true, backups: []});
    await useSyncPosition.update({writer: newId().slice(0, 8), blocked: undefined});
  });
  await sync();
}

export async function signOut() {
  const title = t("backup.signOut");
  if (!(await confirm({title, message: t("backup.signOutHelp"), confirmLabel: title}))) return;
  await inTurn(async () => {
    await useSyncPosition.update({writer: undefined, blocked: undefined});
    useSyncStatus.setState({problem: null, question: null, backups: []});
    await openDrive().signOut();
  });
}

export async function backUpNow() {
  useSyncStatus.setState({pending: true, problem: null});
  await useSyncPosition.update({requested: true, blocked: undefined});
  await sync();
}

/** Shields versions from pruning. */
function keep(...versions) {
  const marks = versions.filter(Boolean).map(markOf);
  return useSyncPosition.update({replaced: [...new Set([...marks, ...position().replaced])]});
}

/** Makes the phone's records the successor of `backups`, but not of any that came after them. */
async function supersede(backups) {
  const {seen} = position();
  const synced = backups.filter(({aside}) => !aside);
  const tips = unseenTips(backups, seen);
  await keep(...(tips.length > 0 ? tips : synced.slice(0, 1)));
  await useSyncPosition.update({
    seen: mergeSeen(seen, ...synced.map((backup) => backup.seen)),
    base: undefined,
    sending: undefined,
    requested: true,
    blocked: undefined,
  });
  useSyncStatus.setState({question: null, pending: true});
}

async function download(backup) {
  try {
    return unpackBackup(await openDrive().download(backup));
  } catch (error) {
    if (error.kind === "missing") sync();
    throw error;
  }
}

/** What Drive lacks of this phone goes there first, so that both versions are kept. */
async function switchTo(content, backups) {
  const records = useRecords.getState();
  const {print, empty} = await summarise(records);
  const inDrive = backups.find((backup) => backup.print === print);
  const own = inDrive ?? (empty ? null : await uploadRecords(records, backups, {aside: true}));
  await restoreRecords(content);
  await supersede(backups);
  await keep(own);
}

async function settleQuestion({kind, backup, backups}) {
  const choice = await showDialog({
    title: t(`backup.questions.${kind}`),
    message: [
      comparison(countsOf(useRecords.getState()), backup),
      `${formatMoment(backup.createdAt)} · ${sourceOf(backup)}\n`,
      t("backup.chooseHelp"),
    ].join("\n"),
    actions: [
      {label: t("backup.useBackup"), value: "backup", kind: "outline"},
      {label: t("backup.keepPhone"), value: "phone", kind: "outline"},
      {label: t("backup.later"), kind: "quiet"},
    ],
  });
  if (!choice) return;
  await inTurn(async () =>
    choice === "phone" ? supersede(backups) : switchTo(await download(backup), backups),
  );
  await sync();
}

export const askWhichVersion = (question) => settleQuestion(question).catch(showError);

async function confirmRestore({records}, restore) {
  const counts = comparison(countsOf(useRecords.getState()), countsOf(records));
  const confirmed = await confirm({
    title: t("backup.restoreTitle"),
    message: `${counts}\n\n${t("backup.restoreHelp")}`,
    confirmLabel: t("backup.restore"),
    danger: true,
  });
  if (!confirmed) return;
  await inTurn(restore);
  showToast(t("backup.restored"));
  await sync();
}

export async function restoreFromDrive(backup) {
  const {backups} = useSyncStatus.getState();
  const content = await inTurn(() => download(backup));
  await confirmRestore(content, async () => {
    // A full Drive must not stand in the way of a restore. The undo copy holds this phone's data.
    await switchTo(content, backups).catch(async (error) => {
      if (error.kind !== "full") throw error;
      await restoreRecords(content);
      await supersede(backups);
    });
  });
}

function restoreFromText(text) {
  const content = unpackBackup(text);
  return confirmRestore(content, async () => {
    await keep(position().base);
    await restoreRecords(content);
  });
}

export async function restoreFromFile() {
  const text = await pickBackupFile();
  if (text !== null) await restoreFromText(text);
}

export async function undoRestore() {
  const text = await inTurn(() => readUndoCopy(position().undo.slot));
  if (text === null) throw new UserError("backup.copyGone");
  await restoreFromText(text);
}
