export const STRIP_DAYS = 30;
const FOLLOWING = 5;

/**
 * `{first, following, counts, strip}` from occurrences in date order. `first` holds all of the
 * nearest day, and `following` the next few after it, up to the end of a day.
 */
export function nearestEvents(occurrences, today) {
  const strip = Array.from({length: STRIP_DAYS + 1}, () => []);
  for (const {event, epochDay} of occurrences) {
    if (epochDay > today + STRIP_DAYS) break;
    strip[epochDay - today].push(event.type);
  }
  const within = (days) => strip.slice(0, days + 1).flat().length;

  const first = occurrences.filter(({epochDay}) => epochDay === occurrences[0].epochDay);
  const later = occurrences.slice(first.length);
  const lastDay = later[FOLLOWING - 1]?.epochDay ?? Infinity;
  return {
    first,
    following: later.filter(({epochDay}) => epochDay <= lastDay),
    counts: {today: within(0), week: within(7), month: within(STRIP_DAYS)},
    strip,
  };
}
