import {useSheets} from "../stores/sheetStore";
import SheetFrame from "./SheetFrame";

/** Draws the open sheets over the screens. Their libraries are evaluated when the first one opens. */
export default function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  return sheets.map((sheet) => <SheetFrame key={sheet.id} {...sheet} />);
}
