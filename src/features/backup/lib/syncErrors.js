import {errorText} from "../../../shared/i18n/errorText";
import {t} from "../../../shared/i18n/i18n";
import {showMessage} from "../../../shared/stores/dialogStore";
import {DriveError} from "./drive/driveError";

/** The error that holds the sync up, if any. A block is remembered across launches. */
export const currentError = (blocked, problem) => (blocked ? new DriveError(blocked) : problem);

/** Whether trying again later is likely to be enough. */
export const isRetryable = ({kind}) => kind === "busy" || kind === "missing";

/** Only the sync tries again by itself. What the user asked for, such as a restore, does not. */
export const syncErrorText = (error) =>
  error.kind === "busy" ? t("backup.willRetry") : errorText(error);

export const announceStop = (error) =>
  showMessage({
    title: t("backup.states.stopped"),
    message: `${errorText(error)}\n${t("backup.whereToFix")}`,
  });

export const announceSignedOut = () => announceStop(new DriveError("signIn"));
