import {View} from "react-native";
import {EVENT_STYLES} from "../styles/eventStyles";
import {useTheme} from "../styles/theme";
import Icon from "./Icon";

export default function TypeBadge({type, size = 40}) {
  const {icon, hue} = EVENT_STYLES[type];
  const color = useTheme().hues[hue];
  return (
    <View
      className="items-center justify-center rounded-row"
      style={{width: size, height: size, backgroundColor: `${color}1F`}}
    >
      <Icon as={icon} color={color} size={size * 0.55} />
    </View>
  );
}
