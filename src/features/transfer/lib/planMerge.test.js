import {fileOf, runImport} from "../../../../test/support/importing";
import {family, recordsOf} from "../../../../test/support/records";
import {writeDataFile} from "../../../shared/domain/dataFile";

const pastOf = (date, wished, missed) => [
  {date, wished, missed},
  {date: "2027-03-04", wished: 0, missed: 0},
];

const {people, events} = family({Jan: "03-02"});
const theirs = recordsOf({
  people,
  events: [{...events[0], trackedSince: "2026-01-01"}],
  streakDays: pastOf("2027-03-02", 0, 1),
});
const file = fileOf(writeDataFile(theirs), "backup.json");

test("a data file changes no settled day, and its celebrations count from today", async () => {
  const into = recordsOf({...family({Eva: "03-01"}), streakDays: pastOf("2027-03-01", 1, 0)});
  const {records} = await runImport(file, {into});
  expect(records.streakDays).toEqual(into.streakDays);
  expect(records.events.at(-1).trackedSince).toBe("2027-03-05");
});

test("an app that has counted nothing takes the file's streak", async () => {
  expect((await runImport(file)).records.streakDays).toEqual(theirs.streakDays);
});
