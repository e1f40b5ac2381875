// What Event edit holds, and how it becomes an event.
import {dateInputOf, readDateInput} from "../../../shared/domain/dateInput";
import {nameDayInputOf} from "./personForm";

const ALWAYS_PAST = new Set(["birthday", "pet", "memorial"]);

export const eventDraftOf = (event, type) => ({
  type: event?.type ?? type,
  title: event?.title ?? "",
  date: {...nameDayInputOf(event), ...dateInputOf(event)},
  repeat: event?.repeat ?? "yearly",
  reminderOverride: event?.reminderOverride ?? null,
});

/** Gives `errors`, as translation keys by field, or else the event's fields. */
export function readEventDraft(draft, {today, hasPerson}) {
  const {type, reminderOverride} = draft;
  const isNameDay = type === "nameday";
  const repeat = type === "other" ? draft.repeat : "yearly";
  const title = draft.title.trim() || null;
  const {date, error} = readDateInput(isNameDay ? {...draft.date, year: ""} : draft.date, {
    latest: ALWAYS_PAST.has(type) ? today : Infinity,
    yearRequired: repeat === "once",
  });
  const needsTitle = !hasPerson || type === "other" || type === "pet";
  const errors = {title: needsTitle && !title && "event.titleMissing", date: error};
  if (errors.title || errors.date) return {errors};
  return {
    fields: {
      type,
      title,
      ...date,
      repeat,
      nameDayKey: isNameDay ? draft.date.key : null,
      reminderOverride: reminderOverride && {...reminderOverride, eventType: type},
    },
  };
}
