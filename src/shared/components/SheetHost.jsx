import {useSheets} from "../stores/sheetStore";

/** Draws the open sheets over the screens. */
export default function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  if (sheets.length === 0) return null;
  // Reanimated, the gesture handler and the bottom sheet are evaluated only now.
  const SheetFrame = require("./SheetFrame").default;
  return sheets.map((sheet) => <SheetFrame key={sheet.id} {...sheet} />);
}
