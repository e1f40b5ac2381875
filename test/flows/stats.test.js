import {act, screen} from "@testing-library/react-native";
import {figuresOf} from "../../src/features/stats/lib/figures";
import {putRecord} from "../../src/shared/stores/recordStore";
import {addPerson, launch, openTab, returnAt, settle, tap, type} from "../support/app";
import {family} from "../support/records";
import {scrollStatsToEnd} from "../support/stats";

jest.mock("../../src/features/stats/lib/figures", () => ({
  figuresOf: jest.fn(jest.requireActual("../../src/features/stats/lib/figures").figuresOf),
}));

const streakIs = (count) =>
  expect(screen.getByLabelText(`${count} Wished on time in a row`)).toBeOnTheScreen();

const DATA = {
  ...family({
    Eva: {birthday: "1997-03-06", nameday: "12-24", groupId: "home"},
    Jan: {birthday: "1977-01-10", anniversary: "2002-06-20"},
    Olga: "05-05",
  }),
  groups: [{id: "home", name: "Home", color: "blue"}],
};

test("acceptance check 12: Wished on two consecutive events gives a streak of 2", async () => {
  await launch();
  await addPerson("Eva", {day: 5, month: "March"});
  await addPerson("Jan", {day: 7, month: "March"});
  await addPerson("Olga", {day: 8, month: "March"});
  await tap("Wished: Eva");
  await returnAt("2027-03-07T12:00:00+01:00");
  await tap(/^Jan/);
  await tap("Wished: Jan");
  await tap("Back");
  await openTab("Stats");
  streakIs(2);

  await tap(/Wished today: 1 of 1/);
  await tap("Wished: Jan");
  await tap("Back");
  streakIs(1);
  await returnAt("2027-03-08T00:01:00+01:00");
  streakIs(0);
  expect(screen.getByText("Best: 1")).toBeOnTheScreen();
  scrollStatsToEnd();
  expect(screen.getByLabelText("Jan, 7 March: missed")).toBeOnTheScreen();
});

const headings = () => screen.getAllByRole("heading").map(({props}) => props.children);

test.each([
  ["pro", ["Nearest events", "Split by type", "Average age", "Streak"], "By month"],
  ["free", ["Nearest events", "Streak", "More in Pro"], "The next 30 days"],
])("on %s it leads with %j, and draws the rest on scrolling", async (tier, first, next) => {
  await launch({tier, data: DATA});
  await openTab("Stats");
  expect(headings()).toEqual(["Stats", ...first]);
  scrollStatsToEnd();
  expect(headings()[first.length + 1]).toBe(next);
});

test("the headline names everyone of the nearest day, and its tile is the solid one", async () => {
  const data = family({Eva: {birthday: "03-08", nameday: "03-08"}, Petr: "03-08", Olga: "05-05"});
  await launch({data});
  await openTab("Stats");
  expect(screen.getByText("Next up: Eva, Petr")).toBeOnTheScreen();
  const isSolid = (name) =>
    screen.getByRole("button", {name}).findAllByProps({tone: "onSolid"}).length > 0;
  expect([/^Today:/, /^Within 7/, /^Within 30/].map(isSolid)).toEqual([false, true, false]);
  scrollStatsToEnd();
  expect(screen.queryByText("Petr")).toBeNull();
  expect(screen.getByText("Olga")).toBeOnTheScreen();
});

test("ages are ranges from the youngest to the oldest, and nothing is commonest alone", async () => {
  await launch({tier: "pro", data: family({Eva: "1997-04-06", Jan: "1980-01-10"})});
  await openTab("Stats");
  scrollStatsToEnd();
  const ranges = screen.getAllByText(/^\d+–\d+$/).map(({props}) => props.children);
  expect(ranges).toEqual(["20–29", "30–39", "40–49"]);
  expect(screen.queryByText(/^Commonest|^Busiest/)).toBeNull();
  await tap("Details: Average age");
  await tap(/^Oldest/);
  expect(screen.getByText(/^47 years old/)).toBeOnTheScreen();
});

test("each figure leads to the people behind it", async () => {
  await launch({tier: "pro", data: DATA});
  await openTab("Stats");
  expect(
    screen.getByLabelText("5 events. Birthday: 60%; Name day: 20%; Anniversary: 20%"),
  ).toBeOnTheScreen();
  await tap("Details: Split by type");
  scrollStatsToEnd();
  for (const [figure, name] of [
    [/^Anniversary$/, "Jan"],
    ["May: 1 event", "Olga"],
    ["Aged 20–29: 1 person", "Eva"],
    [/^Within 7 days/, "Eva"],
  ]) {
    await tap(figure);
    expect(["Eva", "Jan", "Olga"].filter((other) => screen.queryByText(other))).toEqual([name]);
    await tap("Back");
  }
  await tap(/Next up: Eva/);
  expect(screen.getByText("29 years old · 6 March 1997")).toBeOnTheScreen();
});

test("the average follows a filled-in year, midnight and the group filter", async () => {
  await launch({now: "2027-03-05T23:58:00+01:00", tier: "pro", data: DATA});
  await openTab("Stats");
  expect(screen.getByLabelText("39.5 from 2 people with a birth year")).toBeOnTheScreen();
  await tap(/^Left out, with no birth year: Olga/);
  await tap(/^Olga/);
  await type("Birth year", "2030");
  await tap("Save");
  expect(screen.getByRole("alert")).toBeOnTheScreen();
  await type("Birth year", "2016");
  await tap("Save");
  expect(screen.getByText("Everyone has a birth year.")).toBeOnTheScreen();
  await tap("Back");
  expect(screen.getByText("29.7")).toBeOnTheScreen();
  await settle(3 * 60000);
  expect(screen.getByLabelText("30.0 from 3 people with a birth year")).toBeOnTheScreen();
  await tap("Group: Everyone");
  await tap("Home");
  expect(screen.getByLabelText("30.0 from 1 person with a birth year")).toBeOnTheScreen();
});

test("with no birth year there is a prompt, not 0", async () => {
  await launch({tier: "pro", data: family({Olga: "05-05"})});
  await openTab("Stats");
  expect(screen.getByText("Add a birth year to see ages here.")).toBeOnTheScreen();
  expect(screen.queryByText("0.0")).toBeNull();
});

test("nothing is computed while the tab is out of sight", async () => {
  figuresOf.mockClear();
  await launch({tier: "pro", data: DATA});
  expect(figuresOf).not.toHaveBeenCalled();
  await openTab("Stats");
  await openTab("Upcoming");
  await act(() => putRecord("people", {id: "Eva", name: "Evička"}));
  await returnAt("2027-03-06T08:00:00+01:00");
  expect(figuresOf).toHaveBeenCalledTimes(1);
  await openTab("Stats");
  expect(screen.getByText("Next up: Evička")).toBeOnTheScreen();
});
