import {readFileSync} from "node:fs";
import {expect, expectAccessible, launch, openTab, screenshot, tap, test} from "./support/app";

const FIXTURES = "test/fixtures/import";

async function openTransfer(page, options) {
  await launch(page, {tier: "pro", ...options});
  await openTab(page, "Settings");
  await tap(page, "Import and export");
}

async function pick(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, /^From a file/);
  await (await chooser).setFiles(file);
}

const LOOKS = [
  {name: "light", colorScheme: "light"},
  {name: "dark", colorScheme: "dark"},
  {name: "large", colorScheme: "light", textScale: 2, width: 320},
];

for (const {name, colorScheme, textScale, width} of LOOKS) {
  test(`importing a file, ${name}`, async ({page}) => {
    const check = async (step) => {
      await screenshot(page, `transfer-${step}-${name}`);
      await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    if (width) await page.setViewportSize({width, height: 640});
    await openTransfer(page, {textScale});
    await pick(page, `${FIXTURES}/windows-1250.csv`);
    await expect(page.getByText(/not saved as UTF-8/)).toBeVisible();
    await check("menu");
    await tap(page, "Choose the encoding");
    await tap(page, /Windows-1250/, "radio");
    await expect(page.getByRole("status").last()).toContainText("To add: 1");
    await check("preview");
    await tap(page, /^Jméno/);
    await check("column");
    await tap(page, "Close");
    await tap(page, "Cancel");

    const list = "Name,Birthday,Last seen\nAnna Roe,3/25/1985,2020-01-01\nHelga Lenz,10.3.1940,";
    await pick(page, {name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(list)});
    await expect(page.getByText(/what column 3, “Last seen”, holds/)).toBeVisible();
    await expect(page.getByRole("button", {name: "Import", exact: true})).toBeDisabled();
    await check("question");
    await tap(page, /^Last seen/);
    await tap(page, "Not imported", "radio");
    await expect(page.getByRole("status").last()).toContainText("To add: 2");
    await check("answered");
    await tap(page, "Cancel");

    await pick(page, `${FIXTURES}/plain.csv`);
    await tap(page, "Import");
    await expect(page.getByText("Row 5 · Petr Černý")).toBeVisible();
    await check("report");
  });
}

test("each export downloads, and imports as rows that are already here", async ({page}) => {
  const people = [{id: "p", name: "=1+1", phone: "+420601000111"}];
  const events = [{id: "e", personId: "p", type: "birthday", month: 3, day: 10}];
  await openTransfer(page, {data: {people, events}});
  for (const format of ["json", "xlsx", "csv"]) {
    const waiting = page.waitForEvent("download");
    await tap(page, new RegExp(`^${format.toUpperCase()}`));
    const download = await waiting;
    const name = download.suggestedFilename();
    expect(name).toBe(`birthdays-2027-03-05.${format}`);
    await pick(page, {name, mimeType: "text/plain", buffer: readFileSync(await download.path())});
    await expect(page.getByText("Already here: 1").first()).toBeVisible();
    await tap(page, "Cancel");
  }
});
