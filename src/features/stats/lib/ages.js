import {dayOf, partsOf, weekdayOf} from "../../../shared/domain/days";
import {isRound} from "../../../shared/domain/occurrences";

export const OLDEST_DECADE = 10;
export const STAR_SIGNS = [
  "capricorn",
  "aquarius",
  "pisces",
  "aries",
  "taurus",
  "gemini",
  "cancer",
  "leo",
  "virgo",
  "libra",
  "scorpio",
  "sagittarius",
];
// The day of each month on which the next sign begins.
const SIGN_STARTS = [20, 19, 21, 20, 21, 21, 23, 23, 23, 23, 22, 22];
const ROUND_TYPES = new Set(["birthday", "anniversary", "work"]);

/** The age today, from a birthday's next occurrence. Null without a year, or before the birth. */
export function ageOf({day, years}, today) {
  if (years === null) return null;
  const age = day === today ? years : years - 1;
  return age < 0 ? null : age;
}

export const decadeOf = (age) => Math.min(Math.floor(age / 10), OLDEST_DECADE);

/** One birthday for each person. Namesakes are different people. */
export function birthdaysOf(occurrences) {
  const byPerson = new Map();
  for (const occurrence of occurrences) {
    const {type, personId, id, year} = occurrence.event;
    if (type !== "birthday") continue;
    const other = byPerson.get(personId ?? id);
    if (other === undefined || (year && !other.event.year))
      byPerson.set(personId ?? id, occurrence);
  }
  return [...byPerson.values()];
}

export const roundOnes = (occurrences) =>
  occurrences.filter(
    (occurrence) =>
      occurrence.years % 5 === 0 && ROUND_TYPES.has(occurrence.event.type) && isRound(occurrence),
  );

export function completedMonths({year, month, day}, today) {
  const now = partsOf(today);
  const reached = dayOf(now.year, now.month, day) <= today;
  return (now.year - year) * 12 + now.month - month - (reached ? 0 : 1);
}

/** `{values, count}`: every key of a tally that shares its highest count, in rising order. */
function commonest(tally) {
  const count = Math.max(0, ...Object.values(tally));
  return {
    count,
    values: Object.keys(tally)
      .filter((key) => count > 0 && tally[key] === count)
      .map(Number),
  };
}

function medianOf(countByAge, total) {
  const ageAt = (position) => {
    let passed = 0;
    return countByAge.findIndex((count = 0) => (passed += count) > position);
  };
  return (ageAt((total - 1) >> 1) + ageAt(total >> 1)) / 2;
}

/** The figures on ages and births. Those that need a year are null when no birthday has one. */
export function ageFigures(occurrences, today) {
  const countByAge = [];
  const decades = [];
  const [weekdays, birthDecades, signs] = [new Array(7).fill(0), [], new Array(12).fill(0)];
  const [oldest, youngest] = [{born: Infinity}, {born: -Infinity}];
  let [covered, sum, withoutYear] = [0, 0, 0];

  for (const occurrence of birthdaysOf(occurrences)) {
    const {year, month, day} = occurrence.event;
    signs[(day < SIGN_STARTS[month - 1] ? month - 1 : month) % 12]++;
    const age = ageOf(occurrence, today);
    if (!year) withoutYear++;
    if (age === null) continue;

    const born = dayOf(year, month, day);
    const [decade, birthDecade] = [decadeOf(age), Math.floor(year / 10)];
    covered++;
    sum += age;
    countByAge[age] = (countByAge[age] ?? 0) + 1;
    decades[decade] = (decades[decade] ?? 0) + 1;
    birthDecades[birthDecade] = (birthDecades[birthDecade] ?? 0) + 1;
    weekdays[weekdayOf(born)]++;
    if (born < oldest.born) Object.assign(oldest, {born, age, events: []});
    if (born > youngest.born) Object.assign(youngest, {born, age, events: []});
    if (born === oldest.born) oldest.events.push(occurrence.event);
    if (born === youngest.born) youngest.events.push(occurrence.event);
  }

  const known = covered > 0;
  return {
    covered,
    withoutYear,
    average: known ? Math.round((sum * 10) / covered) / 10 : null,
    median: known ? medianOf(countByAge, covered) : null,
    oldest: known ? oldest : null,
    youngest: known ? youngest : null,
    byDecade: Array.from(decades, (count = 0) => count),
    round: roundOnes(occurrences),
    commonest: {
      weekday: commonest(weekdays),
      decade: commonest(birthDecades),
      sign: commonest(signs),
    },
  };
}
