import {View} from "react-native";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import Sheet from "../../../shared/components/Sheet";
import ShowMore from "../../../shared/components/ShowMore";
import Typography from "../../../shared/components/Typography";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** Occurrences in a sheet, which closes before one opens: it would cover the next screen. */
export default function EventsSheet({title, note, occurrences = [], onClose}) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();

  function open(event) {
    onClose();
    openEvent(event);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {note ? (
        <Typography variant="detail" tone="secondary">
          {note}
        </Typography>
      ) : null}
      {occurrences.length === 0 ? (
        <Typography>{t("calendar.emptyDay")}</Typography>
      ) : (
        <ShowMore items={occurrences}>
          {(shown) => (
            <View>
              {shown.map((occurrence) => (
                <OccurrenceRow key={occurrence.event.id} occurrence={occurrence} onPress={open} />
              ))}
            </View>
          )}
        </ShowMore>
      )}
    </Sheet>
  );
}
