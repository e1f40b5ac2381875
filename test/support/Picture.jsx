import {View} from "react-native";

/** Stands for an imported SVG file. */
export default function Picture(props) {
  return <View {...props} />;
}
