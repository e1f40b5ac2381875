// Works out an import without making it. It only adds: no saved value is replaced.
import {isoOf} from "../../../shared/domain/days";
import {byId} from "../../../shared/domain/lookups";
import {assertWithinLimits} from "../../../shared/domain/records";
import {MAX_LABELS} from "../../../shared/domain/constants";
import {fold} from "../../../shared/domain/text";
import {newId} from "../../../shared/lib/newId";
import {createLedger} from "./ledger";
import {ownerFinder} from "./owners";
import {eventText, idFromText} from "./rowKeys";

const FILLABLE = ["nickname", "phone", "note", "photoUri"];

/** An event's id comes from its row, so the row is known again whatever is edited in the app. */
function withIds(events, nameKey) {
  // Namesakes share a name day, and their birthdays tell them apart.
  const birthday = events.find(({fields}) => fields.type === "birthday");
  const holder = birthday && events.length > 1 ? eventText(nameKey, birthday.fields) : nameKey;
  return events.map(({id, fields}) => {
    const scope = fields === birthday?.fields ? nameKey : holder;
    return {fields, id: id ?? idFromText(`${eventText(scope, fields)} ${fields.repeat}`)};
  });
}

/**
 * Gives `{changes, outcomes, counts, personIds, eventIds}`. An outcome is `{entry, status}`, with
 * the status "added", "skipped" or "failed". The two maps lead from the file's ids to the app's.
 */
export function planImport(records, entries, {today, now}, ledger = createLedger(records)) {
  const findOwner = ownerFinder(ledger, entries);
  const [savedPeople, savedEvents] = [byId(records.people), byId(records.events)];
  const fileEventIds = new Set(entries.flatMap(({events}) => events.map(({id}) => id)));
  const [personIds, eventIds] = [new Map(), new Map()];
  const createdAt = new Date(now).toISOString();
  const trackedSince = isoOf(today);
  const groupIdOf = ({group}) => (group ? ledger.groupIdFor(group) : null);

  function createPerson(person, nameKey) {
    const id = person.id ?? newId();
    const stamps = {createdAt, updatedAt: createdAt};
    ledger.addPerson({...stamps, ...person.fields, id, groupId: groupIdOf(person)}, nameKey);
    return id;
  }

  function fillBlanks(id, person) {
    const old = ledger.people.get(id);
    const {labels} = person.fields;
    const blanks = FILLABLE.filter((field) => !old[field] && person.fields[field]);
    const changes = Object.fromEntries(blanks.map((field) => [field, person.fields[field]]));
    if (!old.groupId && person.group) changes.groupId = groupIdOf(person);
    if (labels.some((label) => !old.labels.includes(label))) {
      changes.labels = [...new Set([...old.labels, ...labels])].slice(0, MAX_LABELS);
    }
    if (Object.keys(changes).length > 0) ledger.people.set(id, {...old, ...changes});
  }

  /** Gives whether the event is new. */
  function placeEvent({id, fields}, personId) {
    let same = ledger.events.get(id) ?? ledger.eventOfOwner(personId, fields);
    // Two events of one export are two events.
    if (same && same.id !== id && fileEventIds.has(id) && fileEventIds.has(same.id)) same = null;
    eventIds.set(id, same?.id ?? id);
    if (!same) {
      ledger.addEvent({...fields, id, personId, trackedSince: fields.trackedSince ?? trackedSince});
    } else if (fields.year && !same.year && !savedEvents.has(same.id)) {
      ledger.addEvent({...same, year: fields.year});
    }
    return !same;
  }

  function place({person, events: found}) {
    const nameKey = person ? fold(person.fields.name) : "";
    const events = withIds(found, nameKey);
    const owner = person && findOwner(person, nameKey, events);
    const personId = person && (owner ?? createPerson(person, nameKey));
    const gained = events.map((event) => placeEvent(event, personId)).includes(true);
    if (person?.id) personIds.set(person.id, personId);
    if (owner) {
      ledger.latestByName.set(nameKey, owner);
      // A blank in a record that this file gave earlier may be the user's own edit.
      const isOtherRecord = person.id ? person.id !== owner : gained || !savedPeople.has(owner);
      if (isOtherRecord) fillBlanks(owner, person);
    }
    return gained || (person && !owner) ? "added" : "skipped";
  }

  const counts = {added: 0, skipped: 0, failed: 0};
  const outcomes = entries.map((entry) => {
    const status = entry.fault ? "failed" : place(entry);
    counts[status]++;
    return {entry, status};
  });
  const changes = {
    people: [...ledger.people.values()],
    events: [...ledger.events.values()],
    groups: ledger.groups,
  };
  assertWithinLimits(changes);
  return {changes, outcomes, counts, personIds, eventIds};
}
