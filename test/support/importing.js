// Runs the importer without its screen.
import {readFileSync} from "node:fs";
import {
  createPlanner,
  guessSheets,
  withColumnChange,
} from "../../src/features/transfer/lib/importer";
import {openFile} from "../../src/features/transfer/lib/openFile";
import {isoTextOf} from "../../src/features/transfer/lib/dateText";
import {epochDayOfIso} from "../../src/shared/domain/days";
import {nameOf} from "../../src/shared/i18n/phrases";
import {recordsOf} from "./records";

export const TODAY = epochDayOfIso("2027-03-05");

export const fixture = (name) => ({
  name,
  bytes: readFileSync(`${__dirname}/../fixtures/import/${name}`),
});

export const fileOf = (content, name = "list.csv") => ({name, bytes: Buffer.from(content)});

/** A workbook from `{sheetName: rows}`. A sheet called "Hidden" is hidden. */
export function workbook(sheets, date1904 = false) {
  const {utils, write} = require("xlsx/dist/xlsx.mini.min");
  const Sheets = Object.keys(sheets).map((name) => ({Hidden: Number(name === "Hidden")}));
  const book = {...utils.book_new(), Workbook: {WBProps: {date1904}, Sheets}};
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return fileOf(write(book, {type: "array", bookType: "xlsx"}), "list.xlsx");
}

/**
 * `dates` has a line such as "Eva birthday 1990-03-10" for each event in the resulting `records`.
 * `answer` is the role that the user gives each column that is asked about.
 */
export async function runImport(file, {into = recordsOf(), country = "GB", encoding, answer} = {}) {
  const source = openFile(typeof file === "string" ? fileOf(file) : file, encoding);
  let sheets = guessSheets(source, country);
  for (const column of sheets.flatMap(({columns}) => columns)) {
    if (answer && column.isOpen) sheets = withColumnChange(sheets, column, {role: answer}, country);
  }
  const planFor = await createPlanner(source, sheets, {today: TODAY, now: TODAY * 86400000});
  const {changes, counts, outcomes} = planFor(into);
  const records = {...into, ...changes};
  return {
    records,
    counts,
    sheets,
    dates: records.events.map(
      (event) => `${nameOf(event, records.people)} ${event.type} ${isoTextOf(event)}`,
    ),
    failures: outcomes
      .filter(({entry}) => entry.fault)
      .map(({entry}) => `${entry.place.row} ${entry.fault.reason}`),
  };
}
