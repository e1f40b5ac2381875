import {hasEnded, TRAITS} from "../../../shared/domain/eventTypes";
import {nextOccurrenceOf} from "../../../shared/domain/occurrences";
import {wishableOccurrenceOf} from "../../../shared/domain/wishLogs";

const HALF_A_YEAR = 182;

/**
 * What a person can be written to about, each at its nearest day, past or ahead, so that a late wish
 * has the age just reached. Celebrations lead: first those that are due, then the nearest.
 */
export function occasionsOf(person, events, today) {
  const rank = ({event}) => {
    if (wishableOccurrenceOf(event, today)) return 0;
    return TRAITS[event.type].celebration ? 1 : 2;
  };
  const distance = ({epochDay}) => Math.abs(epochDay - today);
  return events
    .filter((event) => !hasEnded(event, person))
    .map((event) => nextOccurrenceOf(event, today - HALF_A_YEAR))
    .filter(Boolean)
    .sort((a, b) => rank(a) - rank(b) || distance(a) - distance(b));
}

/** What fills a template. A person with no date yet gets birthday wishes. */
export function subjectOf(name, occasion) {
  const type = occasion?.event.type ?? "birthday";
  const title = TRAITS[type].titleCelebrates && occasion.event.title;
  return {type, name: title || name, age: occasion?.years};
}
