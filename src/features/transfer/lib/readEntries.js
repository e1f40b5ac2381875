// The row pipeline. An entry is what one row says: `{place, person, events}` or `{place, fault}`.
import {UserError} from "../../../shared/lib/userError";
import {isUsable} from "./columns";
import {cellReader, RowFault} from "./rowCells";
import {eventsReader} from "./rowEvents";
import {personReader} from "./rowPerson";

const ROWS_PER_STEP = 500;

function entryReader(table, columns, today) {
  const cellsByRole = cellReader(columns);
  const personIn = personReader(cellsByRole);
  const eventsIn = eventsReader(cellsByRole, {columns, table, today});

  return ({number, cells, fault}) => {
    const place = {sheet: table.name, row: number};
    let person = null;
    try {
      person = personIn(cells);
      if (fault) throw new RowFault(fault);
      const events = eventsIn(cells, person?.fields.name ?? "");
      // Only this app's own export can hold a person without a date.
      const keptUndated = person?.id && !cellsByRole.text(cells, "type");
      if (events.length === 0 && !keptUndated) throw new RowFault("noDate");
      if (!person && !events.every(({id, fields}) => id || fields.title)) {
        throw new RowFault("noName");
      }
      if (person && events.some(({isDeath}) => isDeath)) person.fields.deceased = true;
      return {place, person, events};
    } catch (error) {
      if (error instanceof RowFault) return {place, person, events: [], fault: error};
      throw error;
    }
  };
}

/**
 * Reads the rows of every sheet, `{table, columns}`, that has a name and a date. A long job awaits
 * `onProgress(share)` between its steps.
 */
export async function readEntries(sheets, {today, onProgress}) {
  const usable = sheets.filter(({columns}) => isUsable(columns));
  if (sheets.length > 0 && usable.length === 0) throw new UserError("transfer.refusals.noColumns");
  const total = usable.reduce((sum, {table}) => sum + table.rows.length, 0);
  const entries = [];
  for (const {table, columns} of usable) {
    const read = entryReader(table, columns, today);
    for (const row of table.rows) {
      if (entries.push(read(row)) % ROWS_PER_STEP === 0) await onProgress?.(entries.length / total);
    }
  }
  return entries;
}
