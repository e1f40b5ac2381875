import Typography from "./Typography";

const KINDS = {
  accent: ["bg-accent-ink", "onSolid"],
  ink: ["bg-ink", "onSolid"],
  soft: ["bg-accent-soft", "accent"],
  plain: ["bg-fill", "secondary"],
};

/** A coloured label: the heading of a list's section, or a small tag. `inline` is for beside text. */
export default function Pill({label, kind = "plain", small, inline, className = "", ...props}) {
  const [ground, tone] = KINDS[kind];
  const place = inline ? "self-center" : "self-start";
  return (
    <Typography
      variant={small ? "caption" : "label"}
      tone={tone}
      className={`max-w-full overflow-hidden rounded-card py-0.5 ${small ? "px-2" : "px-3"} ${place} ${ground} ${className}`}
      {...props}
    >
      {label}
    </Typography>
  );
}
