import Svg, {Circle} from "react-native-svg";
import {useTheme} from "../../../shared/styles/theme";
import {circlePath} from "../../../shared/styles/circlePath";
import {NUMBER_HEIGHT, ROW_HEIGHT} from "../lib/monthLayout";
import TypeDots from "./TypeDots";

const DOT_RADIUS = 2.5;
const DOT_PITCH = 7;
const BEHIND = {position: "absolute"};

/** One drawing behind a month's days: their dots, today's disc and the marked day's ring. */
export default function DayMarks({cells, rows, cellWidth, today, markedDay}) {
  const {colors} = useTheme();

  function drawDot({column, row, types}, at) {
    const pitch = Math.min(DOT_PITCH, (cellWidth - 12) / types.length);
    const x = (column + 0.5) * cellWidth + (at - (types.length - 1) / 2) * pitch;
    return circlePath(x, row * ROW_HEIGHT + NUMBER_HEIGHT + DOT_RADIUS, DOT_RADIUS);
  }

  function circleAround(epochDay, look) {
    const cell = cells.find((other) => other.epochDay === epochDay);
    if (!cell) return null;
    const cx = (cell.column + 0.5) * cellWidth;
    const cy = cell.row * ROW_HEIGHT + NUMBER_HEIGHT / 2;
    return <Circle cx={cx} cy={cy} r={NUMBER_HEIGHT / 2 - 1} {...look} />;
  }

  return (
    <Svg aria-hidden width={7 * cellWidth} height={rows * ROW_HEIGHT} style={BEHIND}>
      {circleAround(today, {fill: colors["accent-ink"]})}
      {circleAround(markedDay, {fill: "none", stroke: colors.accent, strokeWidth: 1.5})}
      <TypeDots cells={cells} drawDot={drawDot} />
    </Svg>
  );
}
