import {Platform} from "react-native";
import {expoIap, shop, transactionOf} from "../../../../test/support/fakeBilling";
import {finishPurchases, getEntitlement, getPrices, purchase, restore, watchStore} from "./billing";

let stop;
beforeEach(() => {
  shop.reachable = true;
  stop = watchStore(() => {});
});
afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

test("on Android a subscription is priced and bought as its base plan, with no expiry", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  expect((await getPrices()).pro_yearly).toBe("£9.99");
  expect(await purchase("pro_yearly")).toEqual({
    tier: "pro",
    productId: "pro_yearly",
    expiresAt: null,
    lifetime: false,
  });
  await purchase("pro_lifetime");
  expect(shop.requests).toEqual(["pro_yearly base", "pro_lifetime"]);
  expect(shop.finished).toEqual([]);
  await finishPurchases();
  expect(shop.finished).toHaveLength(2);
});

test("on iOS the call's own result settles a purchase that no listener reports", async () => {
  const transaction = transactionOf("pro_monthly");
  jest.spyOn(expoIap, "requestPurchase").mockResolvedValue(transaction);
  const {expiresAt} = await purchase("pro_monthly");
  expect(Date.parse(expiresAt)).toBe(transaction.expirationDateIOS);
});

test("pending, refunded, suspended and foreign purchases grant nothing; lifetime wins", async () => {
  shop.owned = [
    transactionOf("pro_lifetime", "pending"),
    {...transactionOf("pro_lifetime"), revocationDateIOS: 1},
    {...transactionOf("pro_yearly"), isSuspendedAndroid: true},
    transactionOf("something_else"),
  ];
  expect((await getEntitlement()).tier).toBe("free");
  shop.owned.push(transactionOf("pro_monthly"), transactionOf("pro_lifetime"));
  expect(await restore()).toMatchObject({productId: "pro_lifetime", lifetime: true});
});

test("a store that cannot answer rejects, and is never taken for Free", async () => {
  shop.onSale = [];
  await expect(purchase("pro_yearly")).rejects.toMatchObject({code: "item-unavailable"});
  jest.spyOn(expoIap, "initConnection").mockResolvedValue(false);
  await expect(getEntitlement()).rejects.toMatchObject({code: "init-connection"});
});
