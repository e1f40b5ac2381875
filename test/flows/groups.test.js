import {screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {hold, launch, openTab, tap, type} from "../support/app";
import {family} from "../support/records";
import {openReminders, pendingTimes} from "../support/rules";

const listed = () => screen.queryAllByText(/^(Eva|Jan)$/).map((node) => node.props.children);

test("a group is made from Person edit, and filters Upcoming together with a type", async () => {
  const data = family({Eva: {birthday: "03-10", nameday: "12-24"}, Jan: "03-20"});
  await launch({tier: "pro", data});
  await tap(/^Eva/);
  await tap("Edit person");
  await tap("Create a group");
  await tap("Add group");
  await type("Group name", " Family ");
  await tap("Mint", "radio");
  await tap("Save");
  await tap("Back");
  await tap("Family", "radio");
  await tap("Save");
  await tap("Back");
  expect(useRecords.getState().groups).toMatchObject([{name: "Family", color: "mint"}]);

  await tap("Filter");
  await tap("Family", "radio");
  expect(listed()).toEqual(["Eva", "Eva"]);
  await tap("Name day", "radio");
  await tap("Close");
  expect(listed()).toEqual(["Eva"]);
  await tap(/^Clear the filter/);
  expect(listed().sort()).toEqual(["Eva", "Eva", "Jan"]);
});

test("a group is renamed, needs a name of its own, and leaves its people when deleted", async () => {
  const groups = ["Family", "Work"].map((name) => ({id: name, name, color: "blue"}));
  const data = {...family({Eva: {birthday: "03-10", groupId: "Work"}}), groups};
  await launch({tier: "pro", data});
  await openTab("Settings");
  await tap("Groups");
  await tap("1 person");
  await tap("Edit group");
  for (const [name, error] of [
    [" ", "Enter a name."],
    ["fámily", "There is already a group with this name."],
  ]) {
    await type("Group name", name);
    await tap("Save");
    expect(screen.getByText(error)).toBeOnTheScreen();
  }
  await type("Group name", "Office");
  await tap("Save");
  await tap("Back");

  await hold("Office");
  await tap("Select all");
  await tap("Delete selected");
  expect(screen.getByText("Delete 2 groups?")).toBeOnTheScreen();
  await tap("Delete");
  expect(screen.getByText("No groups yet")).toBeOnTheScreen();
  expect(useRecords.getState().people).toMatchObject([{name: "Eva", groupId: null}]);
});

const office = (reminder) => ({
  ...family({Eva: {birthday: "03-20", groupId: "Work"}, Jan: "03-25"}),
  groups: [{id: "Work", name: "Work", color: "blue", reminder}],
});
const groupIds = () => useRecords.getState().people.map(({groupId}) => groupId ?? null);

test("a group lists its people, and gets its own days, then none, then the usual ones", async () => {
  await launch({tier: "pro", data: office()});
  await openReminders();
  await tap("Give a group a rule");
  await tap("Work");
  expect(listed()).toEqual(["Eva"]);
  for (const [taps, times] of [
    [
      ["Its own days", "7 days before", "On the day"],
      ["03-13 08:00", "03-25 08:00"],
    ],
    [["Not at all"], ["03-25 08:00"]],
    [["As for everyone"], ["03-20 08:00", "03-25 08:00"]],
  ]) {
    await tap("Group reminders");
    for (const name of [...taps, "Save"]) await tap(name);
    expect(pendingTimes()).toEqual(times);
  }
});

test("after Pro ends a group's rule goes on, is listed, and can be removed", async () => {
  await launch({data: office({enabled: true, leadDays: [7]})});
  expect(pendingTimes()).toEqual(["03-13 08:00", "03-25 08:00"]);
  await openReminders();
  await tap("7 days before");
  await tap("Remove the rule");
  await tap("Delete");
  expect(pendingTimes()).toEqual(["03-20 08:00", "03-25 08:00"]);
});

test("a group's people are ticked in a list, and its page closes when it is deleted", async () => {
  await launch({tier: "pro", data: office()});
  await openTab("Settings");
  await tap("Groups");
  await tap("Work");
  await tap("Choose its people");
  await tap("Eva", "checkbox");
  await type("Search by name or label", "ja");
  await tap("Jan", "checkbox");
  await tap("Back");
  await tap("Cancel");
  await tap("Save");
  expect(groupIds()).toEqual([null, "Work"]);
  expect(listed()).toEqual(["Jan"]);
  await tap("Delete group");
  await tap("Delete");
  expect(screen.getByText("No groups yet")).toBeOnTheScreen();
});

test("selected people are put in a group, or in a new one", async () => {
  await launch({tier: "pro", data: office()});
  await hold(/Jan/);
  await tap("Put in a group");
  await tap("Work");
  expect(groupIds()).toEqual(["Work", "Work"]);

  await hold(/Jan/);
  await tap("Select all");
  await tap("Put in a group");
  await type("New group", " Family ");
  await tap("Save");
  const [, created] = useRecords.getState().groups;
  expect(created.name).toBe("Family");
  expect(groupIds()).toEqual([created.id, created.id]);
});
