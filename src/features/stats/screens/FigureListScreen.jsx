import OccurrenceList from "../../../shared/components/OccurrenceList";
import Page from "../../../shared/components/Page";
import {recordsOfGroup} from "../../../shared/domain/lookups";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import LeftOutList from "../components/LeftOutList";
import {birthdaysOf, leftOutOf} from "../lib/ages";
import {LISTS} from "../lib/listsBehind";

/** `kind` is a key of LISTS, or "leftOut" for those whom the average age leaves out. */
export default function FigureListScreen({route}) {
  const {t} = useTranslation();
  const {records: allRecords, today} = useVisibleRecords();
  const {kind, value, groupId} = route.params;
  const records = recordsOfGroup(allRecords, groupId);
  const occurrences = upcomingOccurrences(records, today);

  if (kind === "leftOut") {
    const entries = leftOutOf(records, birthdaysOf(occurrences));
    return (
      <Page title={t("stats.noYear")} ground="bg-page" scroll={false}>
        <LeftOutList entries={entries} people={records.people} />
      </Page>
    );
  }
  const {title, pick} = LISTS[kind];
  return (
    <Page title={title(value)} ground="bg-page" scroll={false}>
      <OccurrenceList
        occurrences={pick(occurrences, value, today)}
        emptyTitle={t("stats.emptyList")}
      />
    </Page>
  );
}
