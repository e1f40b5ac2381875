import Check from "@lucide/icons/icons/check";
import X from "@lucide/icons/icons/x";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import Typography from "../../../shared/components/Typography";
import {byId} from "../../../shared/domain/lookups";
import {formatDay, formatDayUnbroken} from "../../../shared/i18n/format";
import {celebrantOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {textBasis} from "../../../shared/styles/textBasis";
import Section from "./Section";

/** The streak's latest ticks and crosses, newest first. A deletion leaves no name behind. */
export default function RecentMarks({marks, records}) {
  const {t} = useTranslation();

  function markRow({eventId, epochDay, wished}) {
    const event = byId(records.events).get(eventId);
    const name = event ? celebrantOf(event, records.people) : t("stats.streak.deleted");
    const words = {name, date: formatDay(epochDay)};
    return (
      <View
        key={`${eventId} ${epochDay}`}
        accessible
        role="group"
        aria-label={t(wished ? "stats.streak.hit" : "stats.streak.miss", words)}
        className="flex-row flex-wrap items-center gap-x-2"
      >
        <View className={`rounded-full p-1 ${wished ? "bg-accent" : "bg-fill"}`}>
          <Icon as={wished ? Check : X} tone={wished ? "on-solid" : "secondary"} size={14} />
        </View>
        <Typography variant="detail" style={textBasis(6)} className="shrink grow">
          {name}
        </Typography>
        <Typography variant="detail" tone="caption">
          {formatDayUnbroken(epochDay, "short")}
        </Typography>
      </View>
    );
  }

  return <Section title={t("stats.streak.recent")}>{marks.map(markRow).reverse()}</Section>;
}
