import {reportError} from "../../../shared/lib/crashReports";
import {useDevice} from "../../../shared/stores/deviceStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {useSyncPosition, useSyncStatus} from "../stores/backupStore";
import {DriveError} from "./drive/driveError";
import {announceStop} from "./syncState";

async function handleRecovery() {
  const {base, writer} = useSyncPosition.getState();
  if (base) await useSyncPosition.update({recovered: true});
  // A storage that was reset has lost the sign-in too, which would end the backups unnoticed.
  else if (!writer && useRecords.getState().settings.lastSyncAt) {
    await announceStop(new DriveError("signIn"));
  }
  await useDevice.update({recoveryToSync: false});
}

/** Runs the automatic sync for as long as the user has Pro and is signed in to Drive. */
export function startBackup() {
  let stopped = false;
  let stopWatching = [];
  let stopSync = null;

  function follow() {
    // Most phones never sign in, and so never load the rest.
    const on = useSyncPosition.getState().writer && require("./syncRunner").isSyncOn();
    if (on) stopSync ??= require("./autoSync").startAutoSync();
    else {
      stopSync?.();
      stopSync = null;
    }
  }

  async function begin() {
    await useSyncPosition.load();
    if (useDevice.getState().recoveryToSync) await handleRecovery().catch(reportError);
    if (stopped) return;
    stopWatching = [useDevice.subscribe(follow), useSyncPosition.subscribe(follow)];
    follow();
  }

  useSyncStatus.setState(useSyncStatus.getInitialState());
  begin().catch(reportError);
  return () => {
    stopped = true;
    stopWatching.forEach((stop) => stop());
    stopSync?.();
  };
}
