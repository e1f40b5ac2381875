import {useTranslation} from "react-i18next";
import DateField from "../../../shared/components/DateField";

/** `value` is a date input with the `key` of its calendar entry. */
export default function NameDayField({value, onChange, error}) {
  const {t} = useTranslation();
  return (
    <DateField
      label={t("types.nameday")}
      withYear={false}
      value={value}
      error={error}
      onChange={(date) => onChange({...date, key: null})}
    />
  );
}
