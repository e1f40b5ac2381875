import {dayOf, daysInMonth, weekdayOf} from "../../../shared/domain/days";
import {groupBy} from "../../../shared/domain/lookups";
import {
  isOwnEvent,
  nextDayOf,
  occurrenceOn,
  occurrencesInYear,
} from "../../../shared/domain/occurrences";
import {rememberEach} from "../../../shared/domain/remember";

const BEFORE_ANY_EVENT = dayOf(1000, 1, 1);

export const MONTHS = Array.from({length: 12}, (_, at) => at + 1);

/** A year's occurrences as a Map by day, and how many there are. */
export function yearOfEvents(events, year) {
  const occurrences = occurrencesInYear(events, year);
  return {byDay: groupBy(occurrences, ({day}) => day), count: occurrences.length};
}

/** Rows of seven days, with null for those of the neighbouring months. Sunday is weekday 0. */
export function weeksOf(year, month, firstWeekday) {
  const first = dayOf(year, month, 1);
  const end = first + daysInMonth(year, month);
  const weeks = [];
  for (let start = first - ((weekdayOf(first) - firstWeekday + 7) % 7); start < end; start += 7) {
    const days = Array.from({length: 7}, (_, offset) => start + offset);
    weeks.push(days.map((day) => (day >= first && day < end ? day : null)));
  }
  return weeks;
}

export const occurrencesOfWeeks = (weeks, byDay) =>
  weeks.flat().flatMap((day) => byDay.get(day) ?? []);

const oneOffOccurrences = rememberEach((events) =>
  events
    .filter((event) => event.repeat === "once" && isOwnEvent(event))
    .map((event) => occurrenceOn(event, nextDayOf(event, BEFORE_ANY_EVENT))),
);

/** The events that are over and so have left Upcoming, latest first. */
export const pastOneOffs = (events, today) =>
  oneOffOccurrences(events)
    .filter(({event}) => nextDayOf(event, today) === null)
    .sort((a, b) => b.day - a.day);
