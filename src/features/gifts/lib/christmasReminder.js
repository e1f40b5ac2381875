import {dayOf, dayOfIso, isoOf, yearOf} from "../../../shared/domain/days";
import {dayAt, instantAt} from "../../../shared/domain/zones";
import {readDay} from "./giftForm";

function firstPossibleDay({minutes, now, zone}) {
  const today = dayAt(now, zone);
  return instantAt(today, minutes, zone) > now ? today : today + 1;
}

/** The saved date or 1 December, moved up to a day that has not passed. Null once the year is over. */
export function proposedDate(savedDate, {year, ...clock}) {
  const wanted = savedDate ? dayOfIso(savedDate) : dayOf(year, 12, 1);
  const day = Math.max(wanted, firstPossibleDay(clock));
  return yearOf(day) > year ? null : isoOf(day);
}

/** Gives `{reminderDate}`, or `{error}` for a date on which the reminder could never fire. */
export function readReminderDate(input, {year, ...clock}) {
  const {day, error} = readDay({...input, year: ""}, year);
  if (error) return {error};
  if (day < dayAt(clock.now, clock.zone)) return {error: "christmas.past"};
  if (day < firstPossibleDay(clock)) return {error: "christmas.timePassed"};
  return {reminderDate: isoOf(day)};
}
