import History from "lucide-react-native/icons/history";
import {useMemo, useState} from "react";
import {useTranslation} from "react-i18next";
import IconButton from "../../../shared/components/IconButton";
import List from "../../../shared/components/List";
import TabPage from "../../../shared/components/TabPage";
import {partsOf} from "../../../shared/domain/days";
import {namesOn} from "../../../shared/domain/nameDayCalendars";
import {activeEvents} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {formatDay} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import EventsSheet from "../components/EventsSheet";
import MonthCard from "../components/MonthCard";
import YearStepper from "../components/YearStepper";
import {pastOneOffs, yearOfEvents} from "../lib/yearGrid";

const MONTHS = Array.from({length: 12}, (_, at) => at + 1);

export default function YearScreen() {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  // Without a `year` the calendar follows today. Each `jump` starts the list afresh.
  const [place, setPlace] = useState({year: null, jump: 0});
  const [openDay, setOpenDay] = useState(null);
  const [pastOpen, setPastOpen] = useState(false);
  const now = partsOf(today);
  const year = place.year ?? now.year;
  const events = activeEvents(records);
  const {byDay, count} = useMemo(() => yearOfEvents(events, year), [events, year]);
  const past = useMemo(() => pastOneOffs(events, today), [events, today]);
  const names = openDay !== null && namesPhrase(namesOn(records.settings.country, openDay));
  const goTo = (chosen) => setPlace({year: chosen, jump: place.jump + 1});

  return (
    <TabPage
      caption={t("calendar.events", {count})}
      title={t("tabs.Calendar")}
      actions={
        past.length > 0 && (
          <IconButton icon={History} label={t("calendar.past")} onPress={() => setPastOpen(true)} />
        )
      }
    >
      <YearStepper year={year} onChange={goTo} onToday={() => goTo(null)} />
      <List
        key={`${year} ${place.jump}`}
        data={MONTHS}
        keyExtractor={String}
        initialScrollIndex={year === now.year ? now.month - 1 : 0}
        renderItem={({item: month}) => (
          <MonthCard
            year={year}
            month={month}
            byDay={byDay}
            today={today}
            openDay={openDay !== null && partsOf(openDay).month === month ? openDay : null}
            onOpen={setOpenDay}
          />
        )}
      />
      {openDay !== null && (
        <EventsSheet
          title={formatDay(openDay, "full")}
          note={names && t("nameDays.onThisDay", {names})}
          occurrences={byDay.get(openDay)}
          onClose={() => setOpenDay(null)}
        />
      )}
      {pastOpen && (
        <EventsSheet
          title={t("calendar.past")}
          occurrences={past}
          onClose={() => setPastOpen(false)}
        />
      )}
    </TabPage>
  );
}
