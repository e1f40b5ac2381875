import {createPlanner, faultText, guessSheets} from "../../src/features/transfer/lib/importer";
import {openFile} from "../../src/features/transfer/lib/openFile";
import {emptyRecords} from "../../src/shared/domain/records";

/** Gives `{records, report}`; only an imported file has a report. */
export async function loadFile(file, {country, encoding, now, today}) {
  const source = openFile(file, encoding);
  if (source.dataFile) return source.dataFile;

  const empty = emptyRecords({country});
  const sheets = guessSheets(source, empty.settings.country);
  const {changes, counts, outcomes} = (await createPlanner(source, sheets, {today, now}))(empty);
  const failures = outcomes
    .filter(({status}) => status === "failed")
    .map(({entry: {place, fault}}) => ({
      sheet: place.sheet || undefined,
      row: place.row,
      reason: faultText(fault),
    }));
  const columns = sheets.flatMap((sheet) =>
    sheet.columns.map(({header, role, orders}) => ({header, role, orders})),
  );
  return {records: {...empty, ...changes}, report: {...counts, failures, columns}};
}
