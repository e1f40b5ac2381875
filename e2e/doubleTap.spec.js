import {expect, launch, openTab, tap, test, type, untilSheetsRest} from "./support/app";

test.use({realTapTimes: true});

const GAPS = [40, 120, 170, 300];
const gift = (title) => ({
  ...{id: title, personId: "p", title, occasion: "event"},
  ...{currency: "GBP", status: "idea", year: new Date().getFullYear()},
});
const data = {people: [{id: "p", name: "Anna"}], gifts: ["Atlas", "Boots", "Clock"].map(gift)};

// Playwright's clock would stamp an event when it is handled, not when it came.
const start = (page) => launch(page, {now: null, tier: "pro", data});
const button = (page, name) => page.getByRole("button", {name, exact: true}).last();
const sheets = (page) => page.locator("[role=dialog]");
const pause = (page) => page.waitForTimeout(450);

async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  await untilSheetsRest(control.page());
  const {x, y, width, height} = await control.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Touches each point, `gap` milliseconds apart by the events' own times, however busy the machine. */
async function touch(page, points, gap) {
  await pause(page);
  const session = await page.context().newCDPSession(page);
  const first = Date.now();
  for (const [at, point] of points.entries()) {
    const time = first + at * gap;
    await page.waitForTimeout(Math.max(0, time - Date.now()));
    const mouse = {...point, button: "left", clickCount: 1, timestamp: time / 1000};
    for (const step of ["mousePressed", "mouseReleased"])
      await session.send("Input.dispatchMouseEvent", {type: step, ...mouse});
  }
  await pause(page);
}

async function doubleTap(control, gap) {
  const point = await middleOf(control);
  await touch(control.page(), [point, point], gap);
}

test("a sheet opens once and closes for good", async ({page}) => {
  await start(page);
  await openTab(page, "Settings");
  const row = page.getByRole("button", {name: /^Theme/});
  const backdrop = {x: 195, y: 30};
  for (const gap of GAPS) {
    for (const close of [
      () => doubleTap(button(page, "Close"), gap),
      () => doubleTap(page.getByRole("radio", {name: "Dark"}), gap),
      () => touch(page, [backdrop, backdrop], gap),
    ]) {
      await doubleTap(row, gap);
      await expect(sheets(page)).toHaveCount(1);
      await untilSheetsRest(page);
      await close();
      await expect(sheets(page)).toHaveCount(0);
      await expect(page.getByRole("heading", {name: "Settings"})).toBeVisible();
    }
  }
});

test("a tap elsewhere does not bring a closing sheet back", async ({page}) => {
  await start(page);
  await openTab(page, "Settings");
  for (const gap of GAPS) {
    await pause(page);
    await tap(page, /^Theme/);
    await touch(page, [await middleOf(button(page, "Close")), {x: 195, y: 30}], gap);
    await expect(sheets(page)).toHaveCount(0);
  }
});

test("a row that moves up under the finger is left alone", async ({page}) => {
  await start(page);
  await openTab(page, "Settings");
  await tap(page, /^Gifts/);
  const ideas = page.getByRole("button", {name: /^Add to the shopping list/});
  for (const [at, title] of ["Atlas", "Boots"].entries()) {
    await doubleTap(button(page, `Add to the shopping list: ${title}`), GAPS[at * 2 + 1]);
    await expect(ideas).toHaveCount(2 - at);
  }
});

test("a dialog's answer does not reach the form behind it", async ({page}) => {
  await start(page);
  await tap(page, "Add person");
  await type(page, "Name", "Eva");
  for (const gap of GAPS) {
    await doubleTap(button(page, "Back"), gap);
    await doubleTap(button(page, "Cancel"), gap);
    await expect(sheets(page)).toHaveCount(0);
    await expect(page.getByRole("textbox", {name: "Name", exact: true})).toHaveValue("Eva");
  }
});

test("the import report stays", async ({page}) => {
  await start(page);
  await openTab(page, "Settings");
  await tap(page, "Import and export");
  await pause(page);
  const chooser = page.waitForEvent("filechooser");
  await tap(page, /^From a file/);
  await (await chooser).setFiles("test/fixtures/import/plain.csv");
  await expect(button(page, "Import")).toBeEnabled();
  await doubleTap(button(page, "Import"), 300);
  await expect(page.getByRole("heading", {name: "Import finished"})).toBeVisible();
});

test("a stepper, neighbouring controls and the keyboard take quick presses", async ({page}) => {
  await start(page);
  await openTab(page, "Settings");
  await tap(page, /^Gifts/);
  const year = new Date().getFullYear();
  const next = await middleOf(button(page, "Next year"));
  await touch(page, [next, next, next], 120);
  await expect(page.getByText(`${year + 3}`).last()).toBeVisible();

  const tabs = page.getByRole("radio");
  await touch(page, [await middleOf(tabs.nth(2)), await middleOf(tabs.nth(1))], 120);
  await expect(tabs.nth(1)).toBeChecked();

  await page.getByRole("switch").focus();
  for (const checked of [true, false, true]) {
    await page.keyboard.press("Enter");
    await expect(page.getByRole("switch")).toBeChecked({checked});
  }
});
