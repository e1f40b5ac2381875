export function openPickedFile({uri, file}) {
  URL.revokeObjectURL(uri);
  return {size: file.size, read: async () => new Uint8Array(await file.arrayBuffer())};
}

/** A browser makes no copy. */
export function clearPickerCache() {}
