import {fireEvent, screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {fillDate, launch, openTab, relaunch, returnAt, settle, tap, type} from "../support/app";
import {family} from "../support/records";
import {sampleData} from "../support/sampleData";

const launchIn = (country, {data, ...options} = {}) =>
  launch({...options, data: {...data, settings: {country}}});
const nameDays = () => useRecords.getState().events.filter((event) => event.type === "nameday");
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function startPerson(name) {
  // The first is the header's; the card's comes with a name filled in.
  fireEvent.press(screen.getAllByRole("button", {name: "Add person"})[0]);
  await settle();
  await type("Name", name);
}

describe("today's card", () => {
  test("acceptance check 4: in Czechia it shows today's names from the calendar", async () => {
    await launchIn("CZ", {now: "2027-03-19T08:00:00+01:00"});
    shows("Today’s name day");
    shows("Josef, Josefa");
    await returnAt("2027-12-24T08:00:00+01:00");
    shows(/^(Adam, Eva|Eva, Adam)$/);
    await returnAt("2028-01-01T08:00:00+01:00");
    shows("The calendar has no name for today.");

    await openTab("Settings");
    await tap("Today’s name day card");
    await openTab("Upcoming");
    expect(screen.queryByText("Today’s name day")).toBeNull();
    shows("I’ll keep an eye on the dates.");
  });

  test.each(["US", "GB", "UA"])("it is absent in %s", async (country) => {
    await launchIn(country);
    expect(screen.queryByText("Today’s name day")).toBeNull();
  });

  test("it adds a person with the name and the name day filled in", async () => {
    await launchIn("CZ", {now: "2027-03-19T08:00:00+01:00"});
    await tap("Add person: Josef, Josefa");
    await tap("Josef");
    await tap("Save");
    expect(useRecords.getState().people).toMatchObject([{name: "Josef"}]);
    expect(nameDays()).toMatchObject([{month: 3, day: 19, nameDayKey: "CZ/Josef/fixed:03-19"}]);
  });

  test("it opens the Paywall at the free limit", async () => {
    await launchIn("CZ", {data: sampleData(25)});
    await tap("Add person: Kazimír");
    shows("Everything in Pro");
  });

  test("a long day shows its first names, and the rest a page at a time", async () => {
    await launchIn("IT", {now: "2027-11-01T08:00:00+01:00"});
    shows(/^([^,]+, ){3}[^,]+ and 348 more$/);
    await tap(/^Add person: /);
    const before = screen.getAllByRole("button").length;
    await tap("Show 30 more");
    expect(screen.getAllByRole("button")).toHaveLength(before + 30);
  });
});

describe("suggestions", () => {
  test.each([
    ["jiri", "Jiří · 24 April", {month: 4, day: 24}],
    ["Honza", "Jan · 24 June", {month: 6, day: 24}],
  ])("in Czechia, %s has %s filled in with no tap", async (name, chip, date) => {
    await launchIn("CZ");
    await startPerson("Eva");
    await type("Name", name);
    expect(screen.getByRole("radio", {name: chip})).toBeChecked();
    expect(screen.getByLabelText("Name day: Day")).toHaveDisplayValue(`${date.day}`);
    await tap("Save");
    expect(nameDays()).toMatchObject([date]);
  });

  test("a filled-in name day can be removed, and stays so while the name is finished", async () => {
    await launchIn("CZ");
    await startPerson("Eva");
    await tap("Clear the date: Name day");
    await type("Name", "Eva Malá");
    await tap("Save");
    expect(useRecords.getState()).toMatchObject({people: [{name: "Eva Malá"}], events: []});
  });

  test("a name with two meanings is not guessed, and Person offers the choice later", async () => {
    await launchIn("CZ");
    await startPerson("Míša");
    shows("Several dates fit. Choose one.");
    await fillDate("Birthday", {day: 20, month: "March"});
    await tap("Save");
    expect(nameDays()).toEqual([]);
    await tap(/Míša/);
    await tap(/^Add the name day/);
    await tap("Michaela · 19 October");
    await tap("Save");
    expect(nameDays()).toMatchObject([{month: 10, day: 19}]);
  });

  test("a person with no name day is offered it on their page, and an edit adds none", async () => {
    await launchIn("CZ", {data: family({"Jiří Novák": "1980-03-10"})});
    await tap(/Jiří Novák/);
    await tap("Edit person");
    await type("Phone", "601000111");
    await tap("Save");
    expect(nameDays()).toEqual([]);
    await tap("Jiří · 24 April");
    expect(nameDays()).toMatchObject([{personId: "Jiří Novák", month: 4, day: 24}]);
    expect(screen.queryByText("Add the name day")).toBeNull();
  });

  test("a rename offers the new name's day, and moves nothing by itself", async () => {
    await launchIn("CZ", {data: family({Jana: {nameday: "05-24"}})});
    await tap(/Jana/);
    await tap("Edit person");
    await type("Name", "Jana Malá");
    expect(screen.queryByText(/^The new name/)).toBeNull();
    await type("Name", "Hana");
    shows(/^The new name has a day of its own/);
    expect(screen.getByLabelText("Name day: Day")).toHaveDisplayValue("24");
    await tap("Hana · 15 August");
    await tap("Save");
    expect(nameDays()).toMatchObject([{id: "Jana nameday", month: 8, day: 15}]);
  });

  test("Maminka is given Marie's day by searching the calendar", async () => {
    await launchIn("CZ");
    await startPerson("Maminka");
    await tap("Find a name");
    await type("Given name", "mari");
    await tap("Marie · 12 September");
    await settle(500);
    expect(screen.getByRole("radio", {name: "Marie · 12 September"})).toBeChecked();
    await tap("Save");
    expect(nameDays()).toMatchObject([{nameDayKey: "CZ/Marie/fixed:09-12"}]);
  });

  test("the calendar last used is remembered, and so is using none", async () => {
    await launchIn("GB");
    await startPerson("Jiří");
    await tap("Look it up in a calendar");
    await tap("Czechia");
    await tap("Save");
    expect(nameDays()).toHaveLength(1);

    await relaunch();
    await startPerson("Adam");
    shows("Adam · 24 December");
    await tap("Calendar: Czechia");
    await tap("No calendar");
    await tap("Save");
    await startPerson("Eva");
    await tap("Save");
    expect(nameDays()).toHaveLength(1);
  });

  test.each([
    ["GR", "Γιώργος", "3 May", "2027-05-04", "23 April"],
    ["HU", "Mátyás", "24 February", "2027-02-25", "25 February"],
  ])("in %s, %s moves to next year's date with no edit", async (...row) => {
    const [country, name, first, dayAfter, second] = row;
    await launchIn(country, {now: "2027-01-10T08:00:00+01:00"});
    await startPerson(name);
    await tap(`${name} · ${first} 2027`);
    shows(new RegExp(`moves from year to year.*Next: ${first} 2027`));
    await tap("Save");
    shows(`Name day · ${first}`);

    await returnAt(`${dayAfter}T08:00:00Z`);
    await tap(`Name day · ${second}`);
    const saved = nameDays();
    await tap("Edit person");
    shows(new RegExp(`Next: ${second} 2028`));
    expect(screen.getByDisplayValue(second.slice(0, 2))).toBeOnTheScreen();
    await tap("Save");
    expect(nameDays()).toEqual(saved);
  });

  test("in Poland, Andrzej is offered all his dates, the first after his birthday first", async () => {
    await launchIn("PL");
    await startPerson("Andrzej");
    await fillDate("Birthday", {day: 20, month: "November"});
    await tap("Show 11 more");
    const chips = screen.getAllByRole("radio", {name: /^Andrzej/});
    expect(chips).toHaveLength(15);
    expect(chips[0]).toHaveTextContent("Andrzej · 30 November");
  });

  test("a typed date replaces a movable one and stays put, and can be cleared", async () => {
    await launchIn("GR");
    await startPerson("Γιώργος");
    await tap(/^Γιώργος · /);
    await type("Name day: Day", "4");
    expect(screen.queryByText(/moves from year to year/)).toBeNull();
    await tap("Save");
    expect(nameDays()).toMatchObject([{month: 5, day: 4, nameDayKey: null}]);

    await tap("Name day · 4 May");
    await tap("Edit person");
    await tap("Clear the date: Name day");
    await tap("Save");
    expect(nameDays()).toEqual([]);
  });

  test("a name that the calendar lacks can be given a date", async () => {
    await launchIn("DE");
    await startPerson("Lena");
    shows(/^This name is not in the calendar/);
    await fillDate("Name day", {day: 18, month: "August"});
    await tap("Save");
    expect(nameDays()).toMatchObject([{month: 8, day: 18, nameDayKey: null}]);
  });

  test("Event edit can use another country's calendar for one person", async () => {
    await launchIn("GB", {data: family({"Jiří Novák": "1980-03-10"})});
    await tap(/^Jiří Novák/);
    await tap("Add event");
    await tap("Name day", "radio");
    await tap("Look it up in a calendar");
    await tap("Czechia");
    await tap("Jiří · 24 April");
    await tap("Save");
    expect(nameDays()).toMatchObject([{personId: "Jiří Novák", month: 4, day: 24}]);
    expect(useRecords.getState().settings.country).toBe("GB");
  });

  test("saved name days stay where they are when the country changes", async () => {
    await launchIn("CZ");
    await startPerson("Eva");
    await tap("Eva · 24 December");
    await tap("Save");
    const saved = nameDays();
    await openTab("Settings");
    await tap(/^Country/);
    await tap("Poland");
    await openTab("Upcoming");
    expect(nameDays()).toEqual(saved);
    await tap("Name day · 24 December");
    await tap("Edit person");
    shows("Calendar: Czechia");
  });
});
