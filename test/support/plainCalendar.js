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
  const [thisYear, thisMonth, thisDay] = date.split("-").map(Number);
  if (repeat === "once" ? year !== thisYear : type !== "nameday" && year > thisYear) return false;
  const isLeap = new Date(Date.UTC(thisYear, 1, 29)).getUTCDate() === 29;
  return month === thisMonth && thisDay === (month === 2 && day === 29 && !isLeap ? 28 : day);
}

const instants = new Map();

/** The first instant that shows the time, or an hour later when the clocks skip it. */
function firstInstant(date, time, zone) {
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

/** Every `{key, fireAt, fireDate}` whose firing date lies from `first` to `last`, on Pro. */
export function remindersBetween({events, reminderRules}, first, last, zone) {
  const found = [];
  for (let date = first; date <= addDays(last, 14); date = addDays(date, 1)) {
    for (const event of events.filter((candidate) => fallsOn(candidate, date))) {
      const rule =
        event.reminderOverride ?? reminderRules.find(({eventType}) => eventType === event.type);
      const {enabled, timeOfDay, leadDays} = rule ?? {
        enabled: true,
        timeOfDay: "09:00",
        leadDays: [0],
      };
      for (const lead of enabled ? leadDays : []) {
        const fireDate = addDays(date, -lead);
        if (fireDate < first || fireDate > last) continue;
        found.push({
          key: `${event.id} ${date} ${lead}`,
          fireDate,
          fireAt: firstInstant(fireDate, timeOfDay, zone),
        });
      }
    }
  }
  return found;
}
