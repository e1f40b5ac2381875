import {epochDayOfIso} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {
  firstMissableDay,
  onTimeWishes,
  isReminded,
  settleStreakDays,
  TRAVEL_DAYS,
} from "../../../shared/domain/streakDays";
import {wishLogOf} from "../../../shared/domain/wishLogs";

/** Today's unwished celebrations: the `due` ones end the streak at midnight, `optional` ones cannot. */
function openCelebrations(records, {today, tier}) {
  const unwished = upcomingOccurrences(records, today)
    .filter(
      (occurrence) => occurrence.epochDay === today && !wishLogOf(records.wishLogs, occurrence),
    )
    .map(({event}) => event)
    .filter((event) => TRAITS[event.type].celebration);
  const isDue = (event) => firstMissableDay(event) <= today && isReminded(event, records, tier);
  return {due: unwished.filter(isDue), optional: unwished.filter((event) => !isDue(event))};
}

/**
 * `{current, best, recent, today}`. `recent` holds the latest marks before today, oldest first, as
 * `{eventId, epochDay, wished}`. `today` is `{wished, due, optional}`: a count and two lists of events.
 */
export function streakOf(records, {today, tier}) {
  const days = settleStreakDays(records, {today, tier});
  let [current, best] = [0, 0];
  for (const {wished, missed} of days) {
    best = Math.max(best, current + wished);
    current = missed > 0 ? 0 : current + wished;
  }
  const wished = onTimeWishes(records.wishLogs, today, today + TRAVEL_DAYS).size;
  return {
    current: current + wished,
    best: Math.max(best, current + wished),
    recent: days.flatMap(({date, marks}) =>
      (marks ?? []).map((mark) => ({...mark, epochDay: epochDayOfIso(date)})),
    ),
    today: {wished, ...openCelebrations(records, {today, tier})},
  };
}
