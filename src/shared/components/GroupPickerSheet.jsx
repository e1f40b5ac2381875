import {useState} from "react";
import {MAX_LENGTH} from "../domain/constants";
import {sortByName} from "../i18n/format";
import {leadsPhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import {groupNamed, moveToGroup, newGroup} from "../stores/groupActions";
import {useRecords} from "../stores/recordStore";
import {showToast} from "../stores/toastStore";
import GroupDot from "./GroupDot";
import Row from "./Row";
import RowGroup from "./RowGroup";
import Sheet from "./Sheet";
import TextField from "./TextField";

/** Puts people in a group, a new one or none. After the change come `onClose`, then `onDone`. */
export default function GroupPickerSheet({personIds, onClose, onDone}) {
  const {t} = useTranslation();
  const groups = useRecords((records) => records.groups);
  const [typed, setTyped] = useState("");
  const name = typed.trim();

  function choose(group) {
    moveToGroup(personIds, group);
    const people = t("groups.members", {count: personIds.length});
    showToast(`${people} → ${group?.name ?? t("groups.none")}`);
    onClose();
    onDone?.();
  }

  const create = name
    ? () => choose(groupNamed(groups, name) ?? newGroup(groups, name))
    : undefined;
  return (
    <Sheet title={t("groups.pick")} changed={Boolean(name)} onSubmit={create} onClose={onClose}>
      {groups.length > 0 && (
        <RowGroup>
          {sortByName(groups).map((group) => (
            <Row
              key={group.id}
              leading={<GroupDot color={group.color} />}
              label={group.name}
              detail={
                group.reminder && t("groups.ruleSummary", {leads: leadsPhrase(group.reminder)})
              }
              onPress={() => choose(group)}
            />
          ))}
          <Row label={t("groups.none")} onPress={() => choose(null)} />
        </RowGroup>
      )}
      <TextField
        label={t("groups.new")}
        value={typed}
        maxLength={MAX_LENGTH.name}
        onChangeText={setTyped}
        onSubmitEditing={create}
      />
    </Sheet>
  );
}
