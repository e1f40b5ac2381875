import {getDocumentAsync} from "expo-document-picker";
import {MEGABYTE} from "./fileSize";
import {clearPickerCache, openPickedFile} from "./pickedFiles";
import {UserError} from "./userError";

export {MEGABYTE};

let isOpen = false;

function refuseUnreadable() {
  throw new UserError("pickFile.unreadable");
}

/**
 * Lets the user choose a file of up to `maxBytes`. Resolves to `{name, bytes}`, or to null when
 * they cancel. However it ends, no copy of the file stays in the cache.
 */
export async function pickFile({maxBytes}) {
  // Both systems reject a second picker, which a double tap would ask for.
  if (isOpen) return null;
  isOpen = true;
  try {
    // Phones mislabel CSV and JSON files, so any type can be picked.
    const options = {type: "*/*", base64: false};
    const {canceled, assets} = await getDocumentAsync(options).catch(refuseUnreadable);
    if (canceled) return null;
    const {size, read} = openPickedFile(assets[0]);
    if (size > maxBytes) throw new UserError("pickFile.tooLarge", {limit: maxBytes / MEGABYTE});
    return {name: assets[0].name, bytes: await read().catch(refuseUnreadable)};
  } finally {
    isOpen = false;
    clearPickerCache();
  }
}
