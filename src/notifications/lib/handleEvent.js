import {AppState} from "react-native";
import {byId} from "../../shared/domain/lookups";
import {t} from "../../shared/i18n/i18n";
import {refreshClock} from "../../shared/lib/clock";
import {loadStores} from "../../shared/stores/loadStores";
import {useRecords} from "../../shared/stores/recordStore";
import {showToast} from "../../shared/stores/toastStore";
import {markWished} from "../../shared/stores/wishActions";
import {notifier} from "../adapters/notifier";
import {replan} from "../stores/reminderStore";
import {receiveTap} from "../stores/tapStore";

const CONFIRMATIONS = {
  wished: "notification.done.wished",
  later: "notification.done.snoozed",
  tomorrow: "notification.done.snoozed",
};

/** Refills the phone's slots. It may run with no screen, so it loads the data itself. */
export async function refill(details) {
  if (!(await loadStores())) return false;
  refreshClock();
  await replan("refill", details);
  return true;
}

/** `action` is "delivered", "open", "call", "wished", "later", "tomorrow" or "settingsChanged". */
export async function handleEvent({id, action, data}) {
  if (action === "open" || action === "call") receiveTap({id, action, data});
  if (action === "wished" && (await loadStores())) {
    refreshClock();
    const event = byId(useRecords.getState().events).get(data.eventId);
    if (event) await markWished({event, epochDay: Number(data.days)});
  }
  const snooze = action === "later" || action === "tomorrow";
  if (!(await refill({shown: id && {id, data}, snooze}))) return;
  const confirmation = CONFIRMATIONS[action];
  if (confirmation || action === "call") await notifier.dismiss(id);
  // On iOS every action opens the app, which should say why it opened.
  if (confirmation && AppState.currentState === "active") showToast(t(confirmation));
}
