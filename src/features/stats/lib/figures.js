// The main figures of the Stats tab; the cards further down derive theirs from `occurrences`.
// docs/stats.md defines each figure.
import {recordsOfGroup} from "../../../shared/domain/lookups";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {ageFigures, birthdaysOf, leftOutOf} from "./ages";
import {nearestEvents} from "./nearest";
import {splitEvents} from "./split";
import {streakOf} from "./streak";

function proFigures(records, occurrences, today) {
  const birthdays = birthdaysOf(occurrences);
  return {
    ...splitEvents(occurrences),
    ages: {...ageFigures(birthdays, today), leftOut: leftOutOf(records, birthdays)},
    occurrences,
  };
}

/** Without `full`, only the free figures: `nearest` and `streak`. No group narrows the streak. */
export function figuresOf(allRecords, {today, tier, groupId, full = true}) {
  const records = recordsOfGroup(allRecords, groupId);
  const occurrences = upcomingOccurrences(records, today);
  return {
    nearest: nearestEvents(occurrences, today),
    streak: streakOf(allRecords, {today, tier}),
    ...(full && proFigures(records, occurrences, today)),
  };
}
