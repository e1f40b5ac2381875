import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {nextOccurrenceOf} from "../../../shared/domain/occurrences";
import {wishableOccurrenceOf} from "../../../shared/domain/wishLogs";

/** What a person can be written to about. Celebrations lead, and of those the nearest. */
export function occasionsOf(events, today) {
  const rank = ({event}) => (CELEBRATION_TYPES.has(event.type) ? 0 : 1);
  // Today and the days just past come before any day ahead.
  const distance = ({day}) => (day > today ? day : today - day);
  return events
    .map((event) => wishableOccurrenceOf(event, today) ?? nextOccurrenceOf(event, today))
    .filter(Boolean)
    .sort((a, b) => rank(a) - rank(b) || distance(a) - distance(b));
}

/** What fills a template. A person with no date yet gets birthday wishes. */
export function subjectOf(person, occasion) {
  const type = occasion?.event.type ?? "birthday";
  const petName = type === "pet" && occasion.event.title;
  return {type, name: petName || person.nickname || person.name, age: occasion?.years};
}
