// Brings the phone's pending notifications in line with the plan, one pass at a time.
import {DAY_MS} from "../../shared/domain/days";
import {dayAt} from "../../shared/domain/zones";
import {createShelf} from "../../shared/lib/storage/shelf";
import {createTaskQueue} from "../../shared/lib/taskQueue";
import {reconcile, rowsOf, snoozeRows} from "./ledger";
import {fireAtOfId, planReminders} from "./plan";
import {describe} from "./wording";

// The phone refuses a time that has passed by the moment it looks.
const MARGIN_MS = 5000;

/**
 * `readState()` gives `{records, tier, zone, lastOpenedAt}`. `onResult` gets each pass's
 * `{status, notifications, coverEndsAt, failed}`.
 */
export function createReminderEngine({notifier, storage, readState, onResult, onError}) {
  const shelf = createShelf(storage, "ledger");
  const inTurn = createTaskQueue();
  let rows = null;
  // What the phone is known to hold: its status, its ids, and the content written under each.
  let status = null;
  let pending = new Set();
  let written = new Map();
  let waitingChange = null;

  // Reminders matter more than their ledger, so they go on when it cannot be read or written.
  const readRows = () =>
    shelf.read().then(
      ({lists}) => lists.rows ?? [],
      (error) => (onError(error), []),
    );

  async function keepRows(next) {
    const same =
      next.length === rows.length && next.every((row, index) => isSameRow(row, rows[index]));
    rows = next;
    if (!same) await shelf.write({rows}).catch(onError);
  }

  async function attempt(call) {
    try {
      await call();
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  /** Cancels what is obsolete and writes what is new or changed. Gives the count of failures. */
  async function apply(notifications, reason, now) {
    const wanted = new Set(notifications.map(({id}) => id));
    const known = new Set(rows.map(({id}) => id));
    // An overdue id that the ledger lacks was written just before the app was killed.
    const isStray = (id) =>
      !known.has(id) && fireAtOfId(id) <= now && fireAtOfId(id) > now - DAY_MS;
    const obsolete = [...pending].filter((id) => !wanted.has(id) && !isStray(id));
    const toWrite = notifications.filter(({id, fireAt, signature}) => {
      if (!pending.has(id)) return true;
      // Rewriting one that is about to fire could show it twice. A launch must, because a forced
      // stop clears the alarms but not the list.
      const isDue = fireAt <= now + MARGIN_MS;
      if (isDue && reason !== "launch")
        return reason === "change" && written.has(id) && written.get(id) !== signature;
      return written.get(id) !== signature;
    });
    if (obsolete.length + toWrite.length === 0) return 0;

    let failed = 0;
    for (const id of obsolete) {
      written.delete(id);
      if (!(await attempt(() => notifier.cancel(id)))) failed++;
    }
    for (const {id, fireAt, content, signature} of toWrite) {
      const {title, body, ...details} = content;
      const time = Math.max(fireAt, Date.now() + MARGIN_MS);
      written.delete(id);
      if (await attempt(() => notifier.schedule(id, time, title, body, details)))
        written.set(id, signature);
    }
    pending = new Set(await notifier.pendingIds());
    return failed + toWrite.filter(({id}) => !written.has(id) || !pending.has(id)).length;
  }

  async function pass(reason, {deliveredId, snoozedId} = {}) {
    if (reason === "launch") written = new Map();
    if (reason === "launch" || rows === null) rows = await readRows();
    if (snoozedId) await keepRows([...rows, ...snoozeRows(rows, snoozedId, Date.now())]);

    // An edit trusts what is known, unless something may have fired since.
    const mayHaveFired = [...pending].some((id) => fireAtOfId(id) <= Date.now());
    if (reason !== "change" || status === null || mayHaveFired) {
      status = await notifier.prepare();
      pending = new Set(await notifier.pendingIds());
    }
    pending.delete(deliveredId ?? snoozedId);

    const state = {...readState(), now: Date.now()};
    const {records, zone, now, lastOpenedAt = now} = state;
    const {deliveredRows, ...history} = reconcile(rows, pending, state);
    if (!status.granted) {
      if (pending.size > 0) await notifier.cancelAll();
      pending = new Set();
      await keepRows(deliveredRows);
      return {status, notifications: [], coverEndsAt: null, failed: 0};
    }

    const {capacity, idleLimitMs} = notifier;
    const plan = planReminders({
      ...state,
      ...history,
      capacity,
      idleEnd: lastOpenedAt + idleLimitMs,
    });
    const notifications = plan.notifications.map((notification) => {
      const content = describe(
        notification,
        records.people,
        dayAt(Math.max(notification.fireAt, now), zone),
      );
      return {...notification, content, signature: JSON.stringify([content, status.exact, zone])};
    });
    const failed = await apply(notifications, reason, now);
    const waitingRows = notifications.flatMap((notification) =>
      rowsOf(notification).map((row) => (pending.has(row.id) ? row : {...row, unsent: true})),
    );
    await keepRows([...deliveredRows, ...waitingRows]);
    return {status, notifications, coverEndsAt: plan.coverEndsAt, failed};
  }

  async function run(reason, details) {
    try {
      onResult(await pass(reason, details));
    } catch (error) {
      status = null;
      onError(error);
      onResult({failed: 1});
    }
  }

  /**
   * `reason` is "launch", "change" or "refill". Never rejects. Changes that arrive while one is
   * waiting share its pass, which reads the latest state.
   */
  function replan(reason, details) {
    if (reason !== "change") return inTurn(() => run(reason, details));
    waitingChange ??= inTurn(() => {
      waitingChange = null;
      return run(reason);
    });
    return waitingChange;
  }

  return {replan};
}

const ROW_FIELDS = ["id", "eventId", "day", "leadDays", "delivered", "unsent"];
const isSameRow = (a, b) => a === b || ROW_FIELDS.every((field) => a[field] === b[field]);
