// The native side of expo-document-picker. Like both systems, it copies the chosen file into the
// cache under a name of its own, and refuses to open twice.
import {files} from "./fakeFileSystem";

const FOLDER = "file:///cache/DocumentPicker/";

let choice = null;
let isOpen = false;
let copyCount = 0;

/** What the user picks next: `{name, bytes}`, with `diskFull` to cut the copy off. */
export function chooseFile(file) {
  choice = file;
}

export const pickerCopies = () => [...files.keys()].filter((uri) => uri.startsWith(FOLDER));

/** With nothing chosen, the user cancels. */
export async function getDocumentAsync() {
  if (isOpen) throw new Error("Different document picking in progress");
  isOpen = true;
  await Promise.resolve();
  isOpen = false;
  if (!choice) return {canceled: true, assets: null};
  const {name, bytes, diskFull} = choice;
  choice = null;
  const uri = `${FOLDER}${++copyCount}.${name.split(".").pop()}`;
  files.set(uri, Buffer.from(diskFull ? bytes.subarray(0, 1) : bytes));
  if (diskFull) throw new Error("write failed: ENOSPC (No space left on device)");
  return {canceled: false, assets: [{name, uri, size: bytes.length}]};
}
