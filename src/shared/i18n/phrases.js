// The words for an occurrence that lists, notifications and `inspect` share.
import {TRAITS} from "../domain/eventTypes";
import {byId} from "../domain/lookups";
import {t} from "./i18n";

const DAYS_IN_YEAR = 365.25;

export const personOf = (event, people) => byId(people).get(event.personId);

/** Whose event it is: the person's name, else its title. */
export function nameOf(event, people) {
  if (event.type === "notable") return t(`notableNames.${event.key}`);
  return personOf(event, people)?.name ?? (event.title || t(`types.${event.type}`));
}

const isNamedPet = (event) => TRAITS[event.type].titleCelebrates && Boolean(event.title);

/** Who celebrates. It is the pet that gets older, so its owner's name goes in brackets. */
export function celebrantOf(event, people) {
  const name = nameOf(event, people);
  return isNamedPet(event) && name !== event.title ? `${event.title} (${name})` : name;
}

/** What the event is: its title when a person's name heads it, else its type. */
export const kindOf = (event) => (event.personId && event.title) || t(`types.${event.type}`);

/** `kindOf` for under `celebrantOf`, which already has a pet's name. */
export const occasionOf = (event) => (isNamedPet(event) ? t(`types.${event.type}`) : kindOf(event));

/** The line under `celebrantOf`: what the event is, and its date. */
export const captionOf = (event, date) => `${occasionOf(event)} · ${date}`;

/** Days up to a year, then months, and from two years on years. */
function roundedSpan(days) {
  if (days <= Math.ceil(DAYS_IN_YEAR)) return ["days", days];
  const months = Math.round((days / DAYS_IN_YEAR) * 12);
  return months < 24 ? ["months", months] : ["years", Math.round(months / 12)];
}

/** "Today", "in 5 days", "Yesterday" or "in 4 years". */
export function countdownPhrase(daysLeft) {
  if (daysLeft === 0) return t("countdown.today");
  if (daysLeft === 1) return t("countdown.tomorrow");
  if (daysLeft === -1) return t("countdown.yesterday");
  const [unit, count] = roundedSpan(Math.abs(daysLeft));
  return t(daysLeft > 0 ? `countdown.ahead.${unit}` : `countdown.ago.${unit}`, {count});
}

/** "turns 35", "10 years together" or "since 2019"; null when there is nothing to count. */
export function yearsPhrase({event, epochDay, years}, today) {
  if (!years) return null;
  const {counts} = TRAITS[event.type];
  if (!counts) return t("years.from", {year: event.year});
  if (counts === "age") return t(epochDay < today ? "years.turned" : "years.turns", {count: years});
  return t(`years.of.${event.type}`, {count: years});
}

/** "in 5 days, turns 35". */
export const statusPhrase = (occurrence, today) =>
  [countdownPhrase(occurrence.epochDay - today), yearsPhrase(occurrence, today)]
    .filter(Boolean)
    .join(", ");
