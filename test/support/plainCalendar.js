// Dates and zones worked out the slow and obvious way, sharing no code with the app.
const DAY_MS = 86400000;
const formatters = {};

/** "2027-03-10 09:00" */
export function wallTime(instant, timeZone) {
  formatters[timeZone] ??= new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return formatters[timeZone].format(instant);
}

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function fallsOn({month, day, year, repeat, type}, date) {
  if (month !== Number(date.slice(5, 7))) return false;
  const [thisYear, , thisDay] = date.split("-").map(Number);
  if (repeat === "once" ? year !== thisYear : type !== "nameday" && year > thisYear) return false;
  const isLeap = new Date(Date.UTC(thisYear, 1, 29)).getUTCDate() === 29;
  return thisDay === (month === 2 && day === 29 && !isLeap ? 28 : day);
}

const instants = new Map();

/** The first instant that shows the time, or an hour later when the clocks skip it. */
export function firstInstant(date, time, zone) {
  const key = `${date} ${time} ${zone}`;
  if (!instants.has(key)) {
    const asUtc = Date.parse(`${date}T${time}Z`);
    const candidates = Array.from({length: 53}, (_, step) => asUtc + (step - 28) * 1800000);
    const showing = (shift) => {
      const wanted = wallTime(asUtc + shift, "UTC");
      return candidates.find((instant) => wallTime(instant, zone) === wanted);
    };
    instants.set(key, showing(0) ?? showing(3600000));
  }
  return instants.get(key);
}

const CELEBRATIONS = ["birthday", "nameday", "anniversary", "work", "pet"];
const isPaused = ({type}, tier) => tier === "free" && !["birthday", "nameday"].includes(type);

export function plainRuleOf(event, {reminderRules, people, groups}) {
  if (event.reminderOverride) return event.reminderOverride;
  const rule = reminderRules.find(({eventType}) => eventType === event.type) ?? {
    enabled: true,
    timeOfDay: "09:00",
    leadDays: [0],
  };
  if (!rule.enabled || rule.leadDays.length === 0 || !CELEBRATIONS.includes(event.type))
    return rule;
  const groupId = people.find(({id}) => id === event.personId)?.groupId;
  return {...rule, ...groups.find(({id}) => id === groupId)?.reminder};
}

export const isWished = ({wishLogs}, event, date) =>
  wishLogs.some((log) => log.eventId === event.id && date.startsWith(log.occurrenceYear));

/** Every `{key, event, date, fireAt}` whose firing date lies from `first` to `last`. */
export function remindersBetween(records, first, last, zone, tier = "pro") {
  const found = [];
  for (let date = first; date <= addDays(last, 14); date = addDays(date, 1)) {
    for (const event of records.events.filter((candidate) => fallsOn(candidate, date))) {
      const {enabled, timeOfDay, advanceTime, followUpTime, leadDays} = plainRuleOf(event, records);
      if (!enabled || isPaused(event, tier) || isWished(records, event, date)) continue;
      const times = leadDays.map((lead) => [
        lead,
        lead,
        lead ? (advanceTime ?? timeOfDay) : timeOfDay,
      ]);
      if (followUpTime > timeOfDay && leadDays.includes(0) && CELEBRATIONS.includes(event.type)) {
        times.push(["again", 0, followUpTime]);
      }
      for (const [label, lead, time] of times) {
        const fireDate = addDays(date, -lead);
        if (fireDate < first || fireDate > last) continue;
        const fireAt = firstInstant(fireDate, time, zone);
        found.push({key: `${event.id} ${date} ${label}`, event, date, fireAt});
      }
    }
  }
  return found;
}

/** Every weekly overview from `first` to `last`, as `{key, date, fireAt, listed: [{event, date}]}`. */
export function overviewsBetween({events, settings}, first, last, zone, tier = "pro") {
  const {weekday, timeOfDay} = settings.weeklyOverview ?? {};
  const shown = events.filter((event) => event.type !== "memorial" && !isPaused(event, tier));
  const found = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    if ((new Date(date).getUTCDay() || 7) !== weekday) continue;
    const listed = [0, 1, 2, 3, 4, 5, 6]
      .map((offset) => addDays(date, offset))
      .flatMap((day) =>
        shown.filter((event) => fallsOn(event, day)).map((event) => ({event, date: day})),
      );
    const fireAt = firstInstant(date, timeOfDay, zone);
    if (listed.length > 0) found.push({key: `overview ${date}`, date, fireAt, listed});
  }
  return found;
}
