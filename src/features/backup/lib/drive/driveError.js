import {UserError} from "../../../../shared/lib/userError";

/**
 * `kind` says what to do about it: "busy" (try later), "signIn", "full", "missing", or "refused",
 * which comes with Google's own `reason`.
 */
export class DriveError extends UserError {
  constructor(kind, reason) {
    super(`backup.problems.${kind}`, {reason});
    this.kind = kind;
  }
}
