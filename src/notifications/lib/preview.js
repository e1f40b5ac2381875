// What a rule would send, for the editors' live previews. The words are the engine's own.
import {partsOf} from "../../shared/domain/days";
import {TRAITS} from "../../shared/domain/eventTypes";
import {nameDayOf, namesOn} from "../../shared/domain/nameDayCalendars";
import {notableDaysOf, notableEventOf} from "../../shared/domain/notableDays";
import {nextOccurrences, upcomingOccurrences} from "../../shared/domain/occurrences";
import {ruleOf} from "../../shared/domain/reminderRules";
import {stepsOf} from "../../shared/domain/reminderTimes";
import {t} from "../../shared/i18n/i18n";
import {findOverviews, overviewItems} from "./overviews";
import {describe} from "./wording";

const EXAMPLE_DAYS_AHEAD = 21;
const EXAMPLE_YEARS = 7;
const EVAS_DAY = {month: 12, day: 24};

/** Dates that anyone can check, a notable day's and a name day's, are the real ones. */
function exampleEvents(type, country, today) {
  if (!TRAITS[type].own) return notableDaysOf(country).map((entry) => notableEventOf(entry));
  const event = {id: "example", type, title: t("reminders.exampleName")};
  const epochDay = today + EXAMPLE_DAYS_AHEAD;
  if (TRAITS[type].fromCalendar) {
    const [entry] = namesOn(country, epochDay);
    return [{...event, ...(entry ? {...nameDayOf(entry, today), title: entry.name} : EVAS_DAY)}];
  }
  if (TRAITS[type].canBeOnce) event.title = t("reminders.exampleTitle");
  const parts = partsOf(epochDay);
  return [{...event, ...parts, year: parts.year - EXAMPLE_YEARS}];
}

/** The type's next occurrence that follows the type's rule, or else an example. */
function subjectOf(type, records, today) {
  const followsType = ({event}) => event.type === type && ruleOf(event, records).source === "type";
  return (
    upcomingOccurrences(records, today).find(followsType) ??
    nextOccurrences(exampleEvents(type, records.settings.country, today), today)[0]
  );
}

/**
 * A type's reminders in firing order, as `{leadDays, followUp, content}`. Of those before the day,
 * the earliest stands for all.
 */
export function previewRule(rule, records, today) {
  const {event, epochDay} = subjectOf(rule.eventType, records, today);
  return stepsOf(rule, rule.eventType)
    .filter(({leadDays}) => leadDays === 0 || leadDays === rule.leadDays.at(-1))
    .sort((a, b) => b.leadDays - a.leadDays)
    .map((step) => ({
      ...step,
      content: describe(
        {items: [{event, epochDay, ...step}]},
        records.people,
        epochDay - step.leadDays,
      ),
    }));
}

/** The first overview that a setting would send, as `{fireAt, content}`, or undefined for none. */
export function previewOverview(weeklyOverview, {records, ...rest}) {
  const settings = {...records.settings, weeklyOverview};
  const state = {...rest, records: {...records, settings}, isDone: () => false};
  const [first] = findOverviews(state).reminders;
  if (!first) return undefined;
  const items = overviewItems(first.epochDay, state);
  return {
    fireAt: first.fireAt,
    content: describe({overview: true, items}, records.people, first.epochDay),
  };
}
