import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {formatMonth, formatWeekday} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {commonestOf, STAR_SIGNS} from "../lib/commonest";
import Bars from "./Bars";
import Section from "./Section";

export default function MonthCard({byMonth, upcoming, today, openList}) {
  const {t} = useTranslation();
  const most = Math.max(...byMonth);
  const busiest = byMonth.flatMap((count, index) => (count === most ? formatMonth(index + 1) : []));
  const bars = byMonth.map((count, index) => ({
    count,
    label: formatMonth(index + 1, "monthNarrow"),
    spoken: `${formatMonth(index + 1)}: ${t("stats.events", {count})}`,
  }));
  const labels = {
    weekday: (weekday) => formatWeekday(weekday),
    decade: (decade) => `${decade}0–${decade}9`,
    sign: (sign) => t(`stats.signs.${STAR_SIGNS[sign]}`),
  };

  function commonestRow([name, {values, count}]) {
    const text = values.map(labels[name]).join(", ");
    const winners = values.length > 1 ? t("stats.tie", {values: text}) : text;
    const detail = `${winners} · ${t("stats.people", {count})}`;
    return <Row key={name} label={t(`stats.commonest.${name}`)} detail={detail} />;
  }

  return (
    <Section title={t("stats.byMonth")}>
      {most > 1 && (
        <Typography variant="detail" tone="secondary">
          {t("stats.busiest", {months: busiest.join(", ")})}
        </Typography>
      )}
      <Bars bars={bars} height={96} onPress={(index) => openList("month", index + 1)} />
      {Object.entries(commonestOf(upcoming, today))
        .filter(([, winners]) => winners)
        .map(commonestRow)}
    </Section>
  );
}
