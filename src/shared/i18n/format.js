// Dates, times and numbers in the app's language. Intl gives the local order and month cases.
import {DAY_MS, epochDayOf, LEAP_YEAR} from "../domain/days";
import {memoize} from "../domain/memoize";
import i18n from "./i18n";

const DAY_STYLES = {
  dayMonth: {day: "numeric", month: "long"},
  short: {day: "numeric", month: "short"},
  full: {day: "numeric", month: "long", year: "numeric"},
  weekdayDate: {weekday: "long", day: "numeric", month: "long"},
  shortWeekdayDate: {weekday: "short", day: "numeric", month: "short"},
  reminderDate: {weekday: "short", day: "numeric", month: "long"},
  reminderDateYear: {weekday: "short", day: "numeric", month: "long", year: "numeric"},
  month: {month: "long"},
  monthYear: {month: "long", year: "numeric"},
  monthShort: {month: "short"},
  monthNarrow: {month: "narrow"},
  weekday: {weekday: "long"},
  weekdayShort: {weekday: "short"},
  weekdayNarrow: {weekday: "narrow"},
};
const A_SUNDAY = 3;
export const NO_BREAK_SPACE = "\u00a0";

const formatters = new Map();

function cachedFormatter(name, build) {
  const key = `${i18n.language} ${name}`;
  if (!formatters.has(key)) formatters.set(key, build(i18n.language));
  return formatters.get(key);
}

// Intl is slow on phones, and rows and reminders ask for the same days, so each text is kept.
const dateFormat = (name, options) =>
  cachedFormatter(name, (locale) => {
    const formatter = new Intl.DateTimeFormat(locale, {...options, timeZone: "UTC"});
    return memoize((instant) => formatter.format(instant));
  });

export const formatDay = (epochDay, style = "dayMonth") =>
  dateFormat(style, DAY_STYLES[style])(epochDay * DAY_MS);

/** `formatDay` for a screen: a line never breaks between the day and its month. */
export function formatDayUnbroken(epochDay, style = "dayMonth") {
  const together = formatDay(epochDay, DAY_STYLES[style].month === "short" ? "short" : "dayMonth");
  return formatDay(epochDay, style).replace(together, together.replace(/ /g, NO_BREAK_SPACE));
}

/** A stored date, with its year when it has one. */
export const formatDate = ({year, month, day}) =>
  formatDayUnbroken(epochDayOf(year ?? LEAP_YEAR, month, day), year ? "full" : "dayMonth");

/** `month` runs from 1 to 12. */
export function formatMonth(month, style = "month") {
  const epochDay = epochDayOf(LEAP_YEAR, month, 1);
  // Intl gives a Greek month in the genitive unless a year follows it.
  if (style === "month" && i18n.language === "el")
    return formatDay(epochDay, "monthYear").replace(/\s*\d+/, "");
  return formatDay(epochDay, style);
}

/** Sunday is weekday 0. */
export const formatWeekday = (weekday, style = "weekday") => formatDay(A_SUNDAY + weekday, style);

export const isAmerican = () => i18n.language === "en-US";

export const firstWeekday = () => (isAmerican() ? 0 : 1);

export function formatTime(minutes) {
  const hours = isAmerican()
    ? {hour: "numeric", hourCycle: "h12"}
    : {hour: "2-digit", hourCycle: "h23"};
  return dateFormat("time", {...hours, minute: "2-digit"})(minutes * 60000);
}

export const formatNumber = (value, options = {}) =>
  cachedFormatter(
    JSON.stringify(options),
    (locale) => new Intl.NumberFormat(locale, options),
  ).format(value);

export function sortByName(records) {
  const collator = cachedFormatter("collator", (locale) => new Intl.Collator(locale));
  return [...records].sort((a, b) => collator.compare(a.name, b.name));
}
