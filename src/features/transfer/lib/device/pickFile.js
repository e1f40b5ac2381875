import {getDocumentAsync} from "expo-document-picker";
import {readPickedFile} from "./readPickedFile";

/** Resolves to `{name, bytes}`, or to null when the user cancels. */
export async function pickFile() {
  // Phones disagree on the media type of a CSV file, so any file can be picked.
  const {canceled, assets} = await getDocumentAsync({type: "*/*", base64: false});
  return canceled ? null : {name: assets[0].name, bytes: await readPickedFile(assets[0])};
}
