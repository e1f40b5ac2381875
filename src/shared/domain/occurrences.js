// "When does this fall, and how many years is that?", for events, name days, notable days and the
// Christmas reminder alike. An occurrence is `{event, day, years}`.
import {TRAITS} from "./eventTypes";
import {dayOfRule} from "./dateRules";
import {dayOf, dayOfIso, partsOf, yearOf} from "./days";
import {chosenNotableEvents} from "./notableDays";
import {rememberLast} from "./remember";

const startYearOf = (event) => (TRAITS[event.type].fromCalendar ? null : (event.year ?? null));

/** The day of a yearly event in any year, even one before it began. */
export function usualDay(event, year) {
  const key = event.nameDayKey;
  const rule = key ? key.slice(key.lastIndexOf("/") + 1) : event.dateRule;
  return (rule ? dayOfRule(rule, year) : null) ?? dayOf(year, event.month, event.day);
}

function yearlyDayFrom(event, from, year) {
  const day = usualDay(event, year);
  return day >= from ? day : usualDay(event, year + 1);
}

/** The event's first day on or after `from`, or null when it is over. */
export function nextDayOf(event, from, fromYear = yearOf(from)) {
  if (event.repeat === "once" && (event.year || event.trackedSince)) {
    const since = event.year ? dayOf(event.year, 1, 1) : dayOfIso(event.trackedSince);
    const day = yearlyDayFrom(event, since, yearOf(since));
    return day >= from ? day : null;
  }
  const notStarted = startYearOf(event) > fromYear;
  return yearlyDayFrom(event, from, notStarted ? event.year : fromYear);
}

/** Every day of the event from `from` to `last`. */
export function daysOfEvent(event, from, last) {
  const days = [];
  let day = nextDayOf(event, from);
  while (day !== null && day <= last) {
    days.push(day);
    day = nextDayOf(event, day + 1);
  }
  return days;
}

export function occurrenceOn(event, day, year = yearOf(day)) {
  const start = event.repeat === "once" ? null : startYearOf(event);
  return {event, day, years: start === null ? null : year - start};
}

export function nextOccurrenceOf(event, from) {
  const day = nextDayOf(event, from);
  return day === null ? null : occurrenceOn(event, day);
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
      const {year, month, day} = partsOf(dayOfIso(entry.reminderDate));
      const id = `christmas.${entry.year}`;
      return {id, type: "christmas", repeat: "once", year, month, day, season: entry.year};
    });
}

const collectEvents = rememberLast((people, events, notableDays, christmasSettings) => {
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
  const lastOfYear = dayOf(year, 12, 31);
  const byOffset = [];
  for (const event of events) {
    const day = nextDayOf(event, from, year);
    if (day === null || day > last) continue;
    (byOffset[day - from] ??= []).push(
      occurrenceOn(event, day, day > lastOfYear ? undefined : year),
    );
  }
  // The keys of a sparse array come in rising order, so no sort is needed.
  return Object.values(byOffset).flat();
}

const rememberedUpcoming = rememberLast(nextOccurrences);

/** The list behind Upcoming and Stats. */
export const upcomingOccurrences = (records, today) =>
  rememberedUpcoming(activeEvents(records), today);

export const occurrencesInYear = (events, year) =>
  nextOccurrences(events, dayOf(year, 1, 1), dayOf(year, 12, 31));
