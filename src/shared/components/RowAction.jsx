import Touchable from "./Touchable";
import Typography from "./Typography";

/** A picture with its word: side by side as a card's button, or `compact` at the end of a row. */
export default function RowAction({label, compact, children, ...props}) {
  const box = compact
    ? "min-w-12 gap-0.5 px-1"
    : "min-w-[40%] grow flex-row gap-2 rounded-card bg-card px-3 py-2";
  return (
    <Touchable className={`max-w-full items-center justify-center ${box}`} {...props}>
      {children}
      <Typography variant={compact ? "caption" : "heading"} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
