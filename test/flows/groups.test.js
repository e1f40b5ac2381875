import {screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {hold, launch, openTab, tap, type} from "../support/app";
import {family} from "../support/records";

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

  await hold("Office");
  await tap("Select all");
  await tap("Delete selected");
  expect(screen.getByText("Delete 2 groups?")).toBeOnTheScreen();
  await tap("Delete");
  expect(screen.getByText("No groups yet")).toBeOnTheScreen();
  expect(useRecords.getState().people).toMatchObject([{name: "Eva", groupId: null}]);
});
