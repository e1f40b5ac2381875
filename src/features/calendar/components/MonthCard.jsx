import {memo} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import DashedRule from "../../../shared/components/DashedRule";
import Typography from "../../../shared/components/Typography";
import {firstWeekday, formatWeekday} from "../../../shared/i18n/format";
import {monthTitle} from "../lib/monthTitle";
import {typesOf} from "../lib/typesOf";
import {occurrencesOfWeeks, weeksOf} from "../lib/yearGrid";
import DayButton from "./DayButton";
import DotLegend from "./DotLegend";

/** One month, with the legend of the dots that it has. */
export default memo(function MonthCard({year, month, byDay, today, openDay, onOpen}) {
  // A change of language changes the names and the first weekday, though no prop does.
  useTranslation();
  const weeks = weeksOf(year, month, firstWeekday());
  const types = typesOf(occurrencesOfWeeks(weeks, byDay));
  return (
    <View className="gap-3 pt-4">
      <Typography variant="heading" role="heading">
        {monthTitle(month)}
      </Typography>
      {/* Reaching into the margins keeps a day 44 points wide on a 320-point screen. */}
      <View className="-mx-3.5">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0].map((_, column) => (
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
        {weeks.map((days, row) => (
          <View key={row} className="flex-row">
            {days.map((day, column) =>
              day === null ? (
                <View key={column} className="flex-1" />
              ) : (
                <DayButton
                  key={column}
                  day={day}
                  occurrences={byDay.get(day)}
                  isToday={day === today}
                  isOpen={day === openDay}
                  onOpen={onOpen}
                />
              ),
            )}
          </View>
        ))}
      </View>
      {types.length > 0 && <DotLegend types={types} />}
      <DashedRule />
    </View>
  );
});
