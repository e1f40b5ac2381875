// The ledger remembers which reminders were handed to the phone, so that after travel, a change of
// the clock or an edit none comes twice and none is dropped. A row is
// `{id, fireAt, eventId, day, leadDays, snoozed, delivered}`, where `id` is its notification's.
import {LATE_DAYS} from "../../shared/domain/constants";
import {byId} from "../../shared/domain/lookups";
import {activeEvents, nextDayOf} from "../../shared/domain/occurrences";
import {activeRuleOf} from "../../shared/domain/reminderRules";
import {wishLogOf} from "../../shared/domain/wishLogs";
import {dayAt, instantAt, minutesOf} from "../../shared/domain/zones";
import {reminderKey} from "./moments";
import {notificationId} from "./plan";

const HOUR_MS = 3600000;
const SNOOZE_MS = HOUR_MS;
// Zones lie up to 26 hours apart. A reminder "delivered" further ahead than that came while the
// clock was wrong, and must come again on its real day.
const TRUSTED_AHEAD_MS = 26 * HOUR_MS;

export const rowsOf = ({id, fireAt, snoozed, items}) =>
  items.map(({event, day, leadDays}) => ({id, fireAt, eventId: event.id, day, leadDays, snoozed}));

/** The rows that bring a shown notification's reminders back later. */
export function snoozeRows(rows, id, now) {
  const fireAt = now + SNOOZE_MS;
  const later = notificationId({fireAt, snoozed: true, quiet: id.includes("quiet")});
  return rows
    .filter((row) => row.id === id)
    .map((row) => ({...row, id: later, fireAt, snoozed: true, delivered: false, unsent: true}));
}

/** The instant at which a waiting row must still fire, or null when the plan covers it or it is void. */
function carriedInstant(row, event, {records, tier, now, zone}) {
  const {day, leadDays, fireAt} = row;
  if (!event || nextDayOf(event, day) !== day) return null;
  if (row.snoozed) return wishLogOf(records.wishLogs, {event, day}) ? null : fireAt;
  const rule = activeRuleOf(event, records, tier);
  if (!rule?.leadDays.includes(leadDays)) return null;
  if (instantAt(day - leadDays, minutesOf(rule.timeOfDay), zone) > now) return null;
  return fireAt <= now || dayAt(fireAt, zone) === day - leadDays ? fireAt : now;
}

/**
 * Holds the ledger against the ids that the phone still has pending. Gives `deliveredRows` to keep,
 * and `delivered` and `carried` for `planReminders`.
 */
export function reconcile(rows, pending, state) {
  const {now, zone} = state;
  const today = dayAt(now, zone);
  const current = rows.filter((row) => row.day >= today - LATE_DAYS);
  // With all of them gone, the list was wiped (a restored phone); with some, the clock was set back.
  const someRemain = current.some((row) => pending.has(row.id));
  const hasFired = (row) =>
    row.delivered || (!pending.has(row.id) && !row.unsent && (row.fireAt <= now || someRemain));

  const deliveredRows = current
    .filter((row) => hasFired(row) && row.fireAt <= now + TRUSTED_AHEAD_MS)
    .map((row) => (row.delivered ? row : {...row, delivered: true}));
  const carried = [];
  for (const row of current) {
    // Tomorrow's and later reminders are still ahead at any time of day, so the plan has them.
    if (hasFired(row) || (!row.snoozed && row.day - row.leadDays > today)) continue;
    const event = byId(activeEvents(state.records)).get(row.eventId);
    const fireAt = carriedInstant(row, event, state);
    if (fireAt !== null) carried.push({...row, event, fireAt});
  }
  const delivered = new Set(
    deliveredRows.map((row) => reminderKey(row.eventId, row.day, row.leadDays)),
  );
  return {deliveredRows, delivered, carried};
}
