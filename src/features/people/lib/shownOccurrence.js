import {hasEnded} from "../../../shared/domain/eventTypes";
import {nextOccurrenceOf} from "../../../shared/domain/occurrences";
import {wishableOccurrenceOf} from "../../../shared/domain/wishLogs";

/** What a page shows of an event: the day that can still be wished, or else the next. Or null. */
export const shownOccurrenceOf = (event, person, today) =>
  hasEnded(event, person)
    ? null
    : (wishableOccurrenceOf(event, today) ?? nextOccurrenceOf(event, today));
