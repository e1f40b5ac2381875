// Photos as a data file carries them: an object from file name to base64.
import {readPhoto, writePhoto} from "./photoFiles";

export async function collectPhotos(people) {
  const photos = {};
  for (const {photoUri} of people) {
    const base64 = photoUri && (await readPhoto(photoUri));
    if (base64) photos[photoUri] = base64;
  }
  return photos;
}

export async function storePhotos(people, photos) {
  for (const {photoUri} of people) {
    const base64 = photos[photoUri];
    // Writing a photo over itself would lose it on a full disk.
    if (typeof base64 === "string" && base64 !== (await readPhoto(photoUri))) {
      await writePhoto(photoUri, base64);
    }
  }
}
