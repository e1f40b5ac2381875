import ChoiceRow from "../../../shared/components/ChoiceRow";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {columnName, ROLE_LABELS} from "../lib/columnLabels";

/** What a column is taken for. One that is open has nothing chosen, and shows its first value. */
export default function ColumnRow({column, onChange}) {
  const {t} = useTranslation();
  const options = [...ROLE_LABELS].map(([value, key]) => ({value, label: t(key)}));
  const choice = column.isOpen
    ? {detail: t("transfer.chooseRole", {value: column.sample[0].slice(0, 60)})}
    : {value: column.role};
  return (
    <ChoiceRow
      label={columnName(column)}
      options={options}
      onChange={(role) => onChange(column, {role})}
      {...choice}
    />
  );
}
