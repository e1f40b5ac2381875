import Plus from "@lucide/icons/icons/plus";
import {useNavigation} from "@react-navigation/native";
import Field from "../../../shared/components/Field";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {allowsType} from "../../../shared/domain/tiers";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {firstOfType} from "../lib/personForm";
import {shownOccurrenceOf} from "../lib/shownOccurrence";
import EventCard from "./EventCard";
import NameDayOffer from "./NameDayOffer";

const LIKELY_TYPES = ["birthday", "anniversary", "other", "nameday"];
const LAST = Number.MAX_SAFE_INTEGER;

/** The type that a new event starts with: a locked one only when the tier allows no more. */
function likelyType(person, events, tier) {
  const likely = person.deceased ? ["memorial", ...LIKELY_TYPES] : LIKELY_TYPES;
  const isTaken = (type) => !TRAITS[type].titled && firstOfType(events, type);
  const missing = likely.filter((type) => !isTaken(type));
  return missing.find((type) => allowsType(tier, type)) ?? missing[0];
}

/** A person's events, nearest first. Those with no day to come close the list. */
export default function PersonEvents({person, events}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tier = useTier();
  const type = likelyType(person, events, tier);
  const shown = events
    .map((event) => ({event, occurrence: shownOccurrenceOf(event, person, today)}))
    .sort((a, b) => (a.occurrence?.epochDay ?? LAST) - (b.occurrence?.epochDay ?? LAST));
  const add = () => navigation.navigate("EventEdit", {personId: person.id, type});

  return (
    <Field label={t("person.events")}>
      {shown.map(({event, occurrence}) => (
        <EventCard key={event.id} event={event} occurrence={occurrence} />
      ))}
      <RowGroup>
        {!person.deceased && !firstOfType(events, "nameday") && <NameDayOffer person={person} />}
        <Row icon={Plus} label={t("event.add")} locked={!allowsType(tier, type)} onPress={add} />
      </RowGroup>
    </Field>
  );
}
