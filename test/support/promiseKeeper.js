// Judges a stand-in phone by what it shows and when. It knows the records, and nothing of the plan.
import {
  addDays,
  fallsOn,
  isWished,
  overviewsBetween,
  remindersBetween,
  wallTime,
} from "./plainCalendar";

const DAY_MS = 86400000;
// A reminder that is due during a pass is set a few seconds ahead.
const SLACK_MS = 10000;
const DATE =
  /\d+ (January|February|March|April|May|June|July|August|September|October|November|December)/;
const NAME = /N\d+x/g;
const dates = new Intl.DateTimeFormat("en-GB", {day: "numeric", month: "long", timeZone: "UTC"});

// Each event has a person of its own, whose name is the event's id.
const mentionOf = ({event, date}) => `${event?.id ?? "overview"} ${dates.format(new Date(date))}`;
const mentionsIn = (line) =>
  DATE.test(line) ? (line.match(NAME) ?? []).map((name) => `${name} ${line.match(DATE)[0]}`) : [];

/** A reminder becomes a debt when its time comes, and the phone pays it by showing it. */
export function createPromiseKeeper(state) {
  const faults = [];
  const snoozes = [];
  const owedAt = new Map();
  let debts = [];
  let paid = 0;

  function remindersNear(from, to) {
    const {records, zone, tier} = state;
    const dateAt = (instant) => wallTime(instant, zone).slice(0, 10);
    const span = [records, addDays(dateAt(from), -1), addDays(dateAt(to), 1), zone, tier];
    const stands = ({event: {id}, date}) =>
      records.events.some(
        (event) => event.id === id && fallsOn(event, date) && !isWished(records, event, date),
      );
    return [...remindersBetween(...span), ...overviewsBetween(...span), ...snoozes.filter(stands)];
  }

  function owe(reminder, terms) {
    if (owedAt.has(reminder.key)) return;
    owedAt.set(reminder.key, reminder.fireAt);
    debts.push({...reminder, mention: mentionOf(reminder), ...terms});
  }

  function pay(matches, label, at) {
    const open = debts.filter(matches);
    const debt =
      open.find(({fireAt}) => at - fireAt <= SLACK_MS) ??
      open.findLast(({late, excused}) => late || excused);
    if (!debt) faults.push(`not due at ${wallTime(at, state.zone)}: ${label}`);
    else paid++;
    debts = debts.filter((other) => other !== debt);
    // One notification names an occurrence once, however many of its reminders it holds.
    for (const other of debts)
      if (other.mention === debt?.mention && (other.late || other.fireAt === debt.fireAt))
        other.excused = true;
    return debt;
  }

  return {
    snoozes,

    /** `termsOf(reminder)` gives `{late, excused}`: whether it may come late, or not at all. */
    passTime(from, to, termsOf) {
      for (const reminder of remindersNear(from, to)) {
        if (reminder.fireAt > from && reminder.fireAt <= to) owe(reminder, termsOf(reminder));
      }
    },

    /** Runs a change of the records, tier or zone. A reminder whose time it skips is owed late. */
    change(now, apply) {
      const ahead = new Set(
        remindersNear(now, now + DAY_MS)
          .filter(({fireAt}) => fireAt > now)
          .map(({key}) => key),
      );
      apply();
      const passed = remindersNear(now - 4 * DAY_MS, now).filter(({fireAt}) => fireAt <= now);
      const stillDue = new Set(passed.map(({key}) => key));
      const isVoid = ({key, late, excused, fireAt}) =>
        (late || excused) && fireAt > now - 4 * DAY_MS && !stillDue.has(key);
      debts.filter(isVoid).forEach(({key}) => owedAt.delete(key));
      debts = debts.filter((debt) => !isVoid(debt));
      passed.filter(({key}) => ahead.has(key)).forEach((reminder) => owe(reminder, {late: true}));
    },

    /** Each reminder after `now` is due again when its time comes. */
    setClockBack(now) {
      for (const [key, at] of owedAt) if (at > now) owedAt.delete(key);
      debts = debts.filter(({key}) => owedAt.has(key));
    },

    /** Gives the debts that the notification paid. */
    see({title, body, at}) {
      const lines = [title, ...body.split("\n")];
      if (title.startsWith("The week ahead")) {
        const mention = `overview ${title.match(DATE)[0]}`;
        const debt = pay((open) => open.mention === mention, mention, at);
        const [shown, listed] = [lines.flatMap(mentionsIn), debt?.listed.map(mentionOf)];
        if (debt && !debt.late && !debt.excused && shown.sort().join() !== listed.sort().join())
          faults.push(`wrong list: ${mention}`);
        return [];
      }
      const named = lines
        .flatMap(mentionsIn)
        .map((mention) => pay((open) => open.mention === mention, mention, at));
      const more = Number(title.match(/and (\d+) more$/)?.[1] ?? 0);
      const isQuiet = body.includes("Remembering");
      const isUnnamed = ({event}) => event && (event.type === "memorial") === isQuiet;
      return [...named, ...Array.from({length: more}, () => pay(isUnnamed, title, at))];
    },

    verdict: () => ({
      paid,
      faults: [...faults, ...debts.filter(({excused}) => !excused).map(({key}) => `lost: ${key}`)],
    }),
  };
}
