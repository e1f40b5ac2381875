import {AppState} from "react-native";
import {startBackup} from "../features/backup/lib/startBackup";
import {startBilling} from "../features/pro/lib/startBilling";
import {startReminders} from "../notifications/lib/startReminders";
import {watchClock} from "../shared/lib/clock";
import {flushSpareCopy} from "../shared/stores/recordStore";

function flushOnLeaving() {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") flushSpareCopy();
  });
  return () => subscription.remove();
}

/** What runs while the app is open and its data is loaded. Each returns the function that stops it. */
export const SERVICES = [watchClock, startReminders, startBilling, startBackup, flushOnLeaving];
