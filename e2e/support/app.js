// Drives the built web app. Every test also fails on a logged error or warning, or a request that
// leaves the app.
import {AxeBuilder} from "@axe-core/playwright";
import {test as base, expect} from "@playwright/test";
import {storageOf} from "./storage";

export {expect, storageOf};

/** A script clicks faster than a hand, so the app would take two clicks for a double tap. */
function spaceClicksOut() {
  let time = 0;
  const stamp = (event) => Object.defineProperty(event, "timeStamp", {value: (time += 1000)});
  addEventListener("click", stamp, {capture: true});
}

export const test = base.extend({
  // With `test.use({realTapTimes: true})`, the app sees when each click really came.
  realTapTimes: [false, {option: true}],
  page: async ({page, baseURL, realTapTimes}, provide) => {
    if (!realTapTimes) await page.addInitScript(spaceClicksOut);
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) faults.push(message.text());
    });
    page.on("request", (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL)) faults.push(`Request to ${url}`);
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

/** Opens the app at `now` with `data` stored. With `fresh`, nothing is stored and onboarding shows. */
export async function launch(
  page,
  {now = "2027-03-05T08:00:00+01:00", tier, data, fresh, textScale} = {},
) {
  if (now) await page.clock.install({time: new Date(now)});
  await page.addInitScript(
    ({entries, scale}) => {
      if (localStorage.length === 0)
        entries.forEach(([key, text]) => localStorage.setItem(key, text));
      addEventListener(
        "DOMContentLoaded",
        () => (document.documentElement.style.fontSize = `${scale * 100}%`),
      );
    },
    {entries: fresh ? [] : storageOf(data, tier), scale: textScale ?? 1},
  );
  await page.goto("/");
  await page.getByRole("heading").first().waitFor();
}

const exactly = (name) => ({name, exact: typeof name === "string"});

/** A sheet waits below the screen before it slides in, and a click during the slide can miss. */
export async function untilSheetsRest(page) {
  const read = () =>
    page.evaluate(() =>
      [...document.querySelectorAll("[role=dialog]")].map(
        (node) => node.getBoundingClientRect().top,
      ),
    );
  await expect(async () => {
    const tops = await read();
    if (tops.length === 0) return;
    expect(await page.locator("[inert] [role=dialog]").count()).toBe(0);
    await page.waitForTimeout(150);
    expect(await read()).toEqual(tops);
    expect(Math.max(...tops)).toBeLessThan(page.viewportSize().height - 44);
  }).toPass({intervals: [0], timeout: 15000});
}

/** The last match is the one on top: a sheet or a dialog comes after the screen. */
export async function tap(page, name, role = "button") {
  const control = page.getByRole(role, exactly(name)).last();
  await control.waitFor();
  await untilSheetsRest(page);
  await control.click();
}

export const type = (page, label, text) =>
  page.getByRole("textbox", exactly(label)).last().fill(text);

/** `route` is Upcoming, Calendar, Stats or Settings. */
export const openTab = (page, route) => page.getByTestId(`tab-${route}`).click();

export async function fillDate(page, label, {day, month, year}) {
  await type(page, `${label}: Day`, `${day}`);
  if (year) await type(page, `${label}: Year`, `${year}`);
  await page.getByRole("group", exactly(label)).getByRole("button").click();
  await tap(page, month, "radio");
}

export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const grave = violations.filter(({impact}) => ["serious", "critical"].includes(impact));
  expect(
    grave.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`)),
  ).toEqual([]);
}

/** Saves a picture when SCREENSHOTS names a folder. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(600);
  await page.screenshot({path: `${process.env.SCREENSHOTS}/${name}.png`});
}

/** Fails when shown text leaves the screen or its box, is cut, or lies over other text. */
export async function expectTidy(page) {
  const faults = await page.evaluate(() => {
    const scope = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
    const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const {parentElement: element, data} = walker.currentNode;
      if (
        !data.trim() ||
        !element.checkVisibility() ||
        element.closest("[aria-hidden=true], [inert], [role=status]")
      )
        continue;
      const range = document.createRange();
      range.selectNodeContents(walker.currentNode);
      let scroller = element;
      while (
        scroller &&
        !/auto|scroll/.test(
          getComputedStyle(scroller).overflowY + getComputedStyle(scroller).overflowX,
        )
      )
        scroller = scroller.parentElement;
      for (const box of range.getClientRects())
        if (box.width > 1) texts.push({data, box, element, scroller});
    }
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 4;
    return texts.flatMap(({data, box, element, scroller}, at) => {
      const frame = element.parentElement.getBoundingClientRect();
      const sideways = scroller && getComputedStyle(scroller).overflowY === "hidden";
      const other = texts
        .slice(at + 1)
        .find(
          (next) =>
            next.element !== element && next.scroller === scroller && overlap(box, next.box),
        );
      return [
        !sideways && (box.left < -1 || box.right > innerWidth + 1) && `off the screen: ${data}`,
        // A space at the end of a wrapped line may hang over.
        box.right > frame.right + 9 && `out of its box: ${data}`,
        other && `over other text: ${data} / ${other.data}`,
      ].filter(Boolean);
    });
  });
  expect(faults).toEqual([]);
}
