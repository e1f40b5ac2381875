import {View} from "react-native";
import Svg, {Circle, Path} from "react-native-svg";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {iconPath} from "../../../shared/styles/iconPath";
import {useTheme} from "../../../shared/styles/theme";

const SIZE = 128;
const CENTER = SIZE / 2;
const THICKNESS = 26;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const ICON = 15;
const TOTAL = {fontSize: 20, lineHeight: 28};

/** Each type's slice, clockwise from the top, with its `start` and `length` along the ring. */
function slicesOf(byType, total) {
  const gap = byType.length > 1 ? 2.5 : 0;
  let passed = 0;
  return byType.map(({type, count}) => {
    const start = (passed / total) * AROUND;
    passed += count;
    return {
      ...EVENT_STYLES[type],
      type,
      start,
      length: Math.max(1, (count / total) * AROUND - gap),
    };
  });
}

/** Moves an icon, drawn on a 24-point grid, to the middle of its slice. */
function iconTransform({start, length}) {
  const angle = (start + length / 2) / RADIUS;
  const x = CENTER + RADIUS * Math.sin(angle) - ICON / 2;
  const y = CENTER - RADIUS * Math.cos(angle) - ICON / 2;
  return `translate(${x} ${y}) scale(${ICON / 24})`;
}

/** Each slice with room for it carries its type's icon, so colour is not the only sign. */
export default function TypeRing({byType, total}) {
  const {colors, hues} = useTheme();
  const slices = slicesOf(byType, total);
  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        {slices.map(({type, hue, start, length}) => (
          <Circle
            key={type}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={hues[hue]}
            strokeWidth={THICKNESS}
            strokeDasharray={[length, AROUND]}
            transform={`rotate(${(start / AROUND) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
        {slices
          .filter(({length}) => length > ICON)
          .map((slice) => (
            <Path
              key={slice.type}
              d={iconPath(slice.icon)}
              transform={iconTransform(slice)}
              fill="none"
              stroke={colors.card}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
      </Svg>
      <Typography variant="figure" allowFontScaling={false} className="absolute" style={TOTAL}>
        {formatNumber(total)}
      </Typography>
    </View>
  );
}
