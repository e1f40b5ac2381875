import Plus from "@lucide/icons/icons/plus";
import {useMemo, useState} from "react";
import {View} from "react-native";
import BlankSlate from "../../../shared/components/BlankSlate";
import IconButton from "../../../shared/components/IconButton";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import PersonRow from "../../../shared/components/PersonRow";
import SearchField from "../../../shared/components/SearchField";
import SelectionBar from "../../../shared/components/SelectionBar";
import Typography from "../../../shared/components/Typography";
import {searchOrGuess} from "../../../shared/domain/search";
import {peopleLimit} from "../../../shared/domain/tiers";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useSelection} from "../../../shared/hooks/useSelection";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {confirmRemoval} from "../../../shared/stores/removalActions";
import {personCaption} from "../lib/personCaption";

/** Everyone, including those who have no date to come and so no row in Upcoming. */
export default function PeopleScreen() {
  const {t} = useTranslation();
  const {records, today, tier} = useVisibleRecords();
  const {people, groups} = records;
  const limit = peopleLimit(tier);
  const addPerson = useAddPerson();
  const selection = useSelection();
  const [query, setQuery] = useState("");
  const sorted = useMemo(() => sortByName(people), [people]);
  const {matches: shown, guessed} = useMemo(
    () => (query ? searchOrGuess(sorted, query, groups) : {matches: sorted}),
    [sorted, query, groups],
  );
  const count = t(limit === Infinity ? "person.count" : "person.countOfLimit", {
    number: people.length,
    limit,
  });

  return (
    <Page
      title={t("person.everyone")}
      ground="bg-page"
      scroll={false}
      actions={
        <IconButton filled icon={Plus} label={t("person.add")} onPress={() => addPerson()} />
      }
    >
      <View className="gap-2 px-5 pb-2">
        <SearchField value={query} onChangeText={setQuery} />
        <Typography variant="detail" tone="caption">
          {guessed ? t("search.guesses") : count}
        </Typography>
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
            detail={personCaption(item, records.events, today)}
            selected={selection.chosen?.has(item.id)}
            onPress={selection.active ? selection.toggle : undefined}
            onLongPress={selection.toggle}
          />
        )}
      />
      {selection.active && (
        <SelectionBar
          selection={selection}
          personIds={[...selection.chosen]}
          allIds={shown.map(({id}) => id)}
          onDelete={(personIds) => confirmRemoval({personIds})}
        />
      )}
    </Page>
  );
}
