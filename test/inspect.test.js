import {spawnSync} from "node:child_process";
import {mkdtempSync, rmSync, writeFileSync} from "node:fs";
import {tmpdir} from "node:os";
import {dirname, join} from "node:path";
import {family, ruleOf} from "./support/records";

const NOW = ["--now", "2027-03-05T08:00:00+01:00", "--zone", "Europe/Prague"];
const inspect = (...options) =>
  spawnSync(process.execPath, ["scripts/run.js", "scripts/inspect.js", ...options], {
    cwd: join(__dirname, ".."),
    encoding: "utf8",
  });

test("inspect prints the list, the plan and the stats of a data file", () => {
  const result = JSON.parse(
    inspect("test/fixtures/format-1.json", ...NOW, "--tier", "free", "--capacity", "2").stdout,
  );
  expect(result.upcoming[0]).toMatchObject({
    name: "Eva Malá",
    type: "birthday",
    date: "2027-03-10",
    daysLeft: 5,
    years: 37,
  });
  expect(result.notifications).toMatchObject([
    {
      fireAt: "2027-03-10T17:30:00.000Z",
      asksToOpen: false,
      items: [{date: "2027-03-10", leadDays: 0}],
    },
    {fireAt: "2027-05-03T07:00:00.000Z", asksToOpen: true},
  ]);
  expect(result.stats).toMatchObject({
    byType: {birthday: 2, nameday: 3},
    averageAge: 35.5,
    streak: 2,
  });
});

test("inspect shows advance times, follow-ups, a group's rule and the overview", () => {
  const path = join(mkdtempSync(join(tmpdir(), "inspect-")), "data.json");
  const data = {
    formatVersion: 2,
    ...family({Eva: "12-31", Jan: {birthday: "01-02", groupId: "g"}}),
    groups: [{id: "g", name: "Work", color: "blue", reminder: {enabled: true, leadDays: [1]}}],
    reminderRules: [
      {...ruleOf("birthday", "08:00", [0, 7]), advanceTime: "17:00", followUpTime: "19:00"},
    ],
    settings: {weeklyOverview: {weekday: 1, timeOfDay: "07:00"}},
  };
  writeFileSync(path, JSON.stringify(data));
  const {notifications} = JSON.parse(inspect(path, ...NOW).stdout);
  rmSync(dirname(path), {recursive: true});
  const [eva, jan] = [{date: "2027-12-31"}, {date: "2028-01-02"}];
  expect(notifications).toMatchObject([
    {fireAt: "2027-12-24T16:00:00.000Z", items: [{...eva, leadDays: 7}]},
    {fireAt: "2027-12-27T06:00:00.000Z", overview: true, items: [eva, jan]},
    {fireAt: "2027-12-31T07:00:00.000Z", items: [{...eva, leadDays: 0}]},
    {fireAt: "2027-12-31T18:00:00.000Z", items: [{...eva, followUp: true}]},
    {fireAt: "2028-01-01T16:00:00.000Z", items: [{...jan, leadDays: 1}]},
  ]);
});

test.each([
  [["test/fixtures/format-1.json", "--tier", "gold"], "--tier takes free or pro."],
  [["test/fixtures/import/windows-1250.csv"], "not saved as UTF-8"],
])("inspect refuses %j with a message and exit code 1", (options, message) => {
  expect(inspect(...options)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining(message),
  });
});
