import List from "../../../shared/components/List";
import {partsOf} from "../../../shared/domain/days";
import {MONTHS} from "../lib/yearGrid";
import MonthCard from "./MonthCard";

/** The twelve months, opening at `firstMonth`. Only those in sight are drawn. */
export default function MonthList({firstMonth, openDay, ...shared}) {
  const openMonth = openDay !== null && partsOf(openDay).month;
  return (
    <List
      data={MONTHS}
      keyExtractor={String}
      initialScrollIndex={firstMonth - 1}
      renderItem={({item: month}) => (
        <MonthCard month={month} openDay={month === openMonth ? openDay : null} {...shared} />
      )}
    />
  );
}
