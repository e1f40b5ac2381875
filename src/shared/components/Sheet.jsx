import {useId, useLayoutEffect} from "react";
import {closeSheet, showSheet} from "../stores/sheetStore";

/**
 * A content-sized bottom sheet, open for as long as it is mounted. `onSubmit` adds the round Save
 * button. With `changed`, closing asks "Discard changes?" first. SheetHost draws it.
 */
export default function Sheet({title, onClose, onSubmit, changed = false, children}) {
  const id = useId();
  useLayoutEffect(() => showSheet({id, title, onClose, onSubmit, changed, children}));
  useLayoutEffect(() => () => closeSheet(id), [id]);
  return null;
}
