// The row pipeline. An entry is what a row says of one person: `{place, person, events}`, or
// `{place, fault}`. The entries of one row share their `place`.
import {MAX_EVENTS} from "../../../shared/domain/constants";
import {UserError} from "../../../shared/lib/userError";
import {columnsByPerson, isUsable} from "./columns";
import {assertAtMost} from "./limits";
import {cellReader, RowFault} from "./rowCells";
import {eventsReader} from "./rowEvents";
import {personReader} from "./rowPerson";

const ROWS_PER_STEP = 500;
// Room for a file that repeats itself, since the app itself holds far fewer.
const MAX_DATES = 5 * MAX_EVENTS;

function entryReader(table, columns, today) {
  const cellsByRole = cellReader(columns);
  const personIn = personReader(cellsByRole);
  const eventsIn = eventsReader(cellsByRole, {columns, table, today});

  return ({cells, fault}, place) => {
    let person = null;
    try {
      person = personIn(cells);
      if (fault) throw new RowFault(fault);
      const {events, hasDied} = eventsIn(cells, person?.fields.name ?? "");
      // Only this app's own export can hold a person without a date.
      const keptUndated = person?.id && !cellsByRole.text(cells, "type");
      if (events.length === 0 && !keptUndated && !(person && hasDied)) throw new RowFault("noDate");
      if (!person && !events.every(({id, fields}) => id || fields.title)) {
        throw new RowFault("noName");
      }
      if (person && hasDied) person.fields.deceased = true;
      return {place, person, events};
    } catch (error) {
      if (error instanceof RowFault) return {place, person, events: [], fault: error};
      throw error;
    }
  };
}

/** A row fails whole. Only a date that is missing for one of several people is no fault. */
function rowReader({table, columns}, today) {
  const people = columnsByPerson(columns).map((own) => ({
    own,
    read: entryReader(table, own, today),
  }));
  return (row) => {
    const place = {sheet: table.name, row: row.number};
    const entries = people
      .filter(({own}, at) => at === 0 || own.some(({index}) => row.cells[index]))
      .map(({read}) => read(row, place));
    const dated = entries.filter(({fault}) => fault?.reason !== "noDate");
    const failed = dated.length > 0 ? dated.find(({fault}) => fault) : entries[0];
    return failed ? [failed] : dated;
  };
}

function assertSettled(sheets) {
  for (const {table, columns} of sheets) {
    const column = columns.find(({isOpen}) => isOpen);
    if (!column) continue;
    const {header, index, sample} = column;
    const name = [table.name, header || sample[0]].filter(Boolean).join(" · ").slice(0, 60);
    throw new UserError("transfer.refusals.openColumn", {name, number: index + 1});
  }
  const isRead = ({table, columns}) => table.roles || isUsable(columns);
  if (sheets.length > 0 && !sheets.some(isRead)) throw new UserError("transfer.refusals.noColumns");
}

/**
 * Reads every row of every sheet, `{table, columns}`. A long job awaits `onProgress(share)` between
 * its steps.
 */
export async function readEntries(sheets, {today, onProgress}) {
  assertSettled(sheets);
  const total = sheets.reduce((sum, {table}) => sum + table.rows.length, 0);
  const entries = [];
  let [rowCount, dateCount] = [0, 0];
  for (const sheet of sheets) {
    const read = rowReader(sheet, today);
    for (const row of sheet.table.rows) {
      for (const entry of read(row)) {
        entries.push(entry);
        assertAtMost("content", (dateCount += entry.events.length), MAX_DATES);
      }
      if (++rowCount % ROWS_PER_STEP === 0) await onProgress?.(rowCount / total);
    }
  }
  return entries;
}
