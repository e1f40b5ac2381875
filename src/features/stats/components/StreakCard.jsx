import Pill from "../../../shared/components/Pill";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {celebrantOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import Figure from "./Figure";
import Section from "./Section";

const MOST_NAMES = 3;

export default function StreakCard({streak, people, inGroup, onOpenToday}) {
  const {t} = useTranslation();
  const {current, best} = streak;
  const {wished, due, optional} = streak.today;
  const total = wished + due.length;
  const namesOf = (events) => ({
    names: namesPhrase(events, {limit: MOST_NAMES, nameOf: (event) => celebrantOf(event, people)}),
  });
  const open = [
    due.length > 0 && t("stats.streak.due", namesOf(due)),
    optional.length > 0 && t("stats.streak.optional", namesOf(optional)),
  ].filter(Boolean);
  const hasToday = total + optional.length > 0;

  return (
    <Section
      title={t(inGroup ? "stats.streak.ofEveryone" : "stats.streak.title")}
      action={<Pill small label={t("stats.streak.best", {number: formatNumber(best)})} />}
    >
      <Figure value={formatNumber(current)} label={t("stats.streak.current")} />
      {hasToday && (
        <Row
          label={
            total > 0 ? t("stats.streak.today", {done: wished, total}) : t("stats.streak.safeToday")
          }
          detail={open.join("\n")}
          onPress={onOpenToday}
        />
      )}
      <Typography variant="detail" tone="caption">
        {hasToday ? "" : `${t("stats.streak.nothingToday")} `}
        {t("stats.streak.help")}
      </Typography>
    </Section>
  );
}
