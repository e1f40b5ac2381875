import {View} from "react-native";
import Row from "../../../shared/components/Row";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {formatNumber} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {nameOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {completedMonths} from "../lib/ages";

export default function AgeDetails({ages, people, today}) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();

  function extremeRow(label, {age, events}) {
    const names = namesPhrase(events, {nameOf: (event) => nameOf(event, people)});
    const span =
      age > 0
        ? t("years.count", {count: age})
        : t("stats.months", {count: completedMonths(events[0], today)});
    return <Row label={label} detail={`${names} · ${span}`} onPress={() => openEvent(events[0])} />;
  }

  return (
    <View>
      <Row label={t("stats.median")} value={formatNumber(ages.median)} />
      {extremeRow(t("stats.oldest"), ages.oldest)}
      {extremeRow(t("stats.youngest"), ages.youngest)}
    </View>
  );
}
