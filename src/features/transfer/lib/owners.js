// Whose row is this: someone who is already in the app, someone from an earlier row, or a namesake?
import {TRAITS} from "../../../shared/domain/eventTypes";
import {groupBy} from "../../../shared/domain/lookups";

export const isBirthday = ({fields}) => fields.type === "birthday";

/** Gives the function that finds the id of a row's person in the index, or undefined. */
export function ownerFinder(index, entries, savedPeople) {
  const keyed = groupBy(entries, ({person, fault}) => (fault ? null : person?.id));
  // Two people of one export are two people, however alike they are.
  const taken = new Set(keyed.keys());
  const owners = new Map();

  /** Whether the row and a namesake cannot be one person, as one of them has died. */
  function livesDiffer(personId, {fields}, nameKey, events) {
    const {deceased} = index.people.get(personId);
    if (Boolean(deceased) === Boolean(fields.deceased)) return false;
    const birth = events.find(isBirthday)?.fields ?? index.birthdays.get(personId);
    const death = events.find(({isDeath}) => isDeath)?.fields ?? index.memorials.get(personId);
    if (birth?.year && death?.year && birth.year > death.year) return true;
    // A celebration that joined a namesake who has died would never be reminded of.
    if (savedPeople.has(personId)) return events.some((one) => TRAITS[one.fields.type].celebration);
    // One file may give a birth and a death in two rows, unless it says that the person lives.
    return deceased === false || fields.deceased === false || index.sharedNames.has(nameKey);
  }

  function byLikeness(person, nameKey, events) {
    const {id} = person;
    const birthday = events.find(isBirthday);
    const isFree = (personId) => index.people.has(personId) && !(id && taken.has(personId));
    const agrees = (personId) =>
      !birthday || !index.birthdays.has(personId) || index.eventOfOwner(personId, birthday.fields);

    for (const event of birthday ? [birthday, ...events] : events) {
      const personId = index.eventOfName(nameKey, event.fields)?.personId;
      if (isFree(personId) && agrees(personId)) return personId;
    }
    const namesake = index.latestByName.get(nameKey);
    if (!isFree(namesake) || !agrees(namesake)) return undefined;
    return livesDiffer(namesake, person, nameKey, events) ? undefined : namesake;
  }

  function search(person, nameKey, events) {
    const known = events.map(({id}) => index.events.get(id)?.personId);
    return known.find((id) => index.people.has(id)) ?? byLikeness(person, nameKey, events);
  }

  return (person, nameKey, events) => {
    if (!person.id) return search(person, nameKey, events);
    if (index.people.has(person.id)) return person.id;
    if (!owners.has(person.id)) {
      const allEvents = keyed.get(person.id).flatMap((entry) => entry.events);
      const owner = search(person, nameKey, allEvents);
      owners.set(person.id, owner);
      taken.add(owner);
    }
    return owners.get(person.id);
  };
}
