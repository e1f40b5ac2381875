import {useMemo, useState} from "react";
import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";
import TabPage from "../../../shared/components/TabPage";
import {byId} from "../../../shared/domain/lookups";
import {allows} from "../../../shared/domain/tiers";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import AgeCard from "../components/AgeCard";
import CountStrip from "../components/CountStrip";
import DayStrip from "../components/DayStrip";
import Following from "../components/Following";
import GroupFilter from "../components/GroupFilter";
import Headline from "../components/Headline";
import LockedFigures from "../components/LockedFigures";
import MonthCard from "../components/MonthCard";
import RecentMarks from "../components/RecentMarks";
import RoundOnes from "../components/RoundOnes";
import Section from "../components/Section";
import SectionScroll from "../components/SectionScroll";
import StreakCard from "../components/StreakCard";
import TypeCard from "../components/TypeCard";
import {figuresOf} from "../lib/figures";

// Pro: the three core figures and the streak. Free: nearest events, the streak and the offer.
const FIRST_SECTIONS = {full: 4, basic: 3};

export default function StatsScreen({navigation}) {
  const {t} = useTranslation();
  const {records, today, tier} = useVisibleRecords();
  const {openPaywall} = useFeature("fullStats");
  const addPerson = useAddPerson();
  const [chosenGroup, setChosenGroup] = useState(null);
  const full = allows(tier, "fullStats");
  const hasGroups = allows(tier, "groups") && records.groups.length > 0;
  const groupId = hasGroups && byId(records.groups).has(chosenGroup) ? chosenGroup : null;
  const {nearest, streak, byType, byMonth, ages, occurrences} = useMemo(
    () => figuresOf(records, {today, tier, groupId, full}),
    [records, today, tier, groupId, full],
  );
  const openList = (kind, value) => navigation.navigate("FigureList", {kind, value, groupId});
  const openToday = () => navigation.navigate("FigureList", {kind: "within", value: 0});
  const shared = {people: records.people, today, openList};
  const hasEvents = nearest.first.length > 0;
  const hasOwnEvents = byType?.length > 0;

  return (
    <TabPage
      caption={t("stats.caption")}
      title={t("tabs.Stats")}
      actions={
        hasGroups && (
          <GroupFilter groups={records.groups} value={groupId} onChange={setChosenGroup} />
        )
      }
    >
      <SectionScroll key={tier} first={FIRST_SECTIONS[full ? "full" : "basic"]}>
        {hasEvents ? (
          <Section bare title={t("stats.nearest")}>
            <Headline occurrences={nearest.first} {...shared} />
            <CountStrip counts={nearest.counts} {...shared} />
          </Section>
        ) : (
          <BlankSlate title={t("stats.empty")} message={t("stats.emptyHelp")}>
            <Button label={t("upcoming.addFirst")} onPress={() => addPerson()} />
          </BlankSlate>
        )}
        {hasOwnEvents && <TypeCard byType={byType} {...shared} />}
        {hasOwnEvents && <AgeCard ages={ages} {...shared} />}
        {(hasEvents || streak.best > 0) && (
          <StreakCard
            streak={streak}
            people={records.people}
            inGroup={Boolean(groupId)}
            onOpenToday={openToday}
          />
        )}
        {!full && <LockedFigures onUnlock={openPaywall} />}
        {streak.recent.length > 0 && <RecentMarks marks={streak.recent} records={records} />}
        {hasOwnEvents && <MonthCard byMonth={byMonth} upcoming={occurrences} {...shared} />}
        {nearest.counts.month > 0 && <DayStrip strip={nearest.strip} {...shared} />}
        {nearest.following.length > 0 && <Following occurrences={nearest.following} {...shared} />}
        {hasOwnEvents && <RoundOnes upcoming={occurrences} {...shared} />}
      </SectionScroll>
    </TabPage>
  );
}
