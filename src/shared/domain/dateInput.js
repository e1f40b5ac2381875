import {dayOf, isRealDate} from "./days";

export const BLANK_DATE = {day: "", month: null, year: ""};

/** A stored date as the fields of a form hold it. */
export const dateInputOf = (date) =>
  date ? {day: `${date.day}`, month: date.month, year: `${date.year ?? ""}`} : BLANK_DATE;

export const isBlankDate = ({day, month, year}) => !day.trim() && !month && !year.trim();

/** Gives `{date}` or `{error}`, a translation key. `latest` is the last day allowed, if any. */
export function readDateInput(input, {latest = Infinity, yearRequired = false} = {}) {
  const [day, year] = [input.day.trim(), input.year.trim()];
  if (!day || !input.month) return {error: "dateField.incomplete"};
  if ((year || yearRequired) && !/^[12]\d{3}$/.test(year)) return {error: "dateField.badYear"};
  const date = {month: input.month, day: Number(day), year: year ? Number(year) : null};
  if (!/^\d{1,2}$/.test(day) || !isRealDate(date)) return {error: "dateField.noSuchDate"};
  if (year && dayOf(date.year, date.month, date.day) > latest) return {error: "dateField.future"};
  return {date};
}
