import {useCallback, useMemo, useState} from "react";
import {View} from "react-native";
import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import PersonRow from "../../../shared/components/PersonRow";
import SearchField from "../../../shared/components/SearchField";
import {byId} from "../../../shared/domain/lookups";
import {search} from "../../../shared/domain/search";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {sortByName} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {changeMembers} from "../stores/groupActions";

/** Everyone, with the group's people ticked. Those in another group show it, as they would leave it. */
export default function GroupMembersScreen({navigation, route}) {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const people = useRecords((records) => records.people);
  const groups = useRecords((records) => records.groups);
  const groupsById = byId(groups);
  const [changes, setChanges] = useState(() => new Map());
  const [query, setQuery] = useState("");
  const sorted = useMemo(() => sortByName(people), [people]);
  const shown = useMemo(
    () => (query ? search(sorted, query, groups) : sorted),
    [sorted, query, groups],
  );
  const release = useDiscardGuard(changes.size > 0);

  const toggle = useCallback(
    (person) =>
      setChanges((old) => {
        const next = new Map(old);
        if (!next.delete(person.id)) next.set(person.id, person.groupId !== groupId);
        return next;
      }),
    [groupId],
  );
  const {submit} = useSubmit({
    save() {
      if (groupsById.has(groupId)) changeMembers(groupId, changes);
      release();
      navigation.goBack();
    },
  });

  return (
    <Page
      title={groupsById.get(groupId)?.name}
      ground="bg-page"
      scroll={false}
      footer={<Button label={t("common.save")} onPress={submit} />}
    >
      <View className="px-5 pb-2">
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <List
        data={shown}
        extraData={changes}
        keyExtractor={({id}) => id}
        ListEmptyComponent={
          <BlankSlate title={t(people.length > 0 ? "search.nothing" : "upcoming.empty")} />
        }
        renderItem={({item}) => (
          <PersonRow
            person={item}
            detail={item.groupId !== groupId && groupsById.get(item.groupId)?.name}
            selected={changes.get(item.id) ?? item.groupId === groupId}
            onPress={toggle}
          />
        )}
      />
    </Page>
  );
}
