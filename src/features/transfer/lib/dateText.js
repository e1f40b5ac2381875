// Dates as people write them. `scanDate` finds the numbers, and `dateFrom` gives them their meaning.
import {epochDayOf, isRealDate, partsOf, yearOf} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {fold} from "../../../shared/domain/text";
import {FILLER_WORDS, monthOfWord} from "./words/dateWords";

export const ORDERS = ["dmy", "mdy", "ymd"];

const LONGEST = 80;
// A number beside something that is no digit, or a date packed into one number.
const TWO_PARTS = /\d\D|\D\d|\d{8}/;
const ISO = /^(?:(\d{4})|-)-(\d\d)-(\d\d)$/;
// Outlook writes 0/0/00 or 1/1/4501 for "none".
const NONE = /^(?:[\s0./?–—-]*|n\/?a|null|none|unknown|tb[acd]|0?1[./]0?1[./]4501)$/i;
const TIME = /(?:t|,? (?:at )?)\d{1,2}:\d\d.*$/;
// Programs write midnight in Europe as the evening before in UTC.
const EUROPEAN_MIDNIGHT = /^(\d{4})-(\d\d)-(\d\d)t2[0-3]:00:00(?:\.0+)?z$/;
const PLACEHOLDER_YEARS = new Set([1604, 1900]);

export const meansNoDate = (text) => NONE.test(text);

const pad = (number, length) => `${number}`.padStart(length, "0");

/** "1990-03-10", or "--03-10" without a year. */
export const isoTextOf = ({year, month, day}) =>
  `${year ? pad(year, 4) : "-"}-${pad(month, 2)}-${pad(day, 2)}`;

const isYear = (digits) => digits.length === 4 || digits > 31;

function scanNumbers(numbers, text) {
  const [first, second, third] = numbers;
  if (numbers.length === 1) {
    const packed = /^(19\d\d|20\d\d|1604|--)(\d\d)(\d\d)$/.exec(text);
    if (!packed) return null;
    return {year: packed[1] === "--" ? undefined : packed[1], month: packed[2], day: packed[3]};
  }
  if (numbers.length === 2 && text.startsWith("--")) return {month: first, day: second};
  if (numbers.length === 3 && first.length === 4) {
    return {year: first, month: second, day: third, mark: /\D/.exec(text)[0]};
  }
  if (numbers.length > 3 || first.length > 2 || second.length > 2) return null;
  return {numbers, mark: /\d(\D)/.exec(text)[1]};
}

/**
 * Gives `{year, month, day}` as written, or `{numbers}` when their order is open, or null for what
 * is no date. `mark` is the sign between the numbers.
 */
export function scanDate(written) {
  if (!written || written.length > LONGEST || !TWO_PARTS.test(written)) return null;
  const iso = ISO.exec(written);
  if (iso) return {year: iso[1], month: iso[2], day: iso[3], mark: iso[1] && "-"};

  const folded = fold(written).replace(/'/g, "");
  const evening = EUROPEAN_MIDNIGHT.exec(folded)?.slice(1).map(Number);
  if (evening?.[0] > 1000 && isRealDate({year: evening[0], month: evening[1], day: evening[2]})) {
    return scanDate(partsOf(epochDayOf(...evening) + 1).iso);
  }

  const text = folded.replace(TIME, "");
  const numbers = text.match(/\d+/g);
  const words = text.match(/[a-z\u0370-\u052f]+/g)?.filter((word) => !FILLER_WORDS.has(word)) ?? [];
  if (!numbers || words.length > 1) return null;
  if (words.length === 0) return scanNumbers(numbers, text);

  const month = monthOfWord(words[0]);
  const [day, year] = isYear(numbers[0]) ? [numbers[1], numbers[0]] : numbers;
  return month && day?.length <= 2 && numbers.length <= 2 ? {year, month, day} : null;
}

/** A spreadsheet's count of days, which a date becomes when its cell loses the date format. */
export function scanSerial(written, date1904) {
  if (!/^\d{5}([.,]\d+)?$/.test(written)) return null;
  return scanDate(partsOf(parseInt(written, 10) - (date1904 ? 24107 : 25569)).iso);
}

function inOrder(scan, order) {
  if (!scan.numbers) return scan;
  const [first, second, third] = scan.numbers;
  if (order === "ymd" && third?.length <= 2) return {year: first, month: second, day: third};
  const monthFirst = order === "mdy" || (order === "ymd" && !third);
  return {year: third, month: monthFirst ? first : second, day: monthFirst ? second : first};
}

/** Whether the numbers make a day and a month when they are read in this order. */
export function fitsOrder(scan, order) {
  const {month, day} = inOrder(scan, order);
  return isRealDate({month: +month, day: +day});
}

function fullYear(digits, {month, day}, type, today) {
  const {yearsAhead, counts} = TRAITS[type];
  if (digits.length === 2) {
    const year = 2000 + Number(digits);
    const tooLate =
      yearsAhead === 0 ? epochDayOf(year, month, day) > today : year > yearOf(today) + yearsAhead;
    return tooLate ? year - 100 : year;
  }
  const year = Number(digits);
  return year <= (counts === "age" ? 1900 : 999) || PLACEHOLDER_YEARS.has(year) ? null : year;
}

/** The date with its year as written, for a row that this app exported. */
export function literalDateFrom(scan, order) {
  const {year, month, day} = inOrder(scan, order);
  return {year: year ? Number(year) : null, month: +month, day: +day};
}

/** Gives `{date}`, or `{error}`: a key under "transfer.failures". */
export function dateFrom(scan, {order, type, today, spareYear, yearless}) {
  const parts = inOrder(scan, order);
  const date = {year: null, month: +parts.month, day: +parts.day};
  if (!isRealDate(date)) {
    return {error: ORDERS.some((other) => fitsOrder(scan, other)) ? "otherOrder" : "noSuchDate"};
  }
  const digits = parts.year ?? spareYear;
  if (!digits || yearless || TRAITS[type].fromCalendar) return {date};
  if (!/^(\d\d|[0-2]\d{3})$/.test(digits)) return {error: "noSuchDate"};
  date.year = fullYear(digits, date, type, today);
  if (!isRealDate(date)) return {error: "noSuchDate"};
  const isAhead = date.year !== null && epochDayOf(date.year, date.month, date.day) > today;
  return isAhead && TRAITS[type].yearsAhead === 0 ? {error: "future"} : {date};
}
