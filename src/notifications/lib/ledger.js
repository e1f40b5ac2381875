// The ledger remembers which reminders the phone was given, so that after travel, an edit or a kill
// none is dropped and none comes twice. Where it cannot tell, the reminder comes again.
import {LATE_DAYS} from "../../shared/domain/constants";
import {groupBy} from "../../shared/domain/lookups";
import {epochDayAt} from "../../shared/domain/zones";
import {parseNotificationId} from "./candidates";

/**
 * @typedef {object} Row One reminder in one notification. With none of the last three flags, the
 *   phone has confirmed that it holds it.
 * @property {string} id The notification's.
 * @property {number} fireAt
 * @property {string} eventId
 * @property {number} epochDay
 * @property {number} leadDays
 * @property {boolean} [followUp]
 * @property {boolean} [snoozed]
 * @property {boolean} [unsent] About to be written to the phone.
 * @property {boolean} [cancelling] About to be taken off it.
 * @property {boolean} [delivered]
 */

// iOS drops the milliseconds of a time.
const EARLY_MS = 1000;
// An inexact alarm can be an hour late.
const HELD_BACK_MS = 2 * 3600000;

/** The same for one reminder of one occurrence, whichever notification holds it. */
export const reminderKey = ({eventId, epochDay, leadDays, followUp, snoozed}) =>
  `${eventId} ${epochDay} ${leadDays}${followUp ? " follow-up" : ""}${snoozed ? " snoozed" : ""}`;

const placeKey = (row) => `${row.id} ${reminderKey(row)}`;
const isConfirmed = (row) => !row.unsent && !row.cancelling;
const withoutFlags = ({unsent, cancelling, delivered, ...row}) => row;

export const rowOf = ({event, epochDay, leadDays, followUp, snoozed, fireAt}, id) => ({
  id,
  fireAt,
  eventId: event.id,
  epochDay,
  leadDays,
  followUp: followUp || undefined,
  snoozed,
});

/**
 * Holds the rows against the ids that the phone has `pending`, and those it is known to have `shown`.
 * Gives the rows that are `delivered` and those still `waiting`.
 */
export function sortRows(rows, {pending, shown, now, zone}) {
  const rowsById = groupBy(rows, (row) => row.id);
  // When the last pass could not be recorded, an id that is gone may just as well have been cancelled.
  const isOutdated = [...pending].some(
    (id) => !rowsById.has(id) && parseNotificationId(id).kind !== "request",
  );
  // A notification that was being rewritten may have been shown with its old text or its new.
  const hadOneText = ({id, unsent, cancelling}) =>
    rowsById.get(id).every((row) => row.unsent === unsent && row.cancelling === cancelling);

  function hasFired(row) {
    // What fired while the clock was set ahead must come again at its real time.
    if (row.fireAt > now + EARLY_MS) return false;
    if (row.delivered) return true;
    if (shown.has(row.id)) return isConfirmed(row) || hadOneText(row);
    return isConfirmed(row) && !pending.has(row.id) && !isOutdated;
  }

  const oldest = epochDayAt(now, zone) - LATE_DAYS;
  const [delivered, waiting] = [[], []];
  for (const row of rows) {
    if (row.epochDay < oldest && !(row.snoozed && epochDayAt(row.fireAt, zone) >= oldest)) continue;
    if (hasFired(row))
      delivered.push(row.delivered ? row : {...withoutFlags(row), delivered: true});
    else if (!isOutdated || row.unsent || pending.has(row.id)) waiting.push(row);
  }
  return {delivered, waiting};
}

/** Whether a pass was cut off or failed, so that only what the phone shows can tell what fired. */
export const hasDoubts = (rows, now) => rows.some((row) => !isConfirmed(row) && row.fireAt <= now);

/** The `{eventId, epochDay}` whose alarms the system has withheld, those known already included. */
export function findHeldBack({rows, heldBack}, {pending, shown, now}) {
  const overdue = rows
    .filter(({id, fireAt}) => fireAt < now - HELD_BACK_MS && pending.has(id) && !shown.has(id))
    .filter(({delivered}) => !delivered)
    .map(({eventId, epochDay}) => ({eventId, epochDay}));
  const keyed = [...heldBack, ...overdue].map((entry) => [
    `${entry.eventId} ${entry.epochDay}`,
    entry,
  ]);
  return [...new Map(keyed).values()];
}

/** What to record before the phone is changed: the `wanted` rows, and those that are to go. */
export function rowsBeforeChanges(rows, wanted, pending) {
  const onPhone = new Map(
    rows.filter((row) => !row.delivered && pending.has(row.id)).map((row) => [placeKey(row), row]),
  );
  const staying = wanted.map((row) => {
    const key = placeKey(row);
    const old = onPhone.get(key);
    onPhone.delete(key);
    return old && isConfirmed(old) ? old : {...row, unsent: true};
  });
  const going = [...onPhone.values()].map((row) => ({...withoutFlags(row), cancelling: true}));
  return [...staying, ...going];
}

/** What to record afterwards. `isWritten(id)` says that the phone holds the wanted text. */
export function rowsAfterChanges(rows, {pending, isWritten, now}) {
  return rows.flatMap((row) => {
    if (row.cancelling) return pending.has(row.id) && !isWritten(row.id) ? row : [];
    if (row.unsent) return isWritten(row.id) ? withoutFlags(row) : row;
    return row.delivered || pending.has(row.id) || row.fireAt <= now ? row : {...row, unsent: true};
  });
}
