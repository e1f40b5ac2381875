import {useOpenEvent} from "../hooks/useOpenEvent";
import {useTranslation} from "../i18n/useTranslation";
import {useToday} from "../lib/clock";
import {useTier} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";
import {occurrenceProps} from "./occurrenceProps";
import PlainOccurrenceRow from "./PlainOccurrenceRow";

/**
 * One occurrence in a short list, which looks up what it needs. A tap opens its person unless
 * `onPress(event)` is given. The other props are `PlainOccurrenceRow`'s.
 */
export default function OccurrenceRow({occurrence, onPress, ...props}) {
  const {t} = useTranslation();
  const people = useRecords((records) => records.people);
  const today = useToday();
  const tier = useTier();
  const openEvent = useOpenEvent();
  return (
    <PlainOccurrenceRow
      t={t}
      {...occurrenceProps(occurrence, {people, today, tier})}
      onPress={onPress ?? openEvent}
      {...props}
    />
  );
}
