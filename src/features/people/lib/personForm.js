// What Person edit holds, and how it becomes a person with their birthday and name day.
import {MAX_LABELS, MAX_LENGTH} from "../../../shared/domain/constants";
import {dateInputOf, isBlankDate, readDateInput} from "../../../shared/domain/dateInput";

export const firstOfType = (events, type) => events.find((event) => event.type === type);

/** A name day in a form is a date input plus the `key` of the calendar entry that it came from. */
export const nameDayInputOf = (event) => ({
  ...dateInputOf(event),
  year: "",
  key: event?.nameDayKey ?? null,
});

export function personDraftOf(person, events, prefill = {}) {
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
    nameDay: nameDayInputOf(firstOfType(events, "nameday") ?? prefill.nameDay),
  };
}

/** Gives `errors`, as translation keys by field, or else the person's fields and dates by type. */
export function readPersonDraft(draft, today) {
  const readOptional = (input, options) =>
    isBlankDate(input) ? {} : readDateInput(input, options);
  const birthday = readOptional(draft.birthday, {latest: today});
  const nameDay = readOptional(draft.nameDay);
  const labels = [...new Set(draft.labels.split(",").map((label) => label.trim()))].filter(Boolean);
  const tooMany =
    labels.length > MAX_LABELS || labels.some(({length}) => length > MAX_LENGTH.label);
  const errors = {
    name: !draft.name.trim() && "person.nameMissing",
    birthday: birthday.error,
    nameDay: nameDay.error,
    labels: tooMany && "person.labelsTooLong",
  };
  if (Object.values(errors).some(Boolean)) return {errors};

  const textOf = (field) => draft[field].trim() || null;
  return {
    fields: {
      name: textOf("name"),
      nickname: textOf("nickname"),
      phone: textOf("phone"),
      note: textOf("note"),
      groupId: draft.groupId,
      deceased: draft.deceased,
      photoUri: draft.photoUri,
      labels,
    },
    dates: {
      birthday: birthday.date,
      nameday: nameDay.date && {...nameDay.date, nameDayKey: draft.nameDay.key},
    },
  };
}
