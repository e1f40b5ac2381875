import {allows} from "../../../shared/domain/tiers";
import {reportError} from "../../../shared/lib/crashReports";
import {createTaskQueue} from "../../../shared/lib/taskQueue";
import {UserError} from "../../../shared/lib/userError";
import {currentTier} from "../../../shared/stores/deviceStore";
import {useSyncPosition, useSyncStatus} from "../stores/backupStore";
import {isDriveSetUp} from "./drive/googleDrive";
import {syncOnce} from "./syncPass";

const BLOCKING = ["signIn", "full"];
const queue = createTaskQueue();

export const isSyncOn = () =>
  allows(currentTier(), "backup") && Boolean(useSyncPosition.getState().writer) && isDriveSetUp();

/** Syncs, restores and sign-ins take turns, so none works on what another is changing. */
export const inTurn = (task) =>
  queue(async () => {
    useSyncStatus.setState({working: true});
    try {
      return await task();
    } finally {
      useSyncStatus.setState({working: false});
    }
  });

/** Never rejects: the outcome is in `useSyncStatus`, and the job stays until it is done. */
export const sync = () =>
  inTurn(async () => {
    const {online} = useSyncStatus.getState();
    if (!isSyncOn() || !online || useSyncPosition.getState().blocked) return;
    try {
      useSyncStatus.setState({...(await syncOnce()), problem: null});
    } catch (error) {
      const foreseen = error instanceof UserError;
      if (!foreseen) reportError(error);
      if (BLOCKING.includes(error.kind)) {
        await useSyncPosition.update({blocked: error.kind}).catch(reportError);
      }
      const problem = foreseen ? error : new UserError("errors.unexpected");
      useSyncStatus.setState({problem, pending: true});
    }
  });
