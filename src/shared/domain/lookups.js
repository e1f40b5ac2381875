import {memoizeWeak} from "./memoize";

/** A collection as a Map by id, built once for each version of the collection. */
export const byId = memoizeWeak((collection) => {
  const index = new Map();
  for (const record of collection) index.set(record.id, record);
  return index;
});

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Events or gifts as a Map from person id to that person's records. */
export const byPerson = memoizeWeak((collection) => groupBy(collection, (item) => item.personId));

/** Replaces the record that has the same key, or adds it at the end. */
export function upsert(collection, record, keyOf = (item) => item.id) {
  const key = keyOf(record);
  const index = collection.findIndex((item) => keyOf(item) === key);
  if (index < 0) return [...collection, record];
  const next = collection.slice();
  next[index] = record;
  return next;
}

/** The records of one group's people. Notable days and Christmas belong to no group. */
export function recordsOfGroup(records, groupId) {
  if (!groupId) return records;
  const people = records.people.filter((person) => person.groupId === groupId);
  const members = byId(people);
  const events = records.events.filter((event) => members.has(event.personId));
  return {...records, people, events, notableDays: [], christmasSettings: []};
}
