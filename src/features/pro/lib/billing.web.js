// Test billing: a browser has no store, so every purchase succeeds and nothing is charged.
import {proEntitlement} from "../../../shared/domain/plans";
import {FREE_ENTITLEMENT} from "../../../shared/domain/tiers";
import {formatNumber} from "../../../shared/i18n/format";
import {useDevice} from "../../../shared/stores/deviceStore";

export const TAKES_PAYMENT = false;

let owned = null;

export const watchStore = () => () => {};

export const getEntitlement = async () => owned ?? useDevice.getState().entitlement;

export const restore = getEntitlement;

export async function getPrices() {
  const price = (euros) => formatNumber(euros, {style: "currency", currency: "EUR"});
  return {pro_monthly: price(1.99), pro_yearly: price(9.99), pro_lifetime: price(24.99)};
}

export async function purchase(productId) {
  owned = proEntitlement(productId);
  return owned;
}

export async function finishPurchases() {}

/** Ends the plan at once, so that a downgrade can be tried. */
export async function managePlan() {
  owned = FREE_ENTITLEMENT;
}
