import BlankSlate from "./BlankSlate";
import List from "./List";
import OccurrenceRow from "./OccurrenceRow";

const keyOf = ({event, day}) => `${event.id} ${day}`;

export default function OccurrenceList({occurrences, emptyTitle, onPress}) {
  return (
    <List
      data={occurrences}
      keyExtractor={keyOf}
      renderItem={({item}) => <OccurrenceRow occurrence={item} onPress={onPress} />}
      ListEmptyComponent={<BlankSlate title={emptyTitle} />}
    />
  );
}
