// Whose row is this: someone who is already in the app, someone from an earlier row, or a namesake?
import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {groupBy} from "../../../shared/domain/lookups";

const isBirthday = ({fields}) => fields.type === "birthday";

/** Gives the function that finds the id of a row's person in the ledger, or undefined. */
export function ownerFinder(ledger, entries) {
  const keyed = groupBy(entries, ({person, fault}) => (fault ? null : person?.id));
  // Two people of one export are two people, however alike they are.
  const taken = new Set(keyed.keys());
  const owners = new Map();

  function byLikeness({fields, id}, nameKey, events) {
    const birthday = events.find(isBirthday);
    const isFree = (personId) => ledger.people.has(personId) && !(id && taken.has(personId));
    const agrees = (personId) =>
      !birthday ||
      !ledger.withBirthday.has(personId) ||
      ledger.eventOfOwner(personId, birthday.fields);

    for (const event of birthday ? [birthday, ...events] : events) {
      const personId = ledger.eventOfName(nameKey, event.fields)?.personId;
      if (isFree(personId) && agrees(personId)) return personId;
    }
    const namesake = ledger.latestByName.get(nameKey);
    if (!isFree(namesake) || !agrees(namesake)) return undefined;
    // A celebration that joined a namesake who has died would never be reminded of.
    const livesDiffer = !ledger.people.get(namesake).deceased !== !fields.deceased;
    const celebrates = events.some((event) => CELEBRATION_TYPES.has(event.fields.type));
    return livesDiffer && celebrates ? undefined : namesake;
  }

  function search(person, nameKey, events) {
    const known = events.map(({id}) => ledger.events.get(id)?.personId);
    return known.find((id) => ledger.people.has(id)) ?? byLikeness(person, nameKey, events);
  }

  return (person, nameKey, events) => {
    if (!person.id) return search(person, nameKey, events);
    if (ledger.people.has(person.id)) return person.id;
    if (!owners.has(person.id)) {
      const allEvents = keyed.get(person.id).flatMap((entry) => entry.events);
      const owner = search(person, nameKey, allEvents);
      owners.set(person.id, owner);
      taken.add(owner);
    }
    return owners.get(person.id);
  };
}
