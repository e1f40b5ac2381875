import {t} from "../../../shared/i18n/i18n";
import {currentDay} from "../../../shared/lib/clock";
import {collectPhotos, storePhotos} from "../../../shared/lib/photos/photoBundle";
import {shareFile} from "../../../shared/lib/sharing";
import {confirm} from "../../../shared/stores/dialogStore";
import {deleteUnusedPhotos} from "../../../shared/stores/photoActions";
import {changeRecordsOrNothing, useRecords} from "../../../shared/stores/recordStore";
import {exportFile} from "../lib/exporter";

/** Saves the import whole, photos included, or not at all. Resolves to the plan that was saved. */
export async function saveImport(planFor, photos = {}) {
  const before = useRecords.getState();
  const inUse = new Set(before.people.map(({photoUri}) => photoUri));
  let plan = planFor(before, currentDay());
  const pictured = plan.changes.people.filter(({photoUri}) => photoUri && !inUse.has(photoUri));
  try {
    await storePhotos(pictured, photos);
    await changeRecordsOrNothing((records) => (plan = planFor(records, currentDay())).changes);
  } catch (error) {
    await deleteUnusedPhotos(pictured);
    throw error;
  }
  return plan;
}

export async function shareExport(format) {
  const records = useRecords.getState();
  const photos = format === "json" ? await collectPhotos(records.people) : undefined;
  const {name, type, bytes, fitsImport} = exportFile(format, records, {
    today: currentDay(),
    photos,
  });
  const question = {title: t("transfer.exportTooLarge"), confirmLabel: t("transfer.export")};
  if (fitsImport || (await confirm(question))) await shareFile({name, type, content: bytes});
}
