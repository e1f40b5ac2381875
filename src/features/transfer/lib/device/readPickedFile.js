import {File} from "expo-file-system";
import {assertSize} from "../limits";

/** Reads the picker's copy of the file, which lies in the cache, and removes that copy. */
export async function readPickedFile({uri}) {
  const file = new File(uri);
  try {
    assertSize(file.size);
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
