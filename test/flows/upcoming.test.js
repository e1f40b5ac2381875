import {act, screen} from "@testing-library/react-native";
import {openURL} from "expo-linking";
import {useTap} from "../../src/notifications/stores/tapStore";
import {epochDayOfIso} from "../../src/shared/domain/days";
import {useRecords} from "../../src/shared/stores/recordStore";
import {hold, launch, returnAt, settle, tap, type} from "../support/app";
import {eventOn, family} from "../support/records";

jest.mock("expo-linking", () => ({openURL: jest.fn(async () => true)}));
jest.mock("../../src/shared/components/Mascot", () => {
  const {View} = require("react-native");
  return function Mascot() {
    return <View testID="mascot" />;
  };
});

// The app opens on Friday 5 March 2027.
const CZECH = {country: "CZ"};
const DENTIST = eventOn("2027-02-01", {
  id: "dentist",
  type: "other",
  repeat: "once",
  title: "Dentist",
});

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const searchFor = (query) => type("Search by name or label", query);
const control = (name) => screen.getByRole(/button|checkbox/, {name});
const plain = (text) => [text].flat().join("");
/** The headings under the screen's title, in the order of the list's items. */
const headings = () =>
  screen
    .getAllByRole("heading")
    .slice(1)
    .map(({props}) => plain(props.children));

describe("the list", () => {
  test("today leads, then the name days, the next 7 days and each month", async () => {
    const data = family({
      Eva: "1937-03-05",
      Jan: "03-12",
      Ida: "03-13",
      Tom: "04-01",
      Ola: "01-02",
    });
    await launch({data: {...data, settings: CZECH}});
    expect(headings()).toEqual([
      "Today",
      "Today’s name day",
      "Next 7 days",
      "March",
      "April",
      "January 2028",
    ]);
    shows("Birthday · 12 March (Fri)");
    shows("Tomorrow: Miroslav");
  });

  test("today's card has the age, the round mark, Call and a box to tick", async () => {
    await launch({data: family({Eva: {birthday: "1937-03-05", phone: "+420 601 000 111"}})});
    ["Today, turns 90", "Milestone"].forEach(shows);
    await tap("Call: Eva");
    expect(openURL).toHaveBeenLastCalledWith("tel:+420601000111");
    expect(control("Wished: Eva")).not.toBeChecked();
    await tap("Wished: Eva");
    expect(control("Wished: Eva")).toBeChecked();
  });

  test("many on one day are rows that keep Call and Wished", async () => {
    await launch({data: family({A: "1991-03-05", B: {birthday: "03-05", phone: "1"}, C: "03-05"})});
    shows("Birthday · Today, turns 36");
    expect(control("Call: A")).toBeDisabled();
    expect(control("Call: B")).toBeEnabled();
    expect(screen.getAllByRole("checkbox")).toHaveLength(3);
  });

  test("only round ones are marked", async () => {
    await launch({data: family({Eva: "1987-04-01", Jan: "1988-04-02"})});
    expect(control(/Eva/)).toHaveTextContent(/Milestone/);
    expect(control(/Jan/)).not.toHaveTextContent(/Milestone/);
  });

  test.each([
    [{type: "anniversary"}, "2021-03-09", "in 4 days, 6 years together"],
    [{type: "work"}, "2026-03-09", "in 4 days, 1 year at work"],
    [{type: "memorial"}, "2022-03-09", "in 4 days, 5 years since passing"],
    [{type: "other"}, "2019-03-09", "in 4 days, since 2019"],
    [{type: "other", repeat: "once"}, "2028-03-04", "in 365 days"],
    [{type: "other", repeat: "once"}, "2028-06-05", "in 15 months"],
    [{type: "other", repeat: "once"}, "2031-08-19", "in 4 years"],
  ])("%j on %s reads %j", async (fields, date, status) => {
    await launch({tier: "pro", data: {events: [eventOn(date, {id: "e", title: "X", ...fields})]}});
    shows(status);
  });

  test("a date's day and month cannot be parted by a line break", async () => {
    await launch({data: family({Eva: "09-24"})});
    const raw = {normalizer: (text) => text};
    expect(screen.getByText("Birthday · 24\u00a0September", raw)).toBeOnTheScreen();
    expect(screen.getByText(/^Friday,? 5\u00a0March$/, raw)).toBeOnTheScreen();
  });

  test("Not wished yet leaves out days from before a person was added or imported", async () => {
    const {people, events} = family({
      Known: "03-03",
      Typed: "03-03",
      Imported: {birthday: "03-03", createdAt: "2027-03-03T23:30:00Z"},
    });
    const since = {Known: "2027-03-03", Typed: "2027-03-04", Imported: "2020-01-01"};
    const tracked = events.map((event) => ({...event, trackedSince: since[event.personId]}));
    await launch({data: {people, events: tracked}});
    expect(screen.getAllByRole("checkbox")).toEqual([control("Wished: Known")]);
  });

  test("a late tick clears its row, and can be undone", async () => {
    await launch({data: family({Eva: "03-04"})});
    await tap("Wished: Eva");
    lacks("Not wished yet");
    await tap("Undo");
    expect(control("Wished: Eva")).not.toBeChecked();
  });

  test("the pet of an owner who died stays in the list and in search", async () => {
    const {people, events} = family({
      Eva: {birthday: "1940-03-09", pet: "2020-03-10", deceased: true},
    });
    const named = events.map((event) => (event.type === "pet" ? {...event, title: "Rex"} : event));
    await launch({tier: "pro", data: {people, events: named}});
    for (const query of ["", "rex", "eva"]) {
      await searchFor(query);
      shows("Rex (Eva)");
      lacks(/turns 87/);
    }
  });
});

