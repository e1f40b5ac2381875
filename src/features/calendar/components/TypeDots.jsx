import {Path} from "react-native-svg";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {useTheme} from "../../../shared/styles/theme";
import {dotPaths} from "../lib/dotPaths";

/** The coloured dots of a month, to be put in an Svg. */
export default function TypeDots({cells, drawDot}) {
  const {hues} = useTheme();
  return Object.entries(dotPaths(cells, drawDot)).map(([type, path]) => (
    <Path key={type} d={path} fill={hues[TRAITS[type].hue]} />
  ));
}
