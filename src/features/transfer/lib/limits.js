import {UserError} from "../../../shared/lib/userError";

const MEGABYTE = 1024 * 1024;
export const MAX_BYTES = 20 * MEGABYTE;
export const MAX_ROWS = 20000;
const MAX_COLUMNS = 500;
/** The header, and any title above it, lie within this many filled rows. */
export const HEAD_ROWS = 30;

export function assertSize(bytes, limit = MAX_BYTES) {
  if (bytes > limit) throw new UserError("pickFile.tooLarge", {limit: MAX_BYTES / MEGABYTE});
}

export function assertRowCount(count) {
  if (count > MAX_ROWS) throw new UserError("transfer.refusals.tooManyRows", {limit: MAX_ROWS});
}

export function assertColumnCount(count) {
  if (count > MAX_COLUMNS) {
    throw new UserError("transfer.refusals.tooManyColumns", {limit: MAX_COLUMNS});
  }
}
