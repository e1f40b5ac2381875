import {useMemo, useState} from "react";
import {View} from "react-native";
import BlankSlate from "../../../shared/components/BlankSlate";
import Page from "../../../shared/components/Page";
import SearchField from "../../../shared/components/SearchField";
import Typography from "../../../shared/components/Typography";
import {yearOf} from "../../../shared/domain/days";
import {searchOrGuess} from "../../../shared/domain/search";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import BudgetCard from "../components/BudgetCard";
import ChristmasReminderRow from "../components/ChristmasReminderRow";
import GiftList from "../components/GiftList";
import RecipientRow from "../components/RecipientRow";
import {useGiftSheet} from "../hooks/useGiftSheet";
import {giftsOfList, itemsByPerson} from "../lib/giftLists";
import {formatTotals, totalsOf} from "../lib/money";

export default function ChristmasScreen({route, navigation}) {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  // Kept in the route, so that a tapped reminder brings an open screen to its own year.
  const year = route.params?.year ?? yearOf(today);
  const sheet = useGiftSheet("christmas");
  const [query, setQuery] = useState("");
  const people = useMemo(() => sortByName(records.people), [records.people]);
  const gifts = useMemo(() => giftsOfList(records.gifts, "christmas", year), [records.gifts, year]);
  const {matches, guessed} = useMemo(
    () => (query ? searchOrGuess(people, query) : {matches: people}),
    [people, query],
  );
  const items = useMemo(() => itemsByPerson(matches, gifts, true), [matches, gifts]);
  const amounts = formatTotals(totalsOf(gifts));

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <BudgetCard
        records={records}
        kind="christmas"
        year={year}
        onYear={(chosen) => navigation.setParams({year: chosen})}
        note={amounts && t("christmas.total", {amounts})}
      />
      <ChristmasReminderRow records={records} year={year} />
    </View>
  );
  return (
    <Page title={t("settings.rows.Christmas")} ground="bg-page" scroll={false}>
      <View className="gap-2 px-5 pb-2">
        <SearchField value={query} onChangeText={setQuery} />
        {guessed && (
          <Typography variant="detail" tone="caption">
            {t("search.guesses")}
          </Typography>
        )}
      </View>
      <GiftList
        items={items}
        view={year}
        sheet={sheet}
        header={query ? null : header}
        empty={<BlankSlate title={t(query ? "search.nothing" : "upcoming.empty")} />}
        renderHeading={({person, hasGifts}) => (
          <RecipientRow
            person={person}
            detail={hasGifts ? null : t("christmas.noIdea")}
            onAdd={(personId) => sheet.add({personId, occasion: "christmas", year})}
          />
        )}
      />
    </Page>
  );
}
