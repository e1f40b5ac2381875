import {View} from "react-native";
import Typography from "./Typography";

const KINDS = {
  accent: ["bg-accent-ink", "onSolid"],
  ink: ["bg-ink", "onSolid"],
  soft: ["bg-accent-soft", "accent"],
  plain: ["bg-fill", "secondary"],
};

/** A coloured label: the heading of a list's section, or a small tag. */
export default function Pill({label, kind = "plain", small, ...props}) {
  const [ground, tone] = KINDS[kind];
  return (
    <View
      className={`max-w-full self-start rounded-full ${small ? "px-2 py-0.5" : "px-3 py-1.5"} ${ground}`}
    >
      <Typography variant={small ? "caption" : "label"} tone={tone} {...props}>
        {label}
      </Typography>
    </View>
  );
}
