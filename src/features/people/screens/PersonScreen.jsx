import Gift from "@lucide/icons/icons/gift";
import ImageIcon from "@lucide/icons/icons/image";
import PenLine from "@lucide/icons/icons/pen-line";
import Pencil from "@lucide/icons/icons/pencil";
import Trash from "@lucide/icons/icons/trash";
import BlankSlate from "../../../shared/components/BlankSlate";
import FeatureRow from "../../../shared/components/FeatureRow";
import Field from "../../../shared/components/Field";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {byId, byPerson} from "../../../shared/domain/lookups";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {confirmRemoval} from "../../../shared/stores/removalActions";
import ContactActions from "../components/ContactActions";
import {headerName} from "../components/FullName";
import PersonEvents from "../components/PersonEvents";
import PersonSummary from "../components/PersonSummary";
import {firstOfType} from "../lib/personForm";

export default function PersonScreen({route, navigation}) {
  const {t} = useTranslation();
  const {personId} = route.params;
  const person = useRecords(({people}) => byId(people).get(personId));
  const events = useRecords((records) => byPerson(records.events).get(personId)) ?? [];
  const gifts = useRecords((records) => byPerson(records.gifts).get(personId));
  if (!person) {
    return (
      <Page title={t("person.title")}>
        <BlankSlate title={t("person.gone")} />
      </Page>
    );
  }

  const params = {personId};
  const remove = async () => (await confirmRemoval({personIds: [personId]})) && navigation.goBack();
  const edit = () => navigation.navigate("PersonEdit", params);
  return (
    <Page
      title={headerName(person.name)}
      actions={<IconButton icon={Pencil} label={t("person.edit")} onPress={edit} />}
    >
      <PersonSummary person={person} birthday={firstOfType(events, "birthday")} />
      {!person.deceased && <ContactActions person={person} />}
      <PersonEvents person={person} events={events} />
      {(!person.deceased || gifts) && (
        <RowGroup>
          {!person.deceased && (
            <>
              <FeatureRow
                icon={PenLine}
                label={t("person.writeWishes")}
                feature="wishes"
                route="Wish"
                params={params}
              />
              <FeatureRow
                icon={ImageIcon}
                label={t("person.createCard")}
                feature="cards"
                route="Card"
                params={params}
              />
            </>
          )}
          <FeatureRow
            icon={Gift}
            label={t("person.gifts")}
            detail={gifts
              ?.slice(-3)
              .map(({title}) => title)
              .join(", ")}
            feature="gifts"
            route="PersonGifts"
            params={params}
            hasData={Boolean(gifts)}
          />
        </RowGroup>
      )}
      {person.note ? (
        <Field label={t("person.note")}>
          <Typography selectable>{person.note}</Typography>
        </Field>
      ) : null}
      <RowGroup>
        <Row icon={Trash} tone="danger" label={t("person.delete")} onPress={remove} />
      </RowGroup>
    </Page>
  );
}
