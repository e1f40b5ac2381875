import {useState} from "react";
import {yearOf} from "../../../shared/domain/days";
import {useFeature} from "../../../shared/hooks/useFeature";
import {currentDay} from "../../../shared/lib/clock";
import {useSetting} from "../../../shared/stores/recordStore";
import {currencyOf} from "../lib/money";

/** Which gift the sheet shows. `add(values)` starts a new one, or opens the Paywall on Free. */
export function useGiftSheet(feature) {
  const {guard} = useFeature(feature);
  const currency = currencyOf(useSetting("country"));
  const [gift, open] = useState(null);
  const add = (values) =>
    open({occasion: "event", status: "idea", year: yearOf(currentDay()), currency, ...values});
  return {gift, open, add: guard(add), close: () => open(null)};
}
