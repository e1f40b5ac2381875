import {useOpenEvent} from "../hooks/useOpenEvent";
import {useVisibleRecords} from "../hooks/useVisibleRecords";
import {useTranslation} from "../i18n/useTranslation";
import BlankSlate from "./BlankSlate";
import List from "./List";
import ListHeading from "./ListHeading";
import {occurrenceProps} from "./occurrenceProps";
import PlainOccurrenceRow from "./PlainOccurrenceRow";

const keyOf = ({heading, event, epochDay}) => heading ?? `${event.id} ${epochDay}`;
const kindOfItem = ({heading}) => (heading ? "heading" : "row");

/** A long list of occurrences. An item `{heading, kind}` among them is drawn as a pill. */
export default function OccurrenceList({occurrences, emptyTitle, onPress, withCall}) {
  const {t} = useTranslation();
  const {records, today, tier} = useVisibleRecords();
  const openEvent = useOpenEvent();
  const renderItem = ({item}) =>
    item.heading ? (
      <ListHeading label={item.heading} kind={item.kind} />
    ) : (
      <PlainOccurrenceRow
        t={t}
        {...occurrenceProps(item, {people: records.people, today, tier})}
        withCall={withCall}
        onPress={onPress ?? openEvent}
      />
    );
  return (
    <List
      data={occurrences}
      keyExtractor={keyOf}
      getItemType={kindOfItem}
      renderItem={renderItem}
      ListEmptyComponent={<BlankSlate title={emptyTitle} />}
    />
  );
}
