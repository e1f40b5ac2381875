// Decides what to cancel and what to write, and in which order. It changes nothing itself.
import {DAY_MS} from "../../shared/domain/days";
import {parseNotificationId} from "./candidates";
import {reminderKey} from "./ledger";

/**
 * @typedef {{write: object} | {cancel: string, replacedBy?: string}} Change A cancel with `replacedBy`
 *   is made only if that notification was written.
 */

/** The phone refuses a time that has passed by the moment it looks. */
export const MARGIN_MS = 5000;

const fireAtOfId = (id) => parseNotificationId(id).fireAt;

/** Overdue ids that the ledger lacks. Nothing else would bring them back, so they are left to fire. */
export function strayIds(pending, rows, now) {
  const known = new Set(rows.map(({id}) => id));
  return [...pending].filter(
    (id) => !known.has(id) && fireAtOfId(id) <= now && fireAtOfId(id) > now - DAY_MS,
  );
}

function needsWriting({id, fireAt, signature}, {pending, written, reason, now}) {
  if (!pending.has(id)) return true;
  if (written.get(id) === signature) return false;
  // Rewriting one that is about to fire could show it twice. A launch must, because a forced stop
  // clears the alarms but not the list, and so must an edit that changed its text.
  const isDue = fireAt <= now + MARGIN_MS;
  return !isDue || reason === "launch" || (reason === "change" && written.has(id));
}

/** For each obsolete id, the id of the last write that takes over one of its reminders. */
function successorsOf(obsolete, toWrite, rows) {
  const going = new Set(obsolete);
  const holders = new Map(
    rows.filter(({id}) => going.has(id)).map((row) => [reminderKey(row), row.id]),
  );
  const successors = new Map();
  for (const {id, rows: newRows} of holders.size > 0 ? toWrite : []) {
    for (const key of newRows.map(reminderKey)) {
      if (holders.has(key)) successors.set(holders.get(key), id);
    }
  }
  return successors;
}

/**
 * The Changes that turn the `pending` ids into the `wanted` notifications. Nothing is cancelled before
 * what replaces it is written, so that a kill in between loses no reminder, unless a full phone needs
 * the room. Then what is not being moved goes first, and the furthest before the nearest.
 */
export function chooseChanges(wanted, phone) {
  const {pending, rows, capacity, now} = phone;
  const keep = new Set([...wanted.map(({id}) => id), ...strayIds(pending, rows, now)]);
  const obsolete = [...pending].filter((id) => !keep.has(id));
  // The old request to open the app stays until the notifications after it are there.
  const rank = ({id, asksToOpen}) => (!pending.has(id) ? 0 : asksToOpen ? 1 : 2);
  const toWrite = wanted
    .filter((notification) => needsWriting(notification, phone))
    .sort((a, b) => rank(a) - rank(b));
  const successors = successorsOf(obsolete, toWrite, rows);

  const changes = [];
  let going = obsolete.sort(
    (a, b) => successors.has(a) - successors.has(b) || fireAtOfId(b) - fireAtOfId(a),
  );
  let staying = pending.size - obsolete.length;
  for (const notification of toWrite) {
    if (!pending.has(notification.id)) staying++;
    while (going.length > 0 && staying + going.length > capacity)
      changes.push({cancel: going.shift()});
    changes.push({write: notification});
    const replaced = going.filter((id) => successors.get(id) === notification.id);
    changes.push(...replaced.map((id) => ({cancel: id, replacedBy: notification.id})));
    going = going.filter((id) => !replaced.includes(id));
  }
  return [...changes, ...going.map((id) => ({cancel: id}))];
}
