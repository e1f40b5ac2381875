import {act, fireEvent, screen} from "@testing-library/react-native";
import {t} from "../../src/shared/i18n/i18n";
import {changeSettings, putRecord, useRecords} from "../../src/shared/stores/recordStore";
import {
  fillDate,
  hold,
  launch,
  openTab,
  relaunch,
  returnAt,
  settle,
  tap,
  type,
} from "../support/app";
import {notifier} from "../support/notifier";
import {family, ruleOf} from "../support/records";

const PEOPLE = family({Anna: "1990-03-10", Jan: "06-24", Olga: {deceased: true}});

const giftOf = (personId, title, fields) => ({
  ...{id: title, personId, title, occasion: "event", currency: "GBP", status: "idea", year: 2027},
  ...fields,
});
const shows = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();

async function open(row, data, options) {
  await launch({tier: "pro", data: {...PEOPLE, ...data}, ...options});
  await openTab("Settings");
  await tap(row);
}
const openGifts = (data, options) => open(/^Gifts & Shopping/, data, options);
const openChristmas = (data, options) => open(/^Christmas mode/, data, options);

test("acceptance check 9: a title already given to Anna brings a repeat warning", async () => {
  await launch({tier: "pro", data: PEOPLE});
  await tap(/Anna/);
  await tap(/^Gift history and ideas/);
  await tap("Add gift");
  await type("Gift", "Šála");
  await tap("Save");
  await tap(/^Šála/);
  await tap("Given", "radio");
  lacks("You have given this before");
  await tap("Save");
  shows("Given · 5 March 2027");

  await tap("Add gift");
  await type("Gift", " SALA");
  shows("You have given this before");
  await tap("Save");
  shows("Already given in 2027");
});

test("an idea goes through the shopping list into the history, and stays there", async () => {
  await openGifts({settings: {country: "CZ"}});
  await tap("Add gift");
  await type("Price", "12,5,0");
  await tap("Save");
  ["Choose who the gift is for.", "Enter what the gift is.", /^Enter an amount/].forEach(shows);
  await tap(/Anna/);
  await type("Gift", "Book");
  await type("Price", "349,90");
  await tap("Birthday", "radio");
  await tap("Save");
  shows(/^Idea · CZK.349\.90 · Birthday$/);

  await tap("Add to the shopping list: Book");
  shows("No gift ideas yet");
  await tap("Shopping list", "radio");
  await tap("Bought: Book");
  expect(screen.getByRole("checkbox", {name: "Bought: Book"})).toBeChecked();
  await tap("Mark as given: Book");
  await tap("History", "radio");
  shows("Book");
  await relaunch();
  expect(useRecords.getState().gifts).toMatchObject([
    {personId: "Anna", eventId: "Anna birthday", price: 349.9, status: "given", year: 2027},
  ]);
});

test("one person is found among 4,000", async () => {
  const people = Array.from({length: 4000}, (_, at) => ({id: `${at}`, name: `Person ${at}`}));
  await openGifts({people: [...people, {id: "z", name: "Žofie"}], events: []});
  await tap("Add gift");
  expect(screen.getAllByText(/^Person \d/)).toHaveLength(4);
  await type("Search by name or label", "zofie");
  await tap(/Žofie/);
  await type("Gift", "Kite");
  await tap("Save");
  expect(useRecords.getState().gifts).toMatchObject([{personId: "z", title: "Kite"}]);
});

test("the budget counts its own year, kind and currency, and warns only past 100%", async () => {
  const gifts = [
    giftOf("Anna", "Card", {status: "bought", price: 0.1}),
    giftOf("Anna", "Stamp", {status: "given", price: 0.2}),
    giftOf("Anna", "Pen", {status: "toBuy", price: 2}),
    giftOf("Jan", "Wine", {status: "bought", price: 9, currency: "EUR"}),
    giftOf("Jan", "Hat", {status: "given", price: 20, year: 2026}),
    giftOf("Jan", "Sledge", {status: "bought", price: 50, occasion: "christmas"}),
  ];
  await openGifts({gifts});
  await tap("Set a limit");
  await type("Limit", "0,30");
  await tap("Save");
  ["Spent: £0.30 of £0.30", "Left: £0", "In other currencies, not counted: €9"].forEach(shows);
  await tap("Shopping list", "radio");
  await tap("Bought: Pen");
  await settle(3000);
  shows("Over budget by £2");

  await tap("Change the limit");
  await type("Limit", "");
  await tap("Save");
  shows("Spent: £2.30 + €9");
  await tap("Previous year");
  shows("Spent: £20");
});

