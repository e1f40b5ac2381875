import {epochDayOf, daysInMonth, partsOf} from "../../../shared/domain/days";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {isOwnEvent} from "../../../shared/domain/occurrences";

/** The twelve months' counts. `occurrences` is in date order, so a date is read once a month. */
function countByMonth(occurrences) {
  const counts = new Array(12).fill(0);
  let [index, lastDay] = [0, -Infinity];
  for (const {epochDay} of occurrences) {
    if (epochDay > lastDay) {
      const {year, month} = partsOf(epochDay);
      [index, lastDay] = [month - 1, epochDayOf(year, month, daysInMonth(year, month))];
    }
    counts[index]++;
  }
  return counts;
}

/**
 * The user's own coming events: `byType` as `{type, count, share}`, largest first, and `byMonth`.
 * Each share is rounded by itself, so equal counts get equal shares.
 */
export function splitEvents(occurrences) {
  const own = occurrences.filter(({event}) => isOwnEvent(event));
  const counts = Object.fromEntries(EVENT_TYPES.map((type) => [type, 0]));
  for (const {event} of own) counts[event.type]++;
  const byType = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([type, count]) => ({type, count, share: Math.round((count * 100) / own.length)}))
    .sort((a, b) => b.count - a.count);
  return {byType, byMonth: countByMonth(own)};
}
