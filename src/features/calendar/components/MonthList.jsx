import {useWindowDimensions} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import List from "../../../shared/components/List";
import {partsOf} from "../../../shared/domain/days";
import {MONTHS} from "../lib/yearGrid";
import MonthCard from "./MonthCard";

// The days reach into the screen's margins, which keeps one 44 points wide on a 320-point screen.
const GRID_MARGIN = 6;

/** The twelve months, opening at `firstMonth`. Only those in sight are drawn. */
export default function MonthList({firstMonth, openDay, ...shared}) {
  const {left, right} = useSafeAreaInsets();
  const room = useWindowDimensions().width - left - right - 2 * GRID_MARGIN;
  const openMonth = openDay !== null && partsOf(openDay).month;
  return (
    <List
      data={MONTHS}
      keyExtractor={String}
      initialScrollIndex={firstMonth - 1}
      drawDistance={60}
      renderItem={({item: month}) => (
        <MonthCard
          month={month}
          cellWidth={Math.floor(room / 7)}
          openDay={month === openMonth ? openDay : null}
          {...shared}
        />
      )}
    />
  );
}
