import {useNavigation} from "@react-navigation/native";
import {View} from "react-native";
import NextReminderRow from "../../../shared/components/NextReminderRow";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import TypeBadge from "../../../shared/components/TypeBadge";
import {formatDate} from "../../../shared/i18n/format";
import {kindOf} from "../../../shared/i18n/phrases";
import {saveEvent} from "../stores/peopleActions";

/** An event over its next reminder. Without an `occurrence` to come, it is a plain date. */
export default function EventCard({event, occurrence}) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate("EventEdit", {eventId: event.id});
  return (
    <RowGroup>
      {occurrence ? (
        <OccurrenceRow byKind occurrence={occurrence} onPress={edit} />
      ) : (
        <Row
          leading={<TypeBadge type={event.type} />}
          label={kindOf(event)}
          detail={formatDate(event)}
          onPress={edit}
        />
      )}
      <View className="border-t border-line">
        <NextReminderRow
          event={event}
          onChangeRule={(reminderOverride) => saveEvent(event.id, {reminderOverride})}
        />
      </View>
    </RowGroup>
  );
}
