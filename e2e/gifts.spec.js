import {readFileSync} from "node:fs";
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

const gift = (id, personId, title, fields) => ({
  ...{id, personId, title, occasion: "event", currency: "GBP", status: "idea", year: 2027},
  ...fields,
});
const data = {
  people: ["Anna Nováková", "Jan", "Maximiliane Oberhuber-Weißenstein"].map((name, at) => ({
    id: `p${at}`,
    name,
  })),
  events: [{id: "e", personId: "p0", type: "birthday", month: 3, day: 10, year: 1990}],
  gifts: [
    gift("a", "p0", "Silk scarf", {status: "given", year: 2025, givenAt: "2025-03-10", price: 30}),
    gift("b", "p0", "Pottery class for two", {price: 85, eventId: "e"}),
    gift("c", "p0", "Silk scarf", {status: "toBuy"}),
    gift("d", "p1", "Headphones", {status: "bought", price: 119.99}),
    gift("e", "p2", "Walking guide to the Dolomites", {
      status: "bought",
      price: 18.5,
      currency: "EUR",
    }),
    gift("f", "p1", "Board game", {occasion: "christmas", status: "bought", price: 42}),
    gift("g", "p0", "Slippers", {occasion: "christmas", price: 25}),
  ],
  budgets: [
    {year: 2027, kind: "general", limit: 100},
    {year: 2027, kind: "christmas", limit: 300},
  ],
};

for (const [look, colorScheme, textScale, width] of [
  ["light", "light", 1, 390],
  ["dark", "dark", 1, 390],
  ["large", "light", 2, 320],
]) {
  test(`gifts, Christmas and the card editor, ${look}`, async ({page}) => {
    const check = async (name) => {
      await screenshot(page, `${name}-${look}`);
      if (textScale === 1) await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height: 844});
    await launch(page, {tier: "pro", data, textScale});
    await tap(page, /Anna Nováková/);
    await tap(page, "Create card");
    await check("card");
    await tap(page, "Back");
    await tap(page, /^Gift history and ideas/);
    await check("person-gifts");
    await tap(page, "Back");
    await tap(page, "Back");

    await openTab(page, "Settings");
    await tap(page, /^Gifts & Shopping/);
    await tap(page, "Shopping list", "radio");
    await check("shopping");
    await tap(page, "Add gift");
    await check("gift-new");
    await tap(page, /Anna Nováková/);
    await type(page, "Gift", "SILK SCARF");
    await expect(page.getByText("You have given this before")).toBeVisible();
    await check("gift-repeat");
    await tap(page, "Save");
    await tap(page, "Change the limit");
    await check("budget-sheet");
    await tap(page, "Close");
    await tap(page, "Back");

    await tap(page, /^Christmas mode/);
    await tap(page, /^Reminder for Christmas 2027/);
    await check("christmas-reminder");
    await tap(page, "Save");
    await expect(page.getByText("1 December 2027 · 09:00")).toBeVisible();
    await check("christmas");
  });
}

const GREEK =
  "Αγαπημένη μου Κωνσταντίνα, χρόνια πολλά και ευτυχισμένα! Σου εύχομαι ολόψυχα υγεία, αγάπη και αμέτρητες όμορφες στιγμές με τους ανθρώπους που αγαπάς. Να πραγματοποιηθούν όλα σου τα όνειρα και να χαμογελάς κάθε μέρα όπως σήμερα.\nΜε όλη μας την αγάπη, ο Παναγιώτης και η Αικατερίνη";

function drawPortrait() {
  const canvas = Object.assign(document.createElement("canvas"), {width: 2000, height: 1500});
  const pen = canvas.getContext("2d");
  for (const [color, x, y, radius] of [
    ["#7FA6B8", 1000, 750, 1300],
    ["#4F7A4A", 300, 1900, 1000],
    ["#B23A48", 1000, 1600, 560],
    ["#4A2C1D", 1000, 640, 380],
    ["#EBB994", 1000, 740, 310],
    ["#FF00FF", 1000, 760, 30],
    ["#222222", 890, 680, 28],
    ["#222222", 1110, 680, 28],
    ["#B23A48", 1000, 900, 50],
  ]) {
    pen.fillStyle = color;
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  }
  return canvas.toDataURL("image/png").split(",")[1];
}

