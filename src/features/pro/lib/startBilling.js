import {AppState} from "react-native";
import {reportError} from "../../../shared/lib/crashReports";
import {refreshEntitlement} from "../stores/billingActions";
import {tellOfLapse, useLapse} from "../stores/lapseStore";
import {watchStore} from "./billing";

/** Asks the store for the tier now and on every foreground, since Google gives no expiry date. */
export function startBilling() {
  const stopWatching = watchStore(refreshEntitlement);
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") refreshEntitlement();
  });
  useLapse.load().then(tellOfLapse).catch(reportError);
  refreshEntitlement();
  return () => {
    stopWatching();
    foreground.remove();
  };
}
