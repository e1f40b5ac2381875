import {createShelf} from "../../shared/lib/storage/shelf";

const isOccurrence = (entry) => typeof entry?.eventId === "string" && Number.isInteger(entry.day);
const isRow = (row) =>
  isOccurrence(row) &&
  typeof row.id === "string" &&
  [row.fireAt, row.leadDays].every(Number.isFinite);
const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/**
 * Keeps the ledger's `rows`, and the `heldBack` occurrences that the user has not yet been shown.
 * Reminders matter more than their ledger, so neither function rejects.
 */
export function createLedgerStorage(storage, onError) {
  const shelf = createShelf(storage, "ledger");
  let saved = null;

  async function load() {
    const {lists} = await shelf.read().catch((error) => {
      onError(error);
      return {lists: {}};
    });
    const {rows = [], heldBack = []} = lists;
    saved = {rows: rows.filter(isRow), heldBack: heldBack.filter(isOccurrence)};
    return saved;
  }

  async function save(ledger) {
    const {rows, heldBack} = ledger;
    if (saved && isSameList(rows, saved.rows) && isSameList(heldBack, saved.heldBack)) return;
    saved = null;
    await shelf.write(ledger).then(() => (saved = ledger), onError);
  }

  return {load, save};
}
