import {useTranslation} from "react-i18next";
import OccurrenceList from "../../../shared/components/OccurrenceList";
import Page from "../../../shared/components/Page";
import {activeEvents, nextOccurrences} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {formatDay} from "../../../shared/i18n/format";

/** The events of the day, or days, that a shared notification spoke of. */
export default function DaysScreen({route}) {
  const {t} = useTranslation();
  const {days} = route.params;
  const events = activeEvents(useVisibleRecords().records);
  const title = days.length === 1 ? formatDay(days[0], "weekdayDate") : t("reminders.daysTitle");
  return (
    <Page title={title} ground="bg-page" scroll={false}>
      <OccurrenceList
        occurrences={days.flatMap((day) => nextOccurrences(events, day, day))}
        emptyTitle={t("reminders.daysEmpty")}
      />
    </Page>
  );
}
