import AsyncStorage from "@react-native-async-storage/async-storage";
import {screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {
  addPerson,
  fillDate,
  hold,
  launch,
  relaunch,
  returnAt,
  settle,
  tap,
  type,
} from "../support/app";
import {notifier} from "../support/notifier";
import {family} from "../support/records";

const MARCH_10 = {day: 10, month: "March", year: 1990};

test("acceptance check 1: a new person shows their countdown and age", async () => {
  await launch({now: "2025-03-05T12:00:00+01:00", fresh: true});
  await tap("Continue");
  await tap("Allow notifications");
  expect(screen.getByText("No one yet – add your first person")).toBeOnTheScreen();
  await addPerson("Eva Malá", MARCH_10);
  expect(screen.getByText("in 5 days, turns 35")).toBeOnTheScreen();
  await relaunch();
  expect(screen.getByText("in 5 days, turns 35")).toBeOnTheScreen();
});

test("acceptance check 5: going back with unsaved text asks, and Cancel keeps it", async () => {
  await launch();
  await tap("Add person");
  await tap("Back");
  expect(screen.queryByText("Discard changes?")).toBeNull();

  await tap("Add person");
  await type("Name", "Eva");
  await tap("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  await tap("Cancel");
  expect(screen.getByDisplayValue("Eva")).toBeOnTheScreen();
  await tap("Back");
  await tap("Discard");
  expect(screen.queryByDisplayValue("Eva")).toBeNull();
  expect(useRecords.getState().people).toEqual([]);
});

test("acceptance check 6: 29 February falls on the 28th in a common year", async () => {
  await launch({now: "2027-02-20T12:00:00+01:00"});
  await addPerson("Ida", {day: 29, month: "February", year: 1992});
  expect(screen.getByText("Birthday · 28 February")).toBeOnTheScreen();
  expect(screen.getByText("in 8 days, turns 35")).toBeOnTheScreen();
});

test("acceptance check 11: Select all and delete asks, then shows the empty state", async () => {
  const gifts = [
    {
      id: "g",
      personId: "Eva",
      occasion: "event",
      title: "Tea",
      currency: "CZK",
      status: "idea",
      year: 2027,
    },
  ];
  await launch({
    tier: "pro",
    data: {...family({Eva: {birthday: "1990-03-10", nameday: "12-24"}, Jan: "06-01"}), gifts},
  });
  await hold(/Jan/);
  await tap("Select all");
  await tap("Delete selected");
  expect(screen.getByText(/2 people\s+3 events with their reminders\s+1 gift/)).toBeOnTheScreen();
  await tap("Delete");
  expect(screen.getByText("No one yet – add your first person")).toBeOnTheScreen();
  expect(useRecords.getState()).toMatchObject({people: [], events: [], gifts: []});
});

test("late on the birthday it is still today, and every countdown moves on at midnight", async () => {
  await launch({now: "2027-03-10T22:45:00+01:00", data: family({Eva: "1990-03-10", Jan: "03-15"})});
  expect(screen.getByText("Today, turns 37")).toBeOnTheScreen();
  expect(screen.getByText("in 5 days")).toBeOnTheScreen();
  await settle(75 * 60000);
  expect(screen.getByText("Yesterday, turned 37")).toBeOnTheScreen();
  expect(screen.getByText("in 4 days")).toBeOnTheScreen();
  await returnAt("2027-03-14T09:00:00+01:00");
  expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
  expect(screen.queryByText("Not wished yet")).toBeNull();
});

test("a date saved in Berlin is the same in Los Angeles, and a blank year stays blank", async () => {
  await launch({zone: "Europe/Berlin"});
  await addPerson("Eva", {day: 10, month: "March"});
  await launch({zone: "America/Los_Angeles", data: useRecords.getState()});
  expect(screen.getByText("Birthday · 10 March")).toBeOnTheScreen();
  expect(screen.getByText("in 6 days")).toBeOnTheScreen();
  expect(useRecords.getState().events[0].year).toBeNull();
});

test.each([
  [{day: 31, month: "April"}, "There is no such date."],
  [{day: 29, month: "February", year: 1990}, "There is no such date."],
  [{day: 6, month: "March", year: 2027}, "This date is in the future."],
  [{day: 6, month: "March", year: 90}, "Enter the year with four digits."],
])("the birthday %j is refused beside its field", async (birthday, message) => {
  await launch();
  await addPerson("Eva", birthday);
  expect(screen.getByRole("alert", {name: message})).toBeOnTheScreen();
  expect(useRecords.getState().people).toEqual([]);
});

test("a birthday and a name day belong to one person, and an edit keeps both", async () => {
  await launch();
  await tap("Add person");
  await type("Name", "Eva");
  await fillDate("Birthday", MARCH_10);
  await fillDate("Name day", {day: 24, month: "December"});
  await tap("Save");
  const {people, events} = useRecords.getState();
  expect(events.map(({personId}) => personId)).toEqual([people[0].id, people[0].id]);

  await returnAt("2027-03-06T08:00:00+01:00");
  await tap(/Birthday · 10 March/);
  await tap("Edit person");
  await type("Name", "Eva Malá");
  await type("Name day: Day", "25");
  await tap("Save");
  expect(screen.getByText("Eva Malá")).toBeOnTheScreen();
  expect(useRecords.getState().events).toMatchObject([
    {id: events[0].id, trackedSince: "2027-03-05"},
    {id: events[1].id, day: 25, trackedSince: "2027-03-06"},
  ]);
});

test("a one-off reminder needs a title and a year, and leaves Upcoming after its day", async () => {
  await launch({tier: "pro"});
  await tap("Add event");
  await tap("Once");
  await fillDate("Date", {day: 9, month: "March"});
  await tap("Save");
  expect(screen.getAllByRole("alert")).toHaveLength(2);
  await type("Title", "Dentist");
  await type("Date: Year", "2027");
  await tap("Save");
  expect(screen.getByText("in 4 days")).toBeOnTheScreen();
  await returnAt("2027-03-10T08:00:00+01:00");
  expect(screen.queryByText("Dentist")).toBeNull();
});

test("search ignores case and accents, knows labels and nicknames, and forgives a typo", async () => {
  const data = family({
    "Jiří Dvořák": "06-01",
    "Eva Malá": {birthday: "07-01", labels: ["Choir"], nickname: "Evička"},
    "No Dates": {},
  });
  await launch({data});
  const found = async (query) => {
    await type("Search by name or label", query);
    return data.people.map(({name}) => name).filter((name) => screen.queryByText(name));
  };
  for (const query of ["JIRI", "dvorak j", "dvorek", "jrii"])
    expect(await found(query)).toEqual(["Jiří Dvořák"]);
  for (const query of ["choir", "evick"]) expect(await found(query)).toEqual(["Eva Malá"]);
  expect(await found("dates")).toEqual(["No Dates"]);
  expect(await found("xylophone")).toEqual([]);
});

test("a failed save is shown, and Try again stores the change", async () => {
  await launch();
  AsyncStorage.cutAfter(0);
  await addPerson("Eva", MARCH_10);
  expect(screen.getByText("Your latest changes are not saved")).toBeOnTheScreen();
  AsyncStorage.cutAfter(Infinity);
  await tap("Try again");
  expect(screen.queryByText("Your latest changes are not saved")).toBeNull();
  await relaunch();
  expect(screen.getByText("Eva")).toBeOnTheScreen();
});

test("clearing a birthday removes its event and keeps the person", async () => {
  await launch({data: family({Eva: {birthday: "1990-03-10", nameday: "12-24"}})});
  await tap(/Birthday · 10 March/);
  await tap("Edit person");
  await tap("Clear the date: Birthday");
  await tap("Save");
  expect(useRecords.getState()).toMatchObject({
    people: [{name: "Eva"}],
    events: [{type: "nameday"}],
  });
});

test("a pet's birthday is headed by the pet, in the list and in its reminder", async () => {
  const {people, events} = family({Eva: {pet: "2020-03-10"}});
  await launch({tier: "pro", data: {people, events: [{...events[0], title: "Rex"}]}});
  expect(screen.getByText("Rex (Eva)")).toBeOnTheScreen();
  expect(screen.getByText("Pet birthday · 10 March")).toBeOnTheScreen();
  expect(notifier.pending()[0].title).toBe("🐾 Rex (Eva) turns 7 today, 10 March");
});
