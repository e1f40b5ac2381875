import {useMemo} from "react";
import Typography from "../../../shared/components/Typography";
import {namesOn} from "../../../shared/domain/nameDayCalendars";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import CalendarNames from "./CalendarNames";

/** Today's and tomorrow's names in the calendar, tracked or not. */
export default function TodayNames({records, today}) {
  const {t} = useTranslation();
  const {country} = records.settings;
  const [entries, next] = useMemo(
    () => [namesOn(country, today), namesOn(country, today + 1)],
    [country, today],
  );
  return (
    <CalendarNames entries={entries} records={records} today={today}>
      <Typography variant="caption" tone="caption" role="heading">
        {t("nameDays.today")}
      </Typography>
      {entries.length > 0 ? (
        <Typography variant="heading">{namesPhrase(entries)}</Typography>
      ) : (
        <Typography variant="label" tone="secondary">
          {t("nameDays.noneToday")}
        </Typography>
      )}
      {next.length > 0 && (
        <Typography variant="caption" tone="secondary">
          {t("upcoming.tomorrowNames", {names: namesPhrase(next)})}
        </Typography>
      )}
    </CalendarNames>
  );
}
