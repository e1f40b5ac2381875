// Everything the Stats tab shows. docs/stats.md defines each figure.
import {recordsOfGroup} from "../../../shared/domain/lookups";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {ageFigures} from "./ages";
import {nearestEvents} from "./nearest";
import {splitEvents} from "./split";
import {streakOf} from "./streak";

/** Without `full`, only the free figures: `nearest` and `streak`. */
export function figuresOf(allRecords, {today, tier, groupId, full = true}) {
  const records = recordsOfGroup(allRecords, groupId);
  const occurrences = upcomingOccurrences(records, today);
  return {
    nearest: nearestEvents(occurrences, today),
    streak: streakOf(allRecords, {today, tier}),
    ...(full && {...splitEvents(occurrences), ages: ageFigures(occurrences, today)}),
  };
}
