import {View} from "react-native";
import Cake from "../assets/mascot.svg";

export default function Mascot({size = 96}) {
  return (
    <View aria-hidden>
      <Cake width={size} height={size} />
    </View>
  );
}
