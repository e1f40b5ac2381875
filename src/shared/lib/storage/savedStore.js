import AsyncStorage from "@react-native-async-storage/async-storage";
import {create} from "zustand";
import {reportError} from "../crashReports";
import {createTaskQueue} from "../taskQueue";
import {writeOrNoRoom} from "./noRoom";
import {readSpareFile, writeSpareFile} from "./spareFile";

/**
 * A small zustand store under one storage key, for state that belongs to this phone and not in a
 * backup. `schema` must give the defaults for `{}`. Change it only through `update`, which waits
 * for loading and rejects when the write fails. With `spareFile` it outlives a reset of the storage.
 */
export function createSavedStore(key, schema, {spareFile, serialize = JSON.stringify} = {}) {
  const useStore = create(() => schema.parse({}));
  const enqueue = createTaskQueue();
  let loaded = false;

  const copyToFile = (text) => spareFile && writeSpareFile(key, text).catch(reportError);

  async function readStored() {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    let state;
    try {
      state = schema.parse(JSON.parse(text));
    } catch {
      await AsyncStorage.setItem(`${key}/damaged`, text);
      return null;
    }
    await copyToFile(text);
    return state;
  }

  const readSpare = async () => schema.safeParse(await readSpareFile(key)).data;

  async function read() {
    const state = (await readStored()) ?? (spareFile && (await readSpare()));
    useStore.setState(state || schema.parse({}), true);
    loaded = true;
  }

  useStore.load = () => enqueue(read);
  useStore.update = (changes) =>
    enqueue(async () => {
      if (!loaded) await read();
      useStore.setState(changes);
      const text = serialize(useStore.getState());
      await writeOrNoRoom(() => AsyncStorage.setItem(key, text));
      await copyToFile(text);
    });
  return useStore;
}
