import Bell from "@lucide/icons/icons/bell";
import BellOff from "@lucide/icons/icons/bell-off";
import {useState} from "react";
import {useFeature} from "../hooks/useFeature";
import {useReminderOutlook} from "../hooks/useReminderOutlook";
import {rulePhrase, ruleSourcePhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import EventRuleSheet from "./EventRuleSheet";
import Row from "./Row";

/**
 * An event's next reminder and the rule that gives it, or why there is none. A tap edits its own
 * rule, and `onChangeRule` gets that rule or null. The event can be a draft, even without a date.
 */
export default function NextReminderRow({event, onChangeRule}) {
  const {t} = useTranslation();
  const {openPaywall} = useFeature("allTypes");
  const [editing, setEditing] = useState(false);
  const outlook = useReminderOutlook(event);
  const {rule, reason, time, why} = outlook;
  if (reason === "ended") return <Row icon={BellOff} label={why} />;
  if (reason === "paused") return <Row locked icon={BellOff} label={why} onPress={openPaywall} />;

  const label = time ?? why ?? rulePhrase(rule, event.type);
  const detail = [time && why, ruleSourcePhrase(outlook, event.type)].filter(Boolean).join("\n");
  return (
    <>
      <Row
        icon={why && !time ? BellOff : Bell}
        label={label}
        detail={detail}
        aria-label={`${t("rule.next")}: ${label}. ${detail}`}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EventRuleSheet event={event} onSave={onChangeRule} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
