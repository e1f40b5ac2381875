import Pencil from "@lucide/icons/icons/pencil";
import UserPlus from "@lucide/icons/icons/user-plus";
import {useEffect, useMemo, useState} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Field from "../../../shared/components/Field";
import IconButton from "../../../shared/components/IconButton";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import PersonRow from "../../../shared/components/PersonRow";
import {byId} from "../../../shared/domain/lookups";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import GroupRuleRow from "../components/GroupRuleRow";
import GroupSheet from "../components/GroupSheet";
import {confirmGroupRemoval} from "../stores/groupActions";

/** A group's rule and its people. */
export default function GroupScreen({navigation, route}) {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const {guard} = useFeature("groups");
  const {groups, people} = useVisibleRecords().records;
  const [editing, setEditing] = useState(false);
  const group = byId(groups).get(groupId);
  const members = useMemo(
    () => sortByName(people.filter((person) => person.groupId === groupId)),
    [people, groupId],
  );
  useEffect(() => {
    if (!group) navigation.goBack();
  }, [group, navigation]);
  if (!group) return null;

  return (
    <Page
      title={group.name}
      scroll={false}
      actions={
        <IconButton
          icon={Pencil}
          label={t("groups.edit")}
          onPress={guard(() => setEditing(true))}
        />
      }
      footer={
        <Button
          icon={UserPlus}
          label={t("groups.choosePeople")}
          onPress={guard(() => navigation.navigate("GroupMembers", {groupId}))}
        />
      }
    >
      <List
        data={members}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <PersonRow person={item} detail={item.nickname} />}
        ListHeaderComponent={
          <View className="gap-5 pb-1 pt-1">
            <GroupRuleRow group={group} />
            <Field
              label={t("groups.members", {count: members.length})}
              hint={members.length === 0 && t("groups.noMembers")}
            />
          </View>
        }
        ListFooterComponent={
          <Button
            kind="quiet"
            className="mt-4"
            label={t("groups.delete")}
            onPress={() => confirmGroupRemoval([groupId])}
          />
        }
      />
      {editing && <GroupSheet item={group} onClose={() => setEditing(false)} />}
    </Page>
  );
}
