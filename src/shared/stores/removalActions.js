import {byId} from "../domain/lookups";
import {planRemoval} from "../domain/removal";
import {t} from "../i18n/i18n";
import {reportError} from "../lib/crashReports";
import {deletePhoto} from "../lib/photos/photoFiles";
import {confirm} from "./dialogStore";
import {changeRecords, useRecords} from "./recordStore";

/** Asks, listing everything that would go, then deletes. Resolves to whether it did. */
export async function confirmRemoval(selection, title = t("removal.title")) {
  const {counts} = planRemoval(useRecords.getState(), selection);
  const lines = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`removal.counts.${name}`, {count}));
  const message = [t("removal.intro"), ...lines].join("\n");
  if (!(await confirm({title, message, confirmLabel: t("common.delete"), danger: true})))
    return false;

  const before = useRecords.getState().people;
  changeRecords((records) => planRemoval(records, selection).changes).then((stored) => {
    const remaining = byId(useRecords.getState().people);
    const gone = before.filter(({id, photoUri}) => stored && photoUri && !remaining.has(id));
    gone.forEach(({photoUri}) => deletePhoto(photoUri).catch(reportError));
  });
  return true;
}
