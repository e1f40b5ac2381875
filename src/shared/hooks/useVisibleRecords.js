import {useNavigation} from "@react-navigation/native";
import {useMemo, useSyncExternalStore} from "react";
import {shallow} from "zustand/shallow";
import {useClock} from "../lib/clock";
import {currentTier, useDevice} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";

const readLatest = () => ({
  records: useRecords.getState(),
  today: useClock.getState().today,
  tier: currentTier(),
});

function createScreenStore(navigation) {
  let seen = readLatest();
  return {
    subscribe(onChange) {
      const stops = [useRecords, useClock, useDevice].map((store) => store.subscribe(onChange));
      stops.push(navigation.addListener("focus", onChange));
      return () => stops.forEach((stop) => stop());
    },
    read() {
      const latest = readLatest();
      if (navigation.isFocused() && !shallow(latest, seen)) seen = latest;
      return seen;
    },
  };
}

/**
 * `{records, today, tier}` that stand still while the screen is out of sight, so it computes nothing.
 * Leaving a screen, or coming back to the same data, does not render it again.
 */
export function useVisibleRecords() {
  const navigation = useNavigation();
  const {subscribe, read} = useMemo(() => createScreenStore(navigation), [navigation]);
  return useSyncExternalStore(subscribe, read);
}
