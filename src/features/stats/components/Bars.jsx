import {View} from "react-native";
import Svg, {Line} from "react-native-svg";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTheme} from "../../../shared/styles/theme";

const HEIGHT = 120;
const BAR = 16;
// Twelve labels share one line, so they keep their size. A screen reader gets each bar in words.
const LABEL = {fontSize: 11, lineHeight: 18};
const GRID = [0, 1, 2, 3].map((step) => LABEL.lineHeight + (step * HEIGHT) / 4);
const FLOOR = LABEL.lineHeight + HEIGHT;

/** Round-topped grey bars, the tallest in orange with a bold count. A bar is `{label, spoken, count}`. */
export default function Bars({bars, onPress}) {
  const {colors} = useTheme();
  const most = Math.max(1, ...bars.map(({count}) => count));
  const heightOf = (count) => (count === 0 ? 0 : Math.max(BAR / 2, (count / most) * HEIGHT));
  return (
    <View className="-mx-2">
      <View aria-hidden className="absolute inset-x-0 top-0 overflow-hidden">
        <Svg width="100%" height={FLOOR}>
          {GRID.map((y) => (
            <Line
              key={y}
              x1="0"
              x2="100%"
              y1={y}
              y2={y}
              stroke={colors.line}
              strokeDasharray="4 4"
            />
          ))}
          {bars.map(({count}, index) => {
            const x = `${((index + 0.5) * 100) / bars.length}%`;
            const top = FLOOR - heightOf(count) + BAR / 2;
            const stroke = count === most ? colors.accent : colors.bar;
            return (
              count > 0 && (
                <Line
                  key={index}
                  x1={x}
                  x2={x}
                  y1={top}
                  y2={FLOOR + 1}
                  stroke={stroke}
                  strokeWidth={BAR}
                  strokeLinecap="round"
                />
              )
            );
          })}
          <Line x1="0" x2="100%" y1={FLOOR} y2={FLOOR} stroke={colors.bar} strokeWidth={2} />
        </Svg>
      </View>
      <View className="flex-row">
        {bars.map(({label, spoken, count}, index) => (
          <Touchable
            key={index}
            aria-label={spoken}
            onPress={() => onPress(index)}
            className="flex-1 items-center"
          >
            <Typography
              variant={count === most ? "heading" : "caption"}
              tone={count === most ? "accent" : "secondary"}
              allowFontScaling={false}
              style={[
                LABEL,
                {marginTop: HEIGHT - heightOf(count), marginBottom: heightOf(count) + 4},
              ]}
            >
              {count > 0 ? count : " "}
            </Typography>
            <Typography variant="caption" tone="caption" allowFontScaling={false} style={LABEL}>
              {label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
