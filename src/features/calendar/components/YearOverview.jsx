import {View} from "react-native";
import ScrollArea from "../../../shared/components/ScrollArea";
import {typesOf} from "../lib/typesOf";
import {MONTHS} from "../lib/yearGrid";
import DotLegend from "./DotLegend";
import MonthTile from "./MonthTile";

/** All twelve months on one screen. */
export default function YearOverview({byDay, ...shared}) {
  return (
    <ScrollArea>
      <View className="flex-row flex-wrap gap-3 pt-3">
        {MONTHS.map((month) => (
          <MonthTile key={month} month={month} byDay={byDay} {...shared} />
        ))}
      </View>
      <DotLegend types={typesOf([...byDay.values()].flat())} />
    </ScrollArea>
  );
}
