import {readDataFile} from "../../src/shared/domain/dataFile";

/** An event from a date such as "1990-03-10" or "03-10". */
export function eventOn(date, fields) {
  const [day, month, year] = date.split("-").map(Number).reverse();
  return {type: "birthday", repeat: "yearly", month, day, year, ...fields};
}

/**
 * People and events from `{"Eva": "1990-03-10", "Jan": {nameday: "06-24", phone: "1"}}`. A bare date
 * is a birthday. A person's id is their name, and an event's is like "Eva birthday".
 */
export function family(members) {
  const people = [];
  const events = [];
  for (const [name, value] of Object.entries(members)) {
    const entries = typeof value === "string" ? {birthday: value} : value;
    const {birthday, nameday, anniversary, work, memorial, pet, other, ...fields} = entries;
    people.push({id: name, name, ...fields});
    for (const [type, date] of Object.entries({
      birthday,
      nameday,
      anniversary,
      work,
      memorial,
      pet,
      other,
    })) {
      if (date) events.push(eventOn(date, {id: `${name} ${type}`, personId: name, type}));
    }
  }
  return {people, events};
}

/** Validated records with every default filled in, in British English unless `settings` differ. */
export const recordsOf = ({settings, ...collections} = {}) =>
  readDataFile({
    formatVersion: 1,
    ...collections,
    settings: {locale: "en-GB", country: "GB", ...settings},
  }).records;

export const ruleOf = (eventType, timeOfDay, leadDays) => ({
  eventType,
  enabled: true,
  timeOfDay,
  leadDays,
});
