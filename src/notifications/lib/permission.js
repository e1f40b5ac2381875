import {reportError} from "../../shared/lib/crashReports";
import {useDevice} from "../../shared/stores/deviceStore";
import {notifier} from "../adapters/notifier";
import {replan} from "../stores/reminderStore";

/** Android reports "denied" before it has ever asked, so the app remembers that it did. */
export async function askForPermission() {
  await notifier.requestPermission().catch(reportError);
  await useDevice.update({permissionAsked: true}).catch(reportError);
  await replan("refill");
}
