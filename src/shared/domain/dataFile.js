// The one format of the JSON export, the Drive backup and the spare copy on the phone.
import {UserError} from "../lib/userError";
import {FORMAT_VERSION} from "./constants";
import {migrateRecords} from "./migrations";
import {assertWithinLimits, readRecords} from "./records";

/** `photos` maps a person's `photoUri` to a base64 JPEG. */
export function writeDataFile(records, photos) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, ...records, photos});
}

export const isDataFile = (value) => value?.formatVersion !== undefined;

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new UserError("errors.damagedFile");
  }
}

/** Takes the parsed JSON and gives `{records, photos}`, whole or not at all. */
export function readDataFile(file) {
  if (!Number.isInteger(file?.formatVersion) || file.formatVersion < 1) {
    throw new UserError("errors.notDataFile");
  }
  if (file.formatVersion > FORMAT_VERSION) throw new UserError("errors.newerFormat");
  assertWithinLimits(file);
  const {records} = readRecords(file, (place) => {
    throw new UserError("errors.invalidRecord", place);
  });
  const hasPhotos = typeof file.photos === "object" && !Array.isArray(file.photos);
  const photos = Object.entries((hasPhotos && file.photos) || {}).filter(
    ([, data]) => typeof data === "string",
  );
  return {records: migrateRecords(records), photos: Object.fromEntries(photos)};
}
