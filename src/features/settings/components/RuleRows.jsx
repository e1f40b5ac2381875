import {useState} from "react";
import {useTranslation} from "react-i18next";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import RuleSheet from "../../../shared/components/RuleSheet";
import TypeBadge from "../../../shared/components/TypeBadge";
import {RULE_TYPES} from "../../../shared/domain/eventTypes";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {allowsType} from "../../../shared/domain/tiers";
import {useFeature} from "../../../shared/hooks/useFeature";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useToday} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {putRecord, useRecords} from "../../../shared/stores/recordStore";
import {previewOf} from "../lib/previewOf";
import NotificationCard from "./NotificationCard";

/** Each type's rule in words. A tap edits it, with a preview of its notification. */
export default function RuleRows() {
  const {t} = useTranslation();
  const tier = useTier();
  const today = useToday();
  const {openPaywall} = useFeature("allTypes");
  const rules = useRecords(({reminderRules}) => rulesByType(reminderRules));
  const [editing, setEditing] = useState(null);

  return (
    <RowGroup title={t("reminders.rules")} note={t("reminders.rulesNote")}>
      {RULE_TYPES.map((type) => {
        const locked = !allowsType(tier, type);
        return (
          <Row
            key={type}
            leading={<TypeBadge type={type} size={36} />}
            label={t(`types.${type}`)}
            detail={locked ? t("common.paused") : rulePhrase(rules[type])}
            locked={locked}
            onPress={locked ? openPaywall : () => setEditing(type)}
          />
        );
      })}
      {editing && (
        <RuleSheet
          title={t(`types.${editing}`)}
          rule={rules[editing]}
          onSave={(rule) => putRecord("reminderRules", rule)}
          onClose={() => setEditing(null)}
          renderPreview={(rule) => (
            <NotificationCard
              caption={t("reminders.preview")}
              content={previewOf(rule, useRecords.getState(), today)}
            />
          )}
        />
      )}
    </RowGroup>
  );
}
