// A last good copy in a file, because both systems reset AsyncStorage when they cannot open it.
import {File, Paths} from "expo-file-system";
import {writeDataFile} from "../../domain/dataFile";

const copyFile = () => new File(Paths.document, "records-copy.json");
const draftFile = () => new File(Paths.document, "records-copy.draft");

/** The parsed copy, or null. The draft counts when a cut-off replacement left only that. */
export async function readSpareCopy() {
  for (const file of [copyFile(), draftFile()].filter(({exists}) => exists)) {
    const text = await file.text();
    try {
      return JSON.parse(text);
    } catch {
      continue;
    }
  }
  return null;
}

export async function writeSpareCopy(records) {
  const draft = draftFile();
  draft.write(writeDataFile(records));
  await draft.move(copyFile(), {overwrite: true});
}
