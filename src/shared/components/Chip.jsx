import {View} from "react-native";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A pill that is on or off. `color` tints its icon, or draws a dot when there is no icon. */
export default function Chip({label, checked, icon, color, role = "radio", ...props}) {
  const look = checked ? "border-ink bg-ink" : "border-line bg-card";
  return (
    <Touchable role={role} aria-checked={checked} className="max-w-full justify-center" {...props}>
      <View
        className={`min-h-9 flex-row items-center gap-2 rounded-full border px-3.5 py-1 ${look}`}
      >
        {icon && (
          <Icon
            as={icon}
            size={16}
            color={checked ? undefined : color}
            tone={checked ? "on-solid" : "ink"}
          />
        )}
        {!icon && color && (
          <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: color}} />
        )}
        <Typography variant="label" tone={checked ? "onSolid" : "ink"} className="shrink">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
