import {useNavigation} from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import {useTranslation} from "react-i18next";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import TypeBadge from "../../../shared/components/TypeBadge";
import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {nextOccurrenceOf} from "../../../shared/domain/occurrences";
import {allowsType} from "../../../shared/domain/tiers";
import {wishableOccurrenceOf} from "../../../shared/domain/wishLogs";
import {formatDate} from "../../../shared/i18n/format";
import {kindOf} from "../../../shared/i18n/phrases";
import {useToday} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {firstOfType} from "../lib/personForm";

/** A person's events, nearest first. Those with no day to come close the list, as plain dates. */
export default function PersonEvents({person, events}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tier = useTier();
  const shownFor = (event) =>
    person.deceased && CELEBRATION_TYPES.has(event.type)
      ? null
      : (wishableOccurrenceOf(event, today) ?? nextOccurrenceOf(event, today));
  const coming = events
    .map(shownFor)
    .filter(Boolean)
    .sort((a, b) => a.day - b.day);
  const over = events.filter((event) => !shownFor(event));
  const open = (event) => navigation.navigate("EventEdit", {eventId: event.id});

  function add() {
    const likely = person.deceased ? ["memorial"] : ["birthday", "anniversary", "other"];
    const type = likely.find((other) => allowsType(tier, other) && !firstOfType(events, other));
    navigation.navigate("EventEdit", {personId: person.id, type: type ?? "nameday"});
  }

  return (
    <RowGroup title={t("person.events")}>
      {coming.map((occurrence) => (
        <OccurrenceRow key={occurrence.event.id} byKind occurrence={occurrence} onPress={open} />
      ))}
      {over.map((event) => (
        <Row
          key={event.id}
          leading={<TypeBadge type={event.type} />}
          label={kindOf(event)}
          detail={formatDate(event)}
          onPress={() => open(event)}
        />
      ))}
      <Row icon={Plus} label={t("event.add")} onPress={add} />
    </RowGroup>
  );
}
