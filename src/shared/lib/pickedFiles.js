import {Directory, File, Paths} from "expo-file-system";
import {reportError} from "./crashReports";

export function openPickedFile({uri}) {
  const file = new File(uri);
  return {size: file.size, read: () => file.bytes()};
}

/** The picker copies a file into this folder. A full disk or a kill leaves part of a copy there. */
export function clearPickerCache() {
  try {
    const folder = new Directory(Paths.cache, "DocumentPicker");
    if (folder.exists) folder.delete();
  } catch (error) {
    reportError(error);
  }
}
