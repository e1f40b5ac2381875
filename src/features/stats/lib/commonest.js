import {epochDayOf, weekdayOf} from "../../../shared/domain/days";
import {groupBy} from "../../../shared/domain/lookups";
import {agesOf, birthdaysOf} from "./ages";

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

const signOf = ({month, day}) => (day < SIGN_STARTS[month - 1] ? month - 1 : month) % 12;

/** `{values, count}`: the numbers that come most often, in rising order. Null when none repeats. */
function mostFrequent(numbers) {
  const groups = [...groupBy(numbers, (number) => number).values()];
  const count = Math.max(0, ...groups.map(({length}) => length));
  const values = groups.filter(({length}) => length === count).map(([number]) => number);
  return count > 1 ? {count, values: values.sort((a, b) => a - b)} : null;
}

/** The commonest birth `weekday`, birth `decade` and star `sign`. The sign needs no year. */
export function commonestOf(occurrences, today) {
  const birthdays = birthdaysOf(occurrences);
  const born = agesOf(birthdays, today).map(({event}) => event);
  return {
    weekday: mostFrequent(
      born.map(({year, month, day}) => weekdayOf(epochDayOf(year, month, day))),
    ),
    decade: mostFrequent(born.map(({year}) => Math.floor(year / 10))),
    sign: mostFrequent(birthdays.map(({event}) => signOf(event))),
  };
}