test("Select all deletes the gifts of the list shown, after a confirmation", async () => {
  const kept = giftOf("Anna", "Hat", {status: "given"});
  await openGifts({gifts: [giftOf("Anna", "Book"), giftOf("Jan", "Kite"), kept]});
  await hold(/^Book/);
  await tap("Select all");
  await tap("Delete selected");
  shows(/2 gifts/);
  await tap("Cancel");
  expect(useRecords.getState().gifts).toHaveLength(3);
  await tap("Delete selected");
  await tap("Delete");
  shows("No gift ideas yet");
  expect(useRecords.getState().gifts).toEqual([kept]);
});

test("Christmas mode lists the living and keeps its own total and shopping view", async () => {
  await openChristmas({gifts: [giftOf("Anna", "Book", {status: "bought", price: 7})]});
  expect(screen.getAllByText("No idea yet")).toHaveLength(2);
  lacks("Olga");
  await tap("Add gift: Jan");
  await type("Gift", "Sledge");
  await type("Price", "50");
  await tap("Save");
  ["Idea · £50 · Christmas 2027", "Total with ideas: £50", "Spent: £0"].forEach(shows);
  await tap("Add to the shopping list: Sledge");
  await tap("Bought: Sledge");
  await tap("Set a limit");
  await type("Limit", "200");
  await tap("Save");

  await tap("Back");
  await tap(/^Gifts & Shopping/);
  shows("Spent: £7");
  await tap("Shopping list", "radio");
  await tap(/Christmas view/);
  ["Spent: £50 of £200", "Jan", "Sledge"].forEach(shows);
  lacks("Book");
});

test("the Christmas reminder refuses a time that has passed, and is scheduled", async () => {
  const reminderRules = [ruleOf("notable", "18:30", [0, 7])];
  await openChristmas({reminderRules}, {now: "2027-11-20T19:00:00+01:00"});
  const pending = () => notifier.pending().filter(({title}) => title.includes("Christmas"));
  async function choose(day, month) {
    await fillDate("Date", {day, month});
    await tap("Save");
    await settle(2000);
  }

  await tap(/^Reminder for Christmas 2027/);
  await choose(19, "November");
  shows("This date has passed. Choose a later one.");
  await choose(20, "November");
  shows("Today’s reminder time has passed. Choose a later day.");
  expect(pending()).toEqual([]);
  await choose(5, "December");
  shows("5 December 2027 · 18:30");
  expect(pending().map(({fireAt}) => new Date(fireAt).toISOString())).toEqual([
    "2027-12-05T17:30:00.000Z",
  ]);

  await tap(/^Reminder for Christmas 2027/);
  await tap("Remind me");
  await tap("Save");
  await settle(2000);
  expect(pending()).toEqual([]);
});

test("a Christmas reminder that the phone would block says so", async () => {
  await openChristmas();
  notifier.status.granted = false;
  await tap(/^Reminder for Christmas 2027/);
  await tap("Save");
  await returnAt();
  await settle(2000);
  shows(t("obstacles.permission.title"));
});

test("after a downgrade everything stays viewable, and adding opens the Paywall", async () => {
  const data = {
    gifts: [giftOf("Anna", "Sledge", {occasion: "christmas"})],
    christmasSettings: [{year: 2027, enabled: true, reminderDate: "2027-12-01"}],
  };
  async function expectPaywall(name) {
    await tap(name);
    expect(screen.getByRole("heading", {name: t("paywall.title")})).toBeOnTheScreen();
    await tap("Back");
    shows("Sledge");
  }

  await openGifts(data, {tier: "free"});
  await expectPaywall("Add gift");
  await expectPaywall("Set a limit");
  await tap("Back");
  await tap(/^Christmas mode/);
  shows("Reminders paused on Free");
  await expectPaywall("Add gift: Jan");
  await expectPaywall(/^Reminder for Christmas/);
});

const storedGifts = () => useRecords.getState().gifts;

test("Gifts & Shopping is one tap from Upcoming", async () => {
  await launch({tier: "pro", data: PEOPLE});
  await tap("Gifts & Shopping");
  shows("No gift ideas yet");
});

test("a gift bought in December and given in January has that day, and the old year's budget", async () => {
  const bought = {status: "bought", price: 10, year: 2026};
  const gifts = [giftOf("Anna", "Book", bought), giftOf("Jan", "Kite", bought)];
  await openGifts({gifts}, {now: "2027-01-12T08:00:00+01:00"});
  await tap("Shopping list", "radio");
  await tap("Mark as given: Book");
  await tap(/^Kite/);
  await tap("Given", "radio");
  await tap("Save");
  const given = {status: "given", year: 2026, givenAt: "2027-01-12"};
  expect(storedGifts()).toMatchObject([given, given]);
  await tap("History", "radio");
  ["Given · £10 · 12 January 2027", "Spent: £0"].forEach(shows);
  await tap("Previous year");
  shows("Spent: £20");
});

