import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Field from "../../../shared/components/Field";
import Icon from "../../../shared/components/Icon";
import Pill from "../../../shared/components/Pill";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {formatDay, formatNumber} from "../../../shared/i18n/format";
import {celebrantOf} from "../../../shared/i18n/phrases";
import {byId} from "../../../shared/domain/lookups";
import {useRecords} from "../../../shared/stores/recordStore";
import BigFigure from "./BigFigure";
import Section from "./Section";

const OPEN_NAMED = 3;

export default function StreakCard({streak: {current, best, today, ...streak}, people, openList}) {
  const {t} = useTranslation();
  const events = byId(useRecords((records) => records.events));
  const recent = streak.recent
    .map((mark) => ({...mark, event: events.get(mark.eventId)}))
    .filter(({event}) => event);
  const open = today.due.map((event) => ({event}));
  const dueToday = {length: today.wished + open.length};
  const openNames = open.slice(0, OPEN_NAMED).map(({event}) => celebrantOf(event, people));
  return (
    <Section title={t("stats.streak.title")}>
      <BigFigure value={formatNumber(current)} label={t("stats.streak.current")}>
        <Pill label={t("stats.streak.best", {number: formatNumber(best)})} />
      </BigFigure>
      {recent.length > 0 && (
        <Field label={t("stats.streak.recent")}>
          <View className="flex-row flex-wrap gap-0.5">
            {recent.map(({event, day, wished}) => (
              <View
                key={`${event.id} ${day}`}
                accessible
                role="img"
                aria-label={t(wished ? "stats.streak.hit" : "stats.streak.miss", {
                  name: celebrantOf(event, people),
                  date: formatDay(day),
                })}
                className={`aspect-square w-[9%] max-w-8 items-center justify-center rounded-full ${wished ? "bg-accent" : "bg-fill"}`}
              >
                <Icon as={wished ? Check : X} tone={wished ? "on-solid" : "secondary"} size={16} />
              </View>
            ))}
          </View>
        </Field>
      )}
      {dueToday.length > 0 && (
        <Row
          label={t("stats.streak.today", {
            done: dueToday.length - open.length,
            total: dueToday.length,
          })}
          detail={openNames.join(", ") + (open.length > OPEN_NAMED ? "…" : "")}
          onPress={() => openList("within", 0)}
        />
      )}
      <Typography variant="detail" tone="caption">
        {[dueToday.length === 0 && t("stats.streak.nothingToday"), t("stats.streak.help")]
          .filter(Boolean)
          .join(" ")}
      </Typography>
    </Section>
  );
}
