import {writeOrNoRoom} from "../storage/noRoom";

const keyOf = (name) => `photos/${name}`;

export function photoSource(name) {
  const base64 = localStorage.getItem(keyOf(name));
  return base64 ? {uri: `data:image/jpeg;base64,${base64}`} : null;
}

export const writePhoto = (name, base64) =>
  writeOrNoRoom(() => localStorage.setItem(keyOf(name), base64));
export const readPhoto = async (name) => localStorage.getItem(keyOf(name));
export const deletePhoto = async (name) => localStorage.removeItem(keyOf(name));
export const deleteCachedPicture = (uri) => URL.revokeObjectURL(uri);
