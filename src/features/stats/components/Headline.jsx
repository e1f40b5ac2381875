import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Mascot from "../../../shared/components/Mascot";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {formatDay} from "../../../shared/i18n/format";
import {captionOf, celebrantOf, statusPhrase} from "../../../shared/i18n/phrases";
import {textBasis} from "../../../shared/styles/textBasis";

export default function Headline({occurrence, people, today}) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const {event, day} = occurrence;
  const isMemorial = event.type === "memorial";
  return (
    <Touchable
      onPress={() => openEvent(event)}
      className="flex-row flex-wrap items-center justify-end gap-2"
    >
      <View style={textBasis(11)} className="shrink grow gap-0.5">
        <Typography variant="strong" tone="secondary">
          {t("stats.nextUp", {name: celebrantOf(event, people)})}
        </Typography>
        <Typography variant="title" tone={isMemorial ? "ink" : "accent"}>
          {statusPhrase(occurrence, today)}
        </Typography>
        <Typography variant="detail" tone="caption">
          {captionOf(event, formatDay(day))}
        </Typography>
      </View>
      {!isMemorial && <Mascot size={92} />}
    </Touchable>
  );
}
