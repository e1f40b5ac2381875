import {ImageManipulator, SaveFormat} from "expo-image-manipulator";
import {launchImageLibraryAsync} from "expo-image-picker";

/** Asks for a gallery photo and gives it as a base64 JPEG within `size` pixels, or null. */
export async function pickPhoto(size) {
  const {canceled, assets} = await launchImageLibraryAsync({mediaTypes: ["images"]});
  if (canceled) return null;
  const [{uri, width, height}] = assets;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > size)
    context.resize(width > height ? {width: size} : {height: size});
  const image = await context.renderAsync();
  const {base64} = await image.saveAsync({format: SaveFormat.JPEG, compress: 0.8, base64: true});
  return base64;
}

export const sourceOfBase64 = (base64) => ({uri: `data:image/jpeg;base64,${base64}`});
