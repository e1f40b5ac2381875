// Reminders that their rule no longer yields, but that must still fire: snoozed ones, late ones, and
// those whose time was skipped by travel or an edit.
import {byId} from "../../shared/domain/lookups";
import {activeEvents, nextDayOf} from "../../shared/domain/occurrences";
import {activeRuleOf} from "../../shared/domain/reminderRules";
import {fireAtOf, hasFollowUp} from "../../shared/domain/reminderTimes";
import {wishLogOf} from "../../shared/domain/wishLogs";
import {epochDayAt} from "../../shared/domain/zones";
import {reminderKey} from "./ledger";
import {OVERVIEW, overviewItems, overviewOn} from "./overviews";

/** A ledger row's Reminder as the records now have it, or null when they no longer call for it. */
export function reminderOfRow(row, state) {
  const {records, tier, zone} = state;
  const {eventId, epochDay, leadDays, followUp, snoozed, fireAt} = row;
  if (eventId === OVERVIEW.id) {
    return overviewItems(epochDay, state).length > 0 ? overviewOn(epochDay, state) : null;
  }
  const event = byId(activeEvents(records)).get(eventId);
  if (!event || nextDayOf(event, epochDay) !== epochDay) return null;
  const reminder = {event, epochDay, leadDays, followUp, snoozed, fireAt};
  if (wishLogOf(records.wishLogs, reminder)) return null;
  if (snoozed) return reminder;
  const rule = activeRuleOf(event, records, tier);
  const isInRule =
    rule && (followUp ? hasFollowUp(rule, event.type) : rule.leadDays.includes(leadDays));
  return isInRule ? {...reminder, fireAt: fireAtOf(reminder, rule, zone)} : null;
}

/** Gives `carried` and `isDone` for `planReminders`, from the ledger's sorted rows. */
export function carryOver({delivered, waiting}, state) {
  const {now, zone} = state;
  const today = epochDayAt(now, zone);
  const done = new Set(delivered.filter((row) => !row.snoozed).map(reminderKey));
  const doneEvents = new Set(delivered.map((row) => row.eventId));
  const isDone = (reminder) =>
    doneEvents.has(reminder.event.id) &&
    done.has(reminderKey({...reminder, eventId: reminder.event.id}));

  const carried = new Map();
  for (const row of waiting) {
    const fireDay = row.epochDay - row.leadDays;
    // Tomorrow's and later reminders are still ahead at any time of day, so the plan has them.
    if (fireDay > today && !row.snoozed) continue;
    const key = reminderKey(row);
    if (done.has(key) || (row.cancelling && carried.has(key))) continue;
    const reminder = reminderOfRow(row, state);
    if (!reminder || (reminder.fireAt > now && !row.snoozed)) continue;
    const keepsInstant =
      row.snoozed || row.fireAt <= now || epochDayAt(row.fireAt, zone) === fireDay;
    carried.set(key, {...reminder, fireAt: keepsInstant ? row.fireAt : now, carried: true});
  }
  return {carried: [...carried.values()], isDone};
}
