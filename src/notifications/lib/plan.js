// Chooses which notifications the phone holds. docs/reminders.md gives the rules.
import {DAY_MS} from "../../shared/domain/days";
import {nextDayOf} from "../../shared/domain/occurrences";
import {dayAt, instantAt} from "../../shared/domain/zones";
import {findMoments, isQuiet, itemsOf} from "./moments";

const WINDOW_DAYS = 60;
// Easter comes again after 350 days at the soonest, and every other date later.
const SHORTEST_YEAR_DAYS = 349;
const NUDGE = {daysEarly: 3, minutes: 10 * 60};

export const notificationId = ({fireAt, quiet, snoozed}) =>
  `${snoozed ? "snooze" : "due"}-${quiet ? "quiet" : "loud"}-${fireAt}`;

export const fireAtOfId = (id) => Number(id.split("-")[2]);

const kindOrder = ({quiet, snoozed}) => (snoozed ? 2 : 0) + (quiet ? 1 : 0);
const inFiringOrder = (a, b) => a.fireAt - b.fireAt || kindOrder(a) - kindOrder(b);

/** Joins moments that share an instant: two times of day can, on the night the clocks go forward. */
function gather(moments) {
  const groups = [];
  let group = null;
  for (const moment of moments.sort(inFiringOrder)) {
    const {fireAt, quiet, snoozed} = moment;
    if (group === null || group.fireAt !== fireAt || kindOrder(group) !== kindOrder(moment)) {
      groups.push(
        (group = {
          fireAt,
          quiet,
          snoozed,
          moments: [moment],
          holdsLast: false,
          carried: false,
          chosen: false,
        }),
      );
    } else group.moments.push(moment);
    if (moment.holdsLast) group.holdsLast = true;
    if (moment.carried) group.carried = true;
  }
  return groups;
}

function choose(groups, slots, {now, windowEnd}) {
  const veryNext = groups.find((group) => group.fireAt > now && !group.snoozed);
  const claims = [
    (group) => group === veryNext,
    (group) => group.carried,
    (group) => group.fireAt < windowEnd,
    (group) => group.holdsLast,
    () => true,
  ];
  let free = slots;
  for (const hasClaim of claims) {
    for (let index = 0; free > 0 && index < groups.length; index++) {
      if (groups[index].chosen || !hasClaim(groups[index])) continue;
      groups[index].chosen = true;
      free--;
    }
  }
}

/** The instant of the first reminder that is not scheduled, next year's repeats included. */
function firstLeftOut(groups, zone) {
  let first = groups.find((group) => !group.chosen)?.fireAt ?? Infinity;
  for (const {fireAt, moments} of groups) {
    if (fireAt + SHORTEST_YEAR_DAYS * DAY_MS > first) break;
    for (const moment of moments.filter(({carried}) => !carried)) {
      for (const {event, day, leadDays} of itemsOf(moment)) {
        const again = nextDayOf(event, day + 1);
        if (again !== null)
          first = Math.min(first, instantAt(again - leadDays, moment.minutes, zone));
      }
    }
  }
  return first;
}

/** When the phone would stop the alarms before any reminder could ask to open the app, this asks. */
function nudgeBefore(idleEnd, groups, {now, zone}) {
  if (!(groups.length > 0 && groups[0].fireAt > idleEnd)) return null;
  const fireAt = instantAt(dayAt(idleEnd, zone) - NUDGE.daysEarly, NUDGE.minutes, zone);
  return fireAt > now ? {fireAt, quiet: false, moments: [], carried: true} : null;
}

const carriedMoment = ({event, day, leadDays, fireAt, snoozed}) => ({
  fireAt,
  fireDay: day - leadDays,
  quiet: isQuiet(event),
  snoozed,
  carried: true,
  entries: [event, leadDays],
});

/**
 * Gives `{notifications, coverEndsAt}`: at most `capacity` notifications in firing order, and the
 * instant from which a reminder could be missed (null when there is none).
 *
 * `carried` lists snoozed and late reminders, which keep their own instant. `idleEnd` is when the
 * system may drop the alarms of an app that was not opened.
 */
export function planReminders(input) {
  const {now, zone, capacity, carried = [], idleEnd = Infinity} = input;
  const groups = gather(findMoments(input).concat(carried.map(carriedMoment)));
  const nudge = nudgeBefore(idleEnd, groups, input);
  if (nudge) groups.unshift(nudge);
  choose(groups, capacity, {
    now,
    windowEnd: instantAt(dayAt(now, zone) + WINDOW_DAYS + 1, 0, zone),
  });

  const chosen = groups.filter((group) => group.chosen);
  const leftOut = firstLeftOut(groups, zone);
  const outlastsIdle =
    chosen.length > 0 && Math.max(chosen.at(-1).fireAt, leftOut < Infinity ? leftOut : 0) > idleEnd;
  const coverEnd = outlastsIdle ? Math.min(leftOut, idleEnd) : leftOut;
  // A late notification may be showing already, and Wished can withdraw a snooze: neither can be
  // relied on to ask.
  const lastCovered = chosen.findLast(
    ({fireAt, snoozed}) => fireAt <= coverEnd && fireAt > now && !snoozed,
  );
  const asksFrom = coverEnd === Infinity ? Infinity : (lastCovered?.fireAt ?? -Infinity);

  const notifications = chosen.map((group) => ({
    id: notificationId(group),
    fireAt: group.fireAt,
    quiet: group.quiet,
    snoozed: group.snoozed === true,
    asksToOpen: group.fireAt >= asksFrom,
    items: group.moments.flatMap(itemsOf).sort((a, b) => a.day - b.day),
  }));
  return {notifications, coverEndsAt: coverEnd === Infinity ? null : coverEnd};
}
