// Works out the import of this app's own data file. Where both hold a record, the app's stays.
import {byId} from "../../../shared/domain/lookups";
import {COLLECTIONS} from "../../../shared/domain/records";
import {importedStreakDays} from "../../../shared/domain/streakDays";
import {personEventPairs} from "./exportRows";
import {createRecordIndex} from "./recordIndex";
import {planImport} from "./planImport";

const OTHER_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  (name) => !["people", "events", "groups"].includes(name),
);
const wishKey = ({eventId, date}) => `${eventId} ${date}`;

function entriesOf(file) {
  const groups = byId(file.groups);
  return personEventPairs(file).map(({person, event}, at) => ({
    place: {sheet: "", row: at + 1},
    person: person
      ? {id: person.id, fields: person, isRecord: true, group: groups.get(person.groupId)}
      : null,
    events: event ? [{id: event.id, fields: event}] : [],
  }));
}

/** As `planImport`, with `extras`: how many records besides people and events are new. */
export function planMerge(records, file, {today, now}) {
  const index = createRecordIndex(records);
  file.groups.forEach(index.groupIdFor);
  const plan = planImport(records, entriesOf(file), {today, now}, index);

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

  const streakDays = importedStreakDays(records, file, {today, tier: "pro"});
  const changes = {...plan.changes, streakDays};
  let extras = changes.groups.length - records.groups.length;
  for (const name of OTHER_COLLECTIONS) {
    const {keyOf} = COLLECTIONS[name];
    const present = new Set(records[name].map(keyOf));
    const missing = incoming[name].filter((record) => !present.has(keyOf(record)));
    changes[name] = records[name].concat(missing);
    extras += missing.length;
  }
  // The people of a muted group may be heard of only in the overview.
  const {weeklyOverview} = file.settings;
  if (weeklyOverview && !records.settings.weeklyOverview) {
    changes.settings = {...records.settings, weeklyOverview};
    extras++;
  }
  return {...plan, changes, extras};
}
