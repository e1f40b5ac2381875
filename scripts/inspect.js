// Shows what the app makes of a file. docs/inspect.md describes the options and the output.
import {readFileSync} from "node:fs";
import {parseArgs} from "node:util";
import {figuresOf} from "../src/features/stats/lib/figures";
import {planReminders} from "../src/notifications/lib/plan";
import {describe} from "../src/notifications/lib/wording";
import {COUNTRIES} from "../src/shared/domain/constants";
import {isoOf} from "../src/shared/domain/days";
import {upcomingOccurrences} from "../src/shared/domain/occurrences";
import {epochDayAt} from "../src/shared/domain/zones";
import {errorText} from "../src/shared/i18n/errorText";
import {setLocale} from "../src/shared/i18n/i18n";
import {nameOf} from "../src/shared/i18n/phrases";
import {UserError} from "../src/shared/lib/userError";
import {calendarSection} from "./inspect/calendarSection";
import {loadFile} from "./inspect/loadFile";

function readOptions() {
  const text = (fallback) => ({type: "string", default: fallback});
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      now: text(new Date().toISOString()),
      zone: text(Intl.DateTimeFormat().resolvedOptions().timeZone),
      tier: text("pro"),
      capacity: text("64"),
      country: text(),
      encoding: text("utf-8"),
      calendar: {type: "boolean"},
    },
  });
  const options = {
    ...values,
    path: positionals[0],
    now: Date.parse(values.now),
    capacity: Number(values.capacity),
  };
  const faults = [
    positionals.length !== 1 && "Name one file to inspect.",
    Number.isNaN(options.now) && "--now takes a time such as 2027-03-05T08:00:00+01:00.",
    !["free", "pro"].includes(options.tier) && "--tier takes free or pro.",
    !/^[1-9]\d*$/.test(values.capacity) && "--capacity takes a whole number above 0.",
    options.country &&
      !COUNTRIES.includes(options.country) &&
      `--country takes ${COUNTRIES.join(", ")}.`,
  ].filter(Boolean);
  if (faults.length > 0) throw new Error(faults.join("\n"));
  return options;
}

async function inspect() {
  const {path, now, zone, tier, capacity, country, encoding, calendar} = readOptions();
  const today = epochDayAt(now, zone);
  const {records, report} = await loadFile(
    {name: path, bytes: readFileSync(path)},
    {country, encoding, now, today},
  );
  setLocale(records.settings.locale);
  const plan = planReminders({records, tier, now, zone, capacity});
  const {byType, byMonth, ages, streak} = figuresOf(records, {today, tier});
  return {
    import: report,
    upcoming: upcomingOccurrences(records, today).map(({event, epochDay, years}) => ({
      eventId: event.id,
      name: nameOf(event, records.people),
      type: event.type,
      date: isoOf(epochDay),
      daysLeft: epochDay - today,
      years,
    })),
    notifications: plan.notifications.map((notification) => {
      const {id, fireAt, asksToOpen, overview, items} = notification;
      const {title, body} = describe(notification, records.people, epochDayAt(fireAt, zone));
      return {
        id,
        fireAt: new Date(fireAt),
        title,
        body,
        asksToOpen,
        overview: overview || undefined,
        items: items.map(({event, epochDay, leadDays, followUp}) => ({
          eventId: event.id,
          date: isoOf(epochDay),
          leadDays,
          followUp: followUp || undefined,
        })),
      };
    }),
    coverEndsAt: plan.coverEndsAt && new Date(plan.coverEndsAt),
    stats: {
      byType: Object.fromEntries(byType.map(({type, count}) => [type, count])),
      shares: Object.fromEntries(byType.map(({type, share}) => [type, share])),
      byMonth,
      averageAge: ages.average,
      medianAge: ages.median,
      agesKnown: ages.covered,
      streak: streak.current,
      bestStreak: streak.best,
    },
    calendar: calendar && calendarSection(country ?? records.settings.country, today),
  };
}

inspect().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error) => {
    console.error(error instanceof UserError ? errorText(error) : error.message);
    process.exitCode = 1;
  },
);
