import {act, screen} from "@testing-library/react-native";
import {Platform} from "react-native";
import Share from "react-native-share";
import {putRecord, useRecords} from "../../src/shared/stores/recordStore";
import {hold, launch, openTab, relaunch, tap, type} from "../support/app";
import {family} from "../support/records";

const lastShared = () => Share.open.mock.lastCall[0].message;

async function writeTo(details, more) {
  await launch({tier: "pro", data: {...family({Eva: details}), ...more}});
  await tap("People");
  await tap(/Eva/);
  await tap("Write wishes");
}

async function openTemplates() {
  await openTab("Settings");
  await tap("Wish templates");
}

test("a template is filled, edited and shared, and then Wished is offered", async () => {
  await writeTo({nameday: "12-24", birthday: "1990-03-05", nickname: "Evi"});
  await tap(/^37 today! Happy birthday, Evi/, "radio");
  expect(screen.getByDisplayValue(/^37 today!/)).toBeOnTheScreen();
  await type("Message", "Hooray, {name}!");
  await tap("Name day", "radio");
  await tap("Cancel");

  Share.open.mockResolvedValueOnce({dismissedAction: true});
  await tap("Share");
  expect(screen.queryByText("Did you send your wishes?")).toBeNull();
  await tap("Share");
  expect(lastShared()).toBe("Hooray, Evi!");
  await tap("Wished", "button");
  expect(useRecords.getState().wishLogs).toMatchObject([{eventId: "Eva birthday", onTime: true}]);
  await tap("Back");
  expect(screen.getByRole("checkbox", {name: /^Wished/})).toBeChecked();
});

test("an unknown age never shows, and a day still to come is not offered as Wished", async () => {
  await writeTo("06-01", {wishTemplates: [{id: "own", text: "Happy {age}th birthday, {name}!"}]});
  expect(screen.queryByText(/\{age\}|today!/)).toBeNull();
  await tap("Happy birthday, Eva!", "radio");
  await tap("Share");
  expect(lastShared()).toBe("Happy birthday, Eva!");
  expect(screen.queryByText("Did you send your wishes?")).toBeNull();
  await type("Message", "Mine");
  await tap("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("templates are added, edited and deleted, and built-in ones can come back", async () => {
  await launch({tier: "pro"});
  await openTemplates();
  await tap("Add template");
  await tap("Save");
  expect(screen.getByText("Enter some text.")).toBeOnTheScreen();
  await type("Text", "Cheers, {name}!");
  await tap("Name day", "radio");
  await tap("Save");
  await tap(/^All the best on your birthday/);
  await type("Text", "Many happy returns!");
  await tap("Save");
  await tap(/^Happy name day/);
  await tap("Delete");
  await tap("Delete");

  await relaunch();
  await openTemplates();
  expect(screen.getByRole("button", {name: "Cheers, {name}!"})).toHaveTextContent(/Name day$/);
  expect(screen.queryByText(/^All the best on your birthday|^Happy name day/)).toBeNull();
  await hold(/^Many happy returns!/);
  await tap("Select all");
  await tap("Delete selected");
  await tap("Delete");
  expect(screen.getByText("No templates yet")).toBeOnTheScreen();
  await tap("Bring back the ready-made templates");
  expect(screen.getByText(/^Happy name day/)).toBeOnTheScreen();
  expect(useRecords.getState().wishTemplates).toEqual([]);
});

test("four days after a 40th birthday, the wish is for 40", async () => {
  await writeTo({birthday: "1987-03-01", nameday: "12-24"});
  expect(screen.getByText(/^40 today!/)).toBeOnTheScreen();
});

test("a name day gets a name-day wish first, and an own text loses its sentence on age", async () => {
  const own = {id: "own", text: "Happy birthday, {name}! You are {age} years old."};
  await writeTo({name: "Eva Malá", nameday: "03-05"}, {wishTemplates: [own]});
  expect(screen.getByDisplayValue(/^Happy name day, Eva!/)).toBeOnTheScreen();
  expect(screen.getByText("Happy birthday, Eva!")).toBeOnTheScreen();
});

test("on Android a share reported as dismissed still offers Wished, and Not yet keeps the text", async () => {
  await writeTo("1990-03-05");
  await type("Message", "Mine");
  const android = jest.replaceProperty(Platform, "OS", "android");
  Share.open.mockResolvedValueOnce({dismissedAction: true});
  await tap("Share");
  android.restore();
  await tap("Not yet");
  await tap("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("a template's sheet saves only what was changed in it", async () => {
  const own = {id: "own", text: "Cheers!", eventType: null};
  await launch({tier: "pro", data: {wishTemplates: [own]}});
  await openTemplates();
  await tap("Cheers!");
  await act(() => putRecord("wishTemplates", {...own, text: "From the other phone"}));
  await tap("Name day", "radio");
  await tap("Save");
  expect(useRecords.getState().wishTemplates).toMatchObject([
    {text: "From the other phone", eventType: "nameday"},
  ]);
});
