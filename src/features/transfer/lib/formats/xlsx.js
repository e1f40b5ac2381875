import {UserError} from "../../../../shared/lib/userError";
import {isoTextOf} from "../dateText";
import {assertRowCount, assertSize, HEAD_ROWS, MAX_BYTES, MAX_ROWS} from "../limits";
import {lineOf, tableOf} from "../table";

// Evaluated only when a workbook is read or written. The mini build has no formats older than XLSX.
const library = () => require("xlsx/dist/xlsx.mini.min");

const MAX_UNPACKED_BYTES = 4 * MAX_BYTES;
const FIRST_LOOK_ROWS = MAX_ROWS + 2 * HEAD_ROWS;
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
function textOf(cell, date1904) {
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

function linesOf(sheet, date1904) {
  const rows = sheet["!data"] ?? [];
  // A name merged over several rows belongs to each of them.
  for (const {s: start, e: end} of sheet["!merges"] ?? []) {
    for (let row = start.r + 1; row <= end.r && rows[row] && start.c === end.c; row++) {
      rows[row][start.c] = rows[start.r]?.[start.c];
    }
  }
  return rows
    .map((cells, index) =>
      lineOf(
        index + 1,
        cells.map((cell) => textOf(cell, date1904)),
      ),
    )
    .filter(Boolean);
}

function readSheets(bytes, sheetRows) {
  const options = {dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false};
  const {SheetNames, Sheets, Workbook} = library().read(bytes, {...options, sheetRows});
  const visible = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return visible.map((name) => {
    const lines = linesOf(Sheets[name], date1904);
    assertRowCount(lines.length - HEAD_ROWS);
    const isCut = Sheets[name]["!fullref"] || Sheets[name]["!data"]?.length >= sheetRows;
    return {name, lines, isCut, date1904};
  });
}

/** A table for each visible sheet. */
export function readXlsx(bytes) {
  try {
    assertSize(unpackedSize(bytes), MAX_UNPACKED_BYTES);
    // The first look refuses a long sheet early. One that is long only by its empty rows is read whole.
    const sheets = readSheets(bytes, FIRST_LOOK_ROWS);
    return (sheets.some(({isCut}) => isCut) ? readSheets(bytes) : sheets).map(tableOf);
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
