import {isoOf} from "../../../shared/domain/days";
import {dayAt, instantAt} from "../../../shared/domain/zones";
import {readDayMonth} from "./giftForm";

/** Gives `{reminderDate}`, or `{error}` for a date on which the reminder could never fire. */
export function readReminderDate(input, {year, minutes, now, zone}) {
  const {day, error} = readDayMonth(input, year);
  if (error) return {error};
  if (day < dayAt(now, zone)) return {error: "christmas.past"};
  if (instantAt(day, minutes, zone) <= now) return {error: "christmas.timePassed"};
  return {reminderDate: isoOf(day)};
}
