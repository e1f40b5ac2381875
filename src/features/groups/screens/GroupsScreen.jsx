import {useMemo} from "react";
import EditableListPage from "../../../shared/components/EditableListPage";
import GroupDot from "../../../shared/components/GroupDot";
import RowText from "../../../shared/components/RowText";
import {groupBy} from "../../../shared/domain/lookups";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {leadsPhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import GroupSheet from "../components/GroupSheet";
import {confirmGroupRemoval} from "../stores/groupActions";

export default function GroupsScreen({navigation}) {
  const {t} = useTranslation();
  const {groups, people} = useVisibleRecords().records;
  const members = useMemo(() => groupBy(people, (person) => person.groupId), [people]);
  const detailOf = ({id, reminder}) =>
    [
      t("groups.members", {count: members.get(id)?.length ?? 0}),
      reminder && t("groups.ruleSummary", {leads: leadsPhrase(reminder)}),
    ]
      .filter(Boolean)
      .join("\n");
  const renderRow = (group) => (
    <>
      <GroupDot color={group.color} />
      <RowText label={group.name} detail={detailOf(group)} />
    </>
  );
  return (
    <EditableListPage
      title={t("settings.rows.Groups")}
      feature="groups"
      addLabel={t("groups.add")}
      blank={{title: t("groups.empty"), message: t("groups.help")}}
      items={sortByName(groups)}
      renderRow={renderRow}
      editor={GroupSheet}
      onOpen={({id}) => navigation.navigate("Group", {groupId: id})}
      onDelete={confirmGroupRemoval}
    />
  );
}
