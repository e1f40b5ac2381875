// Installs the packages when they are missing or older than the lock file.
const {execSync} = require("node:child_process");
const {statSync} = require("node:fs");
const {join} = require("node:path");

const root = join(__dirname, "..");
const changedAt = (file) => statSync(join(root, file), {throwIfNoEntry: false})?.mtimeMs ?? 0;
const installedAt = changedAt("node_modules/.package-lock.json");
const lockedAt = changedAt("package-lock.json");

if (!installedAt || installedAt < lockedAt) {
  // npm's output goes to standard error, which keeps `inspect` printing JSON alone.
  execSync(`npm ${lockedAt ? "ci" : "install"} --include=dev --no-audit --no-fund`, {
    cwd: root,
    stdio: ["ignore", 2, 2],
  });
}
