import {parseJson, readDataFile} from "../../src/shared/domain/dataFile";

/** Gives `{records, report}`; only an imported file has a report. */
export async function loadFile({bytes}) {
  return readDataFile(parseJson(new TextDecoder().decode(bytes)));
}
