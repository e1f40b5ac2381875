import {describe} from "../../../notifications/lib/wording";
import {partsOf} from "../../../shared/domain/days";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {t} from "../../../shared/i18n/i18n";

function exampleOf(type, today) {
  const day = today + 21;
  const parts = partsOf(day);
  const title = t(type === "other" ? "reminders.exampleTitle" : "reminders.exampleName");
  return {
    event: {id: "example", type, key: "mothers-day", title, ...parts, year: parts.year - 7},
    day,
  };
}

/** What a rule's earliest reminder would say: of the type's next event, or else of an example. */
export function previewOf({eventType, leadDays}, records, today) {
  const {event, day} =
    upcomingOccurrences(records, today).find((occurrence) => occurrence.event.type === eventType) ??
    exampleOf(eventType, today);
  return describe({items: [{event, day}]}, records.people, day - leadDays.at(-1));
}
