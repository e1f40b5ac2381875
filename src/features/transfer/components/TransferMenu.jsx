import BookUser from "@lucide/icons/icons/book-user";
import FileBraces from "@lucide/icons/icons/file-braces";
import FileSpreadsheet from "@lucide/icons/icons/file-spreadsheet";
import FileText from "@lucide/icons/icons/file-text";
import FileUp from "@lucide/icons/icons/file-up";
import {Linking} from "react-native";
import Notice from "../../../shared/components/Notice";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {showError} from "../../../shared/lib/showError";
import EncodingRow from "./EncodingRow";

const EXPORTS = [
  {format: "json", icon: FileBraces, hint: "transfer.exportAll"},
  {format: "xlsx", icon: FileSpreadsheet, hint: "transfer.exportTable"},
  {format: "csv", icon: FileText, hint: "transfer.exportTable"},
];

export default function TransferMenu({importing, onExport}) {
  const {t} = useTranslation();
  const {locked, guard} = useFeature("transfer");
  return (
    <>
      {importing.denied && (
        <Notice
          message={t("transfer.contacts.denied")}
          actionLabel={t("transfer.contacts.openSettings")}
          onAction={() => Linking.openSettings().catch(showError)}
        />
      )}
      {importing.undecoded && (
        <>
          <Notice title={importing.file.name} message={importing.undecoded} />
          <EncodingRow onChange={importing.chooseEncoding} />
        </>
      )}
      <RowGroup title={t("transfer.import")} note={t("transfer.importHint")}>
        <Row
          icon={BookUser}
          label={t("transfer.fromContacts")}
          locked={locked}
          onPress={guard(importing.fromContacts)}
        />
        <Row
          icon={FileUp}
          label={t("transfer.fromFile")}
          detail={t("transfer.fromFileHint")}
          locked={locked}
          onPress={guard(importing.fromFile)}
        />
      </RowGroup>
      <RowGroup title={t("transfer.export")}>
        {EXPORTS.map(({format, icon, hint}) => (
          <Row
            key={format}
            icon={icon}
            label={format.toUpperCase()}
            detail={t(hint)}
            locked={locked}
            onPress={guard(() => onExport(format))}
          />
        ))}
      </RowGroup>
    </>
  );
}
