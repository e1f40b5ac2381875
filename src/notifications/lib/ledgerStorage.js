import {memoizeWeak} from "../../shared/domain/memoize";
import {createPagedStorage} from "../../shared/lib/storage/pagedStorage";

const isOccurrence = (entry) => typeof entry?.eventId === "string" && Number.isInteger(entry.day);
const isRow = (row) =>
  isOccurrence(row) &&
  typeof row.id === "string" &&
  [row.fireAt, row.leadDays].every(Number.isFinite);
const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

// The epoch day is stored under the name `day`. An unchanged row keeps its stored page.
const fromStored = ({day, ...entry}) => ({...entry, epochDay: day});
const toStored = memoizeWeak(({epochDay, ...entry}) => ({...entry, day: epochDay}));

/**
 * Keeps the ledger's `rows`, and the `heldBack` occurrences that the user has not yet been shown.
 * Reminders matter more than their ledger, so neither function rejects.
 */
export function createLedgerStorage(storage, onError) {
  const pagedStorage = createPagedStorage(storage, "ledger");
  let saved = null;

  async function load() {
    const {lists} = await pagedStorage.read().catch((error) => {
      onError(error);
      return {lists: {}};
    });
    const {rows = [], heldBack = []} = lists;
    saved = {
      rows: rows.filter(isRow).map(fromStored),
      heldBack: heldBack.filter(isOccurrence).map(fromStored),
    };
    return saved;
  }

  async function save(ledger) {
    const {rows, heldBack} = ledger;
    if (saved && isSameList(rows, saved.rows) && isSameList(heldBack, saved.heldBack)) return;
    saved = null;
    const lists = {rows: rows.map(toStored), heldBack: heldBack.map(toStored)};
    await pagedStorage.write(lists).then(() => (saved = ledger), onError);
  }

  return {load, save};
}