test("an idea left over from last Christmas is bought for this one", async () => {
  const leftOver = {occasion: "christmas", price: 10, year: 2026};
  await openGifts({gifts: [giftOf("Anna", "Sledge", leftOver), giftOf("Jan", "Skis", leftOver)]});
  await tap(/^Skis/);
  await tap("Bought", "radio");
  await tap("Save");
  await tap("Add to the shopping list: Sledge");
  shows("Moved to Christmas 2027");
  await tap("Shopping list", "radio");
  await tap("Bought: Sledge");
  await tap(/Christmas view/);
  shows("Spent: £20");
});

test("an old gift is not warned of the same title given later", async () => {
  const given = (year) => giftOf("Anna", "Scarf", {id: `${year}`, status: "given", year});
  await openGifts({gifts: [given(2024), given(2026)]});
  await tap("History", "radio");
  await tap("Given · 2024");
  lacks("You have given this before");
  await tap("Close");
  await tap("Given · 2026");
  shows("Already given in 2024");
});

test("without a budget, the spending stays through a change of country", async () => {
  const gifts = [giftOf("Anna", "Book", {status: "bought", price: 500, currency: "CZK"})];
  await openGifts({gifts, settings: {country: "CZ"}});
  await act(() => changeSettings({country: "DE"}));
  shows(/^Spent: CZK.500$/);
  await tap("Set a limit");
  await type("Limit", "800");
  await tap("Save");
  shows(/^Spent: CZK.500 of CZK.800$/);
});

test.each([
  ["2027-12-10T08:00:00+01:00", "10 December 2027 · 09:00"],
  ["2027-12-10T10:00:00+01:00", "11 December 2027 · 09:00"],
])("at %s the Christmas reminder proposes a day that it accepts", async (now, proposed) => {
  await openChristmas({}, {now});
  await tap(/^Reminder for Christmas 2027/);
  await tap("Save");
  shows(proposed);
});

test("ticks do not carry over to another list", async () => {
  await openGifts({gifts: [giftOf("Anna", "Book")]});
  await hold(/^Book/);
  await tap("History", "radio");
  expect(screen.queryByRole("button", {name: "Delete selected"})).toBeNull();
});

describe("a sheet saves only what was changed in it, when a sync arrives meanwhile", () => {
  const arrives = (name, record) => act(() => putRecord(name, record));

  test("a gift", async () => {
    const book = giftOf("Anna", "Book");
    await openGifts({gifts: [book]});
    await tap(/^Book/);
    await arrives("gifts", {...book, price: 12, status: "given", givenAt: "2027-03-01"});
    await type("Gift", "Atlas");
    await tap("Save");
    expect(storedGifts()).toMatchObject([
      {title: "Atlas", price: 12, status: "given", givenAt: "2027-03-01"},
    ]);
  });

  test("a budget", async () => {
    const budget = {year: 2027, kind: "general", limit: 100, currency: "GBP"};
    await openGifts({budgets: [budget]});
    await tap("Change the limit");
    await arrives("budgets", {...budget, currency: "EUR"});
    await type("Limit", "150");
    await tap("Save");
    shows("Spent: €0 of €150");
  });

  test("the Christmas reminder", async () => {
    const reminder = {year: 2027, enabled: true, reminderDate: "2027-12-01"};
    await openChristmas({christmasSettings: [reminder]});
    await tap(/^Reminder for Christmas 2027/);
    await arrives("christmasSettings", {...reminder, reminderDate: "2027-11-15"});
    await tap("Remind me");
    await tap("Save");
    expect(useRecords.getState().christmasSettings).toEqual([
      {year: 2027, enabled: false, reminderDate: "2027-11-15"},
    ]);
  });
});

test("a double tap moves one idea to the shopping list, not also the one that takes its place", async () => {
  await openGifts({gifts: [giftOf("Anna", "Atlas"), giftOf("Anna", "Boots")]});
  async function touchFirstCart() {
    const [cart] = screen.getAllByRole("button", {name: /^Add to the shopping list/});
    fireEvent.press(cart, {nativeEvent: {pageX: 350, pageY: 400, timestamp: Date.now()}});
    await settle(150);
  }
  await touchFirstCart();
  await touchFirstCart();
  expect(storedGifts().map(({status}) => status)).toEqual(["toBuy", "idea"]);
  await settle(500);
  await touchFirstCart();
  expect(storedGifts().map(({status}) => status)).toEqual(["toBuy", "toBuy"]);
});
