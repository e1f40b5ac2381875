// A phone behind notifee's own JavaScript, so that its validation runs too. It keeps the limits of the
// native side: the cap, exact alarms that are never set, writes that land late, and HTML on Android.
const EXACT_TYPES = [2, 3, 4];
const EVENT = {PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3};
const DEFAULTS = {ALL: -1, SOUND: 1};
const ENTITIES = {"&amp;": "&", "&lt;": "<", "&gt;": ">"};

const renderHtml = (html) =>
  html
    .replace(/<br>/g, "\n")
    .replace(/<[^>]*>/g, "")
    .replace(/&\w+;/g, (entity) => ENTITIES[entity]);

function createPhone(os, settings) {
  const isAndroid = os === "android";
  const phone = {
    granted: true,
    exactAllowed: true,
    // For how many reads of the list a database write stays unfinished.
    lag: 0,
    apiLevel: 35,
    ...settings,
    capacity: isAndroid ? 50 : 64,
    triggers: new Map(),
    alarms: new Set(),
    channels: new Map(),
    blocked: new Set(),
    categories: [],
    displayed: [],
    dropped: [],
  };
  let unfinished = [];

  function writeLater(reads, write) {
    if (isAndroid && reads > 0) unfinished.push({reads, write});
    else write();
  }

  // Android 7 has no channels, and plays the default sound unless `defaults` leaves it out.
  const channelOf = ({android: {channelId, sound, defaults}}) =>
    phone.apiLevel < 26
      ? {sound: sound || defaults.some((flag) => [DEFAULTS.ALL, DEFAULTS.SOUND].includes(flag))}
      : phone.channels.get(channelId);

  function display(notification) {
    const channel = isAndroid && channelOf(notification);
    if (!phone.granted || (isAndroid && (!channel || phone.blocked.has(channel.id)))) return;
    const show = isAndroid ? renderHtml : (text) => text;
    const {id, title, body, data} = notification;
    const sound = Boolean(isAndroid ? channel.sound : notification.ios.sound);
    phone.displayed.push({
      id,
      title: show(title),
      body: show(body),
      data,
      sound,
      at: Date.now(),
      notification,
    });
  }

  function removeTriggers(ids) {
    for (const id of ids) {
      phone.alarms.delete(id);
      writeLater(phone.lag * 2, () => phone.triggers.delete(id));
    }
  }

  const authorization = async () => ({
    authorizationStatus: phone.granted ? 1 : 0,
    android: {alarm: phone.exactAllowed ? 1 : 0},
  });

  phone.native = {
    ANDROID_API_LEVEL: isAndroid ? phone.apiLevel : undefined,
    getNotificationSettings: authorization,
    requestPermission: authorization,
    createChannels: async (channels) =>
      channels.forEach((channel) =>
        phone.channels.set(channel.id, {
          ...(phone.channels.get(channel.id) ?? channel),
          name: channel.name,
        }),
      ),
    isChannelBlocked: async (id) => phone.blocked.has(id),
    isBatteryOptimizationEnabled: async () => true,
    setNotificationCategories: async (categories) => (phone.categories = categories),
    getInitialNotification: async () => phone.initial ?? null,
    getDisplayedNotifications: async () => phone.displayed,
    displayNotification: async (notification) => display(notification),
    async createTriggerNotification(notification, trigger) {
      const {id} = notification;
      if (!isAndroid && !phone.granted) throw new Error("Notifications are not allowed");
      if (!phone.alarms.has(id) && phone.alarms.size >= phone.capacity)
        return phone.dropped.push(id);
      const needsPermission = isAndroid && EXACT_TYPES.includes(trigger.alarmManager?.type);
      if (needsPermission && !phone.exactAllowed) phone.alarms.delete(id);
      else phone.alarms.add(id);
      return writeLater(phone.lag, () => phone.triggers.set(id, {notification, trigger}));
    },
    async getTriggerNotificationIds() {
      unfinished = unfinished.filter((entry) => entry.reads-- > 0 || void entry.write());
      return [...phone.triggers.keys()];
    },
    cancelTriggerNotificationsWithIds: async (ids) => removeTriggers(ids),
    async cancelAllNotificationsWithIds(ids, kind) {
      if (kind !== 1) removeTriggers(ids);
      if (kind !== 2) phone.displayed = phone.displayed.filter(({id}) => !ids.includes(id));
    },
    cancelDisplayedNotification: async (id) =>
      (phone.displayed = phone.displayed.filter((shown) => shown.id !== id)),
  };

  return Object.assign(phone, {
    /** The triggers that will really fire, soonest first. */
    armed: () =>
      [...phone.triggers.values()]
        .filter(({notification}) => phone.alarms.has(notification.id))
        .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp),
    fire({notification}) {
      phone.triggers.delete(notification.id);
      phone.alarms.delete(notification.id);
      display(notification);
    },
    finishWrites: () =>
      unfinished
        .splice(0)
        .sort((a, b) => a.reads - b.reads)
        .forEach(({write}) => write()),
    /** A forced stop or hibernation. The list stays as it was. */
    clearAlarms: () => isAndroid && phone.alarms.clear(),
    reboot: () => phone.triggers.forEach((_, id) => phone.alarms.add(id)),
  });
}

/**
 * Gives `{phone, notifier}`, with the app's real adapter loaded for "android" or "ios". `wrap` gets the
 * native module, and gives what the adapter calls.
 */
export function loadNotifee(os, settings, wrap = (native) => native) {
  const phone = createPhone(os, settings);
  const headless = {};
  // The adapter shares the test's language.
  const i18n = require("../../src/shared/i18n/i18n");
  jest.resetModules();
  jest.doMock("../../src/shared/i18n/i18n", () => i18n);
  jest.doMock("react-native", () => ({
    Platform: {OS: os},
    NativeModules: {NotifeeApiModule: wrap(phone.native)},
    NativeEventEmitter: class {
      addListener(name, listener) {
        headless[name] ??= () => listener;
      }
    },
    AppRegistry: {registerHeadlessTask: (name, task) => (headless[`task ${name}`] = task)},
    Linking: {openSettings: jest.fn()},
    Image: {},
  }));
  const {notifier} = jest.requireActual("../../src/notifications/adapters/notifier");
  phone.sendInBackground = (type, detail) => {
    const name =
      os === "android"
        ? "task app.notifee.notification-event"
        : "app.notifee.notification-event-background";
    return headless[name]()({type: EVENT[type], detail});
  };
  return {phone, notifier};
}
