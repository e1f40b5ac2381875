import {epochDayOf} from "../../../shared/domain/days";
import {withStatus, yearGivenBefore} from "./giftRules";

const TODAY = epochDayOf(2027, 1, 7);

test.each([
  ["event", "idea", 2025, "bought", {year: 2027, givenAt: null}],
  ["event", "toBuy", 2025, "given", {year: 2027, givenAt: "2027-01-07"}],
  ["event", "idea", 2028, "bought", {year: 2028, givenAt: null}],
  ["event", "bought", 2026, "given", {year: 2026, givenAt: "2027-01-07"}],
  ["christmas", "bought", 2026, "given", {year: 2026, givenAt: "2027-01-07"}],
  ["christmas", "idea", 2024, "bought", {year: 2026}],
  ["christmas", "toBuy", 2026, "bought", {year: 2026, givenAt: null}],
])("an %s gift that was %s in %i becomes %s", (occasion, old, year, status, expected) => {
  expect(withStatus({occasion, status: old, year}, status, TODAY)).toMatchObject({
    status,
    ...expected,
  });
});

test("only another gift that was given to the same person is a repeat", () => {
  const book = {personId: "Anna", title: "Βιβλίο  Łódź", status: "given"};
  const gifts = [
    {...book, id: "old", year: 2020},
    {...book, id: "last", year: 2024},
    {...book, id: "unbought", year: 2026, status: "idea"},
    {...book, id: "his", year: 2027, personId: "Jan"},
  ];
  expect(yearGivenBefore(gifts, {personId: "Anna", title: " ΒΙΒΛΙΟ lodz"})).toBe(2024);
  expect(yearGivenBefore(gifts, gifts[3])).toBeNull();
  expect(yearGivenBefore(gifts, {personId: "Anna", title: "Βιβλίο"})).toBeNull();
});

test.each(["toBuy", "bought", "given"])(
  "an idea left over from last Christmas that becomes %s counts for this one",
  (status) => {
    const idea = {occasion: "christmas", status: "idea", year: 2026};
    expect(withStatus(idea, status, epochDayOf(2027, 1, 8)).year).toBe(2027);
  },
);

test("a given gift repeats only one that was given before it", () => {
  const scarf = {personId: "Anna", title: "Scarf", status: "given"};
  const gifts = [
    {...scarf, id: "first", year: 2024},
    {...scarf, id: "second", year: 2025, givenAt: "2026-01-03"},
    {...scarf, id: "third", year: 2026, givenAt: "2026-12-24"},
  ];
  expect(gifts.map((gift) => yearGivenBefore(gifts, gift))).toEqual([null, 2024, 2026]);
});
