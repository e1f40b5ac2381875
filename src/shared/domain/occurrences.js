// "When does this fall, and how many years is that?", for events, name days, notable days and the
// Christmas reminder alike. An occurrence is `{event, epochDay, years}`.
import {TRAITS} from "./eventTypes";
import {dayOfRule} from "./dateRules";
import {epochDayOf, epochDayOfIso, partsOf, yearOf} from "./days";
import {chosenNotableEvents} from "./notableDays";
import {memoizeLast, memoizeWeak} from "./memoize";

const startYearOf = (event) => (TRAITS[event.type].fromCalendar ? null : (event.year ?? null));

/** The day of a yearly event in any year, even one before it began. */
export function usualDay(event, year) {
  const key = event.nameDayKey;
  const rule = key ? key.slice(key.lastIndexOf("/") + 1) : event.dateRule;
  return (rule ? dayOfRule(rule, year) : null) ?? epochDayOf(year, event.month, event.day);
}

function yearlyDayFrom(event, from, year) {
  const epochDay = usualDay(event, year);
  return epochDay >= from ? epochDay : usualDay(event, year + 1);
}

const isOneOff = (event) => event.repeat === "once" && Boolean(event.year || event.trackedSince);

function dayOfOneOff(event) {
  const since = event.year ? epochDayOf(event.year, 1, 1) : epochDayOfIso(event.trackedSince);
  return yearlyDayFrom(event, since, yearOf(since));
}

/** The event's first day on or after `from`, or null when it is over. */
export function nextDayOf(event, from, fromYear = yearOf(from)) {
  if (isOneOff(event)) {
    const epochDay = dayOfOneOff(event);
    return epochDay >= from ? epochDay : null;
  }
  const notStarted = startYearOf(event) > fromYear;
  return yearlyDayFrom(event, from, notStarted ? event.year : fromYear);
}

/** Every day of the event from `from` to `last`. */
export function daysOfEvent(event, from, last) {
  const days = [];
  let epochDay = nextDayOf(event, from);
  while (epochDay !== null && epochDay <= last) {
    days.push(epochDay);
    epochDay = nextDayOf(event, epochDay + 1);
  }
  return days;
}

export function occurrenceOn(event, epochDay, year = yearOf(epochDay)) {
  const start = event.repeat === "once" ? null : startYearOf(event);
  return {event, epochDay, years: start === null ? null : year - start};
}

export function nextOccurrenceOf(event, from) {
  const epochDay = nextDayOf(event, from);
  return epochDay === null ? null : occurrenceOn(event, epochDay);
}

/** Whole years since the event began, such as today's age. Null without a year, or before it. */
export function completedYears(event, today, thisYear = yearOf(today)) {
  const start = startYearOf(event);
  if (start === null) return null;
  const years = thisYear - start - (usualDay(event, thisYear) > today ? 1 : 0);
  return years < 0 ? null : years;
}

/** Birthdays that end in 0, and for other celebrations every fifth year. */
export function isRound({event, years}) {
  const {roundEvery} = TRAITS[event.type];
  return Boolean(years && roundEvery) && years % roundEvery === 0;
}

function christmasEvents(christmasSettings) {
  return christmasSettings
    .filter(({enabled, reminderDate}) => enabled && reminderDate)
    .map((entry) => {
      const {year, month, day} = partsOf(epochDayOfIso(entry.reminderDate));
      const id = `christmas.${entry.year}`;
      return {id, type: "christmas", repeat: "once", year, month, day, season: entry.year};
    });
}

const collectEvents = memoizeLast((people, events, notableDays, christmasSettings) => {
  const departed = new Set();
  for (const person of people) if (person.deceased) departed.add(person.id);
  const own =
    departed.size === 0
      ? events
      : events.filter(
          ({personId, type}) => !departed.has(personId) || !TRAITS[type].endsWithPerson,
        );
  return own.concat(chosenNotableEvents(notableDays), christmasEvents(christmasSettings));
});

/** All that is shown and reminded of: no celebrations of people who have died. */
export const activeEvents = (records) =>
  collectEvents(records.people, records.events, records.notableDays, records.christmasSettings);

export const isOwnEvent = ({type}) => TRAITS[type].own;

/** Each event's next occurrence on or after `from` and up to `last`, soonest first. */
export function nextOccurrences(events, from, last = Infinity) {
  const year = yearOf(from);
  const lastOfYear = epochDayOf(year, 12, 31);
  const byOffset = [];
  for (const event of events) {
    const epochDay = nextDayOf(event, from, year);
    if (epochDay === null || epochDay > last) continue;
    (byOffset[epochDay - from] ??= []).push(
      occurrenceOn(event, epochDay, epochDay > lastOfYear ? undefined : year),
    );
  }
  // The keys of a sparse array come in rising order, so no sort is needed.
  return Object.values(byOffset).flat();
}

const cachedUpcoming = memoizeLast(nextOccurrences);

/** The list behind Upcoming and Stats. */
export const upcomingOccurrences = (records, today) => cachedUpcoming(activeEvents(records), today);

export const occurrencesInYear = (events, year) =>
  nextOccurrences(events, epochDayOf(year, 1, 1), epochDayOf(year, 12, 31));

const oneOffOccurrences = memoizeWeak((events) =>
  events
    .filter((event) => isOneOff(event) && isOwnEvent(event))
    .map((event) => occurrenceOn(event, dayOfOneOff(event)))
    .sort((a, b) => b.epochDay - a.epochDay),
);

/** The events that are over and so have left Upcoming, latest first. */
export const pastOneOffs = (events, today) =>
  oneOffOccurrences(events).filter(({epochDay}) => epochDay < today);
