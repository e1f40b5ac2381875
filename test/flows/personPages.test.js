import {act, screen} from "@testing-library/react-native";
import {startNotificationHandlers} from "../../src/notifications/background/startNotificationHandlers";
import {useRecords} from "../../src/shared/stores/recordStore";
import {hold, launch, settle, tap, type} from "../support/app";
import {notifier} from "../support/notifier";
import {eventOn, family} from "../support/records";
import {sampleData} from "../support/sampleData";

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe("Person", () => {
  test("it is titled with the name, and gives each event's next reminder", async () => {
    await launch({data: family({Eva: {birthday: "1990-03-10", nameday: "12-24"}})});
    await tap(/Birthday · 10\sMarch/);
    expect(screen.getByRole("heading", {name: "Eva"})).toBeOnTheScreen();
    shows(/^Wed,? 10 March, 09:00$/);
    shows(/^Fri,? 24 December, 09:00$/);
  });

  test("a tap on a reminder gives that event a rule of its own", async () => {
    await launch({data: family({Eva: "1990-03-10"})});
    await tap(/^Eva/);
    await tap(/^Next reminder/);
    await tap("3 days before");
    await tap("Save");
    await settle(500);
    shows(/^Sun,? 7 March, 09:00$/);
    expect(useRecords.getState().events).toMatchObject([
      {year: 1990, reminderOverride: {leadDays: [0, 3]}},
    ]);
  });

  test("a pet's birthday goes on after its owner has died", async () => {
    const data = family({Eva: {birthday: "1940-03-08", pet: "2020-03-10", deceased: true}});
    await launch({tier: "pro", data});
    await tap(/^Eva/);
    shows(/in 5 days, turns 7/);
    shows(/^Wed,? 10 March, 09:00$/);
    expect(screen.queryByText(/turns 87/)).toBeNull();
  });
});

describe("an event with no person", () => {
  const events = [eventOn("2020-03-05", {id: "rex", type: "pet", title: "Rex"})];

  test("it has a page with Wished and Edit, and deleting it leaves that page", async () => {
    await launch({tier: "pro", data: {events}});
    await tap(/^Rex/, "button");
    expect(screen.getByRole("heading", {name: "Rex"})).toBeOnTheScreen();
    await tap("Wished: Rex");
    expect(useRecords.getState().wishLogs).toMatchObject([{eventId: "rex", onTime: true}]);
    await tap("Edit event");
    await tap("Delete event");
    await tap("Delete");
    shows("No one yet – add your first person");
  });

  test("its notification opens that page", async () => {
    startNotificationHandlers();
    await launch({tier: "pro", data: {events}});
    await act(() => notifier.press(notifier.fireNext(), "open"));
    await settle();
    expect(screen.getByRole("button", {name: "Edit event"})).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", {name: "Wished: Rex"})).toBeOnTheScreen();
  });
});

describe("People", () => {
  test("each row has the person's next date", async () => {
    const data = family({
      Eva: {birthday: "1990-07-01", nameday: "03-10"},
      Jan: {},
      Ota: {birthday: "1930-03-06", deceased: true},
    });
    await launch({data});
    await tap("People");
    shows("Name day · 10 March · in 5 days");
    shows("No date to come");
    shows("In memory");
  });

  test.each([
    ["free", "20 of 25 on the free plan"],
    ["pro", "In all: 20"],
  ])("on %s it counts them", async (tier, text) => {
    await launch({tier, data: sampleData(20)});
    await tap("People");
    shows(text);
  });

  test("ticks are kept through a search", async () => {
    await launch({data: family({Eva: "03-10", Jan: "04-10", Ota: "05-10"})});
    await tap("People");
    await hold(/Eva/);
    await type("Search by name or label", "jan");
    await tap(/Jan/);
    shows("Selected: 2");
    await tap("Delete selected");
    await tap("Delete");
    expect(useRecords.getState().people).toMatchObject([{name: "Ota"}]);
  });
});
