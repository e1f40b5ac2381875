import {useMemo} from "react";
import OccurrenceList from "../../../shared/components/OccurrenceList";
import Page from "../../../shared/components/Page";
import {activeEvents, nextOccurrences} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const titleOf = (epochDay) => formatDayUnbroken(epochDay, "weekdayDate");

function itemsOfDays(events, days, today) {
  return [...days]
    .sort((a, b) => a - b)
    .flatMap((epochDay) => {
      const occurrences = nextOccurrences(events, epochDay, epochDay);
      if (days.length === 1 || occurrences.length === 0) return occurrences;
      return [
        {heading: titleOf(epochDay), kind: epochDay === today ? "accent" : "plain"},
        ...occurrences,
      ];
    });
}

/** The events of the day, or days, that a shared notification or the weekly overview spoke of. */
export default function DaysScreen({route}) {
  const {t} = useTranslation();
  const {days} = route.params;
  const {records, today} = useVisibleRecords();
  const events = activeEvents(records);
  const items = useMemo(() => itemsOfDays(events, days, today), [events, days, today]);
  const title = days.length === 1 ? titleOf(days[0]) : t("reminders.daysTitle");
  return (
    <Page title={title} ground="bg-page" scroll={false}>
      <OccurrenceList withCall occurrences={items} emptyTitle={t("reminders.daysEmpty")} />
    </Page>
  );
}
