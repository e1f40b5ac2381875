import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, fireEvent, screen} from "@testing-library/react-native";
import {openURL} from "expo-linking";
import {startNotificationHandlers} from "../../src/notifications/background/startNotificationHandlers";
import {refill} from "../../src/notifications/lib/handleEvent";
import {useDevice} from "../../src/shared/stores/deviceStore";
import {
  changeSettings,
  putRecord,
  useRecords,
  useStorageStatus,
} from "../../src/shared/stores/recordStore";
import {
  addPerson,
  fillDate,
  launch,
  openTab,
  relaunch,
  returnAt,
  settle,
  tap,
  type,
} from "../support/app";
import {notifier} from "../support/notifier";
import {phone} from "../support/phone";
import {family, ruleOf} from "../support/records";
import {openReminders, pickTime} from "../support/rules";

jest.mock("expo-linking", () => ({openURL: jest.fn(async () => {})}));

const times = () => notifier.pending().map(({fireAt}) => new Date(fireAt).toISOString());
const titles = () => notifier.pending().map(({title}) => title);
const EVA = family({Eva: {birthday: "1990-03-10", phone: "+420 601 000 111"}});

beforeAll(startNotificationHandlers);

async function press(notification, action) {
  await act(() => notifier.press(notification, action));
  await settle();
}

test("acceptance check 3: lead days 0 and 7 give two notifications", async () => {
  await launch();
  await openReminders();
  await tap(/^Birthday/);
  await tap("7 days before");
  expect(screen.getByText(/^Eva turns 7 in 7 days, /)).toBeOnTheScreen();
  await tap("Save");
  await tap("Back");
  await openTab("Upcoming");
  await addPerson("Eva", {day: 13, month: "March", year: 1990});
  expect(times()).toEqual(["2027-03-06T08:00:00.000Z", "2027-03-13T08:00:00.000Z"]);
  expect(titles()).toEqual([
    "Eva turns 37 in 7 days, Saturday 13 March",
    "Eva turns 37 today, 13 March",
  ]);
});

test("each type has its own time, and an event can override its type", async () => {
  await launch({data: family({Eva: {birthday: "03-10", nameday: "03-11"}, Jan: "03-12"})});
  await tap(/Jan/);
  await tap(/^Birthday/);
  await tap(/^Next reminder/);
  await pickTime("Time", "07:15");
  await tap("Save");
  await tap("Save");
  await tap("Back");
  await openReminders();
  await tap(/^Name day/);
  await pickTime("Time", "18:30");
  await tap("Save");
  expect(times()).toEqual([
    "2027-03-10T08:00:00.000Z",
    "2027-03-11T17:30:00.000Z",
    "2027-03-12T06:15:00.000Z",
  ]);
  expect(screen.getByText("18:30 · on the day")).toBeOnTheScreen();
  expect(screen.getByText("Covered until 9 March 2028")).toBeOnTheScreen();
  expect(screen.getByText("Eva has a name day today, 11 March")).toBeOnTheScreen();

  await tap(/^Name day/);
  await tap("Remind me");
  await tap("Save");
  expect(times()).toHaveLength(2);
});

test("renaming rewrites the text, and deleting leaves nothing behind", async () => {
  await launch({data: {...EVA, reminderRules: [ruleOf("birthday", "09:00", [0, 2])]}});
  await tap(/Eva/);
  await tap("Edit person");
  await type("Name", "<b>Tom & Co</b>");
  await tap("Save");
  expect(titles()).toEqual([
    "<b>Tom & Co</b> turns 37 in 2 days, Wednesday 10 March",
    "<b>Tom & Co</b> turns 37 today, 10 March",
  ]);
  await tap("Delete person");
  await tap("Delete");
  expect(titles()).toEqual([]);
});

