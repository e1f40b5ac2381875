import {View} from "react-native";
import ScrollArea from "../../../shared/components/ScrollArea";
import {firstWeekday} from "../../../shared/i18n/format";
import {cellsOf, MONTHS, typesOfCells} from "../lib/yearGrid";
import DotLegend from "./DotLegend";
import MonthTile from "./MonthTile";

/** All twelve months on one screen. */
export default function YearOverview({year, byDay, ...shared}) {
  const months = MONTHS.map((month) => cellsOf({year, month, byDay, firstWeekday: firstWeekday()}));
  return (
    <ScrollArea>
      <View className="flex-row flex-wrap gap-2 pt-3">
        {MONTHS.map((month, at) => (
          <MonthTile key={month} month={month} cells={months[at]} {...shared} />
        ))}
      </View>
      <DotLegend types={typesOfCells(months.flat())} />
    </ScrollArea>
  );
}
