const {existsSync} = require("node:fs");
const {delimiter, join} = require("node:path");
const {defineConfig} = require("@playwright/test");

const port = Number(process.env.E2E_PORT ?? 8390);
const onPath = ["chromium", "chromium-browser", "google-chrome"]
  .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

module.exports = defineConfig({
  projects: [
    {name: "flows", testDir: "e2e"},
    {name: "bench", testDir: "bench"},
  ],
  timeout: 120000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    locale: "en-GB",
    timezoneId: "Europe/Prague",
    permissions: ["notifications", "clipboard-read", "clipboard-write"],
    actionTimeout: 20000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? onPath,
      args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
    },
  },
  webServer: {command: `node e2e/support/serve.js ${port}`, port},
});
