import {errorText} from "../i18n/errorText";
import {t} from "../i18n/i18n";
import {showMessage} from "../stores/dialogStore";
import {reportError} from "./crashReports";
import {UserError} from "./userError";

/** Tells the user why an action failed. What the app did not foresee is also reported. */
export function showError(error) {
  if (!(error instanceof UserError)) reportError(error);
  return showMessage({title: t("errors.title"), message: errorText(error)});
}
