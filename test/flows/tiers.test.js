// Every line of the Free and Pro lists, for each tier, through the screens.
import {screen} from "@testing-library/react-native";
import {setStringAsync} from "expo-clipboard";
import {openURL} from "expo-linking";
import {useRecords} from "../../src/shared/stores/recordStore";
import {addPerson, launch, openTab, settle, tap} from "../support/app";
import {shop} from "../support/fakeBilling";
import {notifier} from "../support/notifier";
import {family, ruleOf} from "../support/records";

jest.mock("expo-linking", () => ({
  canOpenURL: async () => true,
  openURL: jest.fn(async () => true),
}));
jest.mock("expo-clipboard", () => ({setStringAsync: jest.fn(async () => true)}));

const EVA = {birthday: "1990-03-15", nameday: "12-24", phone: "601 000 111"};
const gift = (title, status, occasion = "event") => ({
  id: title,
  personId: "Eva",
  title,
  status,
  occasion,
  currency: "CZK",
  year: 2027,
});
const MADE_ON_PRO = {
  ...family({Eva: {...EVA, anniversary: "2015-03-20"}}),
  gifts: [
    gift("Tea", "idea"),
    gift("Socks", "toBuy"),
    gift("Vase", "given"),
    gift("Skis", "idea", "christmas"),
  ],
  budgets: [{year: 2026, kind: "general", limit: 900, currency: "CZK"}],
  groups: [{id: "family", name: "Family", color: "blue"}],
  wishTemplates: [{id: "own", text: "Cheers!"}],
};

const crowd = (size) =>
  family(Object.fromEntries(Array.from({length: size}, (_, at) => [`Friend ${at}`, "06-01"])));
const chosenDays = (...keys) => ({
  notableDays: keys.map((key) => ({id: `CZ.${key}`, enabled: true})),
});

const paywall = () => screen.queryByRole("heading", {name: "Birthday Reminder Pro"});
const sees = (text) => () => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
const heading = (name) => () => expect(screen.getByRole("heading", {name})).toBeOnTheScreen();
const opened = (url) => () => expect(openURL).toHaveBeenLastCalledWith(url);
const holds = (name, count) => () => expect(useRecords.getState()[name]).toHaveLength(count);
const reminderDays = () =>
  notifier.pending().map(({fireAt}) => new Date(fireAt).toISOString().slice(0, 10));

// A step is the name of a control to tap, or a function.
const tab = (route) => () => openTab(route);
const EVAS_ROW = "Eva";
const SETTINGS = tab("Settings");
const GIFTS = [SETTINGS, /^Gifts & Shopping/];
const addsOlga = () => addPerson("Olga", {day: 1, month: "May"});

const FREE_LINES = [
  {line: "birthdays and name days", steps: [EVAS_ROW], works: sees(/^Name day/)},
  {line: "up to 25 people", data: crowd(24), steps: [addsOlga], works: holds("people", 25)},
  {
    line: "reminders, including advance ones",
    data: {reminderRules: [ruleOf("birthday", "09:00", [0, 7])]},
    steps: [() => settle(2000)],
    works: () =>
      expect(reminderDays()).toEqual(expect.arrayContaining(["2027-03-08", "2027-03-15"])),
  },
  {line: "countdown", steps: [], works: sees("in 10 days, turns 37")},
  {line: "call", steps: [EVAS_ROW, "Call"], works: opened("tel:601000111")},
  {
    line: "copy number",
    steps: [EVAS_ROW, "Copy number"],
    works: () => expect(setStringAsync).toHaveBeenCalledWith("601 000 111"),
  },
  {line: "today's name-day card", steps: [], works: sees(/Kazimír/)},
  {line: "yearly calendar", steps: [tab("Calendar")], works: sees("March")},
  {line: "basic stats with streak", steps: [tab("Stats")], works: sees(/streak/i)},
  {
    line: "three notable days",
    data: chosenDays("easter", "christmas"),
    steps: [SETTINGS, "Notable days", /^Mother’s Day/],
    works: holds("notableDays", 3),
  },
  {
    line: "themes",
    steps: [SETTINGS, /^Theme/, "Dark"],
    works: () => expect(useRecords.getState().settings.theme).toBe("dark"),
  },
];

