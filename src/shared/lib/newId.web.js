export const newId = () => globalThis.crypto.randomUUID();
