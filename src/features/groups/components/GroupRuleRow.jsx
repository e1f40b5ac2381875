import Bell from "@lucide/icons/icons/bell";
import BellOff from "@lucide/icons/icons/bell-off";
import {useState} from "react";
import Notice from "../../../shared/components/Notice";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {isRuleOn} from "../../../shared/domain/reminderRules";
import {useFeature} from "../../../shared/hooks/useFeature";
import {leadsPhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {confirm} from "../../../shared/stores/dialogStore";
import {setGroupRule} from "../stores/groupActions";
import GroupRuleSheet from "./GroupRuleSheet";

/** Without Pro the rule goes on. It can still be removed, so that nobody stays muted for good. */
export default function GroupRuleRow({group}) {
  const {t} = useTranslation();
  const {locked, guard} = useFeature("groups");
  const [editing, setEditing] = useState(false);
  const {reminder} = group;

  async function removeRule() {
    const agreed = await confirm({
      title: t("groups.removeRule"),
      message: t("groups.modes.usual.help"),
      confirmLabel: t("common.delete"),
    });
    if (agreed) setGroupRule(group, undefined);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={reminder && !isRuleOn(reminder) ? BellOff : Bell}
          label={t("groups.rule")}
          detail={reminder ? leadsPhrase(reminder) : t("groups.modes.usual.label")}
          locked={locked}
          onPress={guard(() => setEditing(true))}
        />
      </RowGroup>
      {locked && reminder && (
        <Notice
          quiet
          message={t("groups.ruleGoesOn")}
          actionLabel={t("groups.removeRule")}
          onAction={removeRule}
        />
      )}
      {editing && <GroupRuleSheet group={group} onClose={() => setEditing(false)} />}
    </>
  );
}
