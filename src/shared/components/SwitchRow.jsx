import {View} from "react-native";
import Icon from "./Icon";
import RowText from "./RowText";
import Touchable from "./Touchable";

/** The whole row is the switch. */
export default function SwitchRow({icon, label, detail, value, onChange}) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      {icon && <Icon as={icon} tone="secondary" size={22} />}
      <RowText label={label} detail={detail} />
      <View
        className={`w-12 rounded-full p-0.5 ${value ? "items-end bg-accent" : "items-start bg-muted"}`}
      >
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
    </Touchable>
  );
}
