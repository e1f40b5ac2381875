// When to sync, and how the user hears of a sync that cannot go on without them.
import {AppState} from "react-native";
import {DAY_MS} from "../../../shared/domain/days";
import {useRecords} from "../../../shared/stores/recordStore";
import {askWhichVersion} from "../stores/backupActions";
import {useSyncMetadata} from "../stores/syncMetadata";
import {syncStatus} from "../stores/syncStatus";
import {watchConnection} from "./connection";
import {isUntouched} from "./summary";
import {announceStop, currentError, isRetryable} from "./syncErrors";
import {sync} from "./syncRunner";

const AFTER_LAUNCH_MS = 2000;
// One sitting's edits make one backup, so that the last ten reach further back.
const AFTER_CHANGE_MS = 60000;
const FIRST_RETRY_MS = 15000;
const LONGEST_RETRY_MS = 30 * 60000;

/** Returns the function that stops it. */
export function startAutoSync() {
  let timer;
  let failures = 0;
  let told = null;

  function syncIn(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(syncNow, milliseconds);
  }

  function syncNow() {
    clearTimeout(timer);
    sync();
  }

  /** Once a launch, and again after a day, on whichever screen is open. */
  function tell({question, problem}) {
    const error = currentError(useSyncMetadata.getState().blocked, problem);
    const stopped = error && !isRetryable(error);
    const topic = stopped ? error.key : question?.kind;
    if (!topic) told = null;
    if (!topic || (told?.topic === topic && Math.abs(Date.now() - told.at) < DAY_MS)) return;
    told = {topic, at: Date.now()};
    if (stopped) announceStop(error);
    else askWhichVersion(question);
  }

  function afterWork(status) {
    const {problem, pending, question, online} = status;
    failures = problem ? failures + 1 : 0;
    if (problem && isRetryable(problem)) {
      const wait = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      syncIn(wait * (1 + Math.random() / 2));
    } else if (pending && online && !problem && !question && !useSyncMetadata.getState().blocked) {
      syncIn(AFTER_CHANGE_MS);
    }
    tell(status);
  }

  const appState = AppState.addEventListener("change", (state) => {
    const leavingWithChanges = state === "background" && syncStatus.get().pending;
    if (state === "active" || leavingWithChanges) syncNow();
  });
  const stops = [
    watchConnection(),
    syncStatus.subscribe((status, old) => {
      if (status.online && !old.online) syncNow();
      if (old.working && !status.working) afterWork(status);
    }),
    useRecords.subscribe((records, old) => {
      if (isUntouched(records, old)) return;
      syncStatus.recordsChanged();
      syncIn(AFTER_CHANGE_MS);
    }),
  ];
  syncIn(AFTER_LAUNCH_MS);

  return () => {
    clearTimeout(timer);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
