import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Field from "../../../shared/components/Field";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {formatNumber} from "../../../shared/i18n/format";
import {nameOf} from "../../../shared/i18n/phrases";
import {completedMonths} from "../lib/ages";
import {decadeRange, LISTS} from "../lib/listsBehind";
import Bars from "./Bars";
import BigFigure from "./BigFigure";
import Section from "./Section";

const ONE_DECIMAL = {minimumFractionDigits: 1, maximumFractionDigits: 1};

export default function AgeCard({ages, people, today, openList}) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const {average, covered, median, byDecade, withoutYear} = ages;

  const extreme = (label, {age, events}) => (
    <Row
      label={label}
      detail={events.map((event) => nameOf(event, people)).join(", ")}
      value={
        age > 0
          ? t("years.count", {count: age})
          : t("stats.months", {count: completedMonths(events[0], today)})
      }
      onPress={() => openEvent(events[0])}
    />
  );
  const bars = byDecade.map((count, decade) => ({
    count,
    label: byDecade.length > 6 ? `${decade * 10}` : decadeRange(decade),
    spoken: `${LISTS.decade.title(decade)}: ${t("stats.people", {count})}`,
  }));

  return (
    <Section title={t("stats.averageAge")}>
      {average === null ? (
        <Typography tone="secondary">{t("stats.noAges")}</Typography>
      ) : (
        <>
          <BigFigure
            value={formatNumber(average, ONE_DECIMAL)}
            label={t("stats.covers", {count: covered})}
          />
          <View>
            <Row label={t("stats.median")} value={formatNumber(median)} />
            {extreme(t("stats.oldest"), ages.oldest)}
            {extreme(t("stats.youngest"), ages.youngest)}
          </View>
          <Field label={t("stats.byAge")}>
            <Bars bars={bars} onPress={(decade) => openList("decade", decade)} />
          </Field>
        </>
      )}
      {withoutYear > 0 && (
        <Row
          label={t("stats.noYear")}
          value={t("stats.people", {count: withoutYear})}
          onPress={() => openList("noYear")}
        />
      )}
    </Section>
  );
}
