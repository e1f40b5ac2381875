// Loads and saves the records: validation, setting aside, and recovery from the spare copy.
import {FORMAT_VERSION} from "../../domain/constants";
import {COLLECTIONS, readRecords} from "../../domain/records";
import {createShelf, NewerFormatError} from "./shelf";

export function createRecordArchive(storage, readSpareCopy) {
  const shelf = createShelf(storage, "records");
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
    const {lists, found, damagedKeys, incomplete} = await shelf.read();
    const {records, rejected} = readRecords({...lists, settings: lists.settings?.[0]});
    setAside = [...(lists.setAside ?? []), ...rejected];
    for (const name of Object.keys(COLLECTIONS)) shelf.adopt(name, records[name]);

    const lost = found ? incomplete : Object.keys(records);
    const copy = lost.length > 0 ? await loadSpareCopy() : null;
    for (const name of copy ? lost : []) {
      if (name === "settings") records.settings = copy.settings;
      else if (name in COLLECTIONS) {
        const {keyOf} = COLLECTIONS[name];
        const present = new Set(records[name].map(keyOf));
        records[name] = records[name].concat(
          copy[name].filter((item) => !present.has(keyOf(item))),
        );
      }
    }
    return {records, isNew: !found && !copy, recovered: Boolean(copy), setAside, damagedKeys};
  }

  const save = (records) => shelf.write({...records, settings: [records.settings], setAside});

  return {load, save};
}
