import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import LeadDaysField from "../../../shared/components/LeadDaysField";
import Notice from "../../../shared/components/Notice";
import Sheet from "../../../shared/components/Sheet";
import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {groupBy} from "../../../shared/domain/lookups";
import {isRuleOn, rulesByType} from "../../../shared/domain/reminderRules";
import {ruleErrorsOf} from "../../../shared/domain/ruleErrors";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {setGroupRule} from "../stores/groupActions";

const MODES = ["usual", "own", "off"];

function modeOf(reminder) {
  if (!reminder) return "usual";
  return isRuleOn(reminder) ? "own" : "off";
}

/** What the group's rule comes to for each celebration, with those that agree in one notice. */
function Outcome({rules, reminder}) {
  const {t} = useTranslation();
  const phraseOf = (type) =>
    rulePhrase(isRuleOn(rules[type]) ? {...rules[type], ...reminder} : rules[type]);
  return [...groupBy(CELEBRATION_TYPES, phraseOf)].map(([phrase, types]) => (
    <Notice
      quiet
      key={phrase}
      title={
        types.length === CELEBRATION_TYPES.size
          ? t("reminders.celebrations")
          : types.map((type) => t(`types.${type}`)).join(", ")
      }
      message={phrase}
    />
  ));
}

export default function GroupRuleSheet({group, onClose}) {
  const {t} = useTranslation();
  const rules = useRecords(({reminderRules}) => rulesByType(reminderRules));
  const {draft, edit, changed} = useDraft({
    mode: modeOf(group.reminder),
    leadDays: (group.reminder ?? rules.birthday).leadDays,
  });
  const {mode, leadDays} = draft;
  const reminder = mode === "usual" ? undefined : {enabled: mode === "own", leadDays};
  const errors = reminder && ruleErrorsOf(reminder);
  const {submit} = useSubmit({
    errors,
    save() {
      if (changed) setGroupRule(group, reminder);
      onClose();
    },
  });

  return (
    <Sheet title={group.name} changed={changed} onSubmit={submit} onClose={onClose}>
      <Field label={t("groups.rule")} hint={t(`groups.modes.${mode}.help`)}>
        <ChipGroup
          label={t("groups.rule")}
          options={MODES.map((value) => ({value, label: t(`groups.modes.${value}.label`)}))}
          value={mode}
          onChange={(chosen) => edit({mode: chosen})}
        />
      </Field>
      {mode === "own" && (
        <LeadDaysField
          value={leadDays}
          error={errors && t(errors.leadDays)}
          onChange={(chosen) => edit({leadDays: chosen})}
        />
      )}
      {mode !== "off" && !errors && <Outcome rules={rules} reminder={reminder} />}
    </Sheet>
  );
}
