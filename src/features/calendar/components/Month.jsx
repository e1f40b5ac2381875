import {memo, useState} from "react";
import {PixelRatio, Platform, StyleSheet, Text, View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {firstWeekday} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {ignoringDoubleTap} from "../../../shared/lib/doubleTap";
import {useTheme} from "../../../shared/styles/theme";
import {dayLabels} from "../lib/dayLabels";
import {NUMBER_HEIGHT, ROW_HEIGHT, TITLE_HEIGHT} from "../lib/monthLayout";
import {monthTitle} from "../lib/monthTitle";
import {cellsOf} from "../lib/yearGrid";
import DayMarks from "./DayMarks";

const LARGEST_NUMBER = 24;
const IS_WEB = Platform.OS === "web";

// Scaled here and not by the phone, which would scale the line's height too.
const phoneFontSize = () => Math.min(14 * PixelRatio.getFontScale(), LARGEST_NUMBER);

const styles = StyleSheet.create({
  month: {position: "absolute", left: 0, right: 0},
  title: {height: TITLE_HEIGHT, justifyContent: "center", paddingHorizontal: 20},
  days: {flexDirection: "row", flexWrap: "wrap", alignSelf: "center"},
  day: {
    height: ROW_HEIGHT,
    paddingBottom: ROW_HEIGHT - NUMBER_HEIGHT,
    lineHeight: NUMBER_HEIGHT,
    fontFamily: "PretendardMedium",
    textAlign: "center",
    ...(IS_WEB && {fontSize: `min(0.875rem, ${LARGEST_NUMBER}px)`}),
  },
});

/**
 * A month's title and its first `rows` weeks. Some sixty days are in view, so each is a single Text
 * with no class names to resolve. The day that is pressed or open has a ring.
 */
export default memo(function Month({
  year,
  month,
  top,
  rows,
  byDay,
  cellWidth,
  today,
  openDay,
  onOpen,
}) {
  // A change of language changes the names and the first weekday, though no prop does.
  useTranslation();
  const {colors} = useTheme();
  const [pressedDay, setPressedDay] = useState(null);
  const allCells = cellsOf({year, month, byDay, firstWeekday: firstWeekday()});
  const cells = allCells.filter(({row}) => row < rows);
  const labels = dayLabels(cells, today);
  const size = IS_WEB ? {width: cellWidth} : {width: cellWidth, fontSize: phoneFontSize()};

  function colorOf({epochDay, count}) {
    if (epochDay === today) return colors["on-solid"];
    return count > 0 ? colors.ink : colors.caption;
  }

  return (
    <View style={[styles.month, {top}]}>
      <View style={styles.title}>
        <Typography variant="heading" role="heading" maxFontSizeMultiplier={2}>
          {monthTitle(month)}
        </Typography>
      </View>
      {/* The spare point keeps rounding from wrapping a week after six days. */}
      <View style={[styles.days, {width: 7 * cellWidth + 1}]}>
        <DayMarks {...{cells, rows, cellWidth, today}} markedDay={pressedDay ?? openDay} />
        <View style={{width: allCells[0].column * cellWidth}} />
        {cells.map((cell, at) => (
          <Text
            key={cell.epochDay}
            role="button"
            aria-label={labels[at]}
            allowFontScaling={false}
            suppressHighlighting
            // A browser's Text has no onPressIn.
            className={IS_WEB ? "active:opacity-60" : undefined}
            onPressIn={() => setPressedDay(cell.epochDay)}
            onPressOut={() => setPressedDay(null)}
            onPress={ignoringDoubleTap(() => onOpen(cell.epochDay))}
            style={[styles.day, {...size, color: colorOf(cell)}]}
          >
            {cell.dayOfMonth}
          </Text>
        ))}
      </View>
    </View>
  );
});
