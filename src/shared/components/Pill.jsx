import {View} from "react-native";
import Typography from "./Typography";

const KINDS = {
  accent: ["bg-accent-ink", "onSolid"],
  ink: ["bg-ink", "onSolid"],
  soft: ["bg-accent-soft", "accent"],
  plain: ["bg-fill", "secondary"],
};

/** A coloured label: the heading of a list's section, or a small tag. `inline` is for beside text. */
export default function Pill({label, kind = "plain", small, inline, boxClassName = "", ...props}) {
  const [ground, tone] = KINDS[kind];
  const place = inline ? "self-center" : "self-start";
  return (
    <View
      className={`max-w-full rounded-full py-0.5 ${small ? "px-2" : "px-3"} ${place} ${ground} ${boxClassName}`}
    >
      <Typography variant={small ? "caption" : "label"} tone={tone} {...props}>
        {label}
      </Typography>
    </View>
  );
}
