import {sampleData} from "../test/support/sampleData";
import {expect, expectAccessible, launch, screenshot, tap, test} from "./support/app";

for (const colorScheme of ["light", "dark"]) {
  test(`the filter, a reminder's day list and the storage warnings, ${colorScheme}`, async ({
    page,
  }) => {
    const check = async (name) => {
      await screenshot(page, `${name}-${colorScheme}`);
      await expectAccessible(page);
    };
    const data = sampleData(2);
    for (const event of data.events) Object.assign(event, {type: "birthday", month: 3, day: 5});
    data.events[3].month = 13;
    await page.emulateMedia({colorScheme});
    await page.addInitScript(() => {
      window.Notification = class extends Notification {
        set onclick(handler) {
          window.tapNotification = handler;
        }
      };
    });
    await launch(page, {tier: "pro", data});
    await check("storage-notice");
    await tap(page, "See what it is");
    await check("set-aside");
    await tap(page, "Back");
    await tap(page, "Filter");
    await check("filter");
    await tap(page, "Close");

    await page.clock.fastForward("01:01:00");
    await page.waitForFunction(() => window.tapNotification);
    await page.evaluate(() => window.tapNotification());
    await expect(page.getByRole("heading", {name: /Friday,? 5 March/})).toBeVisible();
    await check("day-list");

    await page.evaluate(() => localStorage.setItem("records/index", '{"formatVersion":99}'));
    await page.reload();
    await expect(page.getByText("Please update the app")).toBeVisible();
    await check("newer-format");
  });
}
