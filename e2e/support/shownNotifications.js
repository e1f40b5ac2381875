/** Records what the page hands to the browser's own Notification API. Gives a reader of it. */
export async function watchNotifications(page) {
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...values) {
        super(...values);
        window.shown.push(this);
      }
    };
  });
  return () => page.evaluate(() => window.shown.map(({title, body}) => `${title}\n${body}`));
}
