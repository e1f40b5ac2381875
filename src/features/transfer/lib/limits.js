import {MEGABYTE} from "../../../shared/lib/fileSize";
import {UserError} from "../../../shared/lib/userError";

export const MAX_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 4 * MAX_BYTES;
export const MAX_ROWS = 20000;
export const MAX_COLUMNS = 500;
export const MAX_TABLES = 200;
export const MAX_CELLS = 1000000;

const REFUSALS = {
  bytes: ["pickFile.tooLarge", MAX_BYTES / MEGABYTE],
  rows: ["transfer.refusals.tooManyRows", MAX_ROWS],
  columns: ["transfer.refusals.tooManyColumns", MAX_COLUMNS],
  content: ["transfer.refusals.tooMuchContent"],
};

/** Refuses the file when it has more "bytes", "rows", "columns" or other "content" than `most`. */
export function assertAtMost(what, count, most) {
  const [key, limit] = REFUSALS[what];
  if (count > most) throw new UserError(key, {limit});
}

/** Counts a pattern's matches without collecting them, and stops once there are more than `most`. */
export function countMatches(text, pattern, most) {
  const search = new RegExp(pattern, "g");
  let count = 0;
  while (count <= most && search.test(text)) count++;
  return count;
}
