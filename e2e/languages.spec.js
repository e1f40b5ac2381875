import {sampleData} from "../test/support/sampleData";
import {expect, expectTidy, launch, openTab, screenshot, test} from "./support/app";

const COUNTRIES = {
  cs: "CZ",
  sk: "SK",
  pl: "PL",
  "de-DE": "DE",
  "de-AT": "AT",
  it: "IT",
  hu: "HU",
  el: "GR",
  uk: "UA",
};

for (const [locale, country] of Object.entries(COUNTRIES)) {
  test(`the four tabs fit a narrow phone in ${locale}`, async ({page}) => {
    await page.setViewportSize({width: 320, height: 900});
    await launch(page, {tier: "pro", data: {...sampleData(60, 3), settings: {locale, country}}});
    await expect(page.getByTestId("tab-Settings")).not.toHaveText("Settings");
    for (const tab of ["Upcoming", "Calendar", "Stats", "Settings"]) {
      await openTab(page, tab);
      await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute("aria-selected", "true");
      await screenshot(page, `${locale}-${tab}`);
      await expectTidy(page);
    }
  });
}
