// The stores' own billing. Whatever cannot reach the store rejects, with expo-iap's error `code`.
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import Constants from "expo-constants";
import {isLifetime, PRODUCT_IDS, proEntitlement} from "../../../shared/domain/plans";
import {FREE_ENTITLEMENT} from "../../../shared/domain/tiers";

export const TAKES_PAYMENT = true;

const unfinished = new Map();
let awaited = null;

const storeError = (code) => Object.assign(new Error(`The store answered: ${code}`), {code});

const isPaid = ({productId, purchaseState}) =>
  PRODUCT_IDS.includes(productId) && purchaseState === "purchased";

const grantsPro = (item) => isPaid(item) && !item.revocationDateIOS && !item.isSuspendedAndroid;

const entitlementOf = (item) => proEntitlement(item.productId, item.expirationDateIOS);

function noteUnfinished(item) {
  if (isPaid(item) && !item.isAcknowledgedAndroid) unfinished.set(item.id, item);
}

// Asked before every call, because the system may drop the connection at any time.
async function connect() {
  if (!(await initConnection())) throw storeError("init-connection");
}

/** Settles the purchase in progress if `item` is its outcome, and says whether it was. */
function answerPurchase(item) {
  noteUnfinished(item);
  if (item.productId !== awaited?.productId) return false;
  if (grantsPro(item)) awaited.resolve(entitlementOf(item));
  else awaited.reject(storeError(item.purchaseState === "pending" ? "pending" : "unknown"));
  return true;
}

/**
 * Must run before the other calls. `onNews` tells of a transaction that nobody is waiting for, such
 * as a renewal, a payment that cleared late or a replay. Returns the function that stops it.
 */
export function watchStore(onNews) {
  const listeners = [
    purchaseUpdatedListener((item) => answerPurchase(item) || onNews()),
    purchaseErrorListener((error) => awaited?.reject(error)),
  ];
  return () => {
    listeners.forEach((listener) => listener.remove());
    unfinished.clear();
  };
}

export async function getEntitlement() {
  await connect();
  const items = await getAvailablePurchases();
  items.forEach(noteUnfinished);
  const owned = items.filter(grantsPro);
  const best = owned.find(({productId}) => isLifetime(productId)) ?? owned[0];
  return best ? entitlementOf(best) : FREE_ENTITLEMENT;
}

export async function restore() {
  await connect();
  await restorePurchases();
  return getEntitlement();
}

async function loadProducts(skus) {
  await connect();
  return (await fetchProducts({skus, type: "all"})) ?? [];
}

// Google lists trials and discounts beside the base plan, which alone has a single price.
function basePlanOf(product) {
  const offers = (product.subscriptionOffers ?? []).filter((offer) => offer.offerTokenAndroid);
  const isBase = (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1;
  return offers.find(isBase) ?? offers[0];
}

/** The store's price text by product id. A product that the store does not carry is absent. */
export async function getPrices() {
  const products = await loadProducts(PRODUCT_IDS);
  return Object.fromEntries(
    products.map((product) => [product.id, (basePlanOf(product) ?? product).displayPrice]),
  );
}

export async function purchase(productId) {
  const [product] = await loadProducts([productId]);
  if (!product) throw storeError("item-unavailable");
  const offerToken = basePlanOf(product)?.offerTokenAndroid;
  const request = {
    apple: {sku: productId},
    google: {
      skus: [productId],
      ...(offerToken && {subscriptionOffers: [{sku: productId, offerToken}]}),
    },
  };

  const attempt = {productId};
  const outcome = new Promise((resolve, reject) => Object.assign(attempt, {resolve, reject}));
  awaited = attempt;
  // The listeners normally bring the outcome, but on iOS they skip a transaction seen before.
  requestPurchase({type: isLifetime(productId) ? "in-app" : "subs", request}).then(
    (result) => [result ?? []].flat().forEach(answerPurchase),
    attempt.reject,
  );
  return outcome.finally(() => {
    if (awaited === attempt) awaited = null;
  });
}

/**
 * Call it once the entitlement is stored: Google refunds what stays unfinished for three days. One
 * that fails here comes back with the next `getEntitlement`.
 */
export async function finishPurchases() {
  const items = [...unfinished.values()];
  unfinished.clear();
  for (const item of items) {
    await finishTransaction({purchase: item, isConsumable: false}).catch(() => {});
  }
}

/** Opens the store's page for changing or cancelling a subscription. */
export async function managePlan(productId) {
  await connect();
  await deepLinkToSubscriptions({
    skuAndroid: productId,
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}
