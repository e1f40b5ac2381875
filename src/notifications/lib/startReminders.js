import {AppState} from "react-native";
import {useClock} from "../../shared/lib/clock";
import {reportError} from "../../shared/lib/crashReports";
import {useDevice} from "../../shared/stores/deviceStore";
import {useRecords} from "../../shared/stores/recordStore";
import {notifier} from "../adapters/notifier";
import {schedulePeriodicRefill} from "../background/periodicRefill";
import {replan} from "../stores/reminderStore";
import {receiveTap} from "../stores/tapStore";

const PLAN_INPUTS = [
  "people",
  "events",
  "reminderRules",
  "groups",
  "notableDays",
  "christmasSettings",
  "wishLogs",
];

const affectsPlan = (records, old) =>
  PLAN_INPUTS.some((name) => records[name] !== old[name]) ||
  records.settings.weeklyOverview !== old.settings.weeklyOverview;

/** Keeps the reminders planned while the app is open. Returns the function that stops it. */
export function startReminders() {
  let timer;
  // The screen draws the edit first.
  const replanSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => replan("change"), 0);
  };
  const onOpen = (reason) =>
    useDevice
      .update({lastOpenedAt: Date.now()})
      .catch(reportError)
      .then(() => replan(reason));

  onOpen("launch");
  notifier.initialTap().then((tap) => tap && receiveTap(tap, "initial"), reportError);
  schedulePeriodicRefill().catch(reportError);

  const appState = AppState.addEventListener(
    "change",
    (state) => state === "active" && onOpen("refill"),
  );
  const stops = [
    () => appState.remove(),
    () => clearTimeout(timer),
    useClock.subscribe(() => replan("refill")),
    useDevice.subscribe((device, old) => device.entitlement !== old.entitlement && replanSoon()),
    useRecords.subscribe((records, old) => {
      // The channels' and actions' names are in the app's language too.
      if (records.settings.locale !== old.settings.locale) replan("refill");
      else if (affectsPlan(records, old)) replanSoon();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
