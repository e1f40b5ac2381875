import {t} from "../../../shared/i18n/i18n";
import {reportError} from "../../../shared/lib/crashReports";
import {showError} from "../../../shared/lib/showError";
import {createTaskQueue} from "../../../shared/lib/taskQueue";
import {UserError} from "../../../shared/lib/userError";
import {currentTier, useDevice} from "../../../shared/stores/deviceStore";
import {showMessage} from "../../../shared/stores/dialogStore";
import {showToast} from "../../../shared/stores/toastStore";
import {finishPurchases, getEntitlement, managePlan, purchase, restore} from "../lib/billing";
import {tellOfLapse, useLapse} from "./lapseStore";

const WAITING_CODES = ["pending", "deferred-payment"];

const enqueue = createTaskQueue();
let purchasesMade = 0;

/** When the write fails, the tier holds for this run and the purchase stays open for the next. */
const adopt = (entitlement) =>
  enqueue(async () => {
    const lapsed = currentTier() === "pro" && entitlement.tier === "free";
    if (lapsed) await useLapse.update({untold: true}).catch(reportError);
    await useDevice.update({entitlement}).finally(() => {
      if (lapsed) tellOfLapse().catch(reportError);
    });
    finishPurchases();
  }).catch(reportError);

/** An answer that a purchase has overtaken is out of date, and is dropped. */
async function adoptAnswerOf(query) {
  const before = purchasesMade;
  const entitlement = await query();
  if (purchasesMade === before) await adopt(entitlement);
}

/** A store that cannot be reached changes nothing. */
export const refreshEntitlement = () => adoptAnswerOf(getEntitlement).catch(() => {});

export async function restorePro() {
  try {
    await adoptAnswerOf(restore);
    if (currentTier() === "pro") showToast(t("billing.active"));
    else showMessage({title: t("billing.restore"), message: t("billing.nothingToRestore")});
  } catch (error) {
    if (error.code !== "user-cancelled") showError(new UserError("billing.unreachable"));
  }
}

export async function buyPro(productId) {
  try {
    const entitlement = await purchase(productId);
    purchasesMade += 1;
    await adopt(entitlement);
    showToast(t("billing.active"));
  } catch ({code}) {
    if (code === "already-owned") await restorePro();
    else if (WAITING_CODES.includes(code)) {
      showMessage({title: t("billing.pendingTitle"), message: t("billing.pending")});
    } else if (code !== "user-cancelled") showError(new UserError("billing.refused"));
  }
}

export const openPlanSettings = () =>
  managePlan(useDevice.getState().entitlement.productId).then(refreshEntitlement, () =>
    showError(new UserError("billing.unreachable")),
  );
