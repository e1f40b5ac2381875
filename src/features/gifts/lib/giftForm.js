// What the gift sheet holds, and how it becomes a gift.
import {dateInputOf, isBlankDate, readDateInput} from "../../../shared/domain/dateInput";
import {epochDayOf, epochDayOfIso, isoOf, partsOf} from "../../../shared/domain/days";
import {byId} from "../../../shared/domain/lookups";
import {amountInputOf, readAmount} from "./money";

/** An ISO date, or none, as a DateField holds it. */
export const isoDateInputOf = (iso) => dateInputOf(iso && partsOf(epochDayOfIso(iso)));

/** Gives `{epochDay}` or `{error}` for such a field. `year` stands in for a year left blank. */
export function readDay(input, year, options) {
  const {date, error} = readDateInput({...input, year: input.year.trim() || `${year}`}, options);
  return error ? {error} : {epochDay: epochDayOf(date.year, date.month, date.day)};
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
  givenOn: isoDateInputOf(gift.givenAt),
});

/** Gives the gift's `fields`, and `errors` as translation keys by field. */
export function readGiftDraft({givenOn, ...draft}, {people, today}) {
  const title = draft.title.trim();
  const price = readAmount(draft.price);
  const year = /^[12]\d{3}$/.test(draft.year.trim()) ? Number(draft.year) : null;
  const isDated = year && draft.status === "given" && !isBlankDate(givenOn);
  const given = isDated ? readDay(givenOn, year, {latest: today}) : {};
  const givenAt = given.epochDay === undefined ? null : isoOf(given.epochDay);
  const errors = {
    personId: !byId(people).has(draft.personId) && "gifts.personMissing",
    title: !title && "gifts.titleMissing",
    price: price.error,
    year: !year && "dateField.badYear",
    givenOn: given.error,
  };
  return {fields: {...draft, title, price: price.amount, year, givenAt}, errors};
}
