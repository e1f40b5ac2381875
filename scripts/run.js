// Runs a script that imports the app's modules, which Node cannot load as they are written.
const {createRequire} = require("node:module");
const {resolve} = require("node:path");
const {compileFunction} = require("node:vm");
const {buildSync} = require("esbuild");

const entry = resolve(process.argv.splice(2, 1)[0]);
const {outputFiles} = buildSync({
  entryPoints: [entry],
  bundle: true,
  write: false,
  platform: "node",
  packages: "external",
  resolveExtensions: [".web.js", ".js", ".json"],
  supported: {"dynamic-import": false},
});
compileFunction(outputFiles[0].text, ["require"], {filename: entry})(createRequire(entry));
