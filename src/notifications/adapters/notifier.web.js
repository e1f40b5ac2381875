// The browser's Notification API. It can show reminders only while the page is open.
import {t} from "../../shared/i18n/i18n";
import {showMessage} from "../../shared/stores/dialogStore";

// Timers overflow after 24 days and stall while the computer sleeps, so the list is polled.
const POLL_MS = 1000;

const waiting = new Map();
const listeners = new Set();
let poll = null;

const emit = (event) => listeners.forEach((listener) => listener(event));
const isGranted = () => globalThis.Notification?.permission === "granted";

async function show(id, title, body, {data}) {
  const notification = new Notification(title, {body, tag: id, icon: "favicon.ico"});
  notification.onclick = () => {
    window.focus();
    notification.close();
    emit({id, action: "open", data});
  };
}

function showDue() {
  const due = [...waiting].filter(([, {fireAt}]) => fireAt <= Date.now());
  for (const [id, {title, body, details}] of due.sort(([, a], [, b]) => a.fireAt - b.fireAt)) {
    waiting.delete(id);
    show(id, title, body, details).then(() => emit({id, action: "delivered"}));
  }
}

export const notifier = {
  capacity: 64,
  idleLimitMs: Infinity,
  worksWhenClosed: false,

  prepare: async () => ({
    granted: isGranted(),
    exact: true,
    blockedChannels: [],
    batterySaving: false,
  }),

  async requestPermission() {
    await globalThis.Notification?.requestPermission();
    return isGranted() ? "granted" : "denied";
  },

  async schedule(id, fireAt, title, body, details) {
    waiting.set(id, {fireAt, title, body, details});
    poll ??= setInterval(showDue, POLL_MS);
  },

  cancel: async (id) => waiting.delete(id),
  cancelAll: async () => waiting.clear(),
  pendingIds: async () => [...waiting.keys()],
  shownIds: async () => [],
  dismiss: async () => {},
  onBackgroundEvent: () => {},
  initialTap: async () => null,
  show,

  onForegroundEvent(handle) {
    listeners.add(handle);
    navigator.permissions?.query({name: "notifications"}).then((permission) => {
      permission.onchange = () => emit({action: "settingsChanged"});
    });
    return () => listeners.delete(handle);
  },

  async openSettings() {
    await showMessage({
      title: t("obstacles.permission.title"),
      message: t("obstacles.browserSettings"),
    });
  },
};
