import {useTranslation} from "react-i18next";
import {Platform, Pressable, StyleSheet, Text, View} from "react-native";
import Svg, {Circle} from "react-native-svg";
import {formatDay} from "../../../shared/i18n/format";
import {ignoringDoubleTap} from "../../../shared/lib/doubleTap";
import {useTheme} from "../../../shared/styles/theme";
import {circlePath} from "../lib/dotPaths";
import TypeDots from "./TypeDots";

const ROW_HEIGHT = 48;
const NUMBER_HEIGHT = 36;
const DOT_RADIUS = 2.75;
const DOT_PITCH = 8;
const LARGEST_TEXT_SCALE = 2;

const styles = StyleSheet.create({
  grid: {flexDirection: "row", flexWrap: "wrap"},
  drawing: {position: "absolute"},
  day: {
    height: ROW_HEIGHT,
    paddingBottom: ROW_HEIGHT - NUMBER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  number: {
    fontFamily: "PretendardMedium",
    fontSize: Platform.OS === "web" ? `min(0.875rem, ${14 * LARGEST_TEXT_SCALE}px)` : 14,
  },
  pressed: {opacity: 0.6},
});

function labelOf({day, count, types}, today, t) {
  return [
    day === today && t("countdown.today"),
    formatDay(day, "weekdayDate"),
    count > 0 && t("calendar.events", {count}),
    ...types.map((type) => t(`types.${type}`)),
  ]
    .filter(Boolean)
    .join(", ");
}

/**
 * A month's days. Some sixty are in view, so each is a bare button and its number, with no class
 * names to resolve. The dots, today's disc and the open day's ring are one drawing behind them.
 */
export default function DayGrid({cells, cellWidth, today, openDay, onOpen}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const size = {width: 7 * cellWidth, height: (cells.at(-1).row + 1) * ROW_HEIGHT};

  function drawDot({column, row, types}, at) {
    const pitch = Math.min(DOT_PITCH, (cellWidth - 6) / types.length);
    const x = (column + 0.5) * cellWidth + (at - (types.length - 1) / 2) * pitch;
    return circlePath(x, row * ROW_HEIGHT + NUMBER_HEIGHT + 5, DOT_RADIUS);
  }

  function circleAround(day, look) {
    const cell = cells.find((other) => other.day === day);
    if (!cell) return null;
    const centre = {
      cx: (cell.column + 0.5) * cellWidth,
      cy: cell.row * ROW_HEIGHT + NUMBER_HEIGHT / 2,
    };
    return <Circle {...centre} r={NUMBER_HEIGHT / 2 - 1} {...look} />;
  }

  function colorOf({day, count}) {
    if (day === today) return colors["on-solid"];
    return count > 0 ? colors.ink : colors.caption;
  }

  return (
    <View style={[styles.grid, size]}>
      <Svg aria-hidden {...size} style={styles.drawing}>
        {circleAround(today, {fill: colors["accent-ink"]})}
        {circleAround(openDay, {fill: "none", stroke: colors.accent, strokeWidth: 1.5})}
        <TypeDots cells={cells} drawDot={drawDot} />
      </Svg>
      <View style={{width: cells[0].column * cellWidth}} />
      {cells.map((cell) => (
        <Pressable
          key={cell.dayOfMonth}
          role="button"
          aria-label={labelOf(cell, today, t)}
          onPress={ignoringDoubleTap(() => onOpen(cell.day))}
          style={[styles.day, {width: cellWidth}]}
        >
          {({pressed}) => (
            <Text
              maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
              style={[styles.number, {color: colorOf(cell)}, pressed && styles.pressed]}
            >
              {cell.dayOfMonth}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}
