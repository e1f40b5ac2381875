import {getDocumentAsync} from "expo-document-picker";
import {File} from "expo-file-system";
import {UserError} from "../../../shared/lib/userError";

// Photos make a backup far larger than a table of people, but more than this would not fit in memory.
const MOST_BYTES = 200 * 1024 * 1024;

/** The chosen file's text, or null. Any type may be chosen: phones often mislabel JSON files. */
export async function pickBackupFile() {
  const {canceled, assets} = await getDocumentAsync({base64: false});
  if (canceled) return null;
  const [{uri, size, file: browserFile}] = assets;
  if (size > MOST_BYTES) throw new UserError("backup.tooLarge");
  const text = await (browserFile ?? new File(uri)).text();
  return text.replace(/^\uFEFF/, "");
}
