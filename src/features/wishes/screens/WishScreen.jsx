import BlankSlate from "../../../shared/components/BlankSlate";
import Page from "../../../shared/components/Page";
import {byId} from "../../../shared/domain/lookups";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import WishComposer from "../components/WishComposer";

export default function WishScreen({route}) {
  const {t} = useTranslation();
  const person = useRecords(({people}) => byId(people).get(route.params.personId));
  return person ? (
    <WishComposer key={person.id} person={person} />
  ) : (
    <Page title={t("person.writeWishes")}>
      <BlankSlate title={t("person.gone")} />
    </Page>
  );
}
