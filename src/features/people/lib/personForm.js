// What Person edit holds, and how it becomes a person with their birthday and name day.
import {MAX_LABELS, MAX_LENGTH} from "../../../shared/domain/constants";
import {
  dateInputOf,
  isBlankDate,
  isUnlikelyYear,
  readDateInput,
} from "../../../shared/domain/dateInput";
import {byId} from "../../../shared/domain/lookups";
import {fold} from "../../../shared/domain/text";
import {nameDayInputOf} from "./nameDayInput";

export const firstOfType = (events, type) => events.find((event) => event.type === type);

/** A new person's `nameDay` is null, and follows the name, until the user sets or clears it. */
export function personDraftOf(person, events, prefill = {}) {
  const nameDay = firstOfType(events, "nameday") ?? prefill.nameDay;
  return {
    name: person?.name ?? prefill.name ?? "",
    nickname: person?.nickname ?? "",
    phone: person?.phone ?? "",
    groupId: person?.groupId ?? null,
    labels: person?.labels.join(", ") ?? "",
    note: person?.note ?? "",
    deceased: person?.deceased ?? false,
    photoUri: person?.photoUri ?? null,
    newPhoto: null,
    birthday: dateInputOf(firstOfType(events, "birthday")),
    nameDay: person || nameDay ? nameDayInputOf(nameDay) : null,
  };
}

const readOptionalDate = (input, options) =>
  isBlankDate(input) ? {} : readDateInput(input, options);

const labelsIn = (text) =>
  [...new Set(text.split(",").map((label) => label.trim()))].filter(Boolean);

/** The person's fields, with their `birthday` and `nameday` as an event's date or null. */
export function personFieldsOf(draft) {
  const trimmed = (field) => draft[field].trim() || null;
  const nameDay = readOptionalDate(draft.nameDay).date;
  return {
    name: trimmed("name"),
    nickname: trimmed("nickname"),
    phone: trimmed("phone"),
    note: trimmed("note"),
    groupId: draft.groupId,
    deceased: draft.deceased,
    photoUri: draft.photoUri,
    labels: labelsIn(draft.labels),
    birthday: readOptionalDate(draft.birthday).date ?? null,
    nameday: nameDay ? {...nameDay, nameDayKey: draft.nameDay.key} : null,
  };
}

/** Translation keys by field. */
export function personErrorsOf(draft, today) {
  const labels = labelsIn(draft.labels);
  const tooMany =
    labels.length > MAX_LABELS || labels.some(({length}) => length > MAX_LENGTH.label);
  return {
    name: !draft.name.trim() && "person.nameMissing",
    birthday: readOptionalDate(draft.birthday, {latest: today}).error,
    nameDay: readOptionalDate(draft.nameDay).error,
    labels: tooMany && "person.labelsTooLong",
  };
}

const isSameBirthday = (event, {year, month, day}) =>
  event.type === "birthday" &&
  event.day === day &&
  event.month === month &&
  (!event.year || !year || event.year === year);

/** A translation key when the birthday looks like a slip, or like someone who is already there. */
export function birthdayWarningOf(draft, {personId, records, today}) {
  const {date} = readOptionalDate(draft.birthday, {latest: today});
  if (!date) return null;
  if (isUnlikelyYear(date.year, "birthday", today)) return "dateField.unlikelyYear";
  const isNamesake = (id) =>
    id !== personId && fold(byId(records.people).get(id)?.name ?? "") === fold(draft.name);
  const isRepeated = records.events.some(
    (event) => isSameBirthday(event, date) && isNamesake(event.personId),
  );
  return isRepeated ? "person.alreadyThere" : null;
}
