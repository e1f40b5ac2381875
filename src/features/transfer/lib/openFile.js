// A file's bytes become a source: `{dataFile}` for this app's own JSON, or else `{tables}`.
import {getBOMEncoding, TextDecoder} from "@exodus/bytes/encoding-lite.js";
import {isDataFile, parseJson, readDataFile} from "../../../shared/domain/dataFile";
import {UserError} from "../../../shared/lib/userError";
import {readCsv} from "./formats/csv";
import {readJsonTables} from "./formats/jsonTables";
import {readXlsx} from "./formats/xlsx";
import {assertAtMost, countMatches, MAX_BYTES, MAX_CELLS, MAX_ROWS, MAX_TABLES} from "./limits";

/** The key of the refusal that a choice of encoding can mend. */
export const NOT_UTF8 = "transfer.refusals.notUtf8";

const OTHER_FORMATS = /\.(xls[xbm]?|ods|numbers|docx?|pdf|vcf|ics|zip|jpe?g|png|heic)$/i;

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;

function decode(bytes, encoding) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding, {fatal: true});
  try {
    return decoder.decode(bytes);
  } catch {
    throw new UserError(NOT_UTF8);
  }
}

/** The source that these tables make, within the limits. */
export function sourceOf(allTables) {
  const tables = allTables.filter(({rows}) => rows.length > 0);
  if (tables.length === 0) throw new UserError("transfer.refusals.empty");
  const rowCount = tables.reduce((sum, {rows}) => sum + rows.length, 0);
  assertAtMost("rows", rowCount, MAX_ROWS);
  assertAtMost("content", tables.length, MAX_TABLES);
  return {tables: tables.length === 1 ? [{...tables[0], name: ""}] : tables};
}

export function openFile({name, bytes}, encoding = "utf-8") {
  assertAtMost("bytes", bytes.length, MAX_BYTES);
  if (isZip(bytes) && !/\.(numbers|docx|zip|xlsb)$/i.test(name)) return sourceOf(readXlsx(bytes));
  if (OTHER_FORMATS.test(name)) throw new UserError("transfer.refusals.unsupported");

  const text = decode(bytes, encoding);
  if (text.includes("\0")) throw new UserError(NOT_UTF8);
  const isJson = /\.json$/i.test(name) || (!/\.[ct]sv$/i.test(name) && /^\s*[[{]/.test(text));
  if (!isJson) return sourceOf(readCsv(text));
  // Two bytes of JSON can take a hundred in memory.
  assertAtMost("content", countMatches(text, /[[{]/, MAX_CELLS), MAX_CELLS);
  const value = parseJson(text);
  return isDataFile(value) ? {dataFile: readDataFile(value)} : sourceOf(readJsonTables(value));
}
