import {useLayoutEffect, useRef, useState} from "react";
import {ScrollView, useWindowDimensions, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import Typography from "../../../shared/components/Typography";
import {partsOf} from "../../../shared/domain/days";
import {firstWeekday, formatWeekday} from "../../../shared/i18n/format";
import {monthLayout, monthsBetween} from "../lib/monthLayout";
import Month from "./Month";

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
// The days reach into the screen's margins, which keeps one 44 points wide on a 320-point screen.
const GRID_MARGIN = 6;
// The least that the header, the controls and the tab bar take of the window's height.
const FRAME_HEIGHT = 220;
// Once scrolled, what is drawn moves in steps of this size and reaches two beyond the view.
const STEP = 240;

/**
 * The twelve months, opening at `firstMonth`. Only the weeks in view are drawn. A list component
 * would draw more, and in several passes, to measure what `monthLayout` already knows.
 */
export default function MonthList({year, firstMonth, openDay, ...shared}) {
  const {left, right} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const cellWidth = Math.floor((width - left - right - 2 * GRID_MARGIN) / 7);
  const viewHeight = height - FRAME_HEIGHT;
  const layout = monthLayout(year, firstWeekday());
  const yearHeight = layout.at(-1).bottom;

  const scroller = useRef(null);
  const [start] = useState({x: 0, y: layout[firstMonth - 1].top});
  const [scrolledTo, setScrolledTo] = useState(null);
  // A browser ignores `contentOffset`.
  useLayoutEffect(() => {
    if (start.y > 0) scroller.current.scrollTo({...start, animated: false});
  }, [start]);

  function follow({nativeEvent: {contentOffset, layoutMeasurement}}) {
    const openedAt = Math.min(start.y, yearHeight - layoutMeasurement.height);
    const hasMoved = Math.abs(contentOffset.y - openedAt) > 1;
    if (hasMoved || scrolledTo !== null) setScrolledTo(Math.round(contentOffset.y / STEP) * STEP);
  }

  const top = scrolledTo ?? Math.min(start.y, yearHeight - viewHeight);
  const beyond = scrolledTo === null ? 0 : 2 * STEP;
  const openMonth = openDay !== null && partsOf(openDay).month;
  return (
    <>
      <View aria-hidden className="flex-row self-center py-1" style={{width: 7 * cellWidth}}>
        {COLUMNS.map((column) => (
          <Typography key={column} variant="caption" tone="caption" className="flex-1 text-center">
            {formatWeekday((firstWeekday() + column) % 7, "weekdayNarrow")}
          </Typography>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        testID="months"
        contentOffset={start}
        contentContainerStyle={{height: yearHeight}}
        scrollEventThrottle={16}
        onScroll={follow}
      >
        {monthsBetween(layout, top - beyond, top + viewHeight + beyond).map((place) => (
          <Month
            key={place.month}
            {...place}
            {...shared}
            year={year}
            cellWidth={cellWidth}
            openDay={place.month === openMonth ? openDay : null}
          />
        ))}
      </ScrollView>
    </>
  );
}
