import {act, fireEvent, screen} from "@testing-library/react-native";
import {TextInput} from "react-native";
import {changeRecords, putRecord, useRecords} from "../../src/shared/stores/recordStore";
import {addPerson, fillDate, launch, settle, tap, type} from "../support/app";
import {notifier} from "../support/notifier";
import {eventOn, family, ruleOf} from "../support/records";

const MARCH_10 = {day: 10, month: "March", year: 1990};
const records = () => useRecords.getState();
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const warns = (name) => expect(screen.getByRole("alert", {name})).toBeOnTheScreen();

describe("entering a date", () => {
  const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];

  test("the focus moves from the day to the months to the year", async () => {
    await launch();
    await tap("Add person");
    fireEvent(screen.getByLabelText("Name"), "submitEditing");
    expect(lastFocused()).toBe("Birthday: Day");
    await type("Birthday: Day", "10");
    await tap("March", "radio");
    expect(lastFocused()).toBe("Birthday: Year");
    expect(screen.queryByRole("radio", {name: "March"})).toBeNull();
  });

  test("in America it moves from the month to the day to the year", async () => {
    await launch({data: {settings: {locale: "en-US"}}});
    await tap("Add person");
    fireEvent(screen.getByLabelText("Name"), "submitEditing");
    await tap("March", "radio");
    await type("Birthday: Day", "1");
    expect(lastFocused()).toBe("Birthday: Day");
    await type("Birthday: Day", "12");
    expect(lastFocused()).toBe("Birthday: Year");
  });
});

test("a new person's further details are one tap away", async () => {
  await launch();
  await tap("Add person");
  await type("Name", "Eva");
  await tap("Nickname, labels, group, photo, note");
  await type("Labels", "Choir, Family");
  await tap("Save");
  expect(records().people).toMatchObject([{name: "Eva", labels: ["Choir", "Family"]}]);
});

describe("after saving", () => {
  test("the toast gives the first reminder, and opens an empty form for another", async () => {
    await launch({data: {reminderRules: [ruleOf("birthday", "18:30", [0, 3])]}});
    await addPerson("Eva", MARCH_10);
    shows(/^Saved. First reminder: Sun,? 7 March, 18:30$/);
    await tap("Add another");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
    await type("Name", "Jan");
    await tap("Save");
    shows("Saved, with no date to remind you of.");
    expect(records().people).toMatchObject([{name: "Eva"}, {name: "Jan"}]);
  });

  test("its button does not follow the user to another screen", async () => {
    await launch();
    await addPerson("Eva", MARCH_10);
    shows("Add another");
    await tap("Reminders");
    expect(screen.queryByText("Add another")).toBeNull();
  });

  test("it promises none when the rule is off", async () => {
    const off = {...ruleOf("birthday", "09:00", [0]), enabled: false};
    await launch({data: {reminderRules: [off]}});
    await addPerson("Eva", MARCH_10);
    shows("Saved, with no reminder to come.");
  });

  test("it promises none when notifications are refused", async () => {
    notifier.status.granted = false;
    await launch();
    await addPerson("Eva", MARCH_10);
    shows(/^Saved. Allow notifications/);
  });

  test("a double tap on Save adds one person", async () => {
    await launch();
    await tap("Add person");
    await type("Name", "Eva");
    const save = screen.getByRole("button", {name: "Save"});
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();
    expect(records().people).toHaveLength(1);
  });
});

describe("a likely slip gets a word beside its field, and can be saved all the same", () => {
  test.each([
    ["Jan", {...MARCH_10, year: 1062}, /^This year is unusually far/],
    [" eva MALA", MARCH_10, /^You already have someone with this name and birthday/],
    ["Eva Malá", {day: 10, month: "March"}, /^You already have someone/],
  ])("%s, born %j", async (name, birthday, message) => {
    await launch({data: family({"Eva Malá": "1990-03-10"})});
    await addPerson(name, birthday);
    warns(message);
    expect(records().people).toHaveLength(1);
    await tap("Save anyway");
    expect(records().people).toHaveLength(2);
  });

  test("a namesake born in another year is no slip", async () => {
    await launch({data: family({Eva: "1960-03-10"})});
    await addPerson("Eva", MARCH_10);
    expect(records().people).toHaveLength(2);
  });

  test("a one-off whose day has passed", async () => {
    await launch({tier: "pro"});
    await tap("Add event");
    await tap("Once");
    await type("Title", "Dentist");
    await fillDate("Date", {day: 4, month: "March", year: 2027});
    await tap("Save");
    warns("This date has passed, so no reminder will come.");
    expect(records().events).toEqual([]);
    await type("Date: Day", "5");
    await tap("Save");
    expect(records().events).toMatchObject([{day: 5, repeat: "once"}]);
  });
});

