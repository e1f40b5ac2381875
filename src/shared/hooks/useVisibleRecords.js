import {useIsFocused} from "@react-navigation/native";
import {useState} from "react";
import {useToday} from "../lib/clock";
import {useRecords} from "../stores/recordStore";

/** `{records, today}` that stand still while the screen is out of sight, so it computes nothing. */
export function useVisibleRecords() {
  const focused = useIsFocused();
  const today = useToday();
  const [seen, setSeen] = useState(() => ({records: useRecords.getState(), today}));
  const records = useRecords((latest) => (focused ? latest : seen.records));
  if (focused && (records !== seen.records || today !== seen.today)) {
    setSeen({records, today});
  }
  return seen;
}
