// Brings the phone's pending notifications in line with the plan, one pass at a time. A pass reads
// the phone, plans, records what it is about to do, does it, and records what came of it.
import {epochDayAt} from "../../shared/domain/zones";
import {createTaskQueue} from "../../shared/lib/taskQueue";
import {parseNotificationId} from "./candidates";
import {carryOver, reminderOfRow} from "./carry";
import {chooseChanges, MARGIN_MS, strayIds} from "./changes";
import {
  findHeldBack,
  hasDoubts,
  rowOf,
  rowsAfterChanges,
  rowsBeforeChanges,
  sortRows,
} from "./ledger";
import {createLedgerStorage} from "./ledgerStorage";
import {planReminders} from "./plan";
import {snoozeRows} from "./snooze";
import {channelOf, describe} from "./wording";

/**
 * `readState()` gives `{records, tier, zone, lastOpenedAt}`. `onResult` gets each pass's
 * `{status, notifications, coverEndsAt, failed, heldBack}`.
 */
export function createReminderEngine({notifier, storage, readState, onResult, onError}) {
  const ledgerStorage = createLedgerStorage(storage, onError);
  const enqueue = createTaskQueue();
  let ledger = null;
  // What the phone is known to hold: its status, its ids, and the signature written under each.
  let status = null;
  let pending = new Set();
  let written = new Map();
  let waitingChange = null;

  function record(changes) {
    ledger = {...ledger, ...changes};
    return ledgerStorage.save(ledger);
  }

  /** Gives the ids that are known to have been shown. */
  async function readPhone(reason, shownId) {
    // An edit trusts what is known, unless something may have fired since.
    const mayHaveFired = [...pending].some((id) => parseNotificationId(id).fireAt <= Date.now());
    if (reason !== "change" || status === null || mayHaveFired) {
      status = await notifier.prepare();
      pending = new Set(await notifier.pendingIds());
    }
    const shownIds = hasDoubts(ledger.rows, Date.now()) ? await notifier.shownIds() : [];
    return new Set([...shownIds, shownId]);
  }

  function plan(sortedRows, state) {
    const {records, zone, now, lastOpenedAt = now} = state;
    // Any other channel is likelier to be muted, also while the app is closed.
    const isOnMainChannel = (candidate) =>
      channelOf(candidate, candidate.reminders, epochDayAt(candidate.fireAt, zone)) === "today" &&
      !status.blockedChannels.includes("today");
    const {notifications, coverEndsAt} = planReminders({
      ...state,
      ...carryOver(sortedRows, state),
      capacity: notifier.capacity - strayIds(pending, ledger.rows, now).length,
      idleEnd: lastOpenedAt + notifier.idleLimitMs,
      canAsk: notifier.hasChannels ? isOnMainChannel : undefined,
    });
    const complete = (notification) => {
      const {id, fireAt, reminders} = notification;
      const content = describe(
        notification,
        records.people,
        epochDayAt(Math.max(fireAt, now), zone),
      );
      const signature = JSON.stringify([content, status.exact, zone]);
      return {...notification, content, signature, rows: reminders.map((item) => rowOf(item, id))};
    };
    return {notifications: notifications.map(complete), coverEndsAt};
  }

  async function write({id, fireAt, content: {title, body, ...details}, signature}) {
    written.delete(id);
    // After a failed cancel there is no room, and iOS would drop some notification unasked.
    if (!pending.has(id) && pending.size >= notifier.capacity) return;
    await notifier.schedule(id, Math.max(fireAt, Date.now() + MARGIN_MS), title, body, details);
    written.set(id, signature);
    pending.add(id);
  }

  async function cancel(id) {
    await notifier.cancel(id);
    pending.delete(id);
  }

  /** Makes the changes, then reads the phone's list back. Gives the number that did not take. */
  async function apply(changes) {
    if (changes.length === 0) return 0;
    for (const {write: notification, cancel: id, replacedBy} of changes) {
      if (notification) await write(notification).catch(onError);
      else if (!replacedBy || written.has(replacedBy)) await cancel(id).catch(onError);
    }
    pending = new Set(await notifier.pendingIds());
    written = new Map([...written].filter(([id]) => pending.has(id)));
    return changes.filter((change) =>
      change.write ? !written.has(change.write.id) : pending.has(change.cancel),
    ).length;
  }

  /** For a phone that takes no new notification: keeps those it has, less the ones that are void. */
  async function dropVoid({delivered, waiting}, state) {
    const valid = new Set(waiting.filter((row) => reminderOfRow(row, state)).map(({id}) => id));
    const voidIds = new Set(waiting.map(({id}) => id).filter((id) => !valid.has(id)));
    const kept = waiting.map((row) => (voidIds.has(row.id) ? {...row, cancelling: true} : row));
    await record({rows: [...delivered, ...kept]});
    await apply([...voidIds].filter((id) => pending.has(id)).map((id) => ({cancel: id})));
    return {notifications: [], coverEndsAt: null, failed: 0};
  }

  async function reschedule(sortedRows, state, reason) {
    const {notifications, coverEndsAt} = plan(sortedRows, state);
    const {capacity} = notifier;
    const {rows} = ledger;
    const changes = chooseChanges(notifications, {
      pending,
      written,
      rows,
      capacity,
      reason,
      now: state.now,
    });
    const wantedRows = notifications.flatMap((notification) => notification.rows);
    await record({
      rows: [
        ...sortedRows.delivered,
        ...rowsBeforeChanges(sortedRows.waiting, wantedRows, pending),
      ],
    });
    const failed = await apply(changes);
    const signatures = new Map(notifications.map(({id, signature}) => [id, signature]));
    const isWritten = (id) => written.has(id) && written.get(id) === signatures.get(id);
    await record({rows: rowsAfterChanges(ledger.rows, {pending, isWritten, now: Date.now()})});
    return status.granted
      ? {notifications, coverEndsAt, failed}
      : {notifications: [], coverEndsAt: null, failed: 0};
  }

  async function pass(reason, {shown, snooze} = {}) {
    if (reason === "launch") written = new Map();
    if (reason === "launch" || ledger === null) ledger = await ledgerStorage.load();
    if (snooze) {
      const snoozed = snoozeRows(shown, ledger.rows, {...readState(), now: Date.now()});
      await record({rows: [...ledger.rows, ...snoozed]});
    }
    const shownIds = await readPhone(reason, shown?.id);
    const state = {...readState(), now: Date.now()};
    const phone = {...state, pending, shown: shownIds};
    if (notifier.canHoldBack) ledger = {...ledger, heldBack: findHeldBack(ledger, phone)};
    const sortedRows = sortRows(ledger.rows, phone);
    // Notifications can be switched on again without the app running, so a schedule is never given up.
    const keepsPlanning =
      status.granted || (notifier.schedulesWhenDenied && ledger.rows.length > 0);
    const outcome = await (keepsPlanning ? reschedule : dropVoid)(sortedRows, state, reason);
    return {...outcome, status, heldBack: ledger.heldBack};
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
   * `reason` is "launch", "change" or "refill". `shown` is the `{id, data}` of a notification that
   * was delivered or pressed, and `snooze` brings it back. Never rejects. Changes that arrive while
   * one is waiting share its pass, which reads the latest state.
   */
  function replan(reason, details) {
    if (reason !== "change") return enqueue(() => run(reason, details));
    waitingChange ??= enqueue(() => {
      waitingChange = null;
      return run(reason);
    });
    return waitingChange;
  }

  const forgetHeldBack = () =>
    enqueue(() => {
      onResult({heldBack: []});
      return record({heldBack: []});
    });

  return {replan, forgetHeldBack};
}
