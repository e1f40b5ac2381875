import {errorText} from "../../../shared/i18n/errorText";
import {t} from "../../../shared/i18n/i18n";
import {showMessage} from "../../../shared/stores/dialogStore";
import {DriveError} from "./drive/driveError";

/** The error that holds the sync up, if any. A block is remembered across launches. */
export const troubleOf = (blocked, problem) => (blocked ? new DriveError(blocked) : problem);

/** Whether trying again later is likely to be enough. */
export const isPassing = ({kind}) => kind === "busy" || kind === "missing";

/** Names a text under `backup.states`. */
export function stateOf({online, working, pending, question}, trouble) {
  if (!online) return "offline";
  if (working) return "working";
  if (question || (trouble && !isPassing(trouble))) return "stopped";
  return pending ? "waiting" : "done";
}

export const announceStop = (error) =>
  showMessage({
    title: t("backup.states.stopped"),
    message: `${errorText(error)}\n${t("backup.whereToFix")}`,
  });
