// Chooses which notifications the phone holds. docs/reminders.md gives the rules.
import {DAY_MS} from "../../shared/domain/days";
import {nextDayOf} from "../../shared/domain/occurrences";
import {ruleOf} from "../../shared/domain/reminderRules";
import {fireAtOf} from "../../shared/domain/reminderTimes";
import {epochDayAt, instantAt} from "../../shared/domain/zones";
import {createCandidate, findReminders, groupReminders, inFiringOrder} from "./candidates";
import {findOverviews, overviewItems} from "./overviews";

/**
 * @typedef {import("./candidates").Candidate & {items: object[], overview: boolean,
 *   asksToOpen: boolean}} Notification `items` is what its text names: each `{event, day, leadDays,
 *   followUp}` once, soonest first.
 */

const WINDOW_DAYS = 60;
// Easter comes again after 350 days at the soonest, and every other date later.
const SHORTEST_YEAR_DAYS = 349;
const REQUEST = {daysEarly: 3, minutes: 10 * 60};

/** The candidates in the order in which they get a slot. */
function bySlotOrder(candidates, {now, zone}) {
  const windowEnd = instantAt(epochDayAt(now, zone) + WINDOW_DAYS + 1, 0, zone);
  const veryNext = candidates.find(({reminders}) => reminders.some(({carried}) => !carried));
  const claims = [
    (candidate) => candidate === veryNext,
    ({reminders}) => reminders.some(({carried}) => carried),
    ({fireAt}) => fireAt < windowEnd,
    ({reminders}) => reminders.some(({last}) => last),
    () => true,
  ];
  return [...new Set(claims.flatMap((hasClaim) => candidates.filter(hasClaim)))];
}

/** The instant at which the first of these reminders comes a second time, a year on. */
function firstRepeatAt(candidates, {records, zone}) {
  let first = Infinity;
  for (const {kind, fireAt, reminders} of candidates) {
    if (fireAt + SHORTEST_YEAR_DAYS * DAY_MS > first) break;
    for (const reminder of kind === "due" ? reminders : []) {
      const epochDay = reminder.carried ? null : nextDayOf(reminder.event, reminder.epochDay + 1);
      if (epochDay === null) continue;
      const {rule} = ruleOf(reminder.event, records);
      first = Math.min(first, fireAtOf({...reminder, epochDay}, rule, zone));
    }
  }
  return first;
}

/** Gives the `chosen` candidates in firing order, and `coverEnd`, when the first could be missed. */
function fillSlots(ordered, slots, {repeatsAt, idleEnd}) {
  const chosen = ordered.slice(0, slots).sort(inFiringOrder);
  const leftOutAt = ordered
    .slice(slots)
    .reduce((first, {fireAt}) => Math.min(first, fireAt), repeatsAt);
  const needsPhoneUntil = leftOutAt < Infinity ? Infinity : (chosen.at(-1)?.fireAt ?? -Infinity);
  return {chosen, coverEnd: needsPhoneUntil > idleEnd ? Math.min(leftOutAt, idleEnd) : leftOutAt};
}

// A late reminder may be showing already, and Wished withdraws a snooze or a follow-up.
const isSureToFire = ({carried, followUp}) => !carried && !followUp;

/** The last candidate before the end of cover that is sure to be seen. */
const lastToAsk = ({chosen, coverEnd}, canAsk) =>
  chosen.findLast((candidate) => {
    const {kind, fireAt, reminders} = candidate;
    if (kind === "request") return true;
    return fireAt <= coverEnd && reminders.some(isSureToFire) && canAsk(candidate);
  });

/** Adds a notification that only asks to open the app. Null when its time has passed. */
function withRequest({chosen, coverEnd}, {now, zone}) {
  const fireAt = instantAt(epochDayAt(coverEnd, zone) - REQUEST.daysEarly, REQUEST.minutes, zone);
  if (fireAt <= now) return null;
  const request = createCandidate({kind: "request", quiet: false, fireAt, reminders: []});
  return {chosen: [...chosen, request].sort(inFiringOrder), coverEnd};
}

function itemsOf({kind, reminders}, state) {
  if (kind === "overview") return overviewItems(reminders[0].epochDay, state);
  const byOccurrence = new Map(
    reminders.map((item) => [`${item.event.id} ${item.epochDay}`, item]),
  );
  return [...byOccurrence.values()].sort((a, b) => a.epochDay - b.epochDay);
}

/**
 * Gives `{notifications, coverEndsAt}`: at most `capacity` Notifications in firing order, and the
 * instant from which a reminder could be missed (null when there is none).
 *
 * `carried` lists snoozed and late reminders, which keep their own instant, and `isDone` is true for
 * one that has fired. `idleEnd` is when the system may drop the alarms of an app that was not
 * opened. `canAsk` says whether a candidate can be trusted with the request to open the app.
 */
export function planReminders({
  capacity,
  carried = [],
  isDone = () => false,
  idleEnd = Infinity,
  canAsk = () => true,
  ...rest
}) {
  const state = {...rest, isDone};
  const overviews = findOverviews(state);
  const candidates = groupReminders([...carried, ...findReminders(state), ...overviews.reminders]);
  const ordered = bySlotOrder(candidates, state);
  const limits = {
    repeatsAt: Math.min(firstRepeatAt(candidates, state), overviews.repeatsAt),
    idleEnd,
  };

  let slots = fillSlots(ordered, capacity, limits);
  if (slots.coverEnd < Infinity && !lastToAsk(slots, canAsk) && capacity > 1) {
    slots = withRequest(fillSlots(ordered, capacity - 1, limits), state) ?? slots;
  }
  const asksFrom = slots.coverEnd < Infinity ? (lastToAsk(slots, canAsk)?.fireAt ?? 0) : Infinity;

  return {
    notifications: slots.chosen.map((candidate) => ({
      ...candidate,
      overview: candidate.kind === "overview",
      items: itemsOf(candidate, state),
      asksToOpen: candidate.fireAt >= asksFrom,
    })),
    coverEndsAt: slots.coverEnd < Infinity ? slots.coverEnd : null,
  };
}
