// The people, events and groups of the app as an import adds to them, indexed so that each question
// about a row takes the same time however many there are.
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {fold} from "../../../shared/domain/text";
import {newId} from "../../../shared/lib/newId";
import palette from "../../../shared/styles/palette.json";
import {occasionKeyOf} from "./rowKeys";

const HUES = Object.keys(palette.hues.light);

const isTitled = ({type}, personId) => !personId || TRAITS[type].titled;
const occasionIn = (event, personId) =>
  occasionKeyOf(event, event.title && isTitled(event, personId) ? fold(event.title) : "");

/** Events by holder and occasion. A date without a year matches that date in any year. */
function eventIndex() {
  const events = new Map();
  return {
    add(key, event) {
      events.set(key, event).set(`${key} ${event.year ?? "-"}`, event);
    },
    find: (key, {year}) =>
      year ? (events.get(`${key} ${year}`) ?? events.get(`${key} -`)) : events.get(key),
  };
}

export function createRecordIndex(records) {
  const people = new Map();
  const events = new Map();
  const savedGroups = byId(records.groups);
  const groups = new Map(savedGroups);
  const groupsByKey = new Map(
    records.groups.flatMap((one) => [
      [`id ${one.id}`, one],
      [`name ${fold(one.name)}`, one],
    ]),
  );
  const nameKeys = new Map();
  const latestByName = new Map();
  const sharedNames = new Set();
  const birthdays = new Map();
  const memorials = new Map();
  const [byName, byOwner] = [eventIndex(), eventIndex()];

  function addPerson(person, nameKey = fold(person.name)) {
    people.set(person.id, person);
    nameKeys.set(person.id, nameKey);
    if (latestByName.has(nameKey)) sharedNames.add(nameKey);
    latestByName.set(nameKey, person.id);
  }

  function addEvent(event) {
    const {personId} = event;
    const occasion = occasionIn(event, personId);
    events.set(event.id, event);
    byOwner.add(`${personId ?? ""} ${occasion}`, event);
    if (personId) byName.add(`${nameKeys.get(personId)} ${occasion}`, event);
    if (event.type === "birthday") birthdays.set(personId, event);
    if (event.type === "memorial") memorials.set(personId, event);
  }

  /** The id of the group that has this id or name. A group that is missing is added. */
  function groupIdFor({id, name, color, reminder}) {
    const nameKey = `name ${fold(name)}`;
    let group = groupsByKey.get(`id ${id}`) ?? groupsByKey.get(nameKey);
    if (!group) {
      group = {id: id ?? newId(), name, color: color || HUES[groups.size % HUES.length]};
      groups.set(group.id, group);
      // Two groups of one data file stay two, even when they have the same name.
      groupsByKey.set(id ? `id ${id}` : nameKey, group);
    }
    // Under its own id, a saved group's missing rule may be the user's own edit.
    if (reminder && !group.reminder && !(group.id === id && savedGroups.has(id))) {
      groups.set(group.id, {...group, reminder});
    }
    return group.id;
  }

  records.people.forEach((person) => addPerson(person));
  records.events.forEach(addEvent);

  return {
    people,
    events,
    groups,
    latestByName,
    sharedNames,
    birthdays,
    memorials,
    addPerson,
    addEvent,
    groupIdFor,
    eventOfName: (nameKey, event) => byName.find(`${nameKey} ${occasionIn(event, true)}`, event),
    eventOfOwner: (personId, event) =>
      byOwner.find(`${personId ?? ""} ${occasionIn(event, personId)}`, event),
  };
}
