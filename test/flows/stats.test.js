import {act, screen} from "@testing-library/react-native";
import {figuresOf} from "../../src/features/stats/lib/figures";
import {putRecord} from "../../src/shared/stores/recordStore";
import {addPerson, launch, openTab, returnAt, settle, tap, type} from "../support/app";
import {family} from "../support/records";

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
  expect(screen.getByLabelText("Jan, 7 March: missed")).toBeOnTheScreen();
});

test("each figure leads to the people behind it", async () => {
  await launch({tier: "pro", data: DATA});
  await openTab("Stats");
  expect(
    screen.getByLabelText("5 events. Birthday: 60%; Name day: 20%; Anniversary: 20%"),
  ).toBeOnTheScreen();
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
  await tap(/^No birth year/);
  await tap(/Olga/);
  await type("Date: Year", "2016");
  await tap("Save");
  await tap("Back");
  expect(screen.getByText("29.7")).toBeOnTheScreen();
  await settle(3 * 60000);
  expect(screen.getByLabelText("30.0 from 3 people with a birth year")).toBeOnTheScreen();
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
