import Button from "../../../shared/components/Button";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import {formatDay} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import Section from "./Section";

const MOST_ROWS = 7;
const ROWS_WHEN_CROWDED = 5;

/** The events after the nearest day. The rest of a crowded last day is one tap away. */
export default function Following({occurrences, openList}) {
  const {t} = useTranslation();
  const shown =
    occurrences.length > MOST_ROWS ? occurrences.slice(0, ROWS_WHEN_CROWDED) : occurrences;
  const number = occurrences.length - shown.length;
  const {epochDay} = occurrences.at(-1);
  return (
    <Section bare title={t("stats.following")}>
      {shown.map((occurrence) => (
        <OccurrenceRow key={occurrence.event.id} occurrence={occurrence} />
      ))}
      {number > 0 && (
        <Button
          compact
          kind="quiet"
          label={t("stats.moreThatDay", {date: formatDay(epochDay), number})}
          onPress={() => openList("day", epochDay)}
        />
      )}
    </Section>
  );
}
