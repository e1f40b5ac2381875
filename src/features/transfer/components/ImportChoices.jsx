import {useTranslation} from "react-i18next";
import Notice from "../../../shared/components/Notice";
import Typography from "../../../shared/components/Typography";
import ColumnChoices from "./ColumnChoices";
import EncodingRow from "./EncodingRow";

/** What the preview took the source to be, open to change. */
export default function ImportChoices({importing}) {
  const {t} = useTranslation();
  const {source, sheets, file, encoding, access, refusal} = importing;
  return (
    <>
      {refusal ? (
        <Notice message={refusal} />
      ) : (
        <Typography variant="detail" tone="secondary">
          {t("transfer.previewHint")}
        </Typography>
      )}
      {access === "limited" && (
        <Notice
          quiet
          message={t("transfer.contacts.limited")}
          actionLabel={t("transfer.contacts.shareMore")}
          onAction={importing.shareMore}
        />
      )}
      {source.undated > 0 && (
        <Notice quiet message={t("transfer.contacts.undated", {number: source.undated})} />
      )}
      {encoding && <EncodingRow value={encoding} onChange={importing.chooseEncoding} />}
      {file &&
        sheets.map((sheet, index) => (
          <ColumnChoices
            key={index}
            sheet={sheet}
            onChange={(column, changes) => importing.changeColumn(sheet, column, changes)}
          />
        ))}
    </>
  );
}
