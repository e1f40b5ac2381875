import {spawnSync} from "node:child_process";
import {join} from "node:path";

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
