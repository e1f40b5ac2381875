import {TRAITS} from "../../shared/domain/eventTypes";
import {byId} from "../../shared/domain/lookups";
import {activeEvents, nextDayOf} from "../../shared/domain/occurrences";
import {activeRuleOf, ruleOf} from "../../shared/domain/reminderRules";
import {fireAtOf} from "../../shared/domain/reminderTimes";
import {epochDayAt} from "../../shared/domain/zones";
import {notificationId, parseNotificationId} from "./candidates";
import {rowOf} from "./ledger";

const SNOOZE_MS = 3600000;

/** The `{event, epochDay}` that a shown notification named. An old one has left the ledger. */
function occurrencesOf({id, data}, rows, {records, tier}) {
  const events = activeEvents(records);
  const own = rows.filter((row) => row.id === id);
  if (own.length > 0)
    return own.map(({eventId, epochDay}) => ({event: byId(events).get(eventId), epochDay}));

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
    .flatMap((epochDay) =>
      candidates
        .filter((event) => nextDayOf(event, epochDay) === epochDay)
        .map((event) => ({event, epochDay})),
    );
}

/**
 * The ledger rows that bring a shown notification back: in an hour, or when all its days are still
 * ahead, tomorrow at the rule's time.
 */
export function snoozeRows(notification, rows, state) {
  const {records, now, zone} = state;
  const tomorrow = epochDayAt(now, zone) + 1;
  const occurrences = occurrencesOf(notification, rows, state).filter(({event}) => event);
  const isAdvance = occurrences.every(({epochDay}) => epochDay >= tomorrow);
  return occurrences.map(({event, epochDay}) => {
    const leadDays = Math.max(0, epochDay - (isAdvance ? tomorrow : tomorrow - 1));
    const fireAt = isAdvance
      ? fireAtOf({epochDay, leadDays}, ruleOf(event, records).rule, zone)
      : now + SNOOZE_MS;
    const id = notificationId({kind: "due", quiet: TRAITS[event.type].quiet, fireAt});
    return {...rowOf({event, epochDay, leadDays, fireAt, snoozed: true}, id), unsent: true};
  });
}
