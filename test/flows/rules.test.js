import {screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {launch, openTab, relaunch, settle, tap} from "../support/app";
import {notifier} from "../support/notifier";
import {family, ruleOf} from "../support/records";
import {openReminders, pendingTimes, pickTime} from "../support/rules";

const EVA = family({Eva: "1990-03-20"});
const shows = (text) => expect(screen.getAllByText(text)).not.toEqual([]);
const storedRules = () => useRecords.getState().reminderRules;

test("a type gets a time for the days before and a follow-up, and Settings sums them up", async () => {
  await launch({data: EVA});
  await openTab("Settings");
  shows("Celebrations: 09:00 · on the day");
  await tap("Reminders");
  await tap(/^Birthday/);
  await pickTime("Time", "08:00");
  await tap("7 days before");
  await tap("Another time on the days before");
  await tap("Again at 19:00 if not wished");
  await pickTime("Time of the follow-up", "20:30");
  shows("17:00 · 7 days before");
  await tap("Save");
  expect(pendingTimes()).toEqual(["03-13 16:00", "03-20 07:00", "03-20 19:30"]);
  shows("Sat 13 March, 17:00");
  await tap("Back");
  shows("Birthday: 08:00 · on the day 17:00 · 7 days before Again at 20:30 if not wished");

  await tap("Reminders");
  await tap(/^Birthday/);
  await tap("Another time on the days before");
  await tap("Again at 20:30 if not wished");
  await tap("Save");
  await relaunch();
  expect(pendingTimes()).toEqual(["03-13 07:00", "03-20 07:00"]);
});

test("a follow-up must be later than the time, and needs the day itself", async () => {
  await launch({data: EVA});
  await openReminders();
  await tap(/^Birthday/);
  await tap("Again at 19:00 if not wished");
  await pickTime("Time", "19:00");
  await tap("Save");
  shows("The follow-up must be later than the first reminder of the day.");
  await pickTime("Time", "18:59");
  await tap("3 days before");
  await tap("On the day");
  await tap("Save");
  shows(/^A follow-up needs a reminder on the day/);
  expect(storedRules()).toEqual([]);
  await tap("On the day");
  await tap("Save");
  expect(storedRules()).toMatchObject([{leadDays: [0, 3], followUpTime: "19:00"}]);
});

test("a follow-up that is switched on is valid at once, and only celebrations have one", async () => {
  await launch({tier: "pro", data: {reminderRules: [ruleOf("birthday", "22:30", [1])]}});
  await openReminders();
  await tap(/^Birthday/);
  await tap("Again at 23:59 if not wished");
  await tap("Save");
  expect(storedRules()).toMatchObject([{leadDays: [0, 1], followUpTime: "23:59"}]);
  await tap(/^Memorial/);
  expect(screen.queryByRole("switch", {name: /if not wished/})).toBeNull();
});

test("an event that fires while its type is off is listed, and can go back to the type's rule", async () => {
  const data = {
    ...family({Eva: "03-20", Jan: "03-21"}),
    reminderRules: [{...ruleOf("birthday", "09:00", [0]), enabled: false}],
  };
  data.events[0].reminderOverride = ruleOf("birthday", "07:15", [0]);
  await launch({data});
  await openReminders();
  expect(screen.queryByText("Jan")).toBeNull();
  expect(pendingTimes()).toEqual(["03-20 06:15"]);
  await tap("Eva");
  shows("Next reminder: Sat 20 March, 07:15");
  shows("Rule of the type “Birthday”");
  await tap("Go back to this rule");
  expect(screen.queryByText("Events with their own rule")).toBeNull();
  expect(pendingTimes()).toEqual([]);
});

test("on Free the locked types are one row, and a date beyond this year shows its year", async () => {
  await launch({data: family({Eva: "02-01"})});
  await openReminders();
  shows(/^Tue,? 1 February 2028, 09:00$/);
  shows("Anniversary, Work milestone, Memorial, Pet birthday, Other reminder");
  expect(screen.queryByText("Anniversary")).toBeNull();
});

test.each([
  ["GB", /^Notable day/, "Mother’s Day is today, 7 March"],
  ["GB", /^Name day/, "Eva has a name day today, 24 December"],
  ["CZ", /^Name day/, "Emanuel has a name day today, 26 March"],
])("with nothing of the type, the preview in %s for %s is true", async (country, row, text) => {
  await launch({data: {settings: {country}}});
  await openReminders();
  await tap(row);
  shows(text);
});

test("the weekly overview is set to a weekday and time, previewed, and turned off", async () => {
  await launch({data: family({Eva: "03-10"})});
  await openReminders();
  await tap("Weekly overview");
  await tap("Send it every week");
  await tap("Sunday", "radio");
  await pickTime("Time", "18:00");
  shows("Sun 7 March, 18:00");
  await tap("Save");
  shows("Sunday, 18:00");
  expect(useRecords.getState().settings.weeklyOverview).toEqual({weekday: 7, timeOfDay: "18:00"});
  expect(pendingTimes()).toEqual(["03-07 17:00", "03-10 08:00"]);
  const {title, body} = notifier.pending()[0];

  await tap("Weekly overview");
  for (const text of [title, body]) expect(screen.getAllByText(text)).toHaveLength(2);
  await tap("Send it every week");
  await tap("Save");
  expect(pendingTimes()).toEqual(["03-10 08:00"]);
});

test("an event says when it is next reminded of and by which rule, and a tap gives it its own", async () => {
  const groups = [{id: "g", name: "Family", color: "blue", reminder: {leadDays: [0, 7]}}];
  await launch({data: {...family({Eva: {birthday: "03-20", groupId: "g"}}), groups}});
  await tap(/^Eva/);
  await tap("Next reminder: Sat 13 March, 09:00. Rule of the group “Family”");
  await tap("Save");
  expect(useRecords.getState().events[0].reminderOverride).toBeFalsy();

  await tap(/^Next reminder/);
  await tap("Remind me");
  await tap("Save");
  expect(pendingTimes()).toEqual([]);
  await tap("Next reminder: Reminders are off. Its own rule");
  await tap("Go back to this rule");
  expect(pendingTimes()).toEqual(["03-13 08:00", "03-20 08:00"]);
});

test("a page that stays open says so once the reminder's time has passed", async () => {
  await launch({now: "2027-03-05T08:59:30+01:00", data: family({Eva: "03-05"})});
  await tap(/^Eva/);
  shows("Fri 5 March, 09:00");
  await settle(31000);
  shows(/^Sun,? 5 March 2028, 09:00$/);
  shows(/^This year’s time has passed/);
});
