import {useIsFocused} from "@react-navigation/native";
import {useState} from "react";
import {useToday} from "../lib/clock";
import {useTier} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";

/** `{records, today, tier}` that stand still while the screen is out of sight, so it computes nothing. */
export function useVisibleRecords() {
  const focused = useIsFocused();
  const today = useToday();
  const tier = useTier();
  const [seen, setSeen] = useState(() => ({records: useRecords.getState(), today, tier}));
  const records = useRecords((latest) => (focused ? latest : seen.records));
  if (focused && (records !== seen.records || today !== seen.today || tier !== seen.tier)) {
    setSeen({records, today, tier});
  }
  return seen;
}