// On lapsed Pro, `kept` must be on show before the last step, which must open the Paywall.
// `lockedSteps` replace `steps` where a locked screen has controls of its own.
const PRO_LINES = [
  {
    line: "unlimited entries",
    data: crowd(25),
    steps: ["Add person"],
    kept: /^Friend/,
    works: heading("New person"),
  },
  ...["Anniversary", "Work milestone", "Memorial", "Pet birthday", "Other reminder"].map(
    (name) => ({
      line: `the type ${name}`,
      steps: [EVAS_ROW, "Add event", () => tap(name, "radio")],
      works: () => expect(screen.getByRole("radio", {name})).toBeChecked(),
    }),
  ),
  {
    line: "events of nobody",
    steps: [() => settle(2000), "Add event"],
    kept: /^Anniversary/,
    works: () => expect(reminderDays()).toContain("2027-03-20"),
  },
  {
    line: "gift history",
    steps: [EVAS_ROW, /^Gift history/, "Add gift"],
    kept: "Vase",
    works: sees("Price"),
  },
  {line: "gift ideas", steps: [...GIFTS, "Add gift"], kept: "Tea", works: sees("Price")},
  {
    line: "shopping list",
    steps: [...GIFTS, "Shopping list", "Add gift"],
    kept: "Socks",
    works: sees("Price"),
  },
  {line: "budget", steps: [...GIFTS, "Set a limit"], kept: /^Gift budget/, works: sees("Limit")},
  {
    line: "Christmas mode",
    steps: [SETTINGS, /^Christmas mode/, "Add gift: Eva"],
    kept: "Skis",
    works: sees("Price"),
  },
  {line: "SMS", steps: [EVAS_ROW, /^SMS/], works: opened("sms:601000111")},
  {line: "WhatsApp", steps: [EVAS_ROW, /^WhatsApp/], works: opened("https://wa.me/420601000111")},
  {line: "wish sharing", steps: [EVAS_ROW, /^Write wishes/], works: sees("Share")},
  {
    line: "own templates",
    steps: [SETTINGS, /^Wish templates/, "Add template"],
    kept: "Cheers!",
    works: sees("Text"),
  },
  {line: "greeting cards", steps: [EVAS_ROW, /^Create card/], works: sees("Share the card")},
  {
    line: "full stats",
    steps: [tab("Stats")],
    lockedSteps: [tab("Stats"), "Unlock full stats"],
    works: heading("Average age"),
  },
  {
    line: "groups",
    steps: [SETTINGS, /^Groups/, "Add group"],
    kept: "Family",
    works: sees("Group name"),
  },
  {line: "filtering", steps: ["Filter"], works: sees("All types")},
  {
    line: "the full notable-day catalog",
    data: chosenDays("easter", "christmas", "new-year"),
    steps: [SETTINGS, "Notable days", /^Mother’s Day/],
    works: holds("notableDays", 4),
  },
  {
    line: "import and export",
    steps: [SETTINGS, /^Import and export/],
    works: heading("Import and export"),
  },
  {line: "Drive backup and sync", steps: [SETTINGS, /^Backup/], works: heading("Backup")},
  {
    line: "no ads",
    steps: [],
    lockedSteps: [/^Get Pro/],
    works: () => expect(screen.queryByText(/^Get Pro/)).toBeNull(),
  },
];

async function launchAs(tier, data) {
  jest.clearAllMocks();
  const saved = tier === "Free" ? family({Eva: EVA}) : MADE_ON_PRO;
  shop.reachable = tier === "lapsed Pro";
  await launch({
    tier: tier === "Free" ? "free" : "pro",
    data: {...saved, ...data, settings: {country: "CZ"}},
  });
  if (tier === "lapsed Pro") await tap("OK");
}

const take = (step) => (typeof step === "function" ? step() : tap(step));

async function expectWorking(tier, {data, steps, works}) {
  await launchAs(tier, data);
  for (const step of steps) await take(step);
  expect(paywall()).toBeNull();
  works();
}

async function expectLocked(tier, {data, steps, lockedSteps = steps, kept}) {
  await launchAs(tier, data);
  const before = useRecords.getState();
  for (const step of lockedSteps.slice(0, -1)) if (!paywall()) await take(step);
  if (tier === "lapsed Pro") {
    expect(paywall()).toBeNull();
    if (kept) sees(kept)();
  }
  if (!paywall()) await take(lockedSteps.at(-1));
  expect(paywall()).toBeOnTheScreen();
  expect(useRecords.getState()).toBe(before);
  expect(reminderDays()).not.toContain("2027-03-20");
}

describe.each(["Free", "Pro", "lapsed Pro"])("%s", (tier) => {
  const isPro = tier === "Pro";
  test.each(FREE_LINES)("has $line", (row) => expectWorking(tier, row));
  test.each(PRO_LINES)(`${isPro ? "has" : "meets the Paywall for"} $line`, (row) =>
    (isPro ? expectWorking : expectLocked)(tier, row),
  );
});

test("acceptance check 2: with 25 people on Free, + opens the Paywall and adds no one", async () => {
  await launch({data: crowd(25)});
  await tap("Add person");
  expect(paywall()).toBeOnTheScreen();
  sees("The limit on Free is 25.")();
  await tap("Back");
  expect(screen.queryByText("New person")).toBeNull();
  holds("people", 25)();
});
