import {TRAITS} from "../../shared/domain/eventTypes";
import {byId} from "../../shared/domain/lookups";
import {activeEvents, nextDayOf} from "../../shared/domain/occurrences";
import {activeRuleOf, ruleOf} from "../../shared/domain/reminderRules";
import {fireAtOf} from "../../shared/domain/reminderTimes";
import {dayAt} from "../../shared/domain/zones";
import {notificationId, parseNotificationId} from "./candidates";
import {rowOf} from "./ledger";

const SNOOZE_MS = 3600000;

/** The `{event, day}` that a shown notification named. An old one has left the ledger. */
function occurrencesOf({id, data}, rows, {records, tier}) {
  const events = activeEvents(records);
  const own = rows.filter((row) => row.id === id);
  if (own.length > 0) return own.map(({eventId, day}) => ({event: byId(events).get(eventId), day}));

  const {quiet} = parseNotificationId(id);
  const named = byId(events).get(data.eventId);
  const wasNamed = (event) =>
    data.eventId
      ? event === named || (named?.personId && event.personId === named.personId)
      : activeRuleOf(event, records, tier);
  const candidates = events.filter(
    (event) => TRAITS[event.type].quiet === quiet && wasNamed(event),
  );
  return data.days
    .split(",")
    .map(Number)
    .flatMap((day) =>
      candidates.filter((event) => nextDayOf(event, day) === day).map((event) => ({event, day})),
    );
}

/**
 * The ledger rows that bring a shown notification back: in an hour, or when all its days are still
 * ahead, tomorrow at the rule's time.
 */
export function snoozeRows(notification, rows, state) {
  const {records, now, zone} = state;
  const tomorrow = dayAt(now, zone) + 1;
  const occurrences = occurrencesOf(notification, rows, state).filter(({event}) => event);
  const isAdvance = occurrences.every(({day}) => day >= tomorrow);
  return occurrences.map(({event, day}) => {
    const leadDays = Math.max(0, day - (isAdvance ? tomorrow : tomorrow - 1));
    const fireAt = isAdvance
      ? fireAtOf({day, leadDays}, ruleOf(event, records).rule, zone)
      : now + SNOOZE_MS;
    const id = notificationId({kind: "due", quiet: TRAITS[event.type].quiet, fireAt});
    return {...rowOf({event, day, leadDays, fireAt, snoozed: true}, id), unsent: true};
  });
}
