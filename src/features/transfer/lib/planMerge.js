// Works out the import of this app's own data file. Where both hold a record, the app's stays.
import {byId} from "../../../shared/domain/lookups";
import {COLLECTIONS} from "../../../shared/domain/records";
import {personEventPairs} from "./exportRows";
import {createLedger} from "./ledger";
import {planImport} from "./planImport";

const OTHER_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  (name) => !["people", "events", "groups"].includes(name),
);
const wishKey = ({eventId, occurrenceYear}) => `${eventId} ${occurrenceYear}`;

function entriesOf(file) {
  const groups = byId(file.groups);
  return personEventPairs(file).map(({person, event}, index) => ({
    place: {sheet: "", row: index + 1},
    person: person ? {id: person.id, fields: person, group: groups.get(person.groupId)} : null,
    events: event ? [{id: event.id, fields: event}] : [],
  }));
}

/** As `planImport`, with `extras`: how many records besides people and events are new. */
export function planMerge(records, file, moment) {
  const ledger = createLedger(records);
  file.groups.forEach(ledger.groupIdFor);
  // The file's past days would be missed days in a streak that is running here.
  const events =
    records.wishLogs.length > 0
      ? file.events.map((event) => ({...event, trackedSince: null}))
      : file.events;
  const plan = planImport(records, entriesOf({...file, events}), moment, ledger);

  const moved = (record, field, ids) =>
    ids.has(record[field]) ? {...record, [field]: ids.get(record[field])} : record;
  const wished = new Set(records.wishLogs.map(wishKey));
  const incoming = {
    ...file,
    gifts: file.gifts.map((gift) =>
      moved(moved(gift, "personId", plan.personIds), "eventId", plan.eventIds),
    ),
    wishLogs: file.wishLogs
      .map((log) => moved(log, "eventId", plan.eventIds))
      .filter((log) => !wished.has(wishKey(log))),
  };

  const changes = {...plan.changes};
  let extras = changes.groups.length - records.groups.length;
  for (const name of OTHER_COLLECTIONS) {
    const {keyOf} = COLLECTIONS[name];
    const present = new Set(records[name].map(keyOf));
    const missing = incoming[name].filter((record) => !present.has(keyOf(record)));
    changes[name] = records[name].concat(missing);
    extras += missing.length;
  }
  return {...plan, changes, extras};
}
