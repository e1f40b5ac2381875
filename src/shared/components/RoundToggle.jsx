import {View} from "react-native";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A circle that is orange when on. With `wide`, it stretches to a pill around a few words. */
export default function RoundToggle({label, checked, wide, role = "checkbox", ...props}) {
  const colors = checked ? "border-accent-ink bg-accent-ink" : "border-muted bg-card";
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      className="min-w-11 max-w-full items-center justify-center p-0.5"
      {...props}
    >
      <View
        className={`min-h-10 min-w-10 max-w-full items-center justify-center rounded-full border ${wide ? "px-3" : "px-1"} ${colors}`}
      >
        <Typography variant="label" tone={checked ? "onSolid" : "ink"}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
