import {create} from "zustand";
import {upsert} from "../domain/lookups";

/** The sheets on screen, lowest first: `{id, closing}` and the props of each Sheet. */
export const useSheets = create(() => ({sheets: []}));

const update = (change) => useSheets.setState(({sheets}) => ({sheets: change(sheets)}));

export const showSheet = (sheet) => update((sheets) => upsert(sheets, sheet));

export const closeSheet = (id) =>
  update((sheets) => sheets.map((sheet) => (sheet.id === id ? {...sheet, closing: true} : sheet)));

export const removeSheet = (id) => update((sheets) => sheets.filter((sheet) => sheet.id !== id));
