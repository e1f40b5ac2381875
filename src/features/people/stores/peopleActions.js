import {byId, byPerson} from "../../../shared/domain/lookups";
import {planRemoval} from "../../../shared/domain/removal";
import {timestamp} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {writePhoto} from "../../../shared/lib/photos/photoFiles";
import {withEvent} from "../../../shared/stores/eventActions";
import {deleteUnusedPhotos} from "../../../shared/stores/photoActions";
import {changeRecords, useRecords, withRecord} from "../../../shared/stores/recordStore";

function withPerson(people, id, changes) {
  const old = byId(people).get(id) ?? {id, createdAt: timestamp()};
  return withRecord(people, "people", {...old, ...changes, updatedAt: timestamp()});
}

/** The changes that give a person these dates by type. Null removes one, and undefined leaves it. */
function withDates(records, personId, dates) {
  const own = byPerson(records.events).get(personId) ?? [];
  const eventIds = [];
  let {events} = records;
  for (const [type, date] of Object.entries(dates)) {
    const old = own.filter((event) => event.type === type);
    if (date) events = withEvent(events, old[0], {personId, type, ...date});
    else if (date === null) eventIds.push(...old.map(({id}) => id));
  }
  return eventIds.length > 0 ? planRemoval({...records, events}, {eventIds}).changes : {events};
}

/**
 * Saves some or all of `personFieldsOf` in one change. Resolves once the change is made, to
 * `{stored}`: a promise of whether it reached the phone's storage.
 */
export async function savePerson(id, {birthday, nameday, ...changes}, newPhoto) {
  if (newPhoto) {
    changes.photoUri = `${newId()}.jpg`;
    await writePhoto(changes.photoUri, newPhoto);
  }
  const before = byId(useRecords.getState().people).get(id);
  const stored = changeRecords((records) => ({
    ...withDates(records, id, {birthday, nameday}),
    people: withPerson(records.people, id, changes),
  }));
  if (before && "photoUri" in changes) stored.then((ok) => ok && deleteUnusedPhotos([before]));
  return {stored};
}

/** Saves some or all of `eventFieldsOf`, and marks the person `deceasedId` as having died. */
export const saveEvent = (id, {date, ...changes}, deceasedId) =>
  changeRecords(({events, people}) => ({
    events: withEvent(events, byId(events).get(id) ?? {id}, {...changes, ...date}),
    people: deceasedId ? withPerson(people, deceasedId, {deceased: true}) : people,
  }));
