import {t} from "../i18n/i18n";

/** A refusal that the user can act on. Its message is in the app's language. */
export class UserError extends Error {
  constructor(key, values) {
    super(t(key, values));
    this.key = key;
  }
}
