// People's photos, as JPEG files in the app's own folder. Records hold the file name alone.
import {Directory, File, Paths} from "expo-file-system";

const folder = () => new Directory(Paths.document, "photos");
// Names can come from an imported file, and must not lead out of the folder.
const fileOf = (name) => new File(folder(), name.replace(/[^\w.-]|^\./g, "_"));

export const photoSource = (name) => ({uri: fileOf(name).uri});

export async function writePhoto(name, base64) {
  folder().create({idempotent: true});
  fileOf(name).write(base64, {encoding: "base64"});
}

/** Base64, or null when the file is missing. */
export async function readPhoto(name) {
  const file = fileOf(name);
  return file.exists ? file.base64() : null;
}

export async function deletePhoto(name) {
  const file = fileOf(name);
  if (file.exists) file.delete();
}
