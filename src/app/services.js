import {AppState, Platform} from "react-native";
import {startBackup} from "../features/backup/lib/startBackup";
import {startBilling} from "../features/pro/lib/startBilling";
import {startReminders} from "../notifications/lib/startReminders";
import {watchClock} from "../shared/lib/clock";
import {flushSpareCopy} from "../shared/lib/storage/spareCopy";
import {useDevice} from "../shared/stores/deviceStore";
import {loadRecords} from "../shared/stores/recordStore";

function flushOnLeaving() {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") flushSpareCopy();
  });
  return () => subscription.remove();
}

// Two browser tabs share one storage. Saving from an outdated copy would undo the other tab's work.
function followOtherTabs() {
  const reload = ({key}) => {
    if (key === "records/index") loadRecords();
    if (key === "device") useDevice.load();
  };
  window.addEventListener("storage", reload);
  return () => window.removeEventListener("storage", reload);
}

/** What runs while the app is open and its data is loaded. Each returns the function that stops it. */
export const SERVICES = [
  watchClock,
  startReminders,
  startBilling,
  startBackup,
  Platform.OS === "web" ? followOtherTabs : flushOnLeaving,
];
