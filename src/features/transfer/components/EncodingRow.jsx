import ChoiceRow from "../../../shared/components/ChoiceRow";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const ENCODINGS = [
  ["Windows-1250", "central"],
  ["ISO-8859-2", "central"],
  ["Windows-1252", "western"],
  ["Macintosh", "western"],
  ["Windows-1253", "greek"],
  ["Windows-1251", "cyrillic"],
  ["UTF-16LE", "unicode"],
];

export default function EncodingRow({value, onChange}) {
  const {t} = useTranslation();
  const options = ENCODINGS.map(([name, script]) => ({
    value: name,
    label: t(`transfer.encodings.${script}`, {name}),
  }));
  return (
    <RowGroup>
      <ChoiceRow
        label={t("transfer.encoding")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
