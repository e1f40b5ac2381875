// Stands in for expo-iap. Until a test sets `shop.reachable`, it fails as a phone with no store does.
import {Platform} from "react-native";

const PRICES = {pro_monthly: "£1.99", pro_yearly: "£9.99", pro_lifetime: "£24.99"};
const YEAR_MS = 365 * 86400000;

const listeners = {update: new Set(), error: new Set()};
let connected = false;
let serial = 0;

/**
 * `answer` is what the next purchase comes to: a purchase state, or an error code. `owned` is what
 * the store account holds, and `finished` the ids of the transactions that the app has finished.
 */
export const shop = {};

export function resetShop() {
  connected = false;
  Object.assign(shop, {
    reachable: false,
    onSale: Object.keys(PRICES),
    answer: "purchased",
    owned: [],
    finished: [],
    requests: [],
    managed: [],
  });
}

export function transactionOf(productId, purchaseState = "purchased") {
  const id = `transaction ${++serial}`;
  const expiry = productId === "pro_lifetime" ? null : Date.now() + YEAR_MS;
  const platformFields =
    Platform.OS === "ios" ? {expirationDateIOS: expiry} : {isAcknowledgedAndroid: false};
  return {id, productId, purchaseState, purchaseToken: id, ...platformFields};
}

export const announce = (transaction) => listeners.update.forEach((tell) => tell(transaction));

const failure = (code) => Object.assign(new Error(code), {code});

function needConnection() {
  if (!connected) throw failure("not-prepared");
  if (!shop.reachable) throw failure("network-error");
}

const listenTo = (kind) => (listener) => {
  listeners[kind].add(listener);
  return {remove: () => listeners[kind].delete(listener)};
};

function productOf(id) {
  const product = {id, displayPrice: PRICES[id], type: id === "pro_lifetime" ? "in-app" : "subs"};
  if (Platform.OS === "ios" || product.type === "in-app") return product;
  const offer = (name, phases) => ({
    offerTokenAndroid: `${id} ${name}`,
    displayPrice: phases[0],
    pricingPhasesAndroid: {pricingPhaseList: phases.map((formattedPrice) => ({formattedPrice}))},
  });
  const subscriptionOffers = [offer("trial", ["Free", PRICES[id]]), offer("base", [PRICES[id]])];
  return {...product, displayPrice: "Free", subscriptionOffers};
}

export const expoIap = {
  purchaseUpdatedListener: listenTo("update"),
  purchaseErrorListener: listenTo("error"),

  async initConnection() {
    if (!shop.reachable) throw failure("init-connection");
    connected = true;
    return true;
  },

  async fetchProducts({skus, type = "in-app"}) {
    needConnection();
    const products = skus.filter((sku) => shop.onSale.includes(sku)).map(productOf);
    return products.filter((product) => type === "all" || product.type === type);
  },

  async requestPurchase({type, request: {apple, google}}) {
    needConnection();
    const sku = Platform.OS === "ios" ? apple.sku : google.skus[0];
    const offerToken = google.subscriptionOffers?.[0].offerToken;
    const lacksOffer = Platform.OS === "android" && type === "subs" && !offerToken;
    if (type !== productOf(sku).type || lacksOffer) throw failure("developer-error");
    shop.requests.push(offerToken ?? sku);
    if (!["purchased", "pending", "unknown"].includes(shop.answer)) {
      listeners.error.forEach((tell) => tell(failure(shop.answer)));
      throw failure(shop.answer);
    }
    const transaction = transactionOf(sku, shop.answer);
    setTimeout(() => {
      shop.owned.push(transaction);
      announce(transaction);
    }, 500);
    return null;
  },

  async finishTransaction({purchase, isConsumable}) {
    needConnection();
    if (isConsumable || purchase.purchaseState !== "purchased") throw failure("developer-error");
    if (!shop.finished.includes(purchase.id)) shop.finished.push(purchase.id);
  },

  restorePurchases: async () => needConnection(),

  async getAvailablePurchases() {
    needConnection();
    return [...shop.owned];
  },

  async deepLinkToSubscriptions({skuAndroid}) {
    shop.managed.push(skuAndroid);
  },
};
