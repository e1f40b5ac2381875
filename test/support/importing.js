// Runs the importer without its screen.
import {readFileSync} from "node:fs";
import {createPlanner, guessSheets} from "../../src/features/transfer/lib/importer";
import {openFile} from "../../src/features/transfer/lib/openFile";
import {isoTextOf} from "../../src/features/transfer/lib/dateText";
import {dayOfIso} from "../../src/shared/domain/days";
import {nameOf} from "../../src/shared/i18n/phrases";
import {recordsOf} from "./records";

export const TODAY = dayOfIso("2027-03-05");

export const fixture = (name) => ({
  name,
  bytes: readFileSync(`${__dirname}/../fixtures/import/${name}`),
});

export const fileOf = (content, name = "list.csv") => ({name, bytes: Buffer.from(content)});

/** `dates` has a line such as "Eva birthday 1990-03-10" for each event in the resulting `records`. */
export async function runImport(file, {into = recordsOf(), country = "GB", encoding} = {}) {
  const source = openFile(typeof file === "string" ? fileOf(file) : file, encoding);
  const sheets = guessSheets(source, country);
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
