import {family} from "../test/support/records";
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

const data = family({
  Eva: {birthday: "1990-03-05", anniversary: "2015-06-12", phone: "07700 900123"},
});

const LOOKS = [
  {name: "light", colorScheme: "light"},
  {name: "dark", colorScheme: "dark"},
  {name: "large", colorScheme: "light", textScale: 2, viewport: {width: 320, height: 640}},
];

for (const {name: look, colorScheme, textScale, viewport} of LOOKS) {
  test(`from Free to Pro, wishes and groups, and back to Free, ${look}`, async ({page}) => {
    const check = async (name) => {
      await screenshot(page, `pro-${name}-${look}`);
      if (!textScale) await expectAccessible(page);
    };
    await page.emulateMedia({colorScheme});
    if (viewport) await page.setViewportSize(viewport);
    await launch(page, {data, textScale});
    await check("banner");
    await tap(page, "People");
    await tap(page, /Eva/);
    await check("contact");
    await tap(page, /^SMS/);
    await expect(page.getByText(/No payment is taken/)).toBeVisible();
    await check("paywall");
    await tap(page, "Subscribe");

    await tap(page, "Write wishes");
    await check("wish");
    await type(page, "Message", "Hooray, {name}!");
    await tap(page, "Share");
    await tap(page, "Wished");
    await tap(page, "Edit templates");
    await check("templates");
    await tap(page, /^All the best on your birthday/);
    await check("template-sheet");
    await tap(page, "Close");

    await page.reload();
    await openTab(page, "Settings");
    await tap(page, "Groups");
    await tap(page, "Add group");
    await type(page, "Group name", "Family");
    await check("group-sheet");
    await tap(page, "Save");
    await check("groups");
    await tap(page, "Back");
    await tap(page, /^Your plan/);
    await check("owned");
    await tap(page, "Go back to Free");
    await expect(page.getByText(/Eva · Anniversary/)).toBeVisible();
    await check("lapse");
  });
}
