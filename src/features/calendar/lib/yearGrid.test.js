import {dayOf, partsOf, weekdayOf} from "../../../shared/domain/days";
import {MONTHS, weeksOf} from "./yearGrid";

test("a month starts in the column of its first weekday", () => {
  const firstWeek = (firstWeekday) =>
    weeksOf(2027, 8, firstWeekday)[0].map((day) => day && partsOf(day).day);
  expect(firstWeek(0)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(firstWeek(1)).toEqual([null, null, null, null, null, null, 1]);
});

test.each([1969, 1970, 2027, 2028])("%i has each of its days once, in its column", (year) => {
  const weeks = MONTHS.flatMap((month) => weeksOf(year, month, 1));
  const first = dayOf(year, 1, 1);
  const everyDay = Array.from({length: dayOf(year + 1, 1, 1) - first}, (_, at) => first + at);
  expect(weeks.flat().filter((day) => day !== null)).toEqual(everyDay);
  const misplaced = (day, column) => day !== null && weekdayOf(day) !== (column + 1) % 7;
  expect(weeks.flatMap((week) => week.filter(misplaced))).toEqual([]);
});
