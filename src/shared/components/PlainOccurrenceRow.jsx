import {memo} from "react";
import {Text, View} from "react-native";
import {yearOf} from "../domain/days";
import {TRAITS} from "../domain/eventTypes";
import {isRound} from "../domain/occurrences";
import {wishableOccurrenceOf} from "../domain/wishLogs";
import {formatDay, formatDayUnbroken} from "../i18n/format";
import {
  captionOf,
  countdownPhrase,
  kindOf,
  occasionOf,
  statusPhrase,
  yearsPhrase,
} from "../i18n/phrases";
import {textBasis} from "../styles/textBasis";
import CallButton from "./CallButton";
import EventAvatar from "./EventAvatar";
import Pill from "./Pill";
import Tick from "./Tick";
import Touchable from "./Touchable";
import Typography from "./Typography";
import WishedButton from "./WishedButton";

const NEAR_DAYS = 7;

function dateOf(day, today) {
  const needsYear = Math.abs(day - today) > 365 || (day < today && yearOf(day) !== yearOf(today));
  return formatDayUnbroken(day, needsYear ? "full" : "dayMonth");
}

/**
 * A row that subscribes to nothing, for long lists: it takes `occurrenceProps`, and `t` so that it
 * follows the language. `selected` is undefined outside multi-select. `byKind` heads it with the
 * event, for a person's own page. `withCall` gives it Call and Wished in place of the date.
 */
export default memo(function PlainOccurrenceRow(props) {
  const {t, event, day, years, today, person, name, paused, byKind, withCall, selected} = props;
  const {onPress, onLongPress} = props;
  const occurrence = {event, day, years};
  const {quiet, celebration} = TRAITS[event.type];
  const face = byKind ? undefined : props.face;
  const selecting = selected !== undefined;
  const wishable = day <= today && wishableOccurrenceOf(event, today)?.day === day;
  const hasCall = withCall && !quiet && person && !person.deceased;
  const hasWished = withCall ? celebration : wishable;
  const hasButtons = !selecting && (hasCall || hasWished);
  const tone = day >= today && day <= today + NEAR_DAYS && !quiet ? "accent" : "secondary";
  const counted = yearsPhrase(occurrence, today);
  const title = (
    <Typography variant="strong" className="shrink">
      {byKind ? kindOf(event) : name}
    </Typography>
  );

  const row = (
    <Touchable
      role={selecting ? "checkbox" : "button"}
      aria-checked={selected}
      onPress={() => onPress(event)}
      onLongPress={onLongPress && (() => onLongPress(event))}
      style={hasButtons ? textBasis(10) : undefined}
      className="shrink grow flex-row items-center gap-3 py-[5px]"
    >
      {selecting && <Tick checked={selected} />}
      <EventAvatar type={event.type} name={face?.name} photoUri={face?.photoUri} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View style={textBasis(7)} className="shrink grow">
          {isRound(occurrence) ? (
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {title}
              <Pill small inline kind="soft" label={t("years.round")} />
            </View>
          ) : (
            title
          )}
          {withCall ? (
            <Typography variant="caption" tone="caption">
              {occasionOf(event)} ·{" "}
              <Typography variant="caption" tone={tone}>
                {statusPhrase(occurrence, today)}
              </Typography>
            </Typography>
          ) : (
            <Typography variant="caption" tone="caption">
              <Text>{byKind ? dateOf(day, today) : captionOf(event, dateOf(day, today))}</Text>
              {` (${formatDay(day, "weekdayShort")})`}
            </Typography>
          )}
          {hasButtons && !withCall && (
            <Typography variant="label" tone={tone}>
              {statusPhrase(occurrence, today)}
            </Typography>
          )}
          {paused && <Pill small label={t("common.paused")} />}
        </View>
        {!withCall && !hasButtons && (
          <Typography variant="label" tone={tone} className="max-w-full text-right">
            {countdownPhrase(day - today)}
            {counted && <Typography variant="caption" tone={tone}>{`,\n${counted}`}</Typography>}
          </Typography>
        )}
      </View>
    </Touchable>
  );
  if (!hasButtons) return row;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      {row}
      <View className="max-w-full flex-row flex-wrap justify-end">
        {hasCall && <CallButton compact person={person} />}
        {hasWished && (
          <WishedButton compact occurrence={occurrence} name={name} disabled={!wishable} />
        )}
      </View>
    </View>
  );
});
