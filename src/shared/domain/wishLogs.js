import {LATE_DAYS} from "./constants";
import {CELEBRATION_TYPES} from "./eventTypes";
import {yearOf} from "./days";
import {groupBy} from "./lookups";
import {nextDayOf, occurrenceOn} from "./occurrences";
import {rememberEach} from "./remember";

export const wishLogsByEvent = rememberEach((logs) => groupBy(logs, (log) => log.eventId));

export function wishLogOf(wishLogs, {event, day}) {
  const year = yearOf(day);
  return wishLogsByEvent(wishLogs)
    .get(event.id)
    ?.find((log) => log.occurrenceYear === year);
}

/** The celebration that can be marked Wished now: today's, or one of the last three days. */
export function wishableOccurrenceOf(event, today) {
  if (!CELEBRATION_TYPES.has(event.type)) return null;
  const day = nextDayOf(event, today - LATE_DAYS);
  return day !== null && day <= today ? occurrenceOn(event, day) : null;
}
