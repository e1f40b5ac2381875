import {LATE_DAYS} from "./constants";
import {CELEBRATION_TYPES} from "./eventTypes";
import {isoOf} from "./days";
import {groupBy} from "./lookups";
import {nextDayOf, occurrenceOn} from "./occurrences";
import {memoizeWeak} from "./memoize";

const wishLogsByEvent = memoizeWeak((logs) => groupBy(logs, (log) => log.eventId));

/** A wish belongs to its date, so it stays behind when the event's date is corrected. */
export const isLogOf = (log, {event, epochDay}) =>
  log.eventId === event.id && log.date === isoOf(epochDay);

/** The log that shows the celebration as Wished, if any. */
export const wishLogOf = (wishLogs, occurrence) =>
  wishLogsByEvent(wishLogs)
    .get(occurrence.event.id)
    ?.find((log) => !log.undone && isLogOf(log, occurrence));

/** The celebration that can be marked Wished now: today's, or one of the last three days. */
export function wishableOccurrenceOf(event, today) {
  if (!CELEBRATION_TYPES.has(event.type)) return null;
  const epochDay = nextDayOf(event, today - LATE_DAYS);
  return epochDay !== null && epochDay <= today ? occurrenceOn(event, epochDay) : null;
}
