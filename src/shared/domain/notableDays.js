import catalog from "../assets/data/notable-days.json";
import {byId} from "./lookups";

export const notableDaysOf = (country) => catalog.filter((entry) => entry.country === country);

/** A catalog entry in the shape of an event, so that it goes the way of every other date. */
export function notableEventOf(entry, rank = 0) {
  const {id, country, key, localName, rule} = entry;
  return {id, type: "notable", repeat: "yearly", country, key, localName, dateRule: rule, rank};
}

/** In the order chosen. A change of country leaves them on, so no reminder stops unasked. */
export function chosenNotableEvents(notableDays) {
  const entries = byId(catalog);
  return notableDays
    .filter(({id, enabled}) => enabled && entries.has(id))
    .map(({id}, rank) => notableEventOf(entries.get(id), rank));
}
