import Papa from "papaparse";
import {UserError} from "../../../../shared/lib/userError";
import {assertRowCount, HEAD_ROWS} from "../limits";
import {datedLineCount, findHeader, lineOf, tableOf} from "../table";

const SEPARATORS = [",", ";", "\t", "|"];
const HEAD_LENGTH = 50000;
// An apostrophe in front makes a spreadsheet keep these as text: a formula's first sign, a number
// with a leading zero, and an apostrophe itself, so that exactly one can be taken off again.
const NEEDS_GUARD = /^(?:\s*[=+\-@]|['\t\r]|0\d+$)/;
const GUARD = /^'(?=[\s=+\-@'\d])/;

const unguarded = (cell) => (cell[0] === "'" ? cell.replace(GUARD, "") : cell);

/** The separator that brings out the most header words, and failing that the most dates. */
function separatorOf(text) {
  const scores = SEPARATORS.map((delimiter) => {
    const {data} = Papa.parse(text.slice(0, HEAD_LENGTH), {delimiter, skipEmptyLines: "greedy"});
    const lines = data
      .slice(0, HEAD_ROWS)
      .filter((cells) => cells.length > 1)
      .map((cells) => ({cells: cells.map((cell) => cell.trim())}));
    return (findHeader(lines).score * 100 + datedLineCount(lines)) * 100 + lines.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(source) {
  const text = source.replace(/\r\n?/g, "\n");
  const lines = [];
  let number = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: "\n",
    step({data, errors}) {
      number++;
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) throw new UserError("transfer.refusals.openQuote", {row: number});
      const line = lineOf(number, data.map(unguarded));
      if (line) assertRowCount(lines.push(line) - HEAD_ROWS);
    },
  });
  return [tableOf({lines, strict: true})];
}

/** Spreadsheets expect semicolons where the comma is the decimal sign, and UTF-8 only after a BOM. */
export function writeCsv(rows, country) {
  const delimiter = country === "US" || country === "GB" ? "," : ";";
  return `\uFEFF${Papa.unparse(rows, {delimiter, escapeFormulae: NEEDS_GUARD})}\r\n`;
}
