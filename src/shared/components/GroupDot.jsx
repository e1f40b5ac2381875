import {View} from "react-native";
import {useTheme} from "../styles/theme";

export default function GroupDot({color}) {
  const {hues} = useTheme();
  return (
    <View
      className="mx-[3px] h-4 w-4 rounded-full"
      style={{backgroundColor: hues[color] ?? hues.blue}}
    />
  );
}
