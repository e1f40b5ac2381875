import {useTranslation} from "react-i18next";
import {View} from "react-native";
import {LEAD_DAYS} from "../domain/constants";
import {useDraft} from "../hooks/useDraft";
import {leadPhrase, rulePhrase} from "../i18n/rulePhrase";
import Field from "./Field";
import Sheet from "./Sheet";
import SwitchRow from "./SwitchRow";
import TimeField from "./TimeField";
import Touchable from "./Touchable";
import Typography from "./Typography";

function RoundToggle({lead, checked, onPress}) {
  const look = checked ? "border-accent-ink bg-accent-ink" : "border-muted bg-card";
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={leadPhrase(lead)}
      onPress={onPress}
      className="min-w-11 items-center justify-center"
    >
      <View
        className={`min-h-10 min-w-10 items-center justify-center rounded-full border px-1 ${look}`}
      >
        <Typography variant="label" tone={checked ? "onSolid" : "ink"}>
          {lead}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Edits a type's rule or an event's own. `renderPreview(rule)` shows what it would send. */
export default function RuleSheet({title, rule, onSave, onClose, renderPreview}) {
  const {t} = useTranslation();
  const {draft, edit, changed} = useDraft(rule);
  const {enabled, timeOfDay, leadDays} = draft;
  const error = enabled && leadDays.length === 0 ? t("rule.noLead") : null;
  const toggle = (lead) =>
    edit({leadDays: LEAD_DAYS.filter((other) => leadDays.includes(other) !== (other === lead))});

  function submit() {
    if (error) return;
    onSave(draft);
    onClose();
  }

  return (
    <Sheet title={title} changed={changed} onSubmit={submit} onClose={onClose}>
      <SwitchRow label={t("rule.enabled")} value={enabled} onChange={(on) => edit({enabled: on})} />
      {enabled && (
        <>
          <TimeField
            label={t("rule.time")}
            value={timeOfDay}
            onChange={(time) => edit({timeOfDay: time})}
          />
          <Field label={t("rule.leads")} error={error} hint={rulePhrase(draft)}>
            <View className="flex-row flex-wrap justify-between">
              {LEAD_DAYS.map((lead) => (
                <RoundToggle
                  key={lead}
                  lead={lead}
                  checked={leadDays.includes(lead)}
                  onPress={() => toggle(lead)}
                />
              ))}
            </View>
          </Field>
          {!error && renderPreview?.(draft)}
        </>
      )}
    </Sheet>
  );
}
