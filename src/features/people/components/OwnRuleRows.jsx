import {useState} from "react";
import {useTranslation} from "react-i18next";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import RuleSheet from "../../../shared/components/RuleSheet";
import SwitchRow from "../../../shared/components/SwitchRow";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useRecords} from "../../../shared/stores/recordStore";

/** Lets one event override the rule of its type. */
export default function OwnRuleRows({type, value, onChange}) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const typeRule = useRecords(({reminderRules}) => rulesByType(reminderRules)[type]);
  return (
    <RowGroup title={t("event.reminder")}>
      <SwitchRow
        label={t("event.ownRule")}
        detail={value ? null : rulePhrase(typeRule)}
        value={Boolean(value)}
        onChange={(own) => (own ? setEditing(true) : onChange(null))}
      />
      {value && <Row label={rulePhrase(value)} onPress={() => setEditing(true)} />}
      {editing && (
        <RuleSheet
          title={t("event.ownRule")}
          rule={value ?? typeRule}
          onSave={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </RowGroup>
  );
}
