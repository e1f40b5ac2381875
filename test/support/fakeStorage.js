const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage with the worse of each system: Android cannot read back a large value, and iOS writes
 * a batch key by key. After `cutAfter(n)`, n more writes succeed and the rest fail. `onChange`
 * is called before each.
 */
export function createFakeStorage(entries = []) {
  const values = new Map(entries);
  let writesLeft = Infinity;
  const change = (apply) => {
    if (writesLeft-- <= 0) throw new Error("The write was cut off");
    storage.onChange?.();
    storage.writes++;
    apply();
  };
  const read = (key) => {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_ROW_BYTES) throw new Error("Row too big");
    return value;
  };
  const storage = {
    values,
    writes: 0,
    onChange: null,
    cutAfter: (count) => (writesLeft = count),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: async (key, value) => change(() => values.set(key, value)),
    removeItem: async (key) => change(() => values.delete(key)),
    multiSet: async (pairs) =>
      pairs.forEach(([key, value]) => change(() => values.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => change(() => values.delete(key))),
  };
  return storage;
}
