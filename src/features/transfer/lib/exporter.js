import {writeDataFile} from "../../../shared/domain/dataFile";
import {isoOf} from "../../../shared/domain/days";
import {exportRows} from "./exportRows";
import {writeCsv} from "./formats/csv";
import {writeXlsx} from "./formats/xlsx";
import {MAX_BYTES, MAX_ROWS} from "./limits";

const MEDIA_TYPES = {
  json: "application/json",
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

function contentOf(format, records, photos) {
  if (format === "json") return {content: writeDataFile(records, photos), rowCount: 0};
  const rows = exportRows(records);
  const content = format === "csv" ? writeCsv(rows, records.settings.country) : writeXlsx(rows);
  return {content, rowCount: rows.length - 1};
}

/** Gives `{name, type, bytes, fitsImport}` in the format "json", "csv" or "xlsx". */
export function exportFile(format, records, {today, photos}) {
  const {content, rowCount} = contentOf(format, records, photos);
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name: `birthdays-${isoOf(today)}.${format}`,
    type: MEDIA_TYPES[format],
    bytes,
    fitsImport: bytes.length <= MAX_BYTES && rowCount <= MAX_ROWS,
  };
}
