const keyOf = (slot) => `before-restore/${slot}`;

export const writeCopyFile = async (slot, text) => localStorage.setItem(keyOf(slot), text);
export const readCopyFile = async (slot) => localStorage.getItem(keyOf(slot));
export const deleteCopyFile = async (slot) => localStorage.removeItem(keyOf(slot));
