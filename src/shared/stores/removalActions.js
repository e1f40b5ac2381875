import {byId} from "../domain/lookups";
import {planRemoval} from "../domain/removal";
import {t} from "../i18n/i18n";
import {namesPhrase} from "../i18n/namesPhrase";
import {kindOf, nameOf} from "../i18n/phrases";
import {confirm} from "./dialogStore";
import {deleteUnusedPhotos} from "./photoActions";
import {changeRecords, useRecords} from "./recordStore";

/** The people who would go, and the events that would go while their person stays. */
function namingLines(records, changes) {
  const [keptPeople, keptEvents] = [byId(changes.people), byId(changes.events)];
  const people = records.people.filter(({id}) => !keptPeople.has(id));
  const events = records.events
    .filter(({id, personId}) => !keptEvents.has(id) && (!personId || keptPeople.has(personId)))
    .map((event) => ({name: `${nameOf(event, records.people)} (${kindOf(event)})`}));
  return [
    people.length > 0 && t("removal.people", {names: namesPhrase(people)}),
    events.length > 0 && t("removal.events", {names: namesPhrase(events)}),
  ].filter(Boolean);
}

/** Asks, listing everything that would go, then deletes. Resolves to whether it did. */
export async function confirmRemoval(selection, title = t("removal.title")) {
  const records = useRecords.getState();
  const {changes, counts} = planRemoval(records, selection);
  const lines = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`removal.counts.${name}`, {count}));
  const message = [
    ...namingLines(records, changes),
    [t("removal.intro"), ...lines].join("\n"),
  ].join("\n\n");
  if (!(await confirm({title, message, confirmLabel: t("common.delete"), danger: true})))
    return false;

  const before = useRecords.getState().people;
  changeRecords((latest) => planRemoval(latest, selection).changes).then(
    (stored) => stored && deleteUnusedPhotos(before),
  );
  return true;
}
