import {createMemoryDrive} from "../test/support/memoryDrive";
import {
  expect,
  expectAccessible,
  launch,
  openTab,
  screenshot,
  tap,
  test,
  type,
} from "./support/app";

const data = {people: ["Eva", "Jan"].map((name) => ({id: name, name}))};
const file = JSON.stringify({formatVersion: 1, people: [{id: "ida", name: "Ida"}]});

async function openBackup(page) {
  await openTab(page, "Settings");
  await tap(page, "Backup");
}

const LOOKS = [
  {name: "light", colorScheme: "light"},
  {name: "dark", colorScheme: "dark"},
  {name: "large", colorScheme: "light", textScale: 2, viewport: {width: 320, height: 640}},
];

for (const {name: look, colorScheme, textScale, viewport} of LOOKS) {
  test(`acceptance check 10 and a conflict, ${look}`, async ({page, context}) => {
    const check = async (name) => {
      await screenshot(page, `backup-${name}-${look}`);
      await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    if (viewport) await page.setViewportSize(viewport);
    await page.addInitScript(`globalThis.driveStandIn = (${createMemoryDrive})()`);
    await launch(page, {tier: "pro", data, textScale});
    await openBackup(page);
    await check("signed-out");
    await tap(page, "Sign in with Google");
    await expect(page.getByText("Up to date")).toBeVisible();
    await tap(page, "Back");

    await context.setOffline(true);
    await openTab(page, "Upcoming");
    await tap(page, "Add person");
    await type(page, "Name", "Olga");
    await tap(page, "Save");
    await openBackup(page);
    await expect(page.getByText("Waiting for connection")).toBeVisible();
    await check("offline");

    await page.evaluate(
      (content) => globalThis.driveStandIn.put({content, deviceName: "iPad", tags: {people: "1"}}),
      file,
    );
    await context.setOffline(false);
    await expect(page.getByText(/Eva, Jan, Olga\s+Only in the backup: Ida/)).toBeVisible();
    await check("question");
    await tap(page, "Decide later");
    await check("stopped");
    await tap(page, "Choose a version");
    await tap(page, "Use the backup");
    await expect(page.getByText("Up to date")).toBeVisible();
    await check("synced");
    await tap(page, /Undo the last restore/);
    await tap(page, "Restore");
    await page.getByText("What the last restores replaced").scrollIntoViewIfNeeded();
    await check("copies");
  });
}

for (const {name: look, colorScheme, textScale, viewport} of LOOKS) {
  test(`a person who cannot be read is set aside, and leads to Backup, ${look}`, async ({page}) => {
    await page.emulateMedia({colorScheme});
    if (viewport) await page.setViewportSize(viewport);
    const events = [{id: "b", personId: "Eva", type: "birthday", month: 3, day: 10, year: 1990}];
    await launch(page, {tier: "pro", data: {...data, events}, textScale});
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.includes("/people/"));
      localStorage[key] = localStorage[key].replace('"name":"Eva"', '"name":"Eva","phone":7');
    });
    await page.reload();
    await tap(page, "See what it is");
    await expect(page.getByText(/Birthday · 10\sMarch 1990/)).toBeVisible();
    await screenshot(page, `set-aside-${look}`);
    await expectAccessible(page);
    await tap(page, "Restore from a backup");
    await expect(page.getByText("Restore from a file")).toBeVisible();
  });
}

test("a file that is no picture is called so", async ({page}) => {
  await launch(page, {data});
  await tap(page, "Add person");
  await tap(page, "Nickname, labels, group, photo, note");
  for (const mimeType of ["image/jpeg", "application/pdf"]) {
    const chooser = page.waitForEvent("filechooser");
    await tap(page, "Choose a photo");
    await (await chooser).setFiles({name: "scan", mimeType, buffer: Buffer.from("%PDF")});
    await expect(page.getByText(/This file is not a picture/)).toBeVisible();
    await tap(page, "OK");
  }
});

test("without Drive, a file is restored and the restore undone", async ({page}) => {
  await launch(page, {tier: "pro", data});
  await openBackup(page);
  await expect(page.getByText("Google Drive is not set up")).toBeVisible();
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Restore from a file");
  const picked = {name: "backup.json", mimeType: "application/json", buffer: Buffer.from(file)};
  await (await chooser).setFiles(picked);
  await expect(page.getByText(/people: 2.*\s+.*people: 1/)).toBeVisible();
  await screenshot(page, "backup-restore");
  await expectAccessible(page);
  await tap(page, "Restore");
  await expect(page.getByText("Restored")).toBeVisible();
  await screenshot(page, "backup-not-set-up");
  await expectAccessible(page);

  await page.reload();
  await openBackup(page);
  await tap(page, /Undo the last restore/);
  await expect(page.getByText(/people: 1.*\s+.*people: 2/)).toBeVisible();
  await tap(page, "Restore");
  await tap(page, "Back");
  await openTab(page, "Upcoming");
  await tap(page, "People");
  await expect(page.getByRole("button", {name: /Jan/}).last()).toBeVisible();
});
