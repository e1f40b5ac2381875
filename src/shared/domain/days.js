// A "day" is a whole number of days since 1 January 1970. It has no time and no zone, so
// subtracting two gives a countdown and travel cannot move one.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const DAY_MS = 86400000;
export const LEAP_YEAR = 2000;

const monthStartsByYear = new Map();
const partsByDay = new Map();

/** The first day of each month at index 1 to 12, and of the next January at 13. */
function monthStarts(year) {
  let starts = monthStartsByYear.get(year);
  if (starts === undefined) {
    starts = [NaN];
    for (let month = 0; month <= 12; month++) {
      starts.push(dayjs.utc(Date.UTC(year, month, 1)).valueOf() / DAY_MS);
    }
    monthStartsByYear.set(year, starts);
  }
  return starts;
}

export function daysInMonth(year, month) {
  const starts = monthStarts(year);
  return starts[month + 1] - starts[month];
}

/** 29 February falls on the 28th in a common year. */
export function dayOf(year, month, date) {
  const starts = monthStarts(year);
  const day = starts[month] + date - 1;
  return day < starts[month + 1] ? day : starts[month + 1] - 1;
}

/** `{year, month, day, weekday, iso}`, with Sunday as weekday 0. */
export function partsOf(day) {
  let parts = partsByDay.get(day);
  if (parts === undefined) {
    const date = dayjs.utc(day * DAY_MS);
    parts = {
      year: date.year(),
      month: date.month() + 1,
      day: date.date(),
      weekday: weekdayOf(day),
      iso: date.toISOString().slice(0, 10),
    };
    partsByDay.set(day, parts);
  }
  return parts;
}

export function yearOf(day) {
  const guess = 1970 + Math.floor(day / 365.2425);
  const starts = monthStarts(guess);
  if (day < starts[1]) return guess - 1;
  return day < starts[13] ? guess : guess + 1;
}

export const weekdayOf = (day) => (((day + 4) % 7) + 7) % 7;

export const isoOf = (day) => partsOf(day).iso;

export const dayOfIso = (iso) => dayOf(+iso.slice(0, 4), +iso.slice(5, 7), +iso.slice(8, 10));

/** Without a year, 29 February counts as real. */
export function isRealDate({year, month, day}) {
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year ?? LEAP_YEAR, month);
}
