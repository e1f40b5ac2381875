import {epochDayOf, epochDayOfIso, isoOf, yearOf} from "../../../shared/domain/days";
import {epochDayAt, instantAt} from "../../../shared/domain/zones";
import {readDay} from "./giftForm";

function firstPossibleDay({minutes, now, zone}) {
  const today = epochDayAt(now, zone);
  return instantAt(today, minutes, zone) > now ? today : today + 1;
}

/** The saved date or 1 December, moved up to a day that has not passed. Null once the year is over. */
export function proposedDate(savedDate, {year, ...clock}) {
  const wanted = savedDate ? epochDayOfIso(savedDate) : epochDayOf(year, 12, 1);
  const epochDay = Math.max(wanted, firstPossibleDay(clock));
  return yearOf(epochDay) > year ? null : isoOf(epochDay);
}

/** Gives `{reminderDate}`, or `{error}` for a date on which the reminder could never fire. */
export function readReminderDate(input, {year, ...clock}) {
  const {epochDay, error} = readDay({...input, year: ""}, year);
  if (error) return {error};
  if (epochDay < epochDayAt(clock.now, clock.zone)) return {error: "christmas.past"};
  if (epochDay < firstPossibleDay(clock)) return {error: "christmas.timePassed"};
  return {reminderDate: isoOf(epochDay)};
}
