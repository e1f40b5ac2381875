import {useIsFocused} from "@react-navigation/native";
import {useState} from "react";
import {Platform} from "react-native";
import List from "../../../shared/components/List";
import {partsOf} from "../../../shared/domain/days";
import {MONTHS} from "../lib/yearGrid";
import MonthCard from "./MonthCard";

const MOSTLY_SEEN = {viewAreaCoveragePercentThreshold: 50, minimumViewTime: 0};

/** The twelve months, opening at `firstMonth`. Only those in sight are drawn. */
export default function MonthList({firstMonth, openDay, ...shared}) {
  const focused = useIsFocused();
  const [startMonth, setStartMonth] = useState(firstMonth);
  const [topMonth, setTopMonth] = useState(firstMonth);
  const openMonth = openDay !== null && partsOf(openDay).month;
  // A browser measures a covered list as empty and loses its place, so there it is opened anew.
  const isWeb = Platform.OS === "web";
  if (isWeb && !focused) {
    if (startMonth !== topMonth) setStartMonth(topMonth);
    return null;
  }

  const keepPlace = ({viewableItems: [top]}) => top && setTopMonth(top.item);
  return (
    <List
      data={MONTHS}
      keyExtractor={String}
      initialScrollIndex={startMonth - 1}
      viewabilityConfig={MOSTLY_SEEN}
      onViewableItemsChanged={isWeb ? keepPlace : undefined}
      renderItem={({item: month}) => (
        <MonthCard month={month} openDay={month === openMonth ? openDay : null} {...shared} />
      )}
    />
  );
}
