import {reportError} from "../lib/crashReports";
import {deletePhoto} from "../lib/photos/photoFiles";
import {useRecords} from "./recordStore";

/**
 * Deletes the photos of `people` that no one in the records uses any more: two people can share a
 * file. Call it once the change is stored, with the people as they were before. It never rejects.
 */
export async function deleteUnusedPhotos(people) {
  const used = new Set(useRecords.getState().people.map(({photoUri}) => photoUri));
  for (const {photoUri} of people) {
    if (photoUri && !used.has(photoUri)) await deletePhoto(photoUri).catch(reportError);
  }
}
