import {memo} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import {yearOf} from "../domain/days";
import {isPaused} from "../domain/tiers";
import {wishableOccurrenceOf} from "../domain/wishLogs";
import {useOpenEvent} from "../hooks/useOpenEvent";
import {formatDay} from "../i18n/format";
import {captionOf, celebrantOf, kindOf, statusPhrase} from "../i18n/phrases";
import {useToday} from "../lib/clock";
import {useTier} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";
import {textBasis} from "../styles/textBasis";
import Pill from "./Pill";
import Tick from "./Tick";
import Touchable from "./Touchable";
import TypeBadge from "./TypeBadge";
import Typography from "./Typography";
import WishedButton from "./WishedButton";

/**
 * One occurrence in any list. A tap opens its person unless `onPress(event)` is given. `selected` is
 * undefined outside multi-select. `byKind` heads the row with the event, for a person's own page.
 */
export default memo(function OccurrenceRow({occurrence, onPress, onLongPress, selected, byKind}) {
  const {t} = useTranslation();
  const {event, day} = occurrence;
  const today = useToday();
  const paused = isPaused(event, useTier()) && day >= today;
  const name = useRecords(({people}) => celebrantOf(event, people));
  const openEvent = useOpenEvent();
  const selecting = selected !== undefined;
  const wishable = !selecting && wishableOccurrenceOf(event, today)?.day === day;
  const isFar = Math.abs(day - today) > 365 || (day < today && yearOf(day) !== yearOf(today));
  const date = formatDay(day, isFar ? "full" : "dayMonth");
  const isNear = day >= today && day <= today + 7 && event.type !== "memorial";

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Touchable
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        onPress={() => (onPress ?? openEvent)(event)}
        onLongPress={onLongPress && (() => onLongPress(event))}
        style={textBasis(11)}
        className="shrink grow flex-row items-center gap-3 py-2"
      >
        <TypeBadge type={event.type} />
        <View className="flex-1">
          <Typography variant="strong">{byKind ? kindOf(event) : name}</Typography>
          <Typography variant="detail" tone="caption">
            {byKind ? date : captionOf(event, date)}
          </Typography>
          <Typography variant="label" tone={isNear ? "accent" : "secondary"}>
            {statusPhrase(occurrence, today)}
          </Typography>
          {paused && <Pill small label={t("common.paused")} />}
        </View>
        {selecting && <Tick checked={selected} />}
      </Touchable>
      {wishable && <WishedButton occurrence={occurrence} name={name} />}
    </View>
  );
});
