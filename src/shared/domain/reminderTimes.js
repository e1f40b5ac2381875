// When a rule's reminders fire.
import {TRAITS} from "./eventTypes";
import {nextDayOf} from "./occurrences";
import {activeRuleOf} from "./reminderRules";
import {wishLogOf} from "./wishLogs";
import {epochDayAt, instantAt, minutesOf} from "./zones";

/**
 * @typedef {object} Reminder One mention of one occurrence.
 * @property {object} event
 * @property {number} epochDay The day of the occurrence.
 * @property {number} leadDays How many days before it the reminder fires.
 * @property {boolean} followUp The second reminder on the day.
 * @property {number} fireAt
 * @property {boolean} [last] The occurrence's last reminder, a follow-up aside.
 * @property {boolean} [snoozed]
 * @property {boolean} [carried] Snoozed or late, so that `fireAt` is not the rule's.
 */

/** A follow-up counts only for a celebration, and after a reminder on the day. */
export const hasFollowUp = (rule, type) =>
  TRAITS[type].celebration && rule.leadDays.includes(0) && rule.followUpTime > rule.timeOfDay;

/** The `{leadDays, followUp}` of each reminder that a rule gives one occurrence. */
export function stepsOf(rule, type) {
  const steps = rule.leadDays.map((leadDays) => ({leadDays, followUp: false}));
  if (hasFollowUp(rule, type)) steps.push({leadDays: 0, followUp: true});
  return steps;
}

export const timeOfDayOfStep = ({leadDays, followUp}, rule) =>
  followUp ? rule.followUpTime : (leadDays > 0 && rule.advanceTime) || rule.timeOfDay;

/** The instant at which a reminder fires under a rule. */
export const fireAtOf = (reminder, rule, zone) =>
  instantAt(
    reminder.epochDay - reminder.leadDays,
    minutesOf(timeOfDayOfStep(reminder, rule)),
    zone,
  );

/**
 * The next Reminder of each step of the event's rule, in no order. It passes over occurrences that
 * are wished, and reminders for which `isDone` is true.
 */
export function nextRemindersOf(event, {records, tier, now, zone, isDone}) {
  const rule = activeRuleOf(event, records, tier);
  if (rule === null) return [];
  // Yesterday's time can still be ahead, when a gap in the clock pushed it past midnight.
  const nearest = nextDayOf(event, epochDayAt(now, zone) - 1);
  const reminders = [];
  for (const {leadDays, followUp} of stepsOf(rule, event.type)) {
    // Lead days are stored smallest first.
    const last = !followUp && leadDays === rule.leadDays[0];
    for (let epochDay = nearest; epochDay !== null; epochDay = nextDayOf(event, epochDay + 1)) {
      const reminder = {event, epochDay, leadDays, followUp, last, fireAt: 0};
      reminder.fireAt = fireAtOf(reminder, rule, zone);
      if (reminder.fireAt <= now || wishLogOf(records.wishLogs, reminder) || isDone?.(reminder)) {
        continue;
      }
      reminders.push(reminder);
      break;
    }
  }
  return reminders;
}

/** The event's soonest Reminder, or undefined. `state` is `{records, tier, now, zone}`. */
export const nextReminderOf = (event, state) =>
  nextRemindersOf(event, state).sort((a, b) => a.fireAt - b.fireAt)[0];
