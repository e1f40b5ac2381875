import BlankSlate from "./BlankSlate";
import List from "./List";
import OccurrenceRow from "./OccurrenceRow";

const keyOf = ({event, day}) => `${event.id} ${day}`;
const renderRow = ({item}) => <OccurrenceRow occurrence={item} />;

export default function OccurrenceList({occurrences, emptyTitle}) {
  return (
    <List
      data={occurrences}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListEmptyComponent={<BlankSlate title={emptyTitle} />}
    />
  );
}