describe("the mascot", () => {
  const mascots = () => screen.queryAllByTestId("mascot").length;

  test("takes no room when it has nothing to say", async () => {
    await launch({data: family({Eva: "04-01"})});
    expect(mascots()).toBe(0);
  });

  test("stays away from a memorial, which has no Call or Wished", async () => {
    const data = family({Karel: {memorial: "2022-03-05", phone: "1"}, Eva: "04-01"});
    await launch({tier: "pro", data: {...data, settings: CZECH}});
    ["Today, 5 years since passing", "Kazimír"].forEach(shows);
    expect(mascots()).toBe(0);
    ["Call", "Wished"].forEach(lacks);
    await returnAt("2027-03-06T08:00:00+01:00");
    expect(mascots()).toBe(1);
  });

  test("offers today's name day to someone who has none, by name or nickname", async () => {
    const data = family({
      "Pepa Malý": "06-01",
      "Josef Novák": {nameday: "03-19"},
      "Josef Starý": {deceased: true},
      "Karel Josef": "06-02",
    });
    await launch({now: "2027-03-19T08:00:00+01:00", data: {...data, settings: CZECH}});
    expect(screen.getAllByText(/add this name day/)).toHaveLength(1);
    await tap("Pepa Malý: add this name day");
    expect(useRecords.getState().events.at(-1)).toMatchObject({
      personId: "Pepa Malý",
      nameDayKey: "CZ/Josef/fixed:03-19",
    });
    lacks(/add this name day/);
    expect(control("Wished: Pepa Malý")).toBeOnTheScreen();
  });
});

