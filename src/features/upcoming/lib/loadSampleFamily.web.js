import {isoOf, partsOf} from "../../../shared/domain/days";
import {readRecords} from "../../../shared/domain/records";
import {currentDay, timestamp} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {changeRecords} from "../../../shared/stores/recordStore";

// Made-up people: name, days until their birthday, the age they turn, and their name day.
const FAMILY = [
  ["Eva Malá", 0, 37, {month: 12, day: 24}],
  ["Tomáš Malý", 3, 40, {month: 3, day: 7}],
  ["Anna Horáková", 6, 70, {month: 7, day: 26}],
  ["Klára Malá", 19, 8, {month: 8, day: 12}],
  ["Josef Horák", 44, 74, {month: 3, day: 19}],
  ["Martin Veselý", 121, 29, {month: 11, day: 11}],
  ["Lucie Veselá", 230, 31, {month: 12, day: 13}],
];

export function loadSampleFamily() {
  const today = currentDay();
  const people = FAMILY.map(([name]) => ({
    id: newId(),
    name,
    createdAt: timestamp(),
    updatedAt: timestamp(),
  }));
  const events = FAMILY.flatMap(([, daysLeft, age, nameDay], index) => {
    const {year, month, day} = partsOf(today + daysLeft);
    const common = {personId: people[index].id, trackedSince: isoOf(today)};
    return [
      {
        id: newId(),
        type: "birthday",
        month,
        day: month === 2 ? Math.min(day, 28) : day,
        year: year - age,
        ...common,
      },
      {id: newId(), type: "nameday", ...nameDay, ...common},
    ];
  });
  const {records: sample} = readRecords({people, events});
  changeRecords((records) => ({
    people: [...records.people, ...sample.people],
    events: [...records.events, ...sample.events],
  }));
}
