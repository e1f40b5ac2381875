import Button from "../../../shared/components/Button";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {roundOnes} from "../lib/ages";
import Section from "./Section";

const SHOWN = 3;

export default function RoundOnes({upcoming, openList}) {
  const {t} = useTranslation();
  const occurrences = roundOnes(upcoming);
  const number = occurrences.length - SHOWN;
  return (
    <Section bare title={t("stats.round")}>
      {occurrences.length === 0 && <Typography tone="secondary">{t("stats.roundNone")}</Typography>}
      {occurrences.slice(0, SHOWN).map((occurrence) => (
        <OccurrenceRow key={occurrence.event.id} occurrence={occurrence} />
      ))}
      {number > 0 && (
        <Button
          compact
          kind="quiet"
          label={t("common.showMore", {number})}
          onPress={() => openList("round")}
        />
      )}
    </Section>
  );
}
