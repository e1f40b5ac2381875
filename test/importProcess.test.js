// Imports that need a process of their own: one with a small heap, or in another time zone.
import {spawnSync} from "node:child_process";
import {mkdtempSync, rmSync, writeFileSync} from "node:fs";
import {tmpdir} from "node:os";
import {join} from "node:path";
import {COSTLY_FILES} from "./support/costlyFiles";
import {workbook} from "./support/importing";

const folder = mkdtempSync(join(tmpdir(), "import-"));
afterAll(() => rmSync(folder, {recursive: true}));

function inspect(name, content, zone = "UTC") {
  const path = join(folder, name);
  writeFileSync(path, content);
  const command = [
    "--max-old-space-size=512",
    "scripts/run.js",
    "scripts/inspect.js",
    path,
    "--now=2027-03-05T12:00:00Z",
  ];
  const options = {encoding: "utf8", env: {...process.env, TZ: zone}};
  const {stdout, stderr} = spawnSync(process.execPath, command, options);
  return stdout + stderr;
}

test.each(COSTLY_FILES)("under a 512 MB heap, %s gives %s", (name, expected, content) => {
  expect(inspect(name, content())).toContain(expected);
});

test.each(["Europe/Athens", "America/New_York"])(
  "in %s, the date cell 32942 is 10 March 1990",
  (zone) => {
    const {name, bytes} = workbook({
      List: [
        ["Name", "Date"],
        ["Eva", {t: "n", v: 32942, z: "m/d/yy"}],
      ],
    });
    expect(JSON.parse(inspect(name, bytes, zone)).upcoming).toMatchObject([
      {date: "2027-03-10", years: 37},
    ]);
  },
);
