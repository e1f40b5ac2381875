// A change is told from the records themselves, not from a flag, so none is missed when the app is
// killed or a notification's button changes them in the background.
import {digestStringAsync} from "expo-crypto";
import {COLLECTIONS, readRecords} from "../../../shared/domain/records";
import {memoizeWeak} from "../../../shared/domain/memoize";
import {settingsSchema} from "../../../shared/domain/schemas";

const NAMES = Object.keys(COLLECTIONS);

/** A collection as it would be after a restart, with each record's keys in its schema's order. */
export const normalised = (name, list) => readRecords({[name]: list}).records[name];

// The migration dates the wish logs of format 1, which must not look like an edit.
const withoutDate = ({date, ...log}) => log;

const digest = (text) => digestStringAsync("SHA-256", text);
const LIST_DIGESTS = NAMES.map((name) =>
  memoizeWeak((list) =>
    digest(JSON.stringify(normalised(name, name === "wishLogs" ? list.map(withoutDate) : list))),
  ),
);
const settingsText = ({settings}) =>
  JSON.stringify(settingsSchema.parse({...settings, lastSyncAt: undefined}));

export const isUntouched = (records, before) =>
  NAMES.every((name) => records[name] === before[name]) &&
  settingsText(records) === settingsText(before);

export const countsOf = ({people, events}) => ({people: people.length, events: events.length});

/**
 * The fingerprint covers all but the time of the last sync and the streak's settled days. Phones
 * store it across updates, so a new format must leave that of older data as it is.
 */
export async function summarise(records) {
  const digests = await Promise.all(NAMES.map((name, at) => LIST_DIGESTS[at](records[name])));
  return {
    ...countsOf(records),
    fingerprint: await digest(digests.join() + settingsText(records)),
    empty: NAMES.every((name) => records[name].length === 0),
  };
}
