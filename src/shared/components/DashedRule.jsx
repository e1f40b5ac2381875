import Svg, {Line} from "react-native-svg";
import {useTheme} from "../styles/theme";

// Drawn, because iOS cannot dash a single border.
export default function DashedRule() {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line
        x1="0"
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.fill}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
    </Svg>
  );
}
