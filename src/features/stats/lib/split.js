import {partsOf} from "../../../shared/domain/days";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {isOwnEvent} from "../../../shared/domain/occurrences";

/**
 * The user's own coming events: `byType` as `{type, count, share}`, largest first, and `byMonth`.
 * Each share is rounded by itself, so equal counts get equal shares.
 */
export function splitEvents(occurrences) {
  const own = occurrences.filter(({event}) => isOwnEvent(event));
  const counts = Object.fromEntries(EVENT_TYPES.map((type) => [type, 0]));
  const byMonth = new Array(12).fill(0);
  for (const {event, day} of own) {
    counts[event.type]++;
    byMonth[partsOf(day).month - 1]++;
  }
  const byType = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([type, count]) => ({type, count, share: Math.round((count * 100) / own.length)}))
    .sort((a, b) => b.count - a.count);
  return {byType, byMonth};
}
