import {memo} from "react";
import {Text, View} from "react-native";
import {yearOf} from "../domain/days";
import {TRAITS} from "../domain/eventTypes";
import {isRound} from "../domain/occurrences";
import {wishableOccurrenceOf} from "../domain/wishLogs";
import {formatDay, formatDayUnbroken, NO_BREAK_SPACE} from "../i18n/format";
import {
  captionOf,
  countdownPhrase,
  kindOf,
  occasionOf,
  statusPhrase,
  yearsPhrase,
} from "../i18n/phrases";
import {hasLargeText, isNarrowScreen} from "../styles/room";
import {textBasis} from "../styles/textBasis";
import CallButton from "./CallButton";
import EventAvatar from "./EventAvatar";
import Pill from "./Pill";
import Tick from "./Tick";
import Touchable from "./Touchable";
import Typography from "./Typography";
import WishedButton from "./WishedButton";

const NEAR_DAYS = 7;

function title(text, roundLabel, roundKind) {
  const words = (
    <Typography variant="strong" className="shrink">
      {text}
    </Typography>
  );
  if (!roundLabel) return words;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {words}
      <Pill small inline kind={roundKind} label={roundLabel} />
    </View>
  );
}

/** "Birthday · 10 March (Wed)", or the date alone on a person's own page. */
function dateLine({event, epochDay}, today, byKind) {
  const needsYear =
    Math.abs(epochDay - today) > 365 || (epochDay < today && yearOf(epochDay) !== yearOf(today));
  const hasRoom = !hasLargeText() && !isNarrowScreen();
  const date = formatDayUnbroken(epochDay, needsYear ? "full" : "dayMonth");
  return (
    <Typography variant="caption" tone="caption">
      <Text>{byKind ? date : captionOf(event, date)}</Text>
      {`${hasRoom ? NO_BREAK_SPACE : " "}(${formatDay(epochDay, "weekdayShort")})`}
    </Typography>
  );
}

/** "Birthday · Yesterday, turned 37". */
const occasionLine = (occurrence, today, tone) => (
  <Typography variant="caption" tone="caption">
    {`${occasionOf(occurrence.event)} · `}
    <Typography variant="caption" tone={tone}>
      {statusPhrase(occurrence, today)}
    </Typography>
  </Typography>
);

/** "in 5 days, turns 35" at the row's end, broken after the comma. */
function countdownColumn(occurrence, today, tone) {
  const counted = yearsPhrase(occurrence, today);
  return (
    <Typography variant="label" tone={tone} className="max-w-[42%] text-right">
      {countdownPhrase(occurrence.epochDay - today) + (counted ? ",\n" : "")}
      {counted && (
        <Typography variant="caption" tone={tone}>
          {counted}
        </Typography>
      )}
    </Typography>
  );
}

/**
 * A row that subscribes to nothing, for long lists: it takes `occurrenceProps`, and `t` so that it
 * follows the language. `selected` is undefined outside multi-select. `byKind` heads it with the
 * event, for a person's own page. `withCall` gives it Call and Wished in place of the date.
 */
export default memo(function PlainOccurrenceRow(props) {
  const {t, event, epochDay, years, today, person, name, paused, byKind, withCall, selected} =
    props;
  const {onPress, onLongPress} = props;
  const occurrence = {event, epochDay, years};
  const {quiet, celebration} = TRAITS[event.type];
  const face = byKind ? undefined : props.face;
  const selecting = selected !== undefined;
  const wishable = epochDay <= today && wishableOccurrenceOf(event, today)?.epochDay === epochDay;
  const hasCall = withCall && !quiet && person && !person.deceased;
  const hasWished = withCall ? celebration : wishable;
  const hasButtons = !selecting && (hasCall || hasWished);
  const hasColumn = !withCall && !hasButtons && !hasLargeText();
  const tone =
    epochDay >= today && epochDay <= today + NEAR_DAYS && !quiet ? "accent" : "secondary";

  const row = (
    <Touchable
      role={selecting ? "checkbox" : "button"}
      aria-checked={selected}
      onPress={() => onPress(event)}
      onLongPress={onLongPress && (() => onLongPress(event))}
      style={hasButtons ? textBasis(9) : undefined}
      className="shrink grow flex-row items-center gap-x-3 py-[5px]"
    >
      {selecting && <Tick checked={selected} />}
      <EventAvatar type={event.type} name={face?.name} photoUri={face?.photoUri} />
      <View className="-mr-1.5 flex-1">
        {title(
          byKind ? kindOf(event) : name,
          isRound(occurrence) && t("years.round"),
          epochDay === today ? "accent" : "soft",
        )}
        {withCall ? occasionLine(occurrence, today, tone) : dateLine(occurrence, today, byKind)}
        {!withCall && !hasColumn && (
          <Typography variant="label" tone={tone}>
            {statusPhrase(occurrence, today)}
          </Typography>
        )}
        {paused && <Pill small label={t("common.paused")} />}
      </View>
      {hasColumn && countdownColumn(occurrence, today, tone)}
    </Touchable>
  );
  if (!hasButtons) return row;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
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
