import {TRAITS} from "../domain/eventTypes";
import {isRuleOn} from "../domain/reminderRules";
import {ruleErrorsOf} from "../domain/ruleErrors";
import {useDraft} from "../hooks/useDraft";
import {useSubmit} from "../hooks/useSubmit";
import {useTranslation} from "../i18n/useTranslation";
import RuleFields from "./RuleFields";
import Sheet from "./Sheet";
import SwitchRow from "./SwitchRow";
import Typography from "./Typography";

// An event keeps its own rule when its type changes to one that has no follow-up.
const draftOf = (rule) =>
  TRAITS[rule.eventType].celebration ? rule : {...rule, followUpTime: undefined};

/**
 * Edits a type's rule or an event's own. `onSave` is called only for a rule that changed, and
 * `renderPreview(rule)` shows what it would send.
 */
export default function RuleSheet({
  title,
  note,
  rule,
  offersAdvanceTime,
  onSave,
  onClose,
  renderPreview,
  children,
}) {
  const {t} = useTranslation();
  const {draft, edit, changed} = useDraft(() => draftOf(rule));
  const {submit} = useSubmit({
    errors: ruleErrorsOf(draft),
    toastErrors: true,
    save() {
      if (changed) onSave(draft);
      onClose();
    },
  });

  return (
    <Sheet title={title} changed={changed} onSubmit={submit} onClose={onClose}>
      {note && (
        <Typography variant="detail" tone="secondary">
          {note}
        </Typography>
      )}
      <SwitchRow
        label={t("rule.enabled")}
        value={draft.enabled}
        onChange={(enabled) => edit({enabled})}
      />
      {draft.enabled && (
        <RuleFields rule={draft} offersAdvanceTime={offersAdvanceTime} onChange={edit} />
      )}
      {isRuleOn(draft) && renderPreview(draft)}
      {children}
    </Sheet>
  );
}