describe("search", () => {
  const rodina = {
    ...family({
      "Jiří Dvořák": {birthday: "06-01", labels: ["rodina"]},
      "Jana Malá": {birthday: "07-01", labels: ["rodina"], groupId: "g"},
    }),
    groups: [{id: "g", name: "Choir", color: "blue"}],
  };

  test("Irena is not found in a family labelled rodina", async () => {
    await launch({data: rodina});
    await searchFor("Irena");
    shows(/^Nothing found/);
  });

  test("guesses are marked as such, and matches are not", async () => {
    await launch({data: rodina});
    await searchFor("Dvorek");
    ["No exact match. Did you mean:", "Jiří Dvořák"].forEach(shows);
    await searchFor("Dvorak");
    lacks(/No exact match/);
  });

  test("a group's name finds its people", async () => {
    await launch({tier: "pro", data: rodina});
    await searchFor("choir");
    shows("Jana Malá");
    lacks("Jiří Dvořák");
  });

  test("a one-off whose day has passed is listed", async () => {
    await launch({tier: "pro", data: {events: [DENTIST]}});
    await searchFor("dent");
    ["Already past", "Dentist", "32 days ago"].forEach(shows);
  });

  test.each(["ludmi", "Ludmila", "when is Ludmila’s name day?", "kdy má svátek Ludmila"])(
    "%j is answered from the calendar",
    async (query) => {
      await launch({data: {...rodina, settings: CZECH}});
      await searchFor(query);
      [/^Ludmila: Thursday,? 16 September$/, "in 195 days"].forEach(shows);
      await tap("Add person: Ludmila");
      expect(screen.getByDisplayValue("Ludmila")).toBeOnTheScreen();
    },
  );
});

describe("multi-select", () => {
  const data = family({Eva: {birthday: "04-01", nameday: "12-24"}, Jan: "05-01", Ida: "06-01"});

  test("those ticked stay ticked through a search", async () => {
    await launch({data});
    await hold(/Jan/);
    await searchFor("ida");
    shows("Selected: 1");
    await tap("Select all");
    await searchFor("");
    shows("Selected: 2");
    expect(screen.getAllByRole("checkbox", {checked: true})).toHaveLength(2);
  });

  test("the people of the ticked rows can be put in a group", async () => {
    await launch({tier: "pro", data: {...data, groups: [{id: "g", name: "Choir", color: "blue"}]}});
    await hold(/Jan/);
    await tap(/1\sApril/);
    await tap("Put in a group");
    await tap("Choir");
    const members = useRecords.getState().people.filter(({groupId}) => groupId === "g");
    expect(members).toMatchObject([{name: "Eva"}, {name: "Jan"}]);
    lacks(/^Selected/);
  });

  test("the dialog names who goes, and whose date alone goes", async () => {
    await launch({data});
    await hold(/Jan/);
    await tap(/1 April/);
    await tap("Delete selected");
    shows(/Jan will be deleted, with any phone number, note and gifts\./);
    shows(/Only the date goes: Eva \(Birthday\)\./);
  });

  test("deleting everyone gives the empty state, though a past one-off is left", async () => {
    await launch({tier: "pro", data: {...data, events: [...data.events, DENTIST]}});
    await hold(/Jan/);
    await tap("Select all");
    await tap("Delete selected");
    await tap("Delete");
    shows("No one yet – add your first person");
    lacks(/Open a person/);
    expect(useRecords.getState().events).toMatchObject([{id: "dentist"}]);
  });
});

describe("the header", () => {
  test.each([
    ["free", 1],
    ["pro", 0],
  ])("on %s, Add event has %i Pro marks", async (tier, marks) => {
    await launch({tier});
    expect(screen.queryAllByText("Pro")).toHaveLength(marks);
  });

  test("Reminders is one tap away", async () => {
    await launch();
    await tap("Reminders");
    expect(screen.getByRole("heading", {name: "Reminders"})).toBeOnTheScreen();
  });
});

test("the days of a notification have Call and Wished on each row, Wished from the day on", async () => {
  const data = family({
    Eva: {birthday: "03-05", phone: "1"},
    Jan: {birthday: "03-05", phone: "2"},
    Ida: {birthday: "03-11", phone: "3"},
    Tom: "03-12",
  });
  await launch({data});
  const days = Array.from({length: 7}, (_, offset) => epochDayOfIso("2027-03-05") + offset).join();
  await act(async () => useTap.setState({tap: {data: {days}}}));
  await settle();
  shows(/^Thursday,? 11 March$/);
  lacks("Tom");
  await tap("Call: Ida");
  expect(openURL).toHaveBeenLastCalledWith("tel:3");
  expect(control("Wished: Ida")).toBeDisabled();
  await tap("Wished: Jan");
  expect(useRecords.getState().wishLogs).toMatchObject([{eventId: "Jan birthday", onTime: true}]);
});