test("refused permission shows the banner and schedules nothing, until it is granted", async () => {
  notifier.status.granted = false;
  await launch({data: EVA});
  expect(titles()).toEqual([]);
  await tap("Open system settings");
  expect(notifier.openedSettings).toEqual(["permission"]);
  notifier.status.granted = true;
  await returnAt();
  expect(screen.queryByText("Notifications are off")).toBeNull();
  expect(titles()).toHaveLength(1);
});

test("the Reminders screen offers a fix for each obstacle, and a test notification", async () => {
  Object.assign(notifier.status, {exact: false, batterySaving: true, blockedChannels: ["ahead"]});
  await launch({data: EVA});
  expect(screen.getByText("“Days ahead” notifications are off")).toBeOnTheScreen();
  await openReminders();
  screen
    .getAllByRole("button", {name: "Open system settings"})
    .forEach((button) => fireEvent.press(button));
  expect(notifier.openedSettings).toEqual(["channel", "exact", "battery"]);
  await tap("Send a test notification");
  expect(notifier.shown).toMatchObject([{title: "This is a test"}]);
});

test("a reminder that the phone refuses is shown as a problem, and the rest are set", async () => {
  const schedule = jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("refused"));
  await launch({data: family({Eva: "03-10", Jan: "03-12"})});
  expect(titles()).toEqual(["Jan has a birthday today, 12 March"]);
  await tap("Try again");
  expect(titles()).toHaveLength(2);
  expect(screen.queryByText("Some reminders could not be set")).toBeNull();
  schedule.mockRestore();
});

test("an edit that changes no reminder makes no call to the phone", async () => {
  await launch({data: EVA});
  const spies = ["prepare", "pendingIds", "schedule", "cancel", "cancelAll"].map((name) =>
    jest.spyOn(notifier, name),
  );
  await act(() => putRecord("people", {...useRecords.getState().people[0], note: "Likes tea"}));
  await act(() => changeSettings({theme: "dark"}));
  await settle();
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  spies.forEach((spy) => spy.mockRestore());
});

test("opened in another zone, the reminder moves to that zone's time and comes once", async () => {
  await launch({data: family({Eva: "03-10", Jan: "03-12"})});
  notifier.fireNext();
  phone.zone = "America/New_York";
  await returnAt("2027-03-10T07:00:00-05:00");
  expect(times()).toEqual(["2027-03-12T14:00:00.000Z", "2028-03-10T14:00:00.000Z"]);
});

test("a tap opens the person, also from a cold start, and Call dials", async () => {
  await launch({data: EVA});
  const shown = notifier.fireNext();
  notifier.startedBy = {...shown, action: "call"};
  await relaunch();
  await press(shown, "call");
  expect(screen.getByText("37 years old · 10 March 1990")).toBeOnTheScreen();
  expect(openURL.mock.calls).toEqual([["tel:+420601000111"]]);
});

test("a press that arrives before the data has loaded is kept, and handled once", async () => {
  await launch({data: family({Ida: "1990-03-11"})});
  const shown = notifier.fireNext();
  screen.unmount();
  useStorageStatus.setState({phase: "loading"});
  await notifier.press(shown, "open");
  await relaunch();
  expect(screen.getByRole("button", {name: "Edit person"})).toBeOnTheScreen();

  // Android creates the Activity again, and gives the same press as the initial notification.
  jest.setSystemTime(Date.now() + 3600000);
  notifier.startedBy = {...shown, action: "open"};
  await relaunch();
  expect(screen.queryByRole("button", {name: "Edit person"})).toBeNull();
});

test("a tap on a shared notification opens that day's list", async () => {
  await launch({data: family({Eva: "03-11", Jan: "03-11", Olga: "03-12"})});
  await press(notifier.fireNext(), "open");
  expect(screen.getByRole("heading", {name: /Thursday,? 11 March/})).toBeOnTheScreen();
  expect(screen.getByText("Jan")).toBeOnTheScreen();
  expect(screen.queryByText("Olga")).toBeNull();
});

