// What the gift sheet holds, and how it becomes a gift.
import {dateInputOf, isBlankDate, readDateInput} from "../../../shared/domain/dateInput";
import {dayOf, dayOfIso, isoOf, partsOf} from "../../../shared/domain/days";
import {amountInputOf, readAmount} from "./money";

/** An ISO date, or none, as a DateField without its year holds it. */
export const dayMonthInputOf = (iso) => dateInputOf(iso && {...partsOf(dayOfIso(iso)), year: null});

/** Gives `{day}` or `{error}` for such a field and a year. */
export function readDayMonth(input, year, options) {
  const {date, error} = readDateInput({...input, year: `${year}`}, options);
  return error ? {error} : {day: dayOf(date.year, date.month, date.day)};
}

export const giftDraftOf = (gift) => ({
  personId: gift.personId ?? null,
  title: gift.title ?? "",
  price: amountInputOf(gift.price),
  currency: gift.currency,
  status: gift.status,
  occasion: gift.occasion,
  eventId: gift.eventId ?? null,
  year: `${gift.year}`,
  givenOn: dayMonthInputOf(gift.givenAt),
});

/** The date is in the gift's year, unless it was stored otherwise and has been left alone. */
function readGivenOn(givenOn, year, {stored, today}) {
  const old = dayMonthInputOf(stored.givenAt);
  const isKept = year === stored.year && givenOn.day === old.day && givenOn.month === old.month;
  return isKept ? {day: dayOfIso(stored.givenAt)} : readDayMonth(givenOn, year, {latest: today});
}

/** Gives `errors`, as translation keys by field, or else the gift's fields. */
export function readGiftDraft({givenOn, ...draft}, {stored, today}) {
  const title = draft.title.trim();
  const price = readAmount(draft.price);
  const year = /^[12]\d{3}$/.test(draft.year.trim()) ? Number(draft.year) : null;
  const isDated = year && draft.status === "given" && !isBlankDate(givenOn);
  const given = isDated ? readGivenOn(givenOn, year, {stored, today}) : {};
  const errors = {
    personId: !draft.personId && "gifts.personMissing",
    title: !title && "gifts.titleMissing",
    price: price.error,
    year: !year && "dateField.badYear",
    givenOn: given.error,
  };
  if (Object.values(errors).some(Boolean)) return {errors};
  const givenAt = isDated ? isoOf(given.day) : null;
  return {fields: {...draft, title, price: price.amount, year, givenAt}};
}
