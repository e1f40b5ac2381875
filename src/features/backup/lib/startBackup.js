// Most phones never sign in, so the rest of this feature is evaluated only when it is needed.
import {reportError} from "../../../shared/lib/crashReports";
import {useDevice} from "../../../shared/stores/deviceStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {useSyncMetadata} from "../stores/syncMetadata";
import {syncStatus} from "../stores/syncStatus";

async function handleRecovery() {
  const {base, writer} = useSyncMetadata.getState();
  if (base) await useSyncMetadata.update({recovered: true});
  // A storage that was reset has lost the sign-in too, which would end the backups unnoticed.
  else if (!writer && useRecords.getState().settings.lastSyncAt) {
    await require("./syncErrors").announceSignedOut();
  }
  await useDevice.update({recoveryToSync: false});
}

/** Runs the automatic sync for as long as the user has Pro and is signed in to Drive. */
export function startBackup() {
  let stopped = false;
  let stopWatching = [];
  let stopSync = null;

  function follow() {
    const on = useSyncMetadata.getState().writer && require("./syncRunner").isSyncOn();
    if (on) stopSync ??= require("./autoSync").startAutoSync();
    else {
      stopSync?.();
      stopSync = null;
    }
  }

  async function begin() {
    await useSyncMetadata.load();
    if (useDevice.getState().recoveryToSync) await handleRecovery().catch(reportError);
    if (stopped) return;
    stopWatching = [useDevice.subscribe(follow), useSyncMetadata.subscribe(follow)];
    follow();
  }

  syncStatus.reset();
  begin().catch(reportError);
  return () => {
    stopped = true;
    stopWatching.forEach((stop) => stop());
    stopSync?.();
  };
}
