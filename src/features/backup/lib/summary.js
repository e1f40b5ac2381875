// A change is told from the records themselves, not from a flag, so none is missed when the app is
// killed or a notification's button changes them in the background.
import {digestStringAsync} from "expo-crypto";
import {COLLECTIONS} from "../../../shared/domain/records";
import {rememberEach} from "../../../shared/domain/remember";

const NAMES = Object.keys(COLLECTIONS);

const digest = (text) => digestStringAsync("SHA-256", text);
const digestOfList = rememberEach((list) => digest(JSON.stringify(list)));
const settingsText = ({settings}) => JSON.stringify({...settings, lastSyncAt: undefined});

export const isUntouched = (records, before) =>
  NAMES.every((name) => records[name] === before[name]) &&
  settingsText(records) === settingsText(before);

export const countsOf = ({people, events}) => ({people: people.length, events: events.length});

/** `print` is a fingerprint of everything but the time of the last sync. */
export async function summarise(records) {
  const digests = await Promise.all(NAMES.map((name) => digestOfList(records[name])));
  return {
    ...countsOf(records),
    print: await digest(digests.join() + settingsText(records)),
    empty: NAMES.every((name) => records[name].length === 0),
  };
}
