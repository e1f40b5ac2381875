// A last good copy in a JSON file, because both systems reset AsyncStorage when they cannot open it.
import {File, Paths} from "expo-file-system";

const copyFile = (name) => new File(Paths.document, `${name}-copy.json`);
const draftFile = (name) => new File(Paths.document, `${name}-copy.draft`);

/** The parsed copy, or null. The draft counts when a cut-off replacement left only that. */
export async function readSpareFile(name) {
  for (const file of [copyFile(name), draftFile(name)].filter(({exists}) => exists)) {
    const text = await file.text();
    try {
      return JSON.parse(text);
    } catch {
      continue;
    }
  }
  return null;
}

/** One call at a time for each name. A failure leaves the old copy whole. */
export async function writeSpareFile(name, text) {
  const draft = draftFile(name);
  try {
    draft.write(text);
  } catch (error) {
    // Half a draft would keep a full disk full.
    if (draft.exists) draft.delete();
    throw error;
  }
  await draft.move(copyFile(name), {overwrite: true});
}
