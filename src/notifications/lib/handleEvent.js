import {byId} from "../../shared/domain/lookups";
import {refreshClock} from "../../shared/lib/clock";
import {loadStores} from "../../shared/stores/loadStores";
import {useRecords} from "../../shared/stores/recordStore";
import {markWished} from "../../shared/stores/wishActions";
import {notifier} from "../adapters/notifier";
import {replan} from "../stores/reminderStore";
import {receiveTap} from "../stores/tapStore";

/** Refills the phone's slots. It may run with no screen, so it loads the data itself. */
export async function refill(details) {
  if (!(await loadStores())) return false;
  refreshClock();
  await replan("refill", details);
  return true;
}

/** `action` is "delivered", "open", "call", "wished", "later" or "settingsChanged". */
export async function handleEvent({id, action, data}) {
  if (action === "open" || action === "call") receiveTap({id, action, data});
  if (action === "wished" && (await loadStores())) {
    refreshClock();
    const event = byId(useRecords.getState().events).get(data.eventId);
    if (event) await markWished({event, day: Number(data.days)});
  }
  const done = await refill(action === "later" ? {snoozedId: id} : {deliveredId: id});
  if (done && ["call", "wished", "later"].includes(action)) await notifier.dismiss(id);
}
