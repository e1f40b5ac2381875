import {calendarSection} from "../scripts/inspect/calendarSection";
import {epochDayOfIso} from "../src/shared/domain/days";

const today = epochDayOfIso("2027-03-05");

test("inspect --calendar gives 366 days with their names and all notable days", () => {
  const calendar = calendarSection("CZ", today);
  const dates = Object.keys(calendar);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([366, "2027-03-05", "2028-03-04"]);
  expect(calendar["2027-03-19"]).toEqual({names: ["Josef", "Josefa"], notable: []});
  expect(calendar["2027-03-28"].notable).toEqual(["CZ.teachers-day", "CZ.easter"]);
  expect(calendar["2028-02-29"].names).toEqual(["Horymír"]);
});

test("a country without name days still has its notable days", () => {
  expect(calendarSection("GB", today)["2027-03-07"]).toEqual({
    names: [],
    notable: ["GB.mothers-day"],
  });
});
