import Globe from "@lucide/icons/icons/globe";
import Languages from "@lucide/icons/icons/languages";
import SunMoon from "@lucide/icons/icons/sun-moon";
import {COUNTRIES, LOCALES, THEMES} from "../domain/constants";
import {LANGUAGES} from "../i18n/regions";
import {useTranslation} from "../i18n/useTranslation";
import {changeSettings, useRecords} from "../stores/recordStore";
import ChoiceRow from "./ChoiceRow";

/** Language, country and theme, as onboarding and Settings both offer them. */
export default function RegionRows({onChange = changeSettings}) {
  const {t} = useTranslation();
  const settings = useRecords((records) => records.settings);
  const row = (name, icon, values, labelOf) => (
    <ChoiceRow
      icon={icon}
      label={t(`preferences.${name}`)}
      options={values.map((value) => ({value, label: labelOf(value)}))}
      value={settings[name]}
      onChange={(value) => onChange({[name]: value})}
    />
  );
  return (
    <>
      {row("locale", Languages, LOCALES, (locale) => LANGUAGES[locale].name)}
      {row("country", Globe, COUNTRIES, (country) => t(`countries.${country}`))}
      {row("theme", SunMoon, THEMES, (theme) => t(`themes.${theme}`))}
    </>
  );
}
