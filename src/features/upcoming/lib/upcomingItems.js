// The items of the Upcoming list. An occurrence stands for its own row. Any other item has a `kind`,
// which UpcomingItem draws.
import {epochDayOf, partsOf, yearOf} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {isOwnEvent, upcomingOccurrences} from "../../../shared/domain/occurrences";
import {missedOccurrences} from "./missedOccurrences";
import {narrow} from "./narrow";

const WEEK_DAYS = 7;
const MOST_CARDS = 2;
const FOLDED_ROWS = 3;

/** The Christmas reminder is switched off on its own screen, so it cannot be selected here. */
export const isSelectable = ({event}) => Boolean(event) && event.type !== "christmas";

/** Notable days and one-offs that are over do not make the list any less empty. */
export const hasNoOne = (records, today) =>
  records.people.length === 0 &&
  !upcomingOccurrences(records, today).some(({event}) => isOwnEvent(event));

const section = (name, items, quiet) =>
  items.length > 0 ? [{kind: "section", name, quiet}, ...items] : [];

/** The first few items and a button for the rest, until the section is among the `unfolded`. */
function foldedSection(name, items, unfolded) {
  if (unfolded.includes(name) || items.length <= FOLDED_ROWS + 1) return section(name, items);
  const more = {kind: "more", name, hidden: items.length - FOLDED_ROWS};
  return section(name, [...items.slice(0, FOLDED_ROWS), more]);
}

function firstFrom(occurrences, first) {
  const index = occurrences.findIndex(({epochDay}) => epochDay >= first);
  return index < 0 ? occurrences.length : index;
}

const isCelebration = ({event}) => TRAITS[event.type].celebration;
const isQuiet = ({event}) => TRAITS[event.type].quiet;
const withKind = (kind) => (occurrence) => ({...occurrence, kind});

function todayItems(occurrences) {
  const celebrations = occurrences.filter(isCelebration);
  const others = occurrences.filter((occurrence) => !isCelebration(occurrence));
  const kind = celebrations.length <= MOST_CARDS ? "card" : "smallCard";
  const items = [...celebrations.map(withKind(kind)), ...others];
  return section("today", items, occurrences.every(isQuiet));
}

function underMonths(occurrences, today) {
  const items = [];
  let nextMonth = -Infinity;
  for (const occurrence of occurrences) {
    if (occurrence.epochDay >= nextMonth) {
      const {year, month} = partsOf(occurrence.epochDay);
      const withYear = year !== yearOf(today);
      items.push({kind: "month", epochDay: occurrence.epochDay, month, withYear});
      nextMonth = epochDayOf(year, month, 31) + 1;
    }
    items.push(occurrence);
  }
  return items;
}

/** `filter` is `{query, groupId, type}`, or null for the whole list. */
export function upcomingItems(records, {today, zone, filter, unfolded}) {
  const found = filter && narrow(records, today, filter);
  const all = upcomingOccurrences(records, today);
  const recent = missedOccurrences(records, today, zone);
  const [coming, missed] = found
    ? [all.filter(found.keeps), recent.filter(found.keeps)]
    : [all, recent];
  const tomorrow = firstFrom(coming, today + 1);
  const later = firstFrom(coming, today + WEEK_DAYS + 1);

  const first = todayItems(coming.slice(0, tomorrow));
  const rest = [].concat(
    foldedSection("missed", missed.map(withKind("missed")), unfolded),
    section("week", coming.slice(tomorrow, later)),
    underMonths(coming.slice(later), today),
  );
  if (!found) {
    // No grinning mascot beside a memorial of this week, or over one that heads the list.
    const quiet = coming.slice(0, Math.max(later, tomorrow + 1)).some(isQuiet);
    return first.concat({kind: "corner", quiet, isFirst: first.length === 0}, rest);
  }

  const own = first.concat(
    rest,
    section("past", found.past),
    section(
      "undated",
      found.undated.map((person) => ({kind: "person", person})),
    ),
  );
  const calendar = foldedSection(
    "calendar",
    found.nameDays.map((nameDay) => ({kind: "nameDay", nameDay})),
    unfolded,
  );
  return found.guessed && own.length > 0
    ? calendar.concat({kind: "guesses"}, own)
    : own.concat(calendar);
}
