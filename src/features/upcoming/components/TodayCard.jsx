import {memo} from "react";
import {View} from "react-native";
import CallButton from "../../../shared/components/CallButton";
import EventAvatar from "../../../shared/components/EventAvatar";
import Pill from "../../../shared/components/Pill";
import Tick from "../../../shared/components/Tick";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import WishedButton from "../../../shared/components/WishedButton";
import {isRound} from "../../../shared/domain/occurrences";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {captionOf, statusPhrase} from "../../../shared/i18n/phrases";
import {textBasis} from "../../../shared/styles/textBasis";

/** One of today's celebrations. It takes the props of `PlainOccurrenceRow`. */
export default memo(function TodayCard(props) {
  const {t, event, epochDay, years, person, face, name, paused, selected, onPress, onLongPress} =
    props;
  const occurrence = {event, epochDay, years};
  const selecting = selected !== undefined;
  return (
    <View className="mt-1.5 gap-3 rounded-card bg-accent-soft p-4">
      <Touchable
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        onPress={() => onPress(event)}
        onLongPress={() => onLongPress(event)}
        className="flex-row flex-wrap items-center gap-x-4 gap-y-2"
      >
        {selecting && <Tick checked={selected} />}
        <EventAvatar type={event.type} name={face?.name} photoUri={face?.photoUri} size={68} />
        <View style={textBasis(7)} className="shrink grow">
          <Typography variant="title">{name}</Typography>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Typography variant="heading" tone="accent" className="shrink">
              {statusPhrase(occurrence, epochDay)}
            </Typography>
            {isRound(occurrence) && <Pill small inline kind="accent" label={t("years.round")} />}
          </View>
          <Typography variant="detail" tone="secondary">
            {captionOf(event, formatDayUnbroken(epochDay))}
          </Typography>
          {paused && <Pill small label={t("common.paused")} />}
        </View>
      </Touchable>
      <View className="flex-row flex-wrap gap-2">
        {person && !person.deceased && <CallButton person={person} disabled={selecting} />}
        <WishedButton occurrence={occurrence} name={name} disabled={selecting} />
      </View>
    </View>
  );
});
