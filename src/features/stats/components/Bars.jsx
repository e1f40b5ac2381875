import {StyleSheet, Text, View} from "react-native";
import Svg, {Path} from "react-native-svg";
import Touchable from "../../../shared/components/Touchable";
import {useTheme} from "../../../shared/styles/theme";

const LINE = 14;
const WIDER_THAN_ANY_CARD = 2000;

const styles = StyleSheet.create({
  // Up to twelve labels share one line, so they keep their size. A screen reader gets each in words.
  label: {fontFamily: "PretendardMedium", fontSize: 11, lineHeight: LINE, textAlign: "center"},
  bar: {width: 16, borderTopLeftRadius: 8, borderTopRightRadius: 8},
});

/**
 * Round-topped grey bars on a dashed grid. The tallest is orange, unless nothing repeats. A bar is
 * `{label, spoken, count}`.
 */
export default function Bars({bars, height, onPress}) {
  const {colors} = useTheme();
  const most = Math.max(1, ...bars.map(({count}) => count));
  const standsOut = most > 1;
  const grid = [0, 0.5, 1].map((part) => `M0 ${LINE + part * height}h${WIDER_THAN_ANY_CARD}`);

  return (
    <View className="-mx-2 flex-row">
      <View aria-hidden className="absolute inset-x-2 top-0 overflow-hidden">
        <Svg width="100%" height={LINE + height + 1}>
          <Path d={grid.join("")} stroke={colors.bar} strokeDasharray="3 4" />
        </Svg>
      </View>
      {bars.map(({label, spoken, count}, index) => {
        const tallest = standsOut && count === most;
        const size = Math.max(4, (count / most) * height);
        const countColor = tallest ? colors["accent-ink"] : colors.secondary;
        return (
          <Touchable
            key={index}
            aria-label={spoken}
            onPress={() => onPress(index)}
            className="flex-1 items-center justify-end"
          >
            {count > 0 && (
              <>
                <Text allowFontScaling={false} style={[styles.label, {color: countColor}]}>
                  {count}
                </Text>
                <View
                  style={[
                    styles.bar,
                    {height: size, backgroundColor: tallest ? colors.accent : colors.bar},
                  ]}
                />
              </>
            )}
            <Text
              allowFontScaling={false}
              style={[styles.label, {color: colors.caption, marginTop: 4}]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
