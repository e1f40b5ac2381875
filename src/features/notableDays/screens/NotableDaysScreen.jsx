import Bell from "@lucide/icons/icons/bell";
import {useFocusEffect} from "@react-navigation/native";
import {useCallback, useRef, useState} from "react";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {
  chosenNotableEvents,
  notableDaysOf,
  notableEventOf,
  sameDayKeyOf,
} from "../../../shared/domain/notableDays";
import {nextOccurrences} from "../../../shared/domain/occurrences";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {isPaused, notableDayLimit} from "../../../shared/domain/tiers";
import {useFeature} from "../../../shared/hooks/useFeature";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {currentTier, useTier} from "../../../shared/stores/deviceStore";
import {useRecords, useSetting} from "../../../shared/stores/recordStore";
import NotableRow from "../components/NotableRow";
import {switchNotableDay} from "../stores/notableActions";

const bySameDay = (events) => new Map(events.map((event) => [sameDayKeyOf(event), event]));

export default function NotableDaysScreen({navigation}) {
  const {t} = useTranslation();
  const today = useToday();
  const tier = useTier();
  const country = useSetting("country");
  const {locked, openPaywall} = useFeature("allNotableDays");
  const rule = useRecords(({reminderRules}) => rulesByType(reminderRules).notable);
  const chosen = chosenNotableEvents(useRecords((records) => records.notableDays));
  const limit = notableDayLimit(tier);
  const choices = bySameDay(chosen);
  const local = notableDaysOf(country).map(notableEventOf);
  // Another country's day stays listed after it is switched off, so a slip can be taken back.
  const [chosenOnOpening] = useState(chosen);
  const localDays = bySameDay(local);
  const abroad = [...bySameDay([...chosenOnOpening, ...chosen]).values()].filter(
    (event) => !localDays.has(sameDayKeyOf(event)),
  );

  // The day whose switch led to the Paywall goes on when the user comes back with Pro.
  const wanted = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (wanted.current && currentTier() === "pro") switchNotableDay(wanted.current, true);
      wanted.current = null;
    }, []),
  );

  function change(event, on) {
    if (!on || chosen.length < limit) return switchNotableDay(event, on);
    wanted.current = event;
    return openPaywall();
  }

  const rowsOf = (events) =>
    nextOccurrences(events, today).map((occurrence) => {
      const {event} = occurrence;
      const choice = choices.get(sameDayKeyOf(event));
      return (
        <NotableRow
          key={event.id}
          occurrence={occurrence}
          abroad={event.country !== country}
          chosen={Boolean(choice)}
          paused={choice && isPaused(choice, tier)}
          onChange={(on) => change(event, on)}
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
      <RowGroup title={t(`countries.${country}`)}>{rowsOf(local)}</RowGroup>
    </Page>
  );
}
