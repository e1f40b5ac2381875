// From a source and the choices made for its columns to a plan.
import {rememberLast} from "../../../shared/domain/remember";
import {t} from "../../../shared/i18n/i18n";
import {guessColumns} from "./columns";
import {planImport} from "./planImport";
import {planMerge} from "./planMerge";
import {readEntries} from "./readEntries";

/** Each table of the source with the columns that it seems to have. */
export const guessSheets = ({tables = []}, country) =>
  tables.map((table) => ({table, columns: guessColumns(table, country)}));

/**
 * Resolves to a function from the app's records to the plan. The preview and the save both call it,
 * so a change made between the two is not lost.
 */
export async function createPlanner({dataFile}, sheets, {today, now, onProgress}) {
  if (dataFile)
    return rememberLast((records) => planMerge(records, dataFile.records, {today, now}));
  const entries = await readEntries(sheets, {today, onProgress});
  return rememberLast((records) => planImport(records, entries, {today, now}));
}

export const faultText = ({reason, values}) => t(`transfer.failures.${reason}`, values);
