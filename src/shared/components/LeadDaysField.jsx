import {View} from "react-native";
import {LEAD_DAYS} from "../domain/constants";
import {leadPhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import Field from "./Field";
import RoundToggle from "./RoundToggle";

const [ON_THE_DAY, ...DAYS_BEFORE] = LEAD_DAYS;

export default function LeadDaysField({value, error, onChange}) {
  const {t} = useTranslation();
  const toggleOf = (lead) => ({
    checked: value.includes(lead),
    onPress: () =>
      onChange(LEAD_DAYS.filter((other) => value.includes(other) !== (other === lead))),
  });
  return (
    <Field label={t("rule.leads")} error={error}>
      <View role="group" aria-label={t("rule.leads")} className="flex-row flex-wrap gap-1">
        <RoundToggle wide label={t("rule.theDay")} {...toggleOf(ON_THE_DAY)} />
        <View className="max-w-full grow flex-row flex-wrap justify-between">
          {DAYS_BEFORE.map((lead) => (
            <RoundToggle
              key={lead}
              label={lead}
              aria-label={leadPhrase(lead)}
              {...toggleOf(lead)}
            />
          ))}
        </View>
      </View>
    </Field>
  );
}
