import {isoOf} from "../../src/shared/domain/days";
import {namesOn} from "../../src/shared/domain/nameDayCalendars";
import {notableDaysOf, notableEventOf} from "../../src/shared/domain/notableDays";
import {nextDayOf} from "../../src/shared/domain/occurrences";

const DAYS = 366;

/** The country's names and all its notable days, chosen or not, by date from `today` on. */
export function calendarSection(country, today) {
  const events = notableDaysOf(country).map((entry) => notableEventOf(entry));
  const describe = (epochDay) => ({
    names: namesOn(country, epochDay).map(({name}) => name),
    notable: events.filter((event) => nextDayOf(event, epochDay) === epochDay).map(({id}) => id),
  });
  const days = Array.from({length: DAYS}, (_, offset) => today + offset);
  return Object.fromEntries(days.map((epochDay) => [isoOf(epochDay), describe(epochDay)]));
}
