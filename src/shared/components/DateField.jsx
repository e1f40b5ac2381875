import {useTranslation} from "react-i18next";
import {View} from "react-native";
import {formatMonth, isAmerican} from "../i18n/format";
import {textBasis} from "../styles/textBasis";
import Field from "./Field";
import Input from "./Input";
import Select from "./Select";

/** Day, month and year as `readDateInput` reads them. The system's picker cannot leave a year out. */
export default function DateField({label, value, onChange, error, hint, withYear = true}) {
  const {t, i18n} = useTranslation();
  const months = Array.from({length: 12}, (_, at) => ({value: at + 1, label: formatMonth(at + 1)}));
  const invalid = Boolean(error);
  const digits = (part, maxLength, width) => (
    <View key={part} className="grow" style={textBasis(width)}>
      <Input
        label={`${label}: ${t(`dateField.parts.${part}`)}`}
        placeholder={t(`dateField.parts.${part}`)}
        inputMode="numeric"
        maxLength={maxLength}
        invalid={invalid}
        value={value[part]}
        onChangeText={(text) => onChange({...value, [part]: text})}
      />
    </View>
  );
  const day = digits("day", 2, 4.5);
  const year = withYear && digits("year", 4, 5);
  const month = (
    <View key="month" style={textBasis(8.5)} className="grow-[2]">
      <Select
        label={t("dateField.parts.month")}
        options={months}
        invalid={invalid}
        value={value.month}
        onChange={(chosen) => onChange({...value, month: chosen})}
      />
    </View>
  );
  const usual = isAmerican() ? [month, day, year] : [day, month, year];
  return (
    <Field label={label} error={error} hint={hint}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {i18n.language === "hu" ? [year, month, day] : usual}
      </View>
    </Field>
  );
}
