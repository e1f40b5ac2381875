import Bell from "lucide-react-native/icons/bell";
import {useState} from "react";
import {useTranslation} from "react-i18next";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {byId} from "../../../shared/domain/lookups";
import {
  chosenNotableEvents,
  notableDaysOf,
  notableEventOf,
} from "../../../shared/domain/notableDays";
import {nextOccurrences} from "../../../shared/domain/occurrences";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {isPaused, notableDayLimit} from "../../../shared/domain/tiers";
import {useFeature} from "../../../shared/hooks/useFeature";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useToday} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {useRecords, useSetting} from "../../../shared/stores/recordStore";
import NotableRow from "../components/NotableRow";
import {switchNotableDay} from "../stores/notableActions";

export default function NotableDaysScreen({navigation}) {
  const {t} = useTranslation();
  const today = useToday();
  const tier = useTier();
  const country = useSetting("country");
  const {locked, openPaywall} = useFeature("allNotableDays");
  const rule = useRecords(({reminderRules}) => rulesByType(reminderRules).notable);
  const chosen = chosenNotableEvents(useRecords((records) => records.notableDays));
  const limit = notableDayLimit(tier);
  // Another country's day stays listed after it is switched off, so a slip can be taken back.
  const [chosenOnOpening] = useState(chosen);
  const abroad = [...byId([...chosenOnOpening, ...chosen]).values()].filter(
    (event) => event.country !== country,
  );

  const rowsOf = (events) =>
    nextOccurrences(events, today).map((occurrence) => {
      const {id} = occurrence.event;
      const choice = byId(chosen).get(id);
      return (
        <NotableRow
          key={id}
          occurrence={occurrence}
          abroad={occurrence.event.country !== country}
          chosen={Boolean(choice)}
          paused={choice && isPaused(choice, tier)}
          onChange={(on) =>
            on && chosen.length >= limit ? openPaywall() : switchNotableDay(id, on)
          }
        />
      );
    });

  return (
    <Page title={t("settings.rows.NotableDays")}>
      <Typography variant="detail" tone="secondary">
        {t("notableDays.intro")}
      </Typography>
      <RowGroup note={locked && t("notableDays.allowance", {number: chosen.length, limit})}>
        <Row
          icon={Bell}
          label={t("event.reminder")}
          detail={rulePhrase(rule)}
          onPress={() => navigation.navigate("Reminders")}
        />
      </RowGroup>
      {abroad.length > 0 && (
        <RowGroup title={t("notableDays.otherCountries")}>{rowsOf(abroad)}</RowGroup>
      )}
      <RowGroup title={t(`countries.${country}`)}>
        {rowsOf(notableDaysOf(country).map((entry) => notableEventOf(entry)))}
      </RowGroup>
    </Page>
  );
}
