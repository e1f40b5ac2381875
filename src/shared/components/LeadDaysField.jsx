import {useTranslation} from "react-i18next";
import {View} from "react-native";
import {LEAD_DAYS} from "../domain/constants";
import {leadPhrase} from "../i18n/rulePhrase";
import Field from "./Field";
import Touchable from "./Touchable";
import Typography from "./Typography";

const [ON_THE_DAY, ...DAYS_BEFORE] = LEAD_DAYS;

/** Round toggles for a rule's lead days. */
export default function LeadDaysField({value, error, onChange}) {
  const {t} = useTranslation();
  const toggle = (lead) =>
    onChange(LEAD_DAYS.filter((other) => value.includes(other) !== (other === lead)));

  function renderToggle(lead) {
    const checked = value.includes(lead);
    const colors = checked ? "border-accent-ink bg-accent-ink" : "border-muted bg-card";
    const isWord = lead === ON_THE_DAY;
    return (
      <Touchable
        key={lead}
        role="checkbox"
        aria-checked={checked}
        aria-label={isWord ? t("rule.theDay") : leadPhrase(lead)}
        onPress={() => toggle(lead)}
        className="min-w-11 max-w-full items-center justify-center py-0.5"
      >
        <View
          className={`min-h-10 min-w-10 max-w-full items-center justify-center rounded-full border ${isWord ? "px-3" : "px-1"} ${colors}`}
        >
          <Typography variant="label" tone={checked ? "onSolid" : "ink"}>
            {isWord ? t("rule.theDay") : lead}
          </Typography>
        </View>
      </Touchable>
    );
  }

  return (
    <Field label={t("rule.leads")} error={error}>
      <View role="group" aria-label={t("rule.leads")} className="flex-row flex-wrap gap-1">
        {renderToggle(ON_THE_DAY)}
        <View className="max-w-full grow flex-row flex-wrap justify-between">
          {DAYS_BEFORE.map(renderToggle)}
        </View>
      </View>
    </Field>
  );
}
