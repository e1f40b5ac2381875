import Pencil from "@lucide/icons/icons/pencil";
import BlankSlate from "../../../shared/components/BlankSlate";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import {byId} from "../../../shared/domain/lookups";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {useRecords} from "../../../shared/stores/recordStore";
import EventCard from "../components/EventCard";
import FullName, {headerName} from "../components/FullName";
import {shownOccurrenceOf} from "../lib/shownOccurrence";

/** The page of an event that belongs to no one, such as a pet's birthday or a renewal. */
export default function EventScreen({route, navigation}) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const today = useToday();
  const event = useRecords(({events}) => byId(events).get(eventId));
  if (!event) {
    return (
      <Page title={t("person.events")}>
        <BlankSlate title={t("event.gone")} />
      </Page>
    );
  }

  const name = event.title || t(`types.${event.type}`);
  const edit = () => navigation.navigate("EventEdit", {eventId});
  return (
    <Page
      title={headerName(name)}
      actions={<IconButton icon={Pencil} label={t("event.edit")} onPress={edit} />}
    >
      <FullName name={name} />
      <EventCard event={event} occurrence={shownOccurrenceOf(event, null, today)} />
    </Page>
  );
}
