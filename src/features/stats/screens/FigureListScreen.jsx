import {useTranslation} from "react-i18next";
import OccurrenceList from "../../../shared/components/OccurrenceList";
import Page from "../../../shared/components/Page";
import {recordsOfGroup} from "../../../shared/domain/lookups";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {LISTS} from "../lib/listsBehind";

export default function FigureListScreen({route, navigation}) {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  const {kind, value, groupId} = route.params;
  const {title, pick} = LISTS[kind];
  const occurrences = pick(
    upcomingOccurrences(recordsOfGroup(records, groupId), today),
    value,
    today,
  );
  const fillInYear = (event) => navigation.navigate("EventEdit", {eventId: event.id});
  return (
    <Page title={title(value)} ground="bg-page" scroll={false}>
      <OccurrenceList
        occurrences={occurrences}
        emptyTitle={t("stats.emptyList")}
        onPress={kind === "noYear" ? fillInYear : undefined}
      />
    </Page>
  );
}
