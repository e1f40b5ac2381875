import Plus from "@lucide/icons/icons/plus";
import TreePine from "@lucide/icons/icons/tree-pine";
import {useMemo, useState} from "react";
import {View} from "react-native";
import ChipGroup from "../../../shared/components/ChipGroup";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import SwitchRow from "../../../shared/components/SwitchRow";
import {yearOf} from "../../../shared/domain/days";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {sortByName} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import BudgetCard from "../components/BudgetCard";
import GiftList from "../components/GiftList";
import NoGifts from "../components/NoGifts";
import RecipientRow from "../components/RecipientRow";
import {useGiftSheet} from "../hooks/useGiftSheet";
import {giftsOfList, itemsByPerson, LISTS} from "../lib/giftLists";

export default function GiftsScreen() {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  const sheet = useGiftSheet("gifts");
  const [tab, setTab] = useState("ideas");
  const [christmasView, setChristmasView] = useState(false);
  const [year, setYear] = useState(yearOf(today));
  const list = tab === "shopping" && christmasView ? "christmas" : tab;
  const people = useMemo(() => sortByName(records.people), [records.people]);
  const items = useMemo(
    () => itemsByPerson(people, giftsOfList(records.gifts, list, year)),
    [people, records.gifts, list, year],
  );
  const startingValues = {
    ideas: {status: "idea"},
    shopping: {status: "toBuy"},
    history: {status: "given"},
    christmas: {status: "toBuy", occasion: "christmas"},
  }[list];
  const add = (personId) => sheet.add({...startingValues, year, personId});

  const header = (
    <View className="gap-2 pb-2">
      <BudgetCard
        records={records}
        kind={list === "christmas" ? "christmas" : "general"}
        year={year}
        onYear={setYear}
      />
      <ChipGroup
        label={t("settings.rows.Gifts")}
        options={LISTS.map((value) => ({value, label: t(`gifts.lists.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      {tab === "shopping" && (
        <SwitchRow
          icon={TreePine}
          label={t("gifts.christmasView")}
          value={christmasView}
          onChange={setChristmasView}
        />
      )}
    </View>
  );
  return (
    <Page
      title={t("settings.rows.Gifts")}
      ground="bg-page"
      scroll={false}
      actions={<IconButton filled icon={Plus} label={t("gifts.add")} onPress={() => add()} />}
    >
      <GiftList
        items={items}
        view={`${list} ${year}`}
        sheet={sheet}
        header={header}
        empty={<NoGifts title={t(`gifts.empty.${list}`, {year})} onAdd={() => add()} />}
        renderHeading={({person}) => <RecipientRow person={person} onAdd={add} />}
      />
    </Page>
  );
}