test("Remind me later survives edits and a restart, and Wished cancels it", async () => {
  await launch({data: EVA});
  const shown = notifier.fireNext();
  expect(shown.actions).toEqual(["call", "wished", "later"]);
  await press(shown, "later");
  await addPerson("Jan", {day: 1, month: "June"});
  await relaunch();
  expect(times()[0]).toBe("2027-03-10T09:00:00.000Z");

  await press(notifier.fireNext(), "later");
  expect(times()[0]).toBe("2027-03-10T10:00:00.000Z");
  await press(shown, "wished");
  expect(useRecords.getState().wishLogs).toMatchObject([
    {eventId: "Eva birthday", occurrenceYear: 2027, onTime: true},
  ]);
  expect(times()[0]).toBe("2027-06-01T07:00:00.000Z");
});

test("adding a memorial offers to stop the celebrations, and deletes nothing", async () => {
  await launch({tier: "pro", data: family({Grandma: {birthday: "1946-03-10", nameday: "07-26"}})});
  await tap(/turns 81/);
  await tap("Add event");
  await tap("Memorial");
  await fillDate("Date", {day: 2, month: "April", year: 2025});
  await tap(/mark as having died/, "switch");
  await tap("Save");
  await tap("Back");
  expect(screen.queryByText(/turns 81/)).toBeNull();
  expect(screen.getByText(/2 years since passing/)).toBeOnTheScreen();
  expect(notifier.pending()).toMatchObject([
    {
      title: "Remembering Grandma: 2 years today, 2 April",
      channel: "memorials",
      actions: ["later"],
    },
  ]);
  expect(useRecords.getState().events).toHaveLength(3);
});

test("on Free a Pro type stays visible, says that it is paused, and is not scheduled", async () => {
  await launch({data: family({Eva: {anniversary: "2015-03-20"}})});
  expect(screen.getByText("Reminders paused on Free")).toBeOnTheScreen();
  expect(titles()).toEqual([]);
});

test("a celebration of the last three days stays until it is wished", async () => {
  await launch({data: family({Eva: "03-02", Jan: "03-01"})});
  expect(screen.getByText("3 days ago")).toBeOnTheScreen();
  expect(screen.queryByText("4 days ago")).toBeNull();
  await tap("Wished: Eva");
  expect(screen.queryByText("Not wished yet")).toBeNull();
  expect(useRecords.getState().wishLogs).toMatchObject([{onTime: false}]);
});

test("a launch names the reminders that the phone held back, and offers the setting", async () => {
  notifier.canHoldBack = true;
  await launch({data: family({Eva: "03-10", Jan: "03-20"})});
  jest.setSystemTime(new Date("2027-03-16T12:00:00+01:00"));
  await relaunch();
  expect(screen.getByText(/^Eva · 10 March\sBattery saving/)).toBeOnTheScreen();
  await tap("Open system settings");
  expect(notifier.openedSettings).toEqual(["background"]);
  await relaunch();
  expect(screen.queryByText("The phone held reminders back")).toBeNull();
});

test("Upcoming asks once for exact alarms", async () => {
  notifier.status.exact = false;
  await launch({data: EVA});
  await tap("Open system settings");
  expect(notifier.openedSettings).toEqual(["exact"]);
  await relaunch();
  expect(screen.queryByText("Reminders can be an hour late")).toBeNull();
});

test("on Pro, a background pass after a storage reset keeps the Pro reminders", async () => {
  await launch({tier: "pro", data: family({Eva: {anniversary: "2015-03-20"}})});
  await returnAt();
  await settle(6000);
  screen.unmount();
  AsyncStorage.values.clear();
  useStorageStatus.setState({phase: "loading"});
  await refill();
  expect(times()).toEqual(["2027-03-20T08:00:00.000Z"]);
  await relaunch();
  expect(useDevice.getState().recoveryToShow).toBe(true);
});
