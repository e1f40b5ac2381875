// The bundled name-day calendars. docs/data-sources.md describes their files.
import {dayOfRule, isMovable, nameDayKeyOf, parseNameDayKey, writtenDateOf} from "./dateRules";
import {partsOf} from "./days";
import {nextDayOf} from "./occurrences";
import {memoizeWeak} from "./memoize";

// A file is evaluated when its country is first asked for.
const FILES = {
  CZ: () => require("../assets/data/name-days/CZ.json"),
  SK: () => require("../assets/data/name-days/SK.json"),
  PL: () => require("../assets/data/name-days/PL.json"),
  DE: () => require("../assets/data/name-days/DE.json"),
  AT: () => require("../assets/data/name-days/AT.json"),
  IT: () => require("../assets/data/name-days/IT.json"),
  HU: () => require("../assets/data/name-days/HU.json"),
  GR: () => require("../assets/data/name-days/GR.json"),
};
const NO_CALENDAR = {names: {}, main: {}, aliases: {}};
const LEAP_DAY = "fixed:02-29";
const LEADING_NAMES = 2;

/** `{names, main, aliases}`, all empty for a country that keeps no name days. */
export const calendarOf = (country) => FILES[country]?.() ?? NO_CALENDAR;

const shiftingRules = memoizeWeak(({names}) =>
  Object.keys(names).filter((rule) => isMovable(rule) || rule === LEAP_DAY),
);

/**
 * A day's names as `{country, name, rule}`. Where feasts share the day, the leading names of each
 * come first, so that a long list does not hide a short one.
 */
export function namesOn(country, epochDay) {
  const calendar = calendarOf(country);
  const {year, iso} = partsOf(epochDay);
  const shifted = shiftingRules(calendar).filter((rule) => dayOfRule(rule, year) === epochDay);
  const feasts = [`fixed:${iso.slice(5)}`, ...shifted].map(
    (rule) => calendar.names[rule]?.split(",").map((name) => ({country, name, rule})) ?? [],
  );
  const entries = [
    ...feasts.flatMap((feast) => feast.slice(0, LEADING_NAMES)),
    ...feasts.flatMap((feast) => feast.slice(LEADING_NAMES)),
  ];
  const seen = new Set();
  return entries.filter(({name}) => !seen.has(name) && seen.add(name));
}

/**
 * A calendar entry with the `month`, `day` and `nameDayKey` that an event stores, its `nextDay` on
 * or after `today`, and whether it is `movable`.
 */
export function nameDayOf(entry, today) {
  const nameDayKey = nameDayKeyOf(entry);
  const nextDay = nextDayOf({type: "nameday", nameDayKey}, today);
  const {month, day} = writtenDateOf(entry.rule) ?? partsOf(nextDay);
  return {...entry, month, day, nameDayKey, nextDay, movable: isMovable(entry.rule)};
}

/** The same from a stored key. Null for a key of another form, which an imported file can hold. */
export function nameDayOfKey(key, today) {
  const entry = parseNameDayKey(key ?? "");
  const isKnown =
    Object.keys(FILES).includes(entry.country) && dayOfRule(entry.rule ?? "", partsOf(today).year);
  return isKnown ? nameDayOf(entry, today) : null;
}
