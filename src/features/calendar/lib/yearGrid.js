import {epochDayOf, daysInMonth, weekdayOf} from "../../../shared/domain/days";
import {ALL_TYPES} from "../../../shared/domain/eventTypes";
import {groupBy} from "../../../shared/domain/lookups";
import {
  isOwnEvent,
  nextDayOf,
  occurrenceOn,
  occurrencesInYear,
} from "../../../shared/domain/occurrences";
import {memoizeWeak} from "../../../shared/domain/memoize";

const BEFORE_ANY_EVENT = epochDayOf(1000, 1, 1);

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

const oneOffOccurrences = memoizeWeak((events) =>
  events
    .filter((event) => event.repeat === "once" && isOwnEvent(event))
    .map((event) => occurrenceOn(event, nextDayOf(event, BEFORE_ANY_EVENT))),
);

/** The events that are over and so have left Upcoming, latest first. */
export const pastOneOffs = (events, today) =>
  oneOffOccurrences(events)
    .filter(({event}) => nextDayOf(event, today) === null)
    .sort((a, b) => b.epochDay - a.epochDay);
