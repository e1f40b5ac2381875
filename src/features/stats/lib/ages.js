import {epochDayOf, partsOf, yearOf} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byPerson} from "../../../shared/domain/lookups";
import {completedYears, isRound} from "../../../shared/domain/occurrences";

export const OLDEST_DECADE = 10;

export const decadeOf = (age) => Math.min(Math.floor(age / 10), OLDEST_DECADE);

const isBirthday = ({type}) => TRAITS[type].personal && TRAITS[type].counts === "age";

/** One birthday for each person. Namesakes are different people. */
export function birthdaysOf(occurrences) {
  const byOwner = new Map();
  for (const occurrence of occurrences) {
    if (!isBirthday(occurrence.event)) continue;
    const {personId, id, year} = occurrence.event;
    const other = byOwner.get(personId ?? id);
    if (!other || (year && !other.event.year)) byOwner.set(personId ?? id, occurrence);
  }
  return [...byOwner.values()];
}

/** `{event, age}` for each birthday whose age today is known. */
export function agesOf(birthdays, today) {
  const thisYear = yearOf(today);
  return birthdays
    .map(({event}) => ({event, age: completedYears(event, today, thisYear)}))
    .filter(({age}) => age !== null);
}

/**
 * Whom the average leaves out for want of a date: `{event}` for a birthday with no year, and then
 * `{person}` for someone living with no birthday. Whoever has only memorials is not asked for one.
 */
export function leftOutOf({people, events}, birthdays) {
  const hasBirthday = new Set(birthdays.map(({event}) => event.personId));
  const hasOnlyMemorials = ({id}) =>
    byPerson(events)
      .get(id)
      ?.every(({type}) => TRAITS[type].quiet);
  return [
    ...birthdays.filter(({event}) => !event.year).map(({event}) => ({event})),
    ...people
      .filter(
        (person) => !hasBirthday.has(person.id) && !person.deceased && !hasOnlyMemorials(person),
      )
      .map((person) => ({person})),
  ];
}

/** People's round birthdays and anniversaries; a pet's is left out. */
export const roundOnes = (occurrences) =>
  occurrences.filter((next) => isRound(next) && !TRAITS[next.event.type].titleCelebrates);

export function completedMonths({year, month, day}, today) {
  const now = partsOf(today);
  const reached = epochDayOf(now.year, now.month, day) <= today;
  return (now.year - year) * 12 + now.month - month - (reached ? 0 : 1);
}

/** `{decade, count}` from the youngest person's decade to the oldest's. `ages` is in rising order. */
function countByDecade(ages) {
  const [first, last] = [decadeOf(ages[0]), decadeOf(ages.at(-1))];
  const decades = Array.from({length: last - first + 1}, (_, at) => ({
    decade: first + at,
    count: 0,
  }));
  for (const age of ages) decades[decadeOf(age) - first].count++;
  return decades;
}

const byBirth = (a, b) => a.year - b.year || a.month - b.month || a.day - b.day;

/** `{age, events}`: among those of that age, whoever comes first in `order`, with any twin. */
function firstOfAge(known, age, order) {
  const events = known
    .filter((entry) => entry.age === age)
    .map(({event}) => event)
    .sort(order);
  return {age, events: events.filter((event) => order(event, events[0]) === 0)};
}

/** The figures on ages. They are null when no birthday has a year. */
export function ageFigures(birthdays, today) {
  const known = agesOf(birthdays, today);
  const covered = known.length;
  if (covered === 0) {
    return {covered, average: null, median: null, oldest: null, youngest: null, byDecade: []};
  }
  const ages = known.map(({age}) => age).sort((a, b) => a - b);
  return {
    covered,
    average: Math.round((ages.reduce((sum, age) => sum + age) * 10) / covered) / 10,
    median: (ages[Math.floor((covered - 1) / 2)] + ages[Math.floor(covered / 2)]) / 2,
    oldest: firstOfAge(known, ages.at(-1), byBirth),
    youngest: firstOfAge(known, ages[0], (a, b) => byBirth(b, a)),
    byDecade: countByDecade(ages),
  };
}
