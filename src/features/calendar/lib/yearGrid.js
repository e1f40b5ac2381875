import {epochDayOf, daysInMonth, weekdayOf} from "../../../shared/domain/days";
import {ALL_TYPES} from "../../../shared/domain/eventTypes";
import {groupBy} from "../../../shared/domain/lookups";
import {occurrencesInYear} from "../../../shared/domain/occurrences";

export const MONTHS = Array.from({length: 12}, (_, at) => at + 1);

/** The types among some occurrences, each once and always in the same order. */
const typesOf = (occurrences) =>
  ALL_TYPES.filter((type) => occurrences.some(({event}) => event.type === type));

/** A year's occurrences as a Map by day, how many there are, and of which types. */
export function yearOfEvents(events, year) {
  const occurrences = occurrencesInYear(events, year);
  return {
    byDay: groupBy(occurrences, ({epochDay}) => epochDay),
    count: occurrences.length,
    types: typesOf(occurrences),
  };
}

const blanksBefore = (first, firstWeekday) => (weekdayOf(first) - firstWeekday + 7) % 7;

export const rowCountOf = ({year, month, firstWeekday}) =>
  Math.ceil(
    (blanksBefore(epochDayOf(year, month, 1), firstWeekday) + daysInMonth(year, month)) / 7,
  );

/**
 * A month's days in a grid of seven columns, each with how many events it has and of which types.
 * Sunday is weekday 0.
 */
export function cellsOf({year, month, firstWeekday, byDay}) {
  const first = epochDayOf(year, month, 1);
  const blanks = blanksBefore(first, firstWeekday);
  return Array.from({length: daysInMonth(year, month)}, (_, at) => {
    const occurrences = byDay.get(first + at) ?? [];
    return {
      epochDay: first + at,
      dayOfMonth: at + 1,
      column: (blanks + at) % 7,
      row: Math.floor((blanks + at) / 7),
      count: occurrences.length,
      types: typesOf(occurrences),
    };
  });
}
