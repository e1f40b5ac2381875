// The files behind localCopies.js, each in a numbered slot.
import {File, Paths} from "expo-file-system";

const fileOf = (slot) => new File(Paths.document, `before-restore-${slot}.json`);

export const writeCopyFile = async (slot, text) => fileOf(slot).write(text);

export const readCopyFile = async (slot) => (fileOf(slot).exists ? fileOf(slot).text() : null);

export async function deleteCopyFile(slot) {
  if (fileOf(slot).exists) fileOf(slot).delete();
}
