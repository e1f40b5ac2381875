import AsyncStorage from "@react-native-async-storage/async-storage";
import {create} from "zustand";
import {createTaskQueue} from "../taskQueue";

/**
 * A small zustand store under one storage key, for state that belongs to this phone and not in a
 * backup. `schema` must give the defaults for `{}`. Change it only through `update`, which waits
 * for loading and rejects when the write fails.
 */
export function createSavedStore(key, schema) {
  const useStore = create(() => schema.parse({}));
  const inTurn = createTaskQueue();
  let loaded = false;

  async function read() {
    const text = await AsyncStorage.getItem(key);
    try {
      useStore.setState(schema.parse(JSON.parse(text ?? "{}")), true);
    } catch {
      await AsyncStorage.setItem(`${key}/damaged`, text);
    }
    loaded = true;
  }

  useStore.load = () => inTurn(read);
  useStore.update = (changes) =>
    inTurn(async () => {
      if (!loaded) await read();
      useStore.setState(changes);
      await AsyncStorage.setItem(key, JSON.stringify(useStore.getState()));
    });
  return useStore;
}