describe("the event form", () => {
  async function openOn(members) {
    await launch({tier: "pro", data: family(members)});
    await tap(/Birthday · 10\sMarch/);
  }

  test("a memorial on Jana's page leaves Jana alive, unless the switch says otherwise", async () => {
    await openOn({Jana: "1950-03-10"});
    const addMemorial = async (title) => {
      await tap("Add event");
      await tap("Memorial", "radio");
      await type("Title", title);
      await fillDate("Date", {day: 2, month: "April", year: 2025});
    };
    await addMemorial("Her husband Karel");
    await tap("Save");
    expect(records().events).toHaveLength(2);
    expect(records().people[0].deceased).toBeFalsy();

    await addMemorial("");
    await tap("Jana: mark as having died");
    await tap("Save");
    expect(records().people[0].deceased).toBe(true);
  });

  test.each([
    ["Birthday", "Date: Day", "10"],
    ["Name day", "Name day: Day", "24"],
  ])("choosing %s opens the one that the person has", async (label, field, day) => {
    await openOn({Jana: {birthday: "1950-03-10", nameday: "05-24"}});
    await tap("Add event");
    await tap("Memorial", "radio");
    await tap(label, "radio");
    shows("Edit event");
    expect(screen.getByLabelText(field)).toHaveDisplayValue(day);
    await type(field, "11");
    await tap("Save");
    expect(records().events).toHaveLength(2);
    expect(records().events.filter((event) => event.day === 11)).toHaveLength(1);
  });

  test("another event cannot be turned into a second birthday", async () => {
    await openOn({Jana: {birthday: "1950-03-10", nameday: "05-24"}});
    await tap(/^Name day/);
    await tap("Birthday", "radio");
    await tap("Save");
    warns(/^This person already has one/);
    expect(records().events[1].type).toBe("nameday");
  });

  test("clearing a birthday takes a copy of it along", async () => {
    const {people, events} = family({Jana: "1950-03-10"});
    await launch({data: {people, events: [...events, {...events[0], id: "copy"}]}});
    await tap(/^Jana/);
    await tap("Edit person");
    await tap("Clear the date: Birthday");
    await tap("Save");
    expect(records().events).toEqual([]);
  });

  test("the year survives a switch to Name day and back", async () => {
    await openOn({Jana: "1950-03-10"});
    await tap(/^Birthday/);
    await tap("Name day", "radio");
    await type("Name day: Day", "11");
    await tap("Birthday", "radio");
    await tap("Save");
    expect(records().events).toMatchObject([{type: "birthday", day: 11, year: 1950}]);
  });

  test("it shows the next reminder of the date as typed", async () => {
    await openOn({Jana: "1950-03-10"});
    await tap(/^Birthday/);
    await type("Date: Day", "12");
    shows(/^Fri,? 12 March, 09:00$/);
  });
});

describe("a form saves only what was changed in it", () => {
  const sync = (change) => act(async () => void (await change()));

  test("a number, name day, photo and year that arrive under Eva's open form stay", async () => {
    await launch({data: family({Eva: "03-10"})});
    await tap(/^Eva/);
    await tap("Edit person");
    const nameDay = eventOn("12-24", {id: "new", personId: "Eva", type: "nameday"});
    await sync(() =>
      changeRecords(({people, events}) => ({
        people: [{...people[0], phone: "601000111", photoUri: "eva.jpg"}],
        events: [{...events[0], year: 1990}, nameDay],
      })),
    );
    await type("Nickname", "Evička");
    await tap("Save");
    expect(records()).toMatchObject({
      people: [{nickname: "Evička", phone: "601000111", photoUri: "eva.jpg"}],
      events: [{year: 1990}, {id: "new"}],
    });
  });

  test("a date and a rule that arrive under an event's open form stay", async () => {
    await launch({tier: "pro", data: family({Eva: {anniversary: "2000-03-10"}})});
    await tap(/^Eva/);
    await tap(/^Anniversary/);
    const reminderOverride = ruleOf("anniversary", "18:30", [7]);
    await sync(() => putRecord("events", {...records().events[0], day: 12, reminderOverride}));
    await type("Title", "Wedding");
    await tap("Save");
    expect(records().events).toMatchObject([{title: "Wedding", day: 12, reminderOverride}]);
  });

  test("someone deleted under the open form is saved anew, so nothing typed is lost", async () => {
    await launch({data: family({Eva: "1990-03-10"})});
    await tap(/^Eva/);
    await tap("Edit person");
    await sync(() => changeRecords(() => ({people: [], events: []})));
    await type("Nickname", "Evička");
    await tap("Save");
    expect(records()).toMatchObject({
      people: [{name: "Eva", nickname: "Evička"}],
      events: [{personId: "Eva", year: 1990}],
    });
  });
});
