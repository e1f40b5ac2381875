import Plus from "lucide-react-native/icons/plus";
import {useDeferredValue, useMemo, useState} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import BlankSlate from "../../../shared/components/BlankSlate";
import IconButton from "../../../shared/components/IconButton";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import PersonRow from "../../../shared/components/PersonRow";
import SearchField from "../../../shared/components/SearchField";
import SelectionBar from "../../../shared/components/SelectionBar";
import {search} from "../../../shared/domain/search";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useSelection} from "../../../shared/hooks/useSelection";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {confirmRemoval} from "../../../shared/stores/removalActions";

/** Everyone, including those who have no date to come and so no row in Upcoming. */
export default function PeopleScreen() {
  const {t} = useTranslation();
  const {people} = useVisibleRecords().records;
  const addPerson = useAddPerson();
  const selection = useSelection();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const sorted = useMemo(() => sortByName(people), [people]);
  const shown = useMemo(() => (query ? search(sorted, query) : sorted), [sorted, query]);

  return (
    <Page
      title={t("person.everyone")}
      ground="bg-page"
      scroll={false}
      actions={
        <IconButton filled icon={Plus} label={t("person.add")} onPress={() => addPerson()} />
      }
    >
      <View className="px-5 pb-2">
        <SearchField value={typed} onChangeText={setTyped} />
      </View>
      <List
        data={shown}
        extraData={selection.chosen}
        keyExtractor={({id}) => id}
        ListEmptyComponent={
          <BlankSlate title={t(people.length > 0 ? "search.nothing" : "upcoming.empty")} />
        }
        renderItem={({item}) => (
          <PersonRow
            person={item}
            detail={
              item.deceased
                ? t("person.inMemory")
                : [item.nickname, ...item.labels].filter(Boolean).join(" · ")
            }
            selected={selection.chosen?.has(item.id)}
            onPress={selection.active ? selection.toggle : undefined}
            onLongPress={selection.toggle}
          />
        )}
      />
      {selection.active && (
        <SelectionBar
          selection={selection}
          allIds={shown.map(({id}) => id)}
          onDelete={(personIds) => confirmRemoval({personIds})}
        />
      )}
    </Page>
  );
}
