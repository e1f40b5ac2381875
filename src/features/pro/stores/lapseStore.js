import * as z from "zod/mini";
import {t} from "../../../shared/i18n/i18n";
import {currentDay} from "../../../shared/lib/clock";
import {createSavedStore} from "../../../shared/lib/storage/savedStore";
import {currentTier} from "../../../shared/stores/deviceStore";
import {showMessage} from "../../../shared/stores/dialogStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {pausedSummary} from "../lib/pausedSummary";

/** `untold` is stored, so that closing the app before the notice is read does not lose it. */
export const useLapse = createSavedStore(
  "lapse",
  z.object({untold: z._default(z.boolean(), false)}),
);

export async function tellOfLapse() {
  if (!useLapse.getState().untold) return;
  if (currentTier() === "free") {
    const message = pausedSummary(useRecords.getState(), currentDay());
    await showMessage({title: t("lapse.title"), message});
  }
  await useLapse.update({untold: false});
}
