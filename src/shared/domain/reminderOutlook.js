import {hasEnded} from "./eventTypes";
import {byId} from "./lookups";
import {nextDayOf} from "./occurrences";
import {isRuleOn, ruleOf} from "./reminderRules";
import {nextReminderOf} from "./reminderTimes";
import {isPaused} from "./tiers";
import {wishLogOf} from "./wishLogs";
import {epochDayAt} from "./zones";

/**
 * Gives `ruleOf`'s fields, the event's next `reminder`, and the `reason` why its coming day has
 * none: "ended", "paused", "off", "wished" or "passed". After the last two, a yearly event's
 * `reminder` is that of the year after. A draft with no date yet has no `reminder`.
 */
export function reminderOutlookOf(event, state) {
  const {records, tier, now, zone} = state;
  const ruling = ruleOf(event, records);
  if (hasEnded(event, byId(records.people).get(event.personId)))
    return {...ruling, reason: "ended"};
  if (isPaused(event, tier)) return {...ruling, reason: "paused"};
  if (!isRuleOn(ruling.rule)) return {...ruling, reason: "off"};
  if (!event.month || !event.day) return ruling;

  const reminder = nextReminderOf(event, state);
  const epochDay = nextDayOf(event, epochDayAt(now, zone));
  if (reminder && reminder.epochDay <= (epochDay ?? Infinity)) return {...ruling, reminder};
  const wished = epochDay !== null && wishLogOf(records.wishLogs, {event, epochDay});
  return {...ruling, reminder, reason: wished ? "wished" : "passed"};
}
