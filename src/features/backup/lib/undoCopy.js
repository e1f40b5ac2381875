// What a restore replaced. Two slots, so that the old copy is whole until the new one is.
import {File, Paths} from "expo-file-system";

const fileOf = (slot) => new File(Paths.document, `before-restore-${slot}.json`);

export const writeUndoCopy = async (slot, text) => fileOf(slot).write(text);

export const readUndoCopy = async (slot) => (fileOf(slot).exists ? fileOf(slot).text() : null);

export async function deleteUndoCopy(slot) {
  if (fileOf(slot).exists) fileOf(slot).delete();
}
