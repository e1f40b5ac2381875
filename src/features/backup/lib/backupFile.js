import {parseJson, readDataFile, writeDataFile} from "../../../shared/domain/dataFile";
import {collectPhotos} from "../../../shared/lib/photos/photoBundle";
import {MEGABYTE, pickFile} from "../../../shared/lib/pickFile";
import {UserError} from "../../../shared/lib/userError";

// Photos make a backup far larger than a table of people, but more than this would not fit in memory.
const MAX_BYTES = 200 * MEGABYTE;

export const packBackup = async (records) =>
  writeDataFile(records, await collectPhotos(records.people));

/** Gives `{records, photos}`, or throws a UserError. */
export const unpackBackup = (text) => readDataFile(parseJson(text));

/** The chosen file, unpacked, or null. */
export async function pickBackupFile() {
  const file = await pickFile({maxBytes: MAX_BYTES});
  if (!file) return null;
  const text = new TextDecoder().decode(file.bytes);
  // A CSV or XLSX export is not a damaged backup.
  if (!/^\s*(\{|$)/.test(text)) throw new UserError("backup.notJson");
  return unpackBackup(text);
}
