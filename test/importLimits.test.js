import {spawnSync} from "node:child_process";
import {mkdtempSync, rmSync, writeFileSync} from "node:fs";
import {tmpdir} from "node:os";
import {join} from "node:path";
import {COSTLY_FILES} from "./support/costlyFiles";

const folder = mkdtempSync(join(tmpdir(), "import-"));
afterAll(() => rmSync(folder, {recursive: true}));

test.each(COSTLY_FILES)("under a 512 MB heap, %s gives %s", (name, expected, content) => {
  const path = join(folder, name);
  writeFileSync(path, content());
  const command = ["--max-old-space-size=512", "scripts/run.js", "scripts/inspect.js", path];
  const {stdout, stderr} = spawnSync(process.execPath, command, {encoding: "utf8"});
  expect(stdout + stderr).toContain(expected);
});
