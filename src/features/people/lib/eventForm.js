// What Event edit holds, and how it becomes an event.
import {
  dateInputOf,
  isUnlikelyYear,
  latestStartOf,
  readDateInput,
} from "../../../shared/domain/dateInput";
import {epochDayOf} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {nameDayInputOf} from "./nameDayInput";

export const eventDraftOf = (event, type) => ({
  type: event?.type ?? type,
  title: event?.title ?? "",
  date: {...nameDayInputOf(event), ...dateInputOf(event)},
  repeat: event?.repeat ?? "yearly",
  reminderOverride: event?.reminderOverride ?? null,
  markDeceased: false,
});

export const isOnce = ({type, repeat}) => TRAITS[type].canBeOnce && repeat === "once";

// The draft keeps a year that a name day has no use for, in case the type is switched back.
const readDate = (draft, options) =>
  readDateInput(TRAITS[draft.type].fromCalendar ? {...draft.date, year: ""} : draft.date, {
    yearRequired: isOnce(draft),
    ...options,
  });

/** The event's fields. Those of its `date` go together, and are missing until it is valid. */
export function eventFieldsOf(draft) {
  const {type, reminderOverride} = draft;
  const {date} = readDate(draft);
  return {
    type,
    title: draft.title.trim() || null,
    date: date && {...date, nameDayKey: TRAITS[type].fromCalendar ? draft.date.key : null},
    repeat: isOnce(draft) ? "once" : "yearly",
    reminderOverride: reminderOverride && {...reminderOverride, eventType: type},
  };
}

/** Translation keys by field. */
export function eventErrorsOf(draft, {today, hasPerson}) {
  const needsTitle = !hasPerson || TRAITS[draft.type].titled;
  return {
    title: needsTitle && !draft.title.trim() && "event.titleMissing",
    date: readDate(draft, {latest: latestStartOf(draft.type, today)}).error,
  };
}

/** A translation key when the date looks like a slip. */
export function dateWarningOf(draft, today) {
  const {date} = readDate(draft, {latest: latestStartOf(draft.type, today)});
  if (!date) return null;
  if (isOnce(draft) && epochDayOf(date.year, date.month, date.day) < today) return "event.passed";
  return isUnlikelyYear(date.year, draft.type, today) ? "dateField.unlikelyYear" : null;
}
