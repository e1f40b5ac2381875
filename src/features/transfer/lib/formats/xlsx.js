import {UserError} from "../../../../shared/lib/userError";
import {isoTextOf} from "../dateText";
import {
  assertAtMost,
  countMatches,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  MAX_UNPACKED_BYTES,
} from "../limits";
import {createLineReader} from "../lines";
import {tableOf, tablesOf} from "../tables";

// Evaluated only when a workbook is read or written. The mini build has no formats older than XLSX.
const library = () => require("xlsx/dist/xlsx.mini.min");

const MAX_ELEMENTS = 2 * MAX_CELLS;
// Rows whose formulas give nothing are empty, but only the library can tell.
const MAX_STORED_ROWS = 5 * MAX_ROWS;
// The library makes an object for every cell that a link covers, and is slow to pass over the empty
// cells and rows that formatting leaves behind.
const LINKS_AND_EMPTY_CELLS = /<(?:\w+:)?(?:hyperlink [^<>]*|c r="[^<>]*\/)>/g;
const EMPTY_ROWS = /<(?:\w+:)?row r="[^<>]*(?:\/>|><\/(?:\w+:)?row>)/g;
// A date typed without a year gets that year, hidden. A year before XLSX existed is the user's own.
const FIRST_XLSX_YEAR = 2007;
const [ZIP_END, ZIP_ENTRY] = [0x06054b50, 0x02014b50];

/** The size of the archive's content, from its directory, since the library unpacks all of it. */
function unpackedSize(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [long, short] = [(at) => view.getUint32(at, true), (at) => view.getUint16(at, true)];
  let end = bytes.length - 22;
  while (long(end) !== ZIP_END) end--;
  let size = 0;
  for (let at = long(end + 16); long(at) === ZIP_ENTRY;) {
    size += long(at + 24);
    at += 46 + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return size;
}

// A date cell is decoded from its number, because the library's Date objects slip a day in some zones.
function cellText(cell, date1904) {
  if (cell?.v === undefined) return "";
  if (cell.t === "e") return "#ERROR";
  const {SSF} = library();
  const isDate = cell.t === "n" && cell.z && cell.z !== "General" && SSF.is_date(cell.z);
  const parts = isDate && cell.v >= 1 && SSF.parse_date_code(cell.v, {date1904});
  // "24.10" that was stored as a number cannot be told from "24.1", and must not become January.
  if (!parts) return cell.t === "n" ? `${cell.v}`.replace(/^\d\d?\.1$/, "$& / $&0") : `${cell.v}`;
  const hidesYear = !/y/i.test(cell.z) && parts.y >= FIRST_XLSX_YEAR;
  return isoTextOf({year: hidesYear ? null : parts.y, month: parts.m, day: parts.d});
}

/** The archive without the XML that holds no values and would only cost time and memory. */
function unpack(bytes) {
  assertAtMost("content", unpackedSize(bytes), MAX_UNPACKED_BYTES);
  const archive = library().CFB.read(bytes, {type: "buffer"});
  let elementCount = 0;
  for (const part of archive.FileIndex.filter(({name}) => /\.xml$/i.test(name))) {
    const whole = new TextDecoder().decode(part.content);
    const xml = whole.replace(LINKS_AND_EMPTY_CELLS, "").replace(EMPTY_ROWS, "");
    assertAtMost("rows", countMatches(xml, /<row /, MAX_STORED_ROWS), MAX_STORED_ROWS);
    elementCount += countMatches(xml, /<\w/, MAX_ELEMENTS);
    assertAtMost("content", elementCount, MAX_ELEMENTS);
    if (xml.length < whole.length) part.content = new TextEncoder().encode(xml);
  }
  return archive;
}

function linesOf(sheet, date1904, readLine) {
  const rows = sheet["!data"] ?? [];
  // A name merged over several rows belongs to each of them.
  for (const {s: start, e: end} of sheet["!merges"] ?? []) {
    const cell = start.c === end.c && rows[start.r]?.[start.c];
    for (
      let row = start.r + 1;
      cell && row <= end.r && rows[row] && !rows[row][start.c]?.v;
      row++
    ) {
      rows[row][start.c] = cell;
    }
  }
  // Rows and cells are sparse arrays, so only their keys are walked.
  return Object.entries(rows).flatMap(([row, cells]) => {
    const values = [];
    for (const [column, cell] of Object.entries(cells)) {
      const text = cellText(cell, date1904);
      // Any column past the limit refuses the file, so one place stands for them all.
      if (/\S/.test(text)) values[Math.min(column, MAX_COLUMNS)] = text;
    }
    return readLine(Number(row) + 1, values) ?? [];
  });
}

const hiddenTable = (name, lines) =>
  tableOf({name, roles: [], rows: lines.map((line) => ({...line, fault: "hiddenSheet"}))});

export function readXlsx(bytes) {
  const options = {dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false};
  const readLine = createLineReader();
  try {
    const {SheetNames, Sheets, Workbook} = library().parse_zip(unpack(bytes), options);
    const date1904 = Boolean(Workbook?.WBProps?.date1904);
    return SheetNames.flatMap((name, index) => {
      const lines = linesOf(Sheets[name], date1904, readLine);
      const tables = tablesOf({name, lines, date1904});
      if (!Workbook?.Sheets?.[index]?.Hidden) return tables;
      return hiddenTable(
        name,
        tables.flatMap(({rows}) => rows),
      );
    });
  } catch (error) {
    throw error instanceof UserError ? error : new UserError("errors.damagedFile");
  }
}

// XLSX reads "_x0041_" as "A", and the library does not escape it.
const textCell = (text) => ({t: "s", z: "@", v: text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")});

/** Every cell is text, so none can be a formula. */
export function writeXlsx(rows) {
  const {utils, write} = library();
  const sheet = {
    "!data": rows.map((cells) => cells.map((text) => (text ? textCell(text) : undefined))),
    "!ref": `A1:${utils.encode_cell({r: rows.length - 1, c: rows[0].length - 1})}`,
    "!cols": rows[0].map(() => ({wch: 18})),
  };
  const options = {type: "array", bookType: "xlsx", bookSST: true, compression: true};
  return new Uint8Array(write(utils.book_new(sheet, "People"), options));
}
