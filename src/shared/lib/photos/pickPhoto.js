import {ImageManipulator, SaveFormat} from "expo-image-manipulator";
import {launchImageLibraryAsync} from "expo-image-picker";
import {writeOrNoRoom} from "../storage/noRoom";
import {UserError} from "../userError";
import {deleteCachedPicture} from "./photoFiles";

const NEVER_TRANSPARENT = /jpe?g|hei[cf]/;

/** The gallery copies the choice into the cache, which needs room and a readable picture. */
function explain({code}) {
  if (/WRITE|CREATE_FILE/.test(code)) return new UserError("errors.notSaved");
  if (/PERMISSION/.test(code)) return new UserError("errors.noPhotoAccess");
  return new UserError("errors.notPicture");
}

const refuse = (error) => Promise.reject(explain(error));

async function shrink({uri, width, height}, size) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > size) {
    context.resize(width > height ? {width: size} : {height: size});
  }
  return context.renderAsync();
}

async function pick(size, formatOf) {
  const {canceled, assets} = await launchImageLibraryAsync({mediaTypes: ["images"]}).catch(refuse);
  if (canceled) return null;
  const [asset] = assets;
  const format = formatOf(asset);
  try {
    const image = await shrink(asset, size).catch(refuse);
    const saved = await writeOrNoRoom(() => image.saveAsync({format, compress: 0.8, base64: true}));
    deleteCachedPicture(saved.uri);
    return {format, base64: saved.base64};
  } finally {
    deleteCachedPicture(asset.uri);
  }
}

/** Asks for a gallery photo and gives it as a base64 JPEG within `size` pixels, or null. */
export const pickPhoto = async (size) => (await pick(size, () => SaveFormat.JPEG))?.base64 ?? null;

/** The same as a data URI, or null. Whatever can be transparent stays so, as a PNG. */
export async function pickPicture(size) {
  const picture = await pick(size, ({mimeType}) =>
    NEVER_TRANSPARENT.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG,
  );
  return picture && `data:image/${picture.format};base64,${picture.base64}`;
}

export const sourceOfBase64 = (base64) => ({uri: `data:image/jpeg;base64,${base64}`});
