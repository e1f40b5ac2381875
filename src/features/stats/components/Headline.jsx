import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {captionOf, celebrantOf, countdownPhrase, statusPhrase} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const MOST_NAMES = 8;
// Longer than this, the names get smaller type, so the figures stay in view.
const SHORT_NAMES = 40;

/** Names everyone whose day is nearest. A day of memorials alone is not orange. */
export default function Headline({occurrences, people, today, openList}) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const [{event, epochDay}] = occurrences;
  const single = occurrences.length === 1;
  const quiet = occurrences.every((next) => TRAITS[next.event.type].quiet);
  // Someone with two events on the day is named once, and two namesakes are both named.
  const everyone = new Map(
    occurrences.map((next) => {
      const name = celebrantOf(next.event, people);
      return [`${next.event.personId} ${name}`, name];
    }),
  );
  const names = namesPhrase([...everyone.values()], {limit: MOST_NAMES, nameOf: String});
  const variant = names.length <= SHORT_NAMES ? "title" : "heading";
  const date = formatDayUnbroken(epochDay);

  return (
    <Touchable onPress={() => (single ? openEvent(event) : openList("day", epochDay))}>
      <Typography variant={variant} tone="secondary">
        {t("stats.nextUp")}{" "}
        <Typography variant={variant} tone={quiet ? "ink" : "accent"}>
          {names}
        </Typography>
      </Typography>
      <Typography variant="detail" tone="secondary">
        {single
          ? `${statusPhrase(occurrences[0], today)} · ${captionOf(event, date)}`
          : `${countdownPhrase(epochDay - today)} · ${date}`}
      </Typography>
    </Touchable>
  );
}
