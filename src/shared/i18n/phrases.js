// The words for an occurrence that lists, notifications and `inspect` share.
import {byId} from "../domain/lookups";
import {t} from "./i18n";

export const personOf = (event, people) => byId(people).get(event.personId);

/** Whose event it is: the person's name, else its title. */
export function nameOf(event, people) {
  if (event.type === "notable") return t(`notableNames.${event.key}`);
  return personOf(event, people)?.name ?? (event.title || t(`types.${event.type}`));
}

const isNamedPet = (event) => event.type === "pet" && Boolean(event.title);

/** Who celebrates. It is the pet that gets older, so its owner's name goes in brackets. */
export function celebrantOf(event, people) {
  const name = nameOf(event, people);
  return isNamedPet(event) && name !== event.title ? `${event.title} (${name})` : name;
}

/** What the event is: its title when a person's name heads it, else its type. */
export const kindOf = (event) => (event.personId && event.title) || t(`types.${event.type}`);

/** The line under `celebrantOf`: what the event is, and its date. */
export const captionOf = (event, date) =>
  `${isNamedPet(event) ? t("types.pet") : kindOf(event)} · ${date}`;

/** "Today", "in 5 days" or "yesterday". */
export function countdownPhrase(daysLeft) {
  if (daysLeft === 0) return t("countdown.today");
  if (daysLeft === 1) return t("countdown.tomorrow");
  if (daysLeft === -1) return t("countdown.yesterday");
  return t(daysLeft > 0 ? "countdown.ahead" : "countdown.ago", {count: Math.abs(daysLeft)});
}

/** "turns 35", "10 years" or "5 years since"; null when there is nothing to count. */
function yearsPhrase({event, years}, past) {
  if (!years) return null;
  if (event.type === "memorial") return t("years.since", {count: years});
  const isAge = event.type === "birthday" || event.type === "pet";
  return t(isAge ? (past ? "years.turned" : "years.turns") : "years.count", {count: years});
}

/** "in 5 days, turns 35". */
export function statusPhrase(occurrence, today) {
  const daysLeft = occurrence.day - today;
  return [countdownPhrase(daysLeft), yearsPhrase(occurrence, daysLeft < 0)]
    .filter(Boolean)
    .join(", ");
}
