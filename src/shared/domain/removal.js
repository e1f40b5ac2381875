import {awaitsSettling} from "./streakDays";

const COUNTED = ["people", "events", "gifts", "notableDays"];

/**
 * Works out a deletion without making it. A person takes their events, gifts and wish logs along,
 * except a wish that the streak has still to count.
 * With `dropEmptied`, so does a person who loses their last event.
 */
export function planRemoval(records, {personIds = [], eventIds = [], dropEmptied = false}) {
  const goneEvents = new Set(eventIds);
  const gonePeople = new Set(personIds);
  if (dropEmptied) {
    const remaining = records.events.filter(({id}) => !goneEvents.has(id));
    const kept = new Set(remaining.map((event) => event.personId));
    for (const {personId} of records.events) {
      if (personId && !kept.has(personId)) gonePeople.add(personId);
    }
  }
  for (const {id, personId} of records.events) if (gonePeople.has(personId)) goneEvents.add(id);

  const changes = {
    people: records.people.filter(({id}) => !gonePeople.has(id)),
    events: records.events.filter(({id}) => !goneEvents.has(id)),
    gifts: records.gifts
      .filter(({personId}) => !gonePeople.has(personId))
      .map((gift) => (goneEvents.has(gift.eventId) ? {...gift, eventId: null} : gift)),
    wishLogs: records.wishLogs.filter(
      (log) => !goneEvents.has(log.eventId) || awaitsSettling(log, records.streakDays),
    ),
    notableDays: records.notableDays.filter(({id}) => !goneEvents.has(id)),
  };
  const counts = Object.fromEntries(
    COUNTED.map((name) => [name, records[name].length - changes[name].length]),
  );
  return {changes, counts};
}
