import Papa from "papaparse";
import {UserError} from "../../../../shared/lib/userError";
import {assertAtMost, countMatches, MAX_CELLS} from "../limits";
import {createLineReader} from "../lines";
import {hasDate, rolesIn, tablesOf} from "../tables";

const SEPARATORS = [",", ";", "\t", "|"];
const HEAD_LENGTH = 50000;
const HEAD_ROWS = 30;
// An apostrophe in front makes a spreadsheet keep these as text: a formula's first sign, a number
// with a leading zero, and an apostrophe itself, so that exactly one can be taken off again.
const NEEDS_GUARD = /^(?:\s*[=+\-@]|['\t\r]|0\d+$)/;
const GUARD = /^'(?=[\s=+\-@'\d])/;

const unguarded = (cell) => (cell[0] === "'" ? cell.replace(GUARD, "").trim() : cell);

/** The separator that brings out the most header words, and failing that the most dates. */
function separatorOf(text) {
  const scores = SEPARATORS.map((delimiter) => {
    const {data} = Papa.parse(text.slice(0, HEAD_LENGTH), {delimiter, skipEmptyLines: "greedy"});
    const lines = data
      .slice(0, HEAD_ROWS)
      .filter((cells) => cells.length > 1)
      .map((cells) => ({cells: cells.map((cell) => cell.trim())}));
    const undated = lines.filter((line) => !hasDate(line));
    const headerWords = Math.max(0, ...undated.map((line) => rolesIn(line).length));
    return (headerWords * 100 + lines.length - undated.length) * 100 + lines.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(source) {
  const text = source.replace(/\r\n?/g, "\n");
  const delimiter = separatorOf(text);
  // The parser collects an error for each stray quote of a row before it hands the row over.
  assertAtMost("content", countMatches(text, `"[^"\n${delimiter}]`, MAX_CELLS), MAX_CELLS);
  const readLine = createLineReader();
  const lines = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text into rows before it hands over the first.
    fastMode: false,
    step({data, errors}) {
      number++;
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) throw new UserError("transfer.refusals.openQuote", {row: number});
      const line = readLine(number, data);
      if (line) lines.push({...line, cells: line.cells.map(unguarded)});
    },
  });
  return tablesOf({lines, strict: true});
}

/** Spreadsheets expect semicolons where the comma is the decimal sign, and UTF-8 only after a BOM. */
export function writeCsv(rows, country) {
  const delimiter = country === "US" || country === "GB" ? "," : ";";
  return `\uFEFF${Papa.unparse(rows, {delimiter, escapeFormulae: NEEDS_GUARD})}\r\n`;
}
