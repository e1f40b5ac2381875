// The native sides of expo-image-picker and expo-image-manipulator, over the stand-in file system.
// A picture's content starts with "picture"; any other file fails to decode.
import {File, Paths} from "./fakeFileSystem";

/** `choice` is `{content, mimeType, width, height}`, an Error to reject with, or null to cancel. */
export const gallery = {choice: null};

export const pictureOf = (name, fields) => ({
  content: `picture of ${name}`,
  mimeType: "image/jpeg",
  width: 4000,
  height: 3000,
  ...fields,
});

export const codedError = (code) => Object.assign(new Error(code), {code});

function cache(name, content, failureCode) {
  const file = new File(Paths.cache, name);
  try {
    file.write(content);
  } catch {
    file.delete();
    throw codedError(failureCode);
  }
  return file;
}

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (!gallery.choice) return {canceled: true, assets: null};
    if (gallery.choice instanceof Error) throw gallery.choice;
    const {content, ...asset} = gallery.choice;
    const {uri} = cache("ImagePicker/picked", content, "ERR_FAILED_TO_WRITE_FILE");
    return {canceled: false, assets: [{...asset, uri}]};
  },
};

function manipulate(uri) {
  let size = "full size";
  return {
    resize: ({width, height}) => (size = width ? `${width} wide` : `${height} high`),
    async renderAsync() {
      const source = await new File(uri).text();
      if (!source.startsWith("picture")) throw codedError("ERR_IMAGE_LOADING_FAILED");
      return {
        async saveAsync({format}) {
          const content = `${source}, ${size}, ${format}`;
          const file = cache("ImageManipulator/saved", content, "ERR_IMAGE_WRITE_FAILED");
          return {uri: file.uri, base64: await file.base64()};
        },
      };
    },
  };
}

export const imageManipulator = {
  SaveFormat: {JPEG: "jpeg", PNG: "png"},
  ImageManipulator: {manipulate},
};
