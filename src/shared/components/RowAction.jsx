import {hasLargeText} from "../styles/room";
import Touchable from "./Touchable";
import Typography from "./Typography";

const BOXES = {
  card: "min-w-[47%] max-w-full grow flex-row gap-2 rounded-card bg-card px-3 py-2",
  stacked: "min-w-12 max-w-[92px] gap-0.5 px-1",
  // Large text has pushed it to a line of its own.
  ownLine: "max-w-full flex-row gap-2 px-2",
};

/** A picture with its word: side by side as a card's button, or `compact` at the end of a row. */
export default function RowAction({label, compact, children, ...props}) {
  const box = compact ? BOXES[hasLargeText() ? "ownLine" : "stacked"] : BOXES.card;
  return (
    <Touchable className={`items-center justify-center ${box}`} {...props}>
      {children}
      <Typography variant={compact ? "caption" : "heading"} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
