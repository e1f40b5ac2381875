// Works out an import without making it. It only adds: no saved value is replaced.
import {isoOf} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byId, groupBy} from "../../../shared/domain/lookups";
import {assertWithinLimits} from "../../../shared/domain/records";
import {MAX_LABELS} from "../../../shared/domain/constants";
import {fold} from "../../../shared/domain/text";
import {newId} from "../../../shared/lib/newId";
import {createRecordIndex} from "./recordIndex";
import {isBirthday, ownerFinder} from "./owners";
import {eventText, idFromText} from "./rowKeys";

const FILLABLE = ["nickname", "phone", "note", "photoUri"];

/** An event's id comes from its row, so the row is known again whatever is edited in the app. */
function withIds(events, nameKey) {
  // Namesakes share a name day, and their birthdays tell them apart.
  const birthday = events.find(isBirthday);
  const holder = birthday && events.length > 1 ? eventText(nameKey, birthday.fields) : nameKey;
  return events.map((event) => {
    const {id, fields} = event;
    const scope = fields === birthday?.fields ? nameKey : holder;
    return {...event, id: id ?? idFromText(`${eventText(scope, fields)} ${fields.repeat}`)};
  });
}

/** A row with several people counts once, as added if any of them is. */
function countRows(outcomes) {
  const counts = {added: 0, skipped: 0, failed: 0};
  for (const row of groupBy(outcomes, ({entry}) => entry.place).values()) {
    counts[row.some(({status}) => status === "added") ? "added" : row[0].status]++;
  }
  return counts;
}

/**
 * Gives `{changes, outcomes, counts, personIds, eventIds}`. An outcome is `{entry, status}`, with
 * the status "added", "skipped" or "failed". The two maps lead from the file's ids to the app's.
 */
export function planImport(records, entries, {today, now}, index = createRecordIndex(records)) {
  const [savedPeople, savedEvents] = [byId(records.people), byId(records.events)];
  const findOwner = ownerFinder(index, entries, savedPeople);
  // Saved people whom the file has named with their birthday, and so not by a namesake's name.
  const identified = new Set();
  const fileEventIds = new Set(entries.flatMap(({events}) => events.map(({id}) => id)));
  const [personIds, eventIds] = [new Map(), new Map()];
  const createdAt = new Date(now).toISOString();
  const groupIdOf = ({group}) => (group ? index.groupIdFor(group) : null);

  function createPerson(person, nameKey) {
    const id = person.id ?? newId();
    const stamps = person.isRecord ? {} : {createdAt, updatedAt: createdAt};
    index.addPerson({...stamps, ...person.fields, id, groupId: groupIdOf(person)}, nameKey);
    return id;
  }

  function fillBlanks(id, person) {
    const old = index.people.get(id);
    const {labels} = person.fields;
    const blanks = FILLABLE.filter((field) => !old[field] && person.fields[field]);
    const changes = Object.fromEntries(blanks.map((field) => [field, person.fields[field]]));
    const isCertain = !savedPeople.has(id) || identified.has(id);
    if (person.fields.deceased && !old.deceased && isCertain) changes.deceased = true;
    if (person.isRecord && person.id === id) changes.createdAt = person.fields.createdAt;
    if (!old.groupId && person.group) changes.groupId = groupIdOf(person);
    if (labels.some((label) => !old.labels.includes(label))) {
      changes.labels = [...new Set([...old.labels, ...labels])].slice(0, MAX_LABELS);
    }
    if (Object.keys(changes).length > 0) index.people.set(id, {...old, ...changes});
  }

  /** Gives whether the event is new. */
  function placeEvent({id, fields}, personId) {
    let same = index.events.get(id) ?? index.eventOfOwner(personId, fields);
    // Two events of one export are two events.
    if (same && same.id !== id && fileEventIds.has(id) && fileEventIds.has(same.id)) same = null;
    eventIds.set(id, same?.id ?? id);
    if (!same) {
      // A celebration counts for the streak from today, so that no earlier day becomes a miss.
      const since = !TRAITS[fields.type].celebration && fields.trackedSince;
      index.addEvent({...fields, id, personId, trackedSince: since || isoOf(today)});
    } else if (fields.year && !same.year && !savedEvents.has(same.id)) {
      index.addEvent({...same, year: fields.year});
    }
    return !same;
  }

  /** A blank in a record that this file gave earlier may be the user's own edit, and stays. */
  function wasImportedBefore({id, isRecord, fields}, owner, gained) {
    if (!id) return !gained && savedPeople.has(owner);
    // A person who came from a table has the id of the data file's record, but not all its fields.
    return id === owner && (!isRecord || fields.createdAt === index.people.get(id).createdAt);
  }

  function place({person, events: found}) {
    const nameKey = person ? fold(person.fields.name) : "";
    const events = withIds(found, nameKey);
    const owner = person && findOwner(person, nameKey, events);
    const personId = person && (owner ?? createPerson(person, nameKey));
    const birthday = events.find(isBirthday);
    if (owner && birthday && index.eventOfOwner(owner, birthday.fields)) identified.add(owner);
    const gained = events.map((event) => placeEvent(event, personId)).includes(true);
    if (person?.id) personIds.set(person.id, personId);
    if (owner) {
      index.latestByName.set(nameKey, owner);
      if (!wasImportedBefore(person, owner, gained)) fillBlanks(owner, person);
    }
    return gained || (person && !owner) ? "added" : "skipped";
  }

  const outcomes = entries.map((entry) => ({entry, status: entry.fault ? "failed" : place(entry)}));
  const changes = {
    people: [...index.people.values()],
    events: [...index.events.values()],
    groups: [...index.groups.values()],
  };
  assertWithinLimits(changes);
  return {changes, outcomes, counts: countRows(outcomes), personIds, eventIds};
}
