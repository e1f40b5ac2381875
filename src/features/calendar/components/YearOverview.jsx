import {View} from "react-native";
import ScrollArea from "../../../shared/components/ScrollArea";
import {firstWeekday} from "../../../shared/i18n/format";
import {cellsOf, MONTHS} from "../lib/yearGrid";
import MonthTile from "./MonthTile";

/** All twelve months on one screen. */
export default function YearOverview({year, byDay, ...shared}) {
  return (
    <ScrollArea>
      <View className="flex-row flex-wrap gap-2 pt-3">
        {MONTHS.map((month) => (
          <MonthTile
            key={month}
            month={month}
            cells={cellsOf({year, month, byDay, firstWeekday: firstWeekday()})}
            {...shared}
          />
        ))}
      </View>
    </ScrollArea>
  );
}
