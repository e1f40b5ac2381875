// Who is in one version and not in the other. Two installs give one person different ids, so people
// are matched by name, and an event of no person's by its title.
import {byId, groupBy} from "../../../shared/domain/lookups";
import {normalised} from "./summary";

const IGNORED = new Set(["id", "personId", "eventId", "createdAt", "updatedAt", "trackedSince"]);

const describe = (record) =>
  JSON.stringify(record, (key, value) => (IGNORED.has(key) ? undefined : (value ?? undefined)));

/** A Map from each name to one text of all that is kept under it. */
function contentsByName(records) {
  const people = byId(records.people);
  const named = groupBy(
    ["people", "events", "gifts"].flatMap((name) => normalised(name, records[name])),
    (record) => record.name ?? people.get(record.personId)?.name ?? record.title,
  );
  return new Map(
    [...named]
      .filter(([name]) => name)
      .map(([name, own]) => [name, own.map(describe).sort().join()]),
  );
}

/** Gives three lists of names: `{onlyOnPhone, onlyInBackup, differing}`. */
export function differencesOf(phoneRecords, backupRecords) {
  const [phone, backup] = [phoneRecords, backupRecords].map(contentsByName);
  return {
    onlyOnPhone: [...phone.keys()].filter((name) => !backup.has(name)),
    onlyInBackup: [...backup.keys()].filter((name) => !phone.has(name)),
    differing: [...phone.keys()].filter(
      (name) => backup.has(name) && backup.get(name) !== phone.get(name),
    ),
  };
}
