import {memo} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import DashedRule from "../../../shared/components/DashedRule";
import Typography from "../../../shared/components/Typography";
import {firstWeekday, formatWeekday} from "../../../shared/i18n/format";
import {monthTitle} from "../lib/monthTitle";
import {cellsOf, typesOfCells} from "../lib/yearGrid";
import DayGrid from "./DayGrid";
import DotLegend from "./DotLegend";

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

/** One month, with the legend of the dots that it has. */
export default memo(function MonthCard({year, month, byDay, ...grid}) {
  // A change of language changes the names and the first weekday, though no prop does.
  useTranslation();
  const cells = cellsOf({year, month, byDay, firstWeekday: firstWeekday()});
  const types = typesOfCells(cells);
  return (
    <View className="gap-3 pt-4">
      <Typography variant="heading" role="heading">
        {monthTitle(month)}
      </Typography>
      <View className="self-center" style={{width: 7 * grid.cellWidth}}>
        <View aria-hidden className="flex-row pb-1">
          {COLUMNS.map((column) => (
            <Typography
              key={column}
              variant="caption"
              tone="caption"
              className="flex-1 text-center"
            >
              {formatWeekday((firstWeekday() + column) % 7, "weekdayNarrow")}
            </Typography>
          ))}
        </View>
        <DayGrid cells={cells} {...grid} />
      </View>
      {types.length > 0 && <DotLegend types={types} />}
      <DashedRule />
    </View>
  );
});
