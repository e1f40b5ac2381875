// Converts between instants and wall-clock time in a named zone. `Date`'s own zone is never used,
// because Hermes keeps the old one after the phone's zone changes.
import {DAY_MS} from "./days";
import {memoize} from "./memoize";

const MINUTE_MS = 60000;
// No zone changes its offset twice within this span.
const SPAN_MS = 21 * DAY_MS;
// Android can name its zone like "GMT+02:00", which Hermes's Intl refuses.
const FIXED_OFFSET = /^(?:GMT|UTC)([+-])(\d\d?):?(\d\d)?$/;

function createOffsetReader(timeZone) {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(timeZone) ?? [];
  if (sign) return () => (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE_MS;

  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  const ask = (instant) => {
    const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };

  function measure(start) {
    let [low, high] = [start, start + SPAN_MS];
    const [before, after] = [ask(low), ask(high)];
    while (before !== after && high - low > MINUTE_MS) {
      const middle = low + Math.floor((high - low) / MINUTE_MS / 2) * MINUTE_MS;
      if (ask(middle) === before) low = middle;
      else high = middle;
    }
    return {before, after, changesAt: high};
  }

  // Intl is slow on phones, so it is asked about each span once.
  const spans = new Map();
  return (instant) => {
    const index = Math.floor(instant / SPAN_MS);
    let span = spans.get(index);
    if (span === undefined) spans.set(index, (span = measure(index * SPAN_MS)));
    return instant < span.changesAt ? span.before : span.after;
  };
}

const offsetsOf = memoize(createOffsetReader);

/** The day, and the minutes since its midnight, that clocks in the zone show at an instant. */
export function wallClockAt(instant, zone) {
  const local = instant + offsetsOf(zone)(instant);
  const epochDay = Math.floor(local / DAY_MS);
  return {epochDay, minutes: Math.floor((local - epochDay * DAY_MS) / MINUTE_MS)};
}

export const epochDayAt = (instant, zone) => wallClockAt(instant, zone).epochDay;

/** A time that does not exist moves forward by the gap; one that comes twice is the first. */
export function instantAt(epochDay, minutes, zone) {
  const offsetAt = offsetsOf(zone);
  const local = epochDay * DAY_MS + minutes * MINUTE_MS;
  const before = offsetAt(local - DAY_MS);
  if (offsetAt(local - before) === before) return local - before;
  const after = offsetAt(local + DAY_MS);
  return offsetAt(local - after) === after ? local - after : local - before;
}

export const minutesOf = (timeOfDay) => timeOfDay.slice(0, 2) * 60 + Number(timeOfDay.slice(3));

export const timeOfDayOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => `${part}`.padStart(2, "0")).join(":");
