import {useMemo} from "react";
import {View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {countdownPhrase} from "../../../shared/i18n/phrases";
import CalendarNames from "./CalendarNames";

/** A name that was searched for, with its day in the calendar. */
export default function NameDayAnswer({nameDay, records, today}) {
  const entries = useMemo(() => [nameDay], [nameDay]);
  return (
    <View className="mt-1.5 rounded-card border border-line bg-card py-2 pl-4 pr-2">
      <CalendarNames entries={entries} records={records} today={today}>
        <Typography variant="heading">
          {`${nameDay.name}: ${formatDayUnbroken(nameDay.nextDay, "weekdayDate")}`}
        </Typography>
        <Typography variant="label" tone="secondary">
          {countdownPhrase(nameDay.nextDay - today)}
        </Typography>
      </CalendarNames>
    </View>
  );
}
