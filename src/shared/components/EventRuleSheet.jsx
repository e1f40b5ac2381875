import {ruleOf} from "../domain/reminderRules";
import {useReminderOutlook} from "../hooks/useReminderOutlook";
import {rulePhrase, ruleSourcePhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import {useRecords} from "../stores/recordStore";
import Notice from "./Notice";
import RuleSheet from "./RuleSheet";

function NextReminderNotice({event}) {
  const {t} = useTranslation();
  const {time, why} = useReminderOutlook(event);
  if (!time && !why) return null;
  return <Notice quiet title={time && `${t("rule.next")}: ${time}`} message={why} />;
}

/** Edits an event's own rule, starting from the one in force. `onSave(null)` takes it away. */
export default function EventRuleSheet({event, title, onSave, onClose}) {
  const {t} = useTranslation();
  const {type, reminderOverride} = event;
  const usual = ruleOf({...event, reminderOverride: null}, useRecords());
  const source = ruleSourcePhrase(usual, type);
  const usualPhrase = rulePhrase(usual.rule, type);

  function reset() {
    onSave(null);
    onClose();
  }

  return (
    <RuleSheet
      title={title ?? t("rule.eventTitle")}
      note={reminderOverride ? t("rule.ownNote") : t("rule.usualNote", {source})}
      rule={{...(reminderOverride ?? usual.rule), eventType: type}}
      onSave={onSave}
      onClose={onClose}
      renderPreview={(rule) => <NextReminderNotice event={{...event, reminderOverride: rule}} />}
    >
      {reminderOverride && (
        <Notice
          quiet
          title={source}
          message={usualPhrase}
          actionLabel={t("rule.useUsual")}
          onAction={reset}
        />
      )}
    </RuleSheet>
  );
}
