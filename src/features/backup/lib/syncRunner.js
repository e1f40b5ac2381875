import {allows} from "../../../shared/domain/tiers";
import {reportError} from "../../../shared/lib/crashReports";
import {createTaskQueue} from "../../../shared/lib/taskQueue";
import {UserError} from "../../../shared/lib/userError";
import {currentTier} from "../../../shared/stores/deviceStore";
import {useSyncMetadata} from "../stores/syncMetadata";
import {syncStatus} from "../stores/syncStatus";
import {isDriveSetUp} from "./drive/googleDrive";
import {syncOnce} from "./syncPass";

const BLOCKING = ["signIn", "full"];
const queue = createTaskQueue();

export const isSyncOn = () =>
  allows(currentTier(), "backup") && Boolean(useSyncMetadata.getState().writer) && isDriveSetUp();

/** Syncs, restores and sign-ins take turns, so none works on what another is changing. */
export const runExclusively = (task) =>
  queue(async () => {
    syncStatus.workStarted();
    try {
      return await task();
    } finally {
      syncStatus.workEnded();
    }
  });

/** Never rejects: the outcome is in `syncStatus`, and the job stays until it is done. */
export const sync = () =>
  runExclusively(async () => {
    const {online} = syncStatus.get();
    if (!isSyncOn() || !online || useSyncMetadata.getState().blocked) return;
    try {
      syncStatus.syncEnded(await syncOnce());
    } catch (error) {
      if (!(error instanceof UserError)) reportError(error);
      if (BLOCKING.includes(error.kind)) {
        await useSyncMetadata.update({blocked: error.kind}).catch(reportError);
      }
      syncStatus.syncFailed(error);
    }
  });
