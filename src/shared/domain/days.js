// An epoch day is a whole number of days since 1 January 1970; a bare `day` is a day of the month.
// It has no time and no zone, so subtracting two gives a countdown and travel cannot move one.
// dayjs, in UTC, does the calendar's arithmetic. Lists ask about the same few hundred days again and
// again, so its answers are cached.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import {memoize} from "./memoize";

dayjs.extend(utc);

export const DAY_MS = 86400000;
export const LEAP_YEAR = 2000;

const EPOCH = dayjs.utc(0);
const SHORTEST_MONTH = 28;

const firstDayOfYear = memoize((year) => EPOCH.year(year).diff(EPOCH, "day"));

/** `{offset, length}` for each month of a year that has so many days. */
const monthsByYearLength = memoize((length) => {
  const january = EPOCH.year(length === 366 ? LEAP_YEAR : LEAP_YEAR + 1);
  return Array.from({length: 12}, (_, index) => {
    const month = january.add(index, "month");
    return {offset: month.diff(january, "day"), length: month.daysInMonth()};
  });
});

/** `{first, length}` for each month, from January at index 0. */
const monthsOf = memoize((year) => {
  const start = firstDayOfYear(year);
  const months = monthsByYearLength(firstDayOfYear(year + 1) - start);
  return months.map(({offset, length}) => ({first: start + offset, length}));
});

export const daysInMonth = (year, month) => monthsOf(year)[month - 1].length;

/** 29 February falls on the 28th in a common year. */
export function epochDayOf(year, month, dayOfMonth) {
  const {first, length} = monthsOf(year)[month - 1];
  return first + Math.min(dayOfMonth, length) - 1;
}

/** `{year, month, day, weekday, iso}`: `day` is the day of the month, and Sunday is weekday 0. */
export const partsOf = memoize((epochDay) => {
  const date = dayjs.utc(epochDay * DAY_MS);
  return {
    year: date.year(),
    month: date.month() + 1,
    day: date.date(),
    weekday: date.day(),
    iso: date.toISOString().slice(0, 10),
  };
});

export const yearOf = (epochDay) => partsOf(epochDay).year;

export const weekdayOf = (epochDay) => (((EPOCH.day() + epochDay) % 7) + 7) % 7;

export const isoOf = (epochDay) => partsOf(epochDay).iso;

export const epochDayOfIso = (iso) =>
  epochDayOf(+iso.slice(0, 4), +iso.slice(5, 7), +iso.slice(8, 10));

/** Without a year, 29 February counts as real. */
export function isRealDate({year, month, day}) {
  if (!(Number.isInteger(month) && month >= 1 && month <= 12 && day >= 1)) return false;
  return day <= SHORTEST_MONTH || day <= daysInMonth(year ?? LEAP_YEAR, month);
}
