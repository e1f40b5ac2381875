// The streak's stored past: `streakDays` has an entry for each ended day with a wish or a miss, in
// date order. Its last entry, even an empty one, is the last day that is settled.
import {epochDayOfIso, isoOf} from "./days";
import {TRAITS} from "./eventTypes";
import {byId, groupBy} from "./lookups";
import {activeEvents, daysOfEvent, usualDay} from "./occurrences";
import {activeRuleOf} from "./reminderRules";

/** After a flight west, a wish that was on time can lie this far after "today". */
export const TRAVEL_DAYS = 2;
/** So many of the latest wishes and misses keep their event. */
export const RECENT_MARKS = 10;
// A settled wish further ahead than this means that the clock is wrong now, and was right then.
const CLOCK_DOUBT_DAYS = 31;
const YEAR_DAYS = 366;
const LONGEST_PAST_DAYS = 20 * YEAR_DAYS;

const byDate = (a, b) => (a.date < b.date ? -1 : 1);
const isCounted = ({wished, missed}) => wished + missed > 0;
const markKey = ({eventId, date}) => `${eventId} ${date}`;

/** Only a celebration whose reminders are on can be missed. */
export const isReminded = (event, records, tier) =>
  TRAITS[event.type].celebration && activeRuleOf(event, records, tier) !== null;

const remindedCelebrations = (records, tier) =>
  activeEvents(records).filter((event) => isReminded(event, records, tier));

/** The day on which an event was added, or given its date, can only add. */
export const firstMissableDay = ({trackedSince}) =>
  trackedSince ? epochDayOfIso(trackedSince) + 1 : -Infinity;

/** The on-time wishes from `from` to `last`, each once, as a Map of marks. */
export function onTimeWishes(wishLogs, from, last) {
  const [first, final] = [isoOf(from), isoOf(last)];
  const marks = new Map();
  for (const {eventId, date, onTime} of wishLogs) {
    if (onTime && date >= first && date <= final) {
      marks.set(markKey({eventId, date}), {eventId, date, wished: true});
    }
  }
  return marks;
}

function judgeDays({events, wishLogs}, from, last) {
  const wishes = onTimeWishes(wishLogs, from, last);
  const misses = events
    .flatMap((event) =>
      daysOfEvent(event, Math.max(from, firstMissableDay(event)), last).map((epochDay) => ({
        eventId: event.id,
        date: isoOf(epochDay),
        wished: false,
      })),
    )
    .filter((mark) => !wishes.has(markKey(mark)));
  return [...groupBy([...wishes.values(), ...misses], (mark) => mark.date)]
    .map(([date, marks]) => {
      const wished = marks.filter((mark) => mark.wished).length;
      return {date, wished, missed: marks.length - wished, marks};
    })
    .sort(byDate);
}

/** Data with no stored past is read as format 1 read it, so it keeps the streak and best it had. */
function judgeUnsettledPast(records, {today, tier}) {
  const wishLogs = records.wishLogs.map((log) => {
    const event = log.date && byId(records.events).get(log.eventId);
    const epochDay = event ? usualDay(event, log.occurrenceYear) : today;
    return epochDay < today ? {...log, date: isoOf(epochDay)} : log;
  });
  const dated = wishLogs.filter(({date}) => date).sort(byDate);
  const logsByEvent = groupBy(dated, (log) => log.eventId);
  const events = remindedCelebrations(records, tier)
    .filter((event) => !byId(records.people).get(event.personId)?.deceased)
    // Nothing shows that an event without `trackedSince` was known before its first wish.
    .map((event) => ({
      ...event,
      trackedSince: event.trackedSince ?? logsByEvent.get(event.id)?.[0].date,
    }))
    .filter((event) => event.trackedSince);
  // Misses before the first wish change no figure, so only a year of them is kept.
  const from = Math.min(today - YEAR_DAYS, dated[0] ? epochDayOfIso(dated[0].date) : today);
  return judgeDays({events, wishLogs}, Math.max(from, today - LONGEST_PAST_DAYS), today - 1);
}

/** Drops empty days and old marks, and ends the list on `last`. */
function closeOn(last, entries) {
  const days = entries.filter(isCounted);
  let room = RECENT_MARKS;
  for (let index = days.length - 1; index >= 0; index--) {
    const {marks, ...counts} = days[index];
    if (!marks) continue;
    const kept = room > 0 ? marks.slice(-room) : [];
    room -= kept.length;
    days[index] =
      kept.length > 0
        ? {...counts, marks: kept.map(({eventId, wished}) => ({eventId, wished}))}
        : counts;
  }
  const date = isoOf(last);
  return days.at(-1)?.date === date ? days : [...days, {date, wished: 0, missed: 0}];
}

/**
 * `streakDays` up to yesterday; the same array when it ends there already. The new days are judged
 * by the records and the tier given, so this must run before either changes.
 */
export function settleStreakDays(records, {today, tier}) {
  const yesterday = today - 1;
  if (records.streakDays.length === 0) {
    return closeOn(yesterday, judgeUnsettledPast(records, {today, tier}));
  }
  const days = [...records.streakDays].sort(byDate);
  const settled = epochDayOfIso(days.at(-1).date);
  if (settled === yesterday) return records.streakDays;
  if (settled < yesterday) {
    const from = Math.max(settled + 1, today - LONGEST_PAST_DAYS);
    const events = remindedCelebrations(records, tier);
    return closeOn(yesterday, days.concat(judgeDays({...records, events}, from, yesterday)));
  }
  // The clock went back, after a flight or because it was ahead. Days that have not ended reopen.
  const lastWish = days.findLast(({wished}) => wished > 0);
  if (lastWish && epochDayOfIso(lastWish.date) > today + CLOCK_DOUBT_DAYS)
    return records.streakDays;
  const ended = days.filter(({date}) => epochDayOfIso(date) < today);
  return closeOn(yesterday, ended);
}

/** An on-time wish of a day that is not settled yet. It must outlive its event, to be counted. */
export const awaitsSettling = (log, streakDays) =>
  log.onTime && log.date > (streakDays.at(-1)?.date ?? "");

/**
 * The past after a restore by hand. The days since this phone's first wish or miss stand, and the
 * backup can only add wishes to them, so the best never falls.
 */
export function restoredStreakDays(records, backup, when) {
  const ours = settleStreakDays(records, when).filter(isCounted);
  const theirs = settleStreakDays(backup, when);
  if (ours.length === 0) return theirs;
  const days = new Map(ours.map((entry) => [entry.date, entry]));
  for (const entry of theirs) {
    const {wished, missed} = days.get(entry.date) ?? {wished: 0, missed: 0};
    if (entry.date < ours[0].date) days.set(entry.date, entry);
    else if (entry.wished > wished) {
      const marks = entry.marks?.filter((mark) => mark.wished || missed > 0);
      days.set(entry.date, {...entry, missed: Math.min(missed, entry.missed), marks});
    }
  }
  const joined = [...days.values()].sort(byDate);
  return closeOn(Math.max(when.today - 1, epochDayOfIso(joined.at(-1).date)), joined);
}

/** An import changes no settled day. Only an app that has counted nothing takes the file's past. */
export function importedStreakDays(records, file, when) {
  const ours = settleStreakDays(records, when);
  return ours.some(isCounted) ? ours : settleStreakDays(file, when);
}