/** The size of a JPEG, whether it shows the picture's magenta spot, and how much of it is black. */
async function examine(base64) {
  const image = Object.assign(new Image(), {src: `data:image/jpeg;base64,${base64}`});
  await image.decode();
  const {width, height} = image;
  const pen = new OffscreenCanvas(width, height).getContext("2d");
  pen.drawImage(image, 0, 0);
  const {data: bytes} = pen.getImageData(0, 0, width, height);
  let [hasPhoto, blackPixels] = [false, 0];
  for (let at = 0; at < bytes.length; at += 4) {
    hasPhoto ||= bytes[at] > 220 && bytes[at + 1] < 40 && bytes[at + 2] > 220;
    if (bytes[at] + bytes[at + 1] + bytes[at + 2] < 30) blackPixels++;
  }
  return {width, height, hasPhoto, blackShare: blackPixels / (width * height)};
}

async function choosePicture(page, draw) {
  const buffer = Buffer.from(await page.evaluate(draw), "base64");
  const choosing = page.waitForEvent("filechooser");
  await tap(page, "Choose a photo");
  await (await choosing).setFiles({name: "picture.png", mimeType: "image/png", buffer});
  await page.getByRole("button", {name: "Remove the photo"}).waitFor();
}

/** The downloaded card in base64. It is also saved as `name` when SCREENSHOTS names a folder. */
async function sharedCard(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, "Share the card"),
  ]);
  if (name && process.env.SCREENSHOTS)
    await download.saveAs(`${process.env.SCREENSHOTS}/${name}.jpg`);
  return readFileSync(await download.path(), "base64");
}

test("each of the ten cards downloads with its photo and a long Greek text", async ({page}) => {
  await launch(page, {tier: "pro", data});
  await tap(page, /Anna Nováková/);
  await tap(page, "Create card");
  const designs = await page.getByRole("radiogroup", {name: "Design"}).getByRole("radio").all();
  expect(designs).toHaveLength(10);
  const overflow = () =>
    page
      .locator("div[dir=auto]", {hasText: /^(Αγαπημένη|WWW)/})
      .evaluate((text) => text.offsetHeight - text.parentElement.offsetHeight);

  await type(page, "Text", "W".repeat(300));
  await expect.poll(overflow).toBeLessThanOrEqual(1);

  await type(page, "Text", GREEK);
  await choosePicture(page, drawPortrait);

  for (const [at, design] of designs.entries()) {
    await design.click();
    await expect.poll(overflow).toBeLessThanOrEqual(1);
    const picture = await sharedCard(page, `export-${at}`);
    expect(await page.evaluate(examine, picture)).toMatchObject({
      width: 1080,
      height: 1350,
      hasPhoto: true,
    });
  }
});

function drawSticker() {
  const canvas = Object.assign(document.createElement("canvas"), {width: 400, height: 400});
  const pen = canvas.getContext("2d");
  pen.fillStyle = "#FF00FF";
  pen.fillRect(180, 180, 40, 40);
  return canvas.toDataURL("image/png").split(",")[1];
}

test("a transparent picture stays light on the card, which is in view as it is chosen", async ({
  page,
}) => {
  await launch(page, {tier: "pro", data});
  await tap(page, /Anna Nováková/);
  await tap(page, "Create card");
  await choosePicture(page, drawSticker);
  await expect(page.locator("svg image")).toBeInViewport({ratio: 1});
  await screenshot(page, "card-transparent");
  const {hasPhoto, blackShare} = await page.evaluate(examine, await sharedCard(page));
  expect(hasPhoto).toBe(true);
  expect(blackShare).toBeLessThan(0.001);
});
