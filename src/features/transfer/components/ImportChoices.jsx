import Notice from "../../../shared/components/Notice";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {placeText} from "../lib/importer";
import ColumnChoices from "./ColumnChoices";
import ColumnRow from "./ColumnRow";
import EncodingRow from "./EncodingRow";

/** What the preview took the source to be, open to change. */
export default function ImportChoices({importing}) {
  const {t} = useTranslation();
  const {source, sheets, file, encoding, access, refusal, changeColumn} = importing;
  const asked = sheets.flatMap(({columns}) => columns).find(({isOpen}) => isOpen);
  return (
    <>
      {refusal ? (
        <Notice message={refusal} />
      ) : (
        <Typography variant="detail" tone="secondary">
          {t("transfer.previewHint")}
        </Typography>
      )}
      {asked && (
        <RowGroup>
          <ColumnRow column={asked} onChange={changeColumn} />
        </RowGroup>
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
        sheets.map(({table, columns}, index) => (
          <ColumnChoices
            key={index}
            columns={columns}
            place={sheets.length > 1 && placeText({sheet: table.name, row: table.rows[0].number})}
            onChange={changeColumn}
          />
        ))}
    </>
  );
}
