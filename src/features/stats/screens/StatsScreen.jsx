import {useMemo, useState} from "react";
import {useTranslation} from "react-i18next";
import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";
import GroupChips from "../../../shared/components/GroupChips";
import ScrollArea from "../../../shared/components/ScrollArea";
import TabPage from "../../../shared/components/TabPage";
import {byId} from "../../../shared/domain/lookups";
import {allows} from "../../../shared/domain/tiers";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import AgeCard from "../components/AgeCard";
import CountStrip from "../components/CountStrip";
import DayStrip from "../components/DayStrip";
import Following from "../components/Following";
import Headline from "../components/Headline";
import LockedFigures from "../components/LockedFigures";
import MonthCard from "../components/MonthCard";
import RoundOnes from "../components/RoundOnes";
import StreakCard from "../components/StreakCard";
import TypeSplit from "../components/TypeSplit";
import {figuresOf} from "../lib/figures";

export default function StatsScreen({navigation}) {
  const {t} = useTranslation();
  const {records, today, tier} = useVisibleRecords();
  const {openPaywall} = useFeature("fullStats");
  const addPerson = useAddPerson();
  const [chosenGroup, setChosenGroup] = useState(null);
  const full = allows(tier, "fullStats");
  const hasGroups = allows(tier, "groups") && records.groups.length > 0;
  const groupId = hasGroups && byId(records.groups).has(chosenGroup) ? chosenGroup : null;
  const {nearest, streak, byType, byMonth, ages} = useMemo(
    () => figuresOf(records, {today, tier, groupId, full}),
    [records, today, tier, groupId, full],
  );
  const openList = (kind, value) => navigation.navigate("FigureList", {kind, value, groupId});
  const shared = {people: records.people, today, openList};

  return (
    <TabPage caption={t("stats.caption")} title={t("tabs.Stats")}>
      <ScrollArea>
        {hasGroups && <GroupChips value={groupId} onChange={setChosenGroup} />}
        {nearest.next ? (
          <>
            <Headline occurrence={nearest.next} {...shared} />
            <CountStrip counts={nearest.counts} {...shared} />
            <DayStrip strip={nearest.strip} {...shared} />
            {nearest.following.length > 0 && (
              <Following occurrences={nearest.following} {...shared} />
            )}
            <StreakCard streak={streak} {...shared} />
          </>
        ) : (
          <BlankSlate title={t("stats.empty")} message={t("stats.emptyHelp")}>
            <Button label={t("upcoming.addFirst")} onPress={() => addPerson()} />
          </BlankSlate>
        )}
        {!full && <LockedFigures onUnlock={openPaywall} />}
        {byType?.length > 0 && (
          <>
            <TypeSplit byType={byType} {...shared} />
            <AgeCard ages={ages} {...shared} />
            <RoundOnes occurrences={ages.round} {...shared} />
            <MonthCard byMonth={byMonth} commonest={ages.commonest} {...shared} />
          </>
        )}
      </ScrollArea>
    </TabPage>
  );
}
