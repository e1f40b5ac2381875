import {UserError} from "../lib/userError";
import {t} from "./i18n";

/** What to tell the user of any error, in the app's language. */
export const errorText = (error) =>
  error instanceof UserError ? t(error.key, error.values) : t("errors.unexpected");
