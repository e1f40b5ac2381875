import Check from "@lucide/icons/icons/check";
import {View} from "react-native";
import Icon from "./Icon";

/** The drawn box of a checkbox. The row around it takes the role and the tap. */
export default function Tick({checked}) {
  const look = checked ? "border-accent bg-accent" : "border-muted bg-card";
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-check border-[1.5px] ${look}`}>
      {checked && <Icon as={Check} tone="on-solid" size={18} />}
    </View>
  );
}
