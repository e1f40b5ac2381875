const keyOf = (slot) => `before-restore/${slot}`;

export const writeUndoCopy = async (slot, text) => localStorage.setItem(keyOf(slot), text);
export const readUndoCopy = async (slot) => localStorage.getItem(keyOf(slot));
export const deleteUndoCopy = async (slot) => localStorage.removeItem(keyOf(slot));
