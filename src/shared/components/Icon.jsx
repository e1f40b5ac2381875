import {memo} from "react";
import Svg, {Path} from "react-native-svg";
import {iconPath} from "../styles/iconPath";
import {useTheme} from "../styles/theme";

/** `as` is a lucide icon; `tone` is a colour role of the palette. */
export default memo(function Icon({as, tone = "ink", color, size = 24}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={iconPath(as)}
        fill="none"
        stroke={color ?? colors[tone]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
