import {useMemo} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import EditableListPage from "../../../shared/components/EditableListPage";
import RowText from "../../../shared/components/RowText";
import {groupBy} from "../../../shared/domain/lookups";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {useTheme} from "../../../shared/styles/theme";
import GroupSheet from "../components/GroupSheet";
import {confirmGroupRemoval} from "../stores/groupActions";

export default function GroupsScreen() {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const {groups, people} = useVisibleRecords().records;
  const members = useMemo(() => groupBy(people, (person) => person.groupId), [people]);
  const renderRow = ({id, name, color}) => (
    <>
      <View className="h-4 w-4 rounded-full" style={{backgroundColor: hues[color] ?? hues.blue}} />
      <RowText label={name} detail={t("groups.members", {count: members.get(id)?.length ?? 0})} />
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
      onDelete={confirmGroupRemoval}
    />
  );
}
