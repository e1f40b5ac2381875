const keyOf = (name) => `photos/${name}`;

export function photoSource(name) {
  const base64 = localStorage.getItem(keyOf(name));
  return base64 ? {uri: `data:image/jpeg;base64,${base64}`} : null;
}

export const writePhoto = async (name, base64) => localStorage.setItem(keyOf(name), base64);
export const readPhoto = async (name) => localStorage.getItem(keyOf(name));
export const deletePhoto = async (name) => localStorage.removeItem(keyOf(name));
