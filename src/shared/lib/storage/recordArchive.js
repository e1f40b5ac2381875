// Loads and saves the records: validation, setting aside, and recovery from the spare copy.
import {FORMAT_VERSION} from "../../domain/constants";
import {byId} from "../../domain/lookups";
import {readRecords, STORED_LISTS} from "../../domain/records";
import {createPagedStorage, NewerFormatError} from "./pagedStorage";

const OWNED_BY_PEOPLE = ["events", "gifts"];

/** Adds what only `copy` has of the collections in `names`. Returns whether there was any. */
function fillIn(records, copy, names) {
  let filled = false;
  for (const name of names.filter((other) => other in STORED_LISTS)) {
    const {keyOf} = STORED_LISTS[name];
    const present = new Set(records[name].map(keyOf));
    const missing = copy[name].filter((item) => !present.has(keyOf(item)));
    if (missing.length === 0) continue;
    records[name] = records[name].concat(missing);
    filled = true;
  }
  return filled;
}

/** Takes out the records whose person could not be read, which would show without a name. */
function takeOrphans(records) {
  const people = byId(records.people);
  const isOrphan = ({personId}) => personId && !people.has(personId);
  return OWNED_BY_PEOPLE.flatMap((collection) => {
    const orphans = records[collection].filter(isOrphan);
    if (orphans.length > 0) records[collection] = records[collection].filter((r) => !isOrphan(r));
    return orphans.map((value) => ({collection, field: "personId", value}));
  });
}

/** `onRecovery` is awaited when the spare copy has filled in, before anything can be saved. */
export function createRecordArchive(storage, readSpareCopy, onRecovery) {
  const pagedStorage = createPagedStorage(storage, "records");
  let setAside = [];

  async function loadSpareCopy() {
    const copy = await readSpareCopy();
    if (copy?.formatVersion > FORMAT_VERSION) throw new NewerFormatError();
    return copy && readRecords(copy).records;
  }

  /**
   * Gives `{records, isNew, recovered, setAside, damagedKeys}`. `setAside` holds the records that
   * failed validation; they stay stored beside the others.
   */
  async function load() {
    const {lists, found, damagedKeys, incomplete} = await pagedStorage.read({withoutIndex: true});
    const {records, rejected} = readRecords({...lists, settings: lists.settings?.[0]});
    setAside = [...(lists.setAside ?? []), ...rejected];
    for (const name of Object.keys(STORED_LISTS)) pagedStorage.adopt(name, records[name]);

    // Without an index, the pages may be only the first of a save that was cut off.
    const lost = found
      ? [...new Set([...incomplete, ...rejected.map(({collection}) => collection)])]
      : Object.keys(records);
    const copy = lost.length > 0 ? await loadSpareCopy() : null;
    let recovered = Boolean(copy) && fillIn(records, copy, lost);
    if (copy && lost.includes("settings") && !lists.settings) {
      records.settings = copy.settings;
      recovered = true;
    }
    if (setAside.length > 0 || damagedKeys.length > 0) {
      setAside = setAside.concat(takeOrphans(records));
    }
    if (recovered) await onRecovery?.();

    const isNew = !found && !copy && !lists.settings;
    return {records, isNew, recovered, setAside, damagedKeys};
  }

  const save = (records) =>
    pagedStorage.write({...records, settings: [records.settings], setAside});

  return {load, save};
}
