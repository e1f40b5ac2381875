// The weekly overview. To the plan and the ledger, each week's is a reminder of the event OVERVIEW.
import {weekdayOf} from "../../shared/domain/days";
import {TRAITS} from "../../shared/domain/eventTypes";
import {activeEvents, nextDayOf, nextOccurrences} from "../../shared/domain/occurrences";
import {fireAtOf} from "../../shared/domain/reminderTimes";
import {isPaused} from "../../shared/domain/tiers";
import {epochDayAt} from "../../shared/domain/zones";

export const OVERVIEW = {id: "weekly-overview"};
export const WEEK_DAYS = 7;

const listedEvents = ({records, tier}) =>
  activeEvents(records).filter((event) => !TRAITS[event.type].quiet && !isPaused(event, tier));

/** What the overview that starts on `firstDay` lists. */
export const overviewItems = (firstDay, state) =>
  nextOccurrences(listedEvents(state), firstDay, firstDay + WEEK_DAYS - 1).map(
    ({event, epochDay}) => ({
      event,
      epochDay,
      leadDays: epochDay - firstDay,
    }),
  );

/** The overview's Reminder on a day, or null when it is off or belongs to another weekday. */
export function overviewOn(epochDay, {records, zone}) {
  const rule = records.settings.weeklyOverview;
  if (!rule || weekdayOf(epochDay) !== rule.weekday % WEEK_DAYS) return null;
  const reminder = {event: OVERVIEW, epochDay, leadDays: 0};
  return {...reminder, fireAt: fireAtOf(reminder, rule, zone)};
}

/**
 * Gives `reminders`, one for each week that holds an event's next occurrence, and `repeatsAt`, the
 * instant of the first overview that only a later occurrence calls for.
 */
export function findOverviews(state) {
  const {records, now, zone, isDone} = state;
  if (!records.settings.weeklyOverview) return {reminders: [], repeatsAt: Infinity};
  const isAhead = (reminder) => reminder?.fireAt > now && !isDone(reminder);
  let firstDay = epochDayAt(now, zone) - 1;
  while (!isAhead(overviewOn(firstDay, state))) firstDay++;

  const weekOf = (epochDay) => epochDay - ((epochDay - firstDay) % WEEK_DAYS);
  const next = nextOccurrences(listedEvents(state), firstDay);
  const weeks = new Set(next.map(({epochDay}) => weekOf(epochDay)));
  let firstRepeat = Infinity;
  for (const {event, epochDay} of next) {
    const again = nextDayOf(event, epochDay + 1);
    if (again !== null && !weeks.has(weekOf(again))) firstRepeat = Math.min(firstRepeat, again);
  }
  return {
    reminders: [...weeks].map((week) => overviewOn(week, state)),
    repeatsAt: firstRepeat === Infinity ? Infinity : overviewOn(weekOf(firstRepeat), state).fireAt,
  };
}
