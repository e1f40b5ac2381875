import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Svg, {Path} from "react-native-svg";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {firstWeekday} from "../../../shared/i18n/format";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import {dotPaths, TILE_HEIGHT, TILE_WIDTH} from "../lib/dotPaths";
import {monthTitle} from "../lib/monthTitle";
import {occurrencesOfWeeks, weeksOf} from "../lib/yearGrid";

/** A month in small, with a dot for each day. Its days are too small to tap, so it is one button. */
export default function MonthTile({year, month, byDay, today, onOpen}) {
  const {t} = useTranslation();
  const {colors, hues} = useTheme();
  const weeks = weeksOf(year, month, firstWeekday());
  const {empty, ring, byType} = dotPaths(weeks, byDay, today);
  const count = occurrencesOfWeeks(weeks, byDay).length;
  return (
    <Touchable
      aria-label={`${monthTitle(month)}, ${t("calendar.events", {count})}`}
      onPress={() => onOpen(month)}
      className="shrink grow basis-[30%] gap-1"
    >
      <Typography variant="label" tone={ring ? "accent" : "ink"} maxFontSizeMultiplier={1.5}>
        {monthTitle(month, "monthShort")}
      </Typography>
      <View aria-hidden style={{aspectRatio: TILE_WIDTH / TILE_HEIGHT}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${TILE_WIDTH} ${TILE_HEIGHT}`}>
          {empty ? <Path d={empty} fill={colors.muted} opacity={0.45} /> : null}
          {Object.entries(byType).map(([type, path]) => (
            <Path key={type} d={path} fill={hues[EVENT_STYLES[type].hue]} />
          ))}
          {ring ? <Path d={ring} fill="none" stroke={colors.ink} strokeWidth={0.8} /> : null}
        </Svg>
      </View>
    </Touchable>
  );
}
