// All that the app has stored, as a kill would leave it or as another phone would hold it.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {files} from "./fakeFileSystem";

export const takeSnapshot = () => ({values: [...AsyncStorage.values], files: [...files]});

/** With no snapshot, the phone is as after a fresh install. */
export function restoreSnapshot(snapshot) {
  AsyncStorage.values.clear();
  files.clear();
  snapshot?.values.forEach(([key, value]) => AsyncStorage.values.set(key, value));
  snapshot?.files.forEach(([uri, content]) => files.set(uri, content));
}

/** Changes the stored text of a collection's first page. Returns the page's key. */
export function damagePage(collection, damage) {
  const prefix = `records/page/${collection}/`;
  const [key, text] = [...AsyncStorage.values].find(([name]) => name.startsWith(prefix));
  AsyncStorage.values.set(key, damage(text));
  return key;
}
