// A browser keeps no spare files, so the records are not even turned into text.
export const readSpareCopy = async () => null;
export const scheduleSpareCopy = () => {};
export const flushSpareCopy = async () => {};
