export const STRIP_DAYS = 30;
const FOLLOWING = 5;

/** `{next, following, counts, strip}` from occurrences in date order. */
export function nearestEvents(occurrences, today) {
  const strip = Array.from({length: STRIP_DAYS + 1}, () => []);
  for (const {event, day} of occurrences) {
    if (day > today + STRIP_DAYS) break;
    strip[day - today].push(event.type);
  }
  const within = (days) => strip.slice(0, days + 1).reduce((sum, types) => sum + types.length, 0);

  let end = FOLLOWING + 1;
  while (end < occurrences.length && occurrences[end].day === occurrences[end - 1].day) end++;
  return {
    next: occurrences[0] ?? null,
    following: occurrences.slice(1, end),
    counts: {today: within(0), week: within(7), month: within(STRIP_DAYS)},
    strip,
  };
}
