import {byId, byPerson} from "../../../shared/domain/lookups";
import {planRemoval} from "../../../shared/domain/removal";
import {timestamp} from "../../../shared/lib/clock";
import {reportError} from "../../../shared/lib/crashReports";
import {newId} from "../../../shared/lib/newId";
import {deletePhoto, writePhoto} from "../../../shared/lib/photos/photoFiles";
import {changeRecords, useRecords, withRecord} from "../../../shared/stores/recordStore";
import {withEvent} from "../../../shared/stores/eventActions";
import {firstOfType} from "../lib/personForm";

function withPerson(people, id, fields) {
  const old = byId(people).get(id) ?? {id, createdAt: timestamp()};
  return withRecord(people, "people", {...old, ...fields, updatedAt: timestamp()});
}

/** Saves a person with their birthday and name day in one change. A missing date removes its event. */
export async function savePerson(id = newId(), {fields, dates}, newPhoto) {
  const oldPhoto = byId(useRecords.getState().people).get(id)?.photoUri;
  const photoUri = newPhoto ? `${newId()}.jpg` : fields.photoUri;
  if (newPhoto) await writePhoto(photoUri, newPhoto);

  const saving = changeRecords((records) => {
    const own = byPerson(records.events).get(id) ?? [];
    const eventIds = [];
    let {events} = records;
    for (const [type, date] of Object.entries(dates)) {
      const old = firstOfType(own, type);
      if (date) events = withEvent(events, old, {personId: id, type, ...date});
      else if (old) eventIds.push(old.id);
    }
    const changes =
      eventIds.length > 0 ? planRemoval({...records, events}, {eventIds}).changes : {events};
    return {...changes, people: withPerson(records.people, id, {...fields, photoUri})};
  });
  saving.then((stored) => {
    if (stored && oldPhoto && oldPhoto !== photoUri) deletePhoto(oldPhoto).catch(reportError);
  });
}

export function saveEvent(old, fields, {markDeceased}) {
  changeRecords(({events, people}) => ({
    events: withEvent(events, old, fields),
    people: markDeceased ? withPerson(people, fields.personId, {deceased: true}) : people,
  }));
}
