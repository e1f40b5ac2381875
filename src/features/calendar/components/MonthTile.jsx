import {View} from "react-native";
import Svg, {Path} from "react-native-svg";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useTheme} from "../../../shared/styles/theme";
import {circlePath} from "../../../shared/styles/circlePath";
import {monthTitle} from "../lib/monthTitle";
import TypeDots from "./TypeDots";

const CELL = 10;
const WIDTH = 7 * CELL;
const HEIGHT = 6 * CELL;
const MOST_DOTS = 4;

const circleIn = ({column, row}, radius, dx = 0, dy = 0) =>
  circlePath((column + 0.5) * CELL + dx, (row + 0.5) * CELL + dy, radius);

/** One type fills the day; several stand around its centre. */
function drawDot(cell, at) {
  const count = Math.min(cell.types.length, MOST_DOTS);
  if (at >= count) return "";
  if (count === 1) return circleIn(cell, 3.2);
  const angle = 2 * Math.PI * (at / count + 0.625);
  return circleIn(cell, count === 2 ? 2 : 1.5, 2.2 * Math.cos(angle), 2.2 * Math.sin(angle));
}

/** A month in small, with a dot for each day. Its days are too small to tap, so it is one button. */
export default function MonthTile({month, cells, today, onOpen}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const count = cells.reduce((sum, cell) => sum + cell.count, 0);
  const todayCell = cells.find(({epochDay}) => epochDay === today);
  const emptyDays = cells.map((cell) => (cell.count > 0 ? "" : circleIn(cell, 1.2))).join("");
  return (
    <Touchable
      aria-label={`${monthTitle(month)}, ${t("calendar.events", {count})}`}
      onPress={() => onOpen(month)}
      className={`shrink grow basis-[30%] gap-1 rounded-row border bg-card p-2 ${todayCell ? "border-accent" : "border-line"}`}
    >
      <Typography variant="label" tone={todayCell ? "accent" : "ink"} maxFontSizeMultiplier={1.5}>
        {monthTitle(month, "monthShort")}
      </Typography>
      <View aria-hidden style={{aspectRatio: WIDTH / HEIGHT}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {emptyDays ? <Path d={emptyDays} fill={colors.muted} opacity={0.45} /> : null}
          <TypeDots cells={cells} drawDot={drawDot} />
          {todayCell && (
            <Path d={circleIn(todayCell, 4.5)} fill="none" stroke={colors.ink} strokeWidth={0.8} />
          )}
        </Svg>
      </View>
    </Touchable>
  );
}
