// Imported first by the entry file: the system can start the app just to run these, with no screen.
import {reportError} from "../../shared/lib/crashReports";
import {notifier} from "../adapters/notifier";
import {handleEvent, refill} from "../lib/handleEvent";
import {definePeriodicRefill} from "./periodicRefill";

notifier.onBackgroundEvent((event) => handleEvent(event).catch(reportError));
definePeriodicRefill(refill);
