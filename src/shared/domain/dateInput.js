import {epochDayOf, isRealDate, yearOf} from "./days";
import {TRAITS} from "./eventTypes";

const LONGEST_LIFE = 120;

export const BLANK_DATE = {day: "", month: null, year: ""};

/** A stored date as the fields of a form hold it. */
export const dateInputOf = (date) =>
  date ? {day: `${date.day}`, month: date.month, year: `${date.year ?? ""}`} : BLANK_DATE;

export const isBlankDate = ({day, month, year}) => !day.trim() && !month && !year.trim();

/** Whether nothing more can be typed in a part. No day starts with 4 to 9 and goes on. */
export const isPartComplete = (part, entered) =>
  part === "month" || (part === "day" ? /^(\d\d|[4-9])$/ : /^\d{4}$/).test(entered);

/** The last day on which an event of the type can have begun. */
export const latestStartOf = (type, today) => (TRAITS[type].yearsAhead > 0 ? Infinity : today);

/** Whether the year is possible for the type, but more likely a slip of the finger. */
export function isUnlikelyYear(year, type, today) {
  const yearsAhead = year - yearOf(today);
  return Boolean(year) && (yearsAhead < -LONGEST_LIFE || yearsAhead > TRAITS[type].yearsAhead);
}

/** Gives `{date}` or `{error}`, a translation key. `latest` is the last day allowed, if any. */
export function readDateInput(input, {latest = Infinity, yearRequired = false} = {}) {
  const [day, year] = [input.day.trim(), input.year.trim()];
  if (!day || !input.month) return {error: "dateField.incomplete"};
  if ((year || yearRequired) && !/^[12]\d{3}$/.test(year)) return {error: "dateField.badYear"};
  const date = {month: input.month, day: Number(day), year: year ? Number(year) : null};
  if (!/^\d{1,2}$/.test(day) || !isRealDate(date)) return {error: "dateField.noSuchDate"};
  if (year && epochDayOf(date.year, date.month, date.day) > latest)
    return {error: "dateField.future"};
  return {date};
}
