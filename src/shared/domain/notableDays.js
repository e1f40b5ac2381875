import catalog from "../assets/data/notable-days.json";
import {byId, groupBy} from "./lookups";

// Where one country's name for a day differs from the others'.
const USUAL_KEYS = {"christmas-eve": "christmas", "world-childrens-day": "childrens-day"};

/** Equal for the entries of several countries that are the same day on the same date. */
export const sameDayKeyOf = ({key, dateRule}) => `${USUAL_KEYS[key] ?? key} ${dateRule}`;

export const notableDaysOf = (country) => catalog.filter((entry) => entry.country === country);

/** A catalog entry in the shape of an event, so that it goes the way of every other date. */
export function notableEventOf(entry) {
  const {id, country, key, localName, rule} = entry;
  return {id, type: "notable", repeat: "yearly", country, key, localName, dateRule: rule};
}

/** The event of a stored choice, or null for an id that the catalog lacks. */
export function eventOfChoice({id}) {
  const entry = byId(catalog).get(id);
  return entry ? notableEventOf(entry) : null;
}

/**
 * In the order chosen. A change of country leaves them on, so no reminder stops unasked, and a day
 * that was chosen in two countries counts once.
 */
export function chosenNotableEvents(notableDays) {
  const events = notableDays
    .filter(({enabled}) => enabled)
    .map(eventOfChoice)
    .filter(Boolean);
  return Array.from(groupBy(events, sameDayKeyOf).values(), ([first], rank) => ({...first, rank}));
}
