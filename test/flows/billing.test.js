import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen} from "@testing-library/react-native";
import {currentTier} from "../../src/shared/stores/deviceStore";
import {launch, openTab, relaunch, returnAt, settle, tap} from "../support/app";
import {announce, expoIap, shop, transactionOf} from "../support/fakeBilling";
import {notifier} from "../support/notifier";
import {family} from "../support/records";

const BANNER = /^Get Pro/;
const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function buy(plan = /^Yearly/, button = "Subscribe") {
  shop.reachable = true;
  await launch();
  await tap(BANNER);
  await tap(plan, "radio");
  await tap(button);
  await settle(1000);
}

test.each([
  ["pro_monthly", "£1.99 a month", "Subscribe", "Pro · Monthly"],
  ["pro_yearly", "£9.99 a year", "Subscribe", "Pro · Yearly"],
  ["pro_lifetime", "£24.99 once", "Buy Pro", "Pro · Lifetime"],
])("%s is bought at the store's price, and holds offline", async (id, plan, button, status) => {
  await buy(plan, button);
  expect(shop.requests).toEqual([id]);
  expect(shop.finished).toEqual([shop.owned[0].id]);
  expect(screen.queryByText("Birthday Reminder Pro")).toBeNull();

  shop.reachable = false;
  jest.setSystemTime(new Date("2029-01-01"));
  await relaunch();
  expect(screen.queryByText(BANNER)).toBeNull();
  await openTab("Settings");
  shown(status);
});

test("the Paywall recovers from an unreachable store and states the terms", async () => {
  await launch();
  await tap(BANNER);
  shown(/store can’t be reached/);
  Object.assign(shop, {reachable: true, onSale: ["pro_monthly", "pro_lifetime"]});
  await tap("Try again");
  expect(screen.queryByText("Yearly")).toBeNull();
  shown(/renews automatically until you cancel/);
  await tap(/^Lifetime/, "radio");
  shown(/Nothing renews/);
  expect(screen.queryByText(/test billing/)).toBeNull();
});

test.each([
  ["user-cancelled", null],
  ["pending", "Payment pending"],
  ["deferred-payment", "Payment pending"],
  ["unknown", "That didn’t work"],
  ["purchase-error", "That didn’t work"],
])("the answer %s leaves the tier unchanged", async (answer, title) => {
  shop.answer = answer;
  await buy();
  const titles = screen.queryAllByText(/^(Payment pending|That didn’t work)$/);
  expect(titles.map((node) => node.props.children)).toEqual(title ? [title] : []);
  if (title) await tap("OK");
  await returnAt();
  expect(currentTier()).toBe("free");
  expect(shop.finished).toEqual([]);
  expect(screen.getByRole("button", {name: "Subscribe"})).toBeEnabled();
});

test("a pending payment starts Pro when it clears", async () => {
  shop.answer = "pending";
  await buy();
  await tap("OK");
  shop.owned[0].purchaseState = "purchased";
  await act(async () => announce(shop.owned[0]));
  await settle();
  shown("Pro · Yearly");
  expect(shop.finished).toHaveLength(1);
  await tap("Manage subscription");
  expect(shop.managed).toEqual(["pro_yearly"]);
});

test("a purchase that could not be stored stays open, and is finished at the next launch", async () => {
  shop.reachable = true;
  await launch();
  await tap(BANNER);
  AsyncStorage.cutAfter(0);
  await tap("Subscribe");
  await settle(1000);
  expect([currentTier(), shop.finished]).toEqual(["pro", []]);
  AsyncStorage.cutAfter(Infinity);
  await relaunch();
  expect([currentTier(), shop.finished]).toEqual(["pro", [shop.owned[0].id]]);
});

test("a slow answer from before a purchase does not take Pro away", async () => {
  let answer;
  jest
    .spyOn(expoIap, "getAvailablePurchases")
    .mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  await buy();
  answer([]);
  await settle();
  expect(currentTier()).toBe("pro");
});

test("Restore purchases says what it found, and buying what is owned restores it", async () => {
  await launch();
  await openTab("Settings");
  await tap("Restore purchases");
  shown("That didn’t work");
  await tap("OK");
  shop.reachable = true;
  await tap("Try again");
  await tap("Restore purchases");
  shown("This store account has no active Pro purchase.");
  await tap("OK");

  Object.assign(shop, {answer: "already-owned", owned: [transactionOf("pro_yearly")]});
  await tap("Subscribe");
  await settle();
  shown("Pro · Yearly");
  expect(screen.queryByText("Birthday Reminder Pro")).toBeNull();
});

describe("a downgrade", () => {
  const days = ["christmas", "boxing-day", "new-year", "easter"];
  const data = {
    ...family({Eva: {birthday: "1990-03-10", anniversary: "2015-03-12"}, Jan: {work: "03-20"}}),
    notableDays: days.map((key) => ({id: `GB.${key}`, enabled: true})),
    christmasSettings: [{year: 2027, enabled: true, reminderDate: "2027-12-01"}],
    reminderRules: [{eventType: "work", enabled: false, timeOfDay: "09:00", leadDays: [0]}],
  };
  const PAUSED = /again:\s+Eva · Anniversary\s+Easter · Notable day\s+Christmas gifts$/;
  const remindsOn = (date) =>
    notifier.pending().some(({fireAt}) => new Date(fireAt).toISOString().startsWith(date));

  test("on foreground names the reminders that paused, and only those stop", async () => {
    await launch({tier: "pro", data});
    expect(remindsOn("2027-03-12")).toBe(true);
    shop.reachable = true;
    await returnAt();
    await settle(2000);
    shown(PAUSED);
    expect(["2027-03-10", "2027-03-12", "2027-03-28"].map(remindsOn)).toEqual([true, false, false]);
  });

  test("at launch is told again until it has been read", async () => {
    shop.reachable = true;
    await launch({tier: "pro", data});
    shown(PAUSED);
    shop.reachable = false;
    await relaunch();
    shown(PAUSED);
    await tap("OK");
    await relaunch();
    expect(screen.queryByText("Pro has ended")).toBeNull();
    shown(BANNER);
  });
});
