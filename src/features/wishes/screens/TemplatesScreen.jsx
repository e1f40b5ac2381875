import Button from "../../../shared/components/Button";
import EditableListPage from "../../../shared/components/EditableListPage";
import RowText from "../../../shared/components/RowText";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import TemplateSheet from "../components/TemplateSheet";
import {allTemplates} from "../lib/templates";
import {bringBackBuiltIn, confirmTemplateRemoval} from "../stores/templateActions";

export default function TemplatesScreen() {
  const {t} = useTranslation();
  const stored = useRecords(({wishTemplates}) => wishTemplates);
  const renderRow = ({text, eventType}) => (
    <RowText label={text} detail={eventType ? t(`types.${eventType}`) : t("wishes.anyOccasion")} />
  );
  const bringBack = (
    <Button compact kind="quiet" label={t("wishes.bringBack")} onPress={bringBackBuiltIn} />
  );
  return (
    <EditableListPage
      title={t("settings.rows.Templates")}
      feature="wishes"
      addLabel={t("wishes.addTemplate")}
      blank={{title: t("wishes.empty")}}
      items={allTemplates(stored)}
      renderRow={renderRow}
      ending={stored.some(({removed}) => removed) ? bringBack : null}
      editor={TemplateSheet}
      onDelete={confirmTemplateRemoval}
    />
  );
}
