import {epochDayOf, weekdayOf} from "../../../shared/domain/days";
import {cellsOf, MONTHS} from "./yearGrid";

const cells = (year, month, firstWeekday) => cellsOf({year, month, firstWeekday, byDay: new Map()});

test("a month starts in the column of its first weekday", () => {
  const start = (firstWeekday) => cells(2027, 8, firstWeekday).slice(0, 2);
  expect(start(0)).toMatchObject([
    {row: 0, column: 0},
    {row: 0, column: 1},
  ]);
  expect(start(1)).toMatchObject([
    {row: 0, column: 6},
    {row: 1, column: 0},
  ]);
});

test.each([1969, 1970, 2027, 2028])("%i has each of its days once, in its column", (year) => {
  const all = MONTHS.flatMap((month) => cells(year, month, 1));
  const first = epochDayOf(year, 1, 1);
  const everyDay = Array.from({length: epochDayOf(year + 1, 1, 1) - first}, (_, at) => first + at);
  expect(all.map(({epochDay}) => epochDay)).toEqual(everyDay);
  expect(all.filter(({epochDay, column}) => weekdayOf(epochDay) !== (column + 1) % 7)).toEqual([]);
});
