import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {partsOf} from "../../../shared/domain/days";
import {isOwnEvent} from "../../../shared/domain/occurrences";

/** Whole percentages that add up to 100: the largest remainders get the spare points. */
export function wholeShares(counts) {
  const total = counts.reduce((sum, count) => sum + count, 0);
  const shares = counts.map((count) => Math.floor((count * 100) / total));
  const spare = 100 - shares.reduce((sum, share) => sum + share, 0);
  const remainder = (index) => (counts[index] * 100) % total;
  const byRemainder = counts
    .map((_, index) => index)
    .sort((a, b) => remainder(b) - remainder(a) || a - b);
  for (const index of byRemainder.slice(0, spare)) shares[index]++;
  return shares;
}

/** The user's own coming events: `byType` as `{type, count, share}`, largest first, and `byMonth`. */
export function splitEvents(occurrences) {
  const counts = Object.fromEntries(EVENT_TYPES.map((type) => [type, 0]));
  const byMonth = new Array(12).fill(0);
  let [lastDay, month] = [null, 0];
  for (const {event, day} of occurrences) {
    if (!isOwnEvent(event)) continue;
    if (day !== lastDay) month = partsOf((lastDay = day)).month - 1;
    counts[event.type]++;
    byMonth[month]++;
  }
  const types = EVENT_TYPES.filter((type) => counts[type] > 0).sort(
    (a, b) => counts[b] - counts[a],
  );
  const shares = wholeShares(types.map((type) => counts[type]));
  return {
    byType: types.map((type, index) => ({type, count: counts[type], share: shares[index]})),
    byMonth,
  };
}
