// Dates that move from year to year, written as short rules such as "nth:05:2:sun".
import {gregorianEaster, orthodoxEaster} from "date-easter";
import {epochDayOf, daysInMonth, weekdayOf} from "./days";
import {memoize} from "./memoize";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const MONTH = "(0[1-9]|1[0-2])";
const DATE = "((?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01]))";
const WEEKDAY = `(${WEEKDAYS.join("|")})`;
const OFFSET = "([+-]\\d{1,2})";

const fixed = (year, monthDay) => epochDayOf(year, +monthDay.slice(0, 2), +monthDay.slice(3));
const firstFrom = (epochDay, weekday) =>
  epochDay + ((WEEKDAYS.indexOf(weekday) - weekdayOf(epochDay) + 7) % 7);
const sunday = ({year, month, day}) => epochDayOf(year, month, day);

const KINDS = Object.entries({
  [`fixed:${DATE}`]: fixed,
  [`nth:${MONTH}:([1-4]|-1):${WEEKDAY}`]: (year, month, nth, weekday) => {
    const earliest = nth > 0 ? nth * 7 - 6 : daysInMonth(year, +month) - 6;
    return firstFrom(epochDayOf(year, +month, earliest), weekday);
  },
  [`onOrAfter:${DATE}:${WEEKDAY}`]: (year, date, weekday) => firstFrom(fixed(year, date), weekday),
  [`easter:${OFFSET}`]: (year, offset) => sunday(gregorianEaster(year)) + Number(offset),
  [`orthodoxEaster:${OFFSET}`]: (year, offset) => sunday(orthodoxEaster(year)) + Number(offset),
  // On the first date, unless Orthodox Easter is on or after the second: then Easter plus the offset.
  [`lateEaster:${DATE}:${DATE}:${OFFSET}`]: (year, date, limit, offset) => {
    const easter = sunday(orthodoxEaster(year));
    return easter >= fixed(year, limit) ? easter + Number(offset) : fixed(year, date);
  },
  // One day later in a leap year, as Hungary's names of 24 to 28 February are.
  [`leapShift:${DATE}`]: (year, date) => fixed(year, date) + daysInMonth(year, 2) - 28,
}).map(([pattern, resolve]) => ({pattern: new RegExp(`^${pattern}$`), resolve}));

const resolverOf = memoize((rule) => {
  const kind = KINDS.find(({pattern}) => pattern.test(rule));
  if (!kind) return null;
  const values = rule.match(kind.pattern).slice(1);
  return memoize((year) => kind.resolve(year, ...values));
});

/** The rule's day in a year, or null when the text is no rule. */
export const dayOfRule = (rule, year) => resolverOf(rule)?.(year) ?? null;

// A name-day key carries its rule, so finding the date needs no calendar file.
export const nameDayKeyOf = ({country, name, rule}) => `${country}/${name}/${rule}`;

export function parseNameDayKey(key) {
  const [country, name, rule] = key.split("/");
  return {country, name, rule};
}

export const isMovable = (rule) => !rule.startsWith("fixed:");

/** The `{month, day}` under which a printed calendar lists the rule, or null when it has none. */
export function writtenDateOf(rule) {
  const [, month, day] = rule.match(/^(?:fixed|leapShift):(\d\d)-(\d\d)$/) ?? [];
  return month ? {month: Number(month), day: Number(day)} : null;
}
