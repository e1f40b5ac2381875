import {reportError} from "../../shared/lib/crashReports";
import {notifier} from "../adapters/notifier";
import {handleEvent, refill} from "../lib/handleEvent";
import {definePeriodicRefill} from "./periodicRefill";

/**
 * For the entry file. The system can start the app just to run these, with no screen, and iOS reports
 * the press that started it only once, whether or not the data has loaded.
 */
export function startNotificationHandlers() {
  const handle = (event) => handleEvent(event).catch(reportError);
  notifier.onBackgroundEvent(handle);
  notifier.onForegroundEvent(handle);
  definePeriodicRefill(() => refill());
}
