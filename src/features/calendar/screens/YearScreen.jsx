import {useMemo, useState} from "react";
import TabPage from "../../../shared/components/TabPage";
import {partsOf} from "../../../shared/domain/days";
import {namesOn} from "../../../shared/domain/nameDayCalendars";
import {activeEvents, pastOneOffs} from "../../../shared/domain/occurrences";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {formatDay} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import DotLegend from "../components/DotLegend";
import EventsSheet from "../components/EventsSheet";
import MonthList from "../components/MonthList";
import ViewSwitch from "../components/ViewSwitch";
import YearOverview from "../components/YearOverview";
import YearStepper from "../components/YearStepper";
import {yearOfEvents} from "../lib/yearGrid";

export default function YearScreen() {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  // Without a `year` the calendar follows today. Each `jump` starts the list afresh.
  const [place, setPlace] = useState({year: null, month: null, jump: 0});
  const [view, setView] = useState("months");
  const [openDay, setOpenDay] = useState(null);
  const [pastOpen, setPastOpen] = useState(false);
  const now = partsOf(today);
  const year = place.year ?? now.year;
  const events = activeEvents(records);
  const {byDay, count, types} = useMemo(() => yearOfEvents(events, year), [events, year]);
  const past = useMemo(() => pastOneOffs(events, today), [events, today]);
  const names = openDay !== null && namesPhrase(namesOn(records.settings.country, openDay));
  const grid = {year, byDay, today};
  const goTo = (chosen, month) => setPlace({year: chosen, month, jump: place.jump + 1});

  function showMonth(chosen, month) {
    goTo(chosen, month);
    setView("months");
  }

  return (
    <TabPage caption={t("calendar.events", {count})} title={t("tabs.Calendar")}>
      <ViewSwitch
        view={view}
        onChange={setView}
        onPast={past.length > 0 ? () => setPastOpen(true) : null}
      />
      <YearStepper year={year} onChange={goTo} onToday={() => showMonth(null)} />
      {view === "year" ? (
        <YearOverview {...grid} onOpen={(month) => showMonth(place.year, month)} />
      ) : (
        <MonthList
          key={`${year} ${place.jump}`}
          {...grid}
          firstMonth={place.month ?? (year === now.year ? now.month : 1)}
          openDay={openDay}
          onOpen={setOpenDay}
        />
      )}
      {types.length > 0 && <DotLegend types={types} />}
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
