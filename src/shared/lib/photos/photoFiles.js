// People's photos, as JPEG files in the app's own folder. Records hold the file name alone.
import {Directory, File, Paths} from "expo-file-system";
import {writeOrNoRoom} from "../storage/noRoom";

const folder = () => new Directory(Paths.document, "photos");
// Names can come from an imported file, and must not lead out of the folder.
const fileOf = (name) => new File(folder(), name.replace(/[^\w.-]|^\./g, "_"));

export const photoSource = (name) => ({uri: fileOf(name).uri});

export const writePhoto = (name, base64) =>
  writeOrNoRoom(() => {
    folder().create({idempotent: true});
    const file = fileOf(name);
    try {
      file.write(base64, {encoding: "base64"});
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  });

/** Base64, or null when the file is missing. */
export async function readPhoto(name) {
  const file = fileOf(name);
  return file.exists ? file.base64() : null;
}

export async function deletePhoto(name) {
  const file = fileOf(name);
  if (file.exists) file.delete();
}

/** Removes a copy that picking left behind. What stays is the system's to purge. */
export function deleteCachedPicture(uri) {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {}
}
