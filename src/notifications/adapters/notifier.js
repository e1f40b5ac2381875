// The phone's notifications, and the only file that imports notifee.
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";
import {Linking, Platform} from "react-native";
import {DAY_MS} from "../../shared/domain/days";
import i18n from "../../shared/i18n/i18n";
import {
  androidChannels,
  androidNotification,
  CHANNELS,
  iosCategories,
  iosNotification,
} from "./notifeeContent";

const isAndroid = Platform.OS === "android";
const notificationOf = isAndroid ? androidNotification : iosNotification;
const SETTLE = {tries: 40, everyMs: 50};

let namedIn = null;
// Android's calls resolve before its database has the change. True means that the id should be there.
const unsettled = new Map();

const isGranted = ({authorizationStatus}) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;
const allowsExact = ({android}) =>
  !isAndroid || android.alarm === AndroidNotificationSetting.ENABLED;

/** Sets up Android's channels or iOS's actions, whose names are in the app's language. */
async function setUp() {
  const {language} = i18n;
  if (namedIn === language) return;
  if (isAndroid) await notifee.createChannels(androidChannels());
  else await notifee.setNotificationCategories(iosCategories());
  namedIn = language;
}

/** The pending ids, once they show every change made so far or the wait has run out. */
async function pendingIds() {
  let ids = await notifee.getTriggerNotificationIds();
  const isSettled = () => [...unsettled].every(([id, present]) => ids.includes(id) === present);
  for (let tries = 0; tries < SETTLE.tries && !isSettled(); tries++) {
    await new Promise((resolve) => setTimeout(resolve, SETTLE.everyMs));
    ids = await notifee.getTriggerNotificationIds();
  }
  unsettled.clear();
  return ids;
}

async function androidStatus() {
  const blockedChannels = [];
  for (const [name, {id}] of Object.entries(CHANNELS)) {
    if (await notifee.isChannelBlocked(id)) blockedChannels.push(name);
  }
  return {blockedChannels, batterySaving: await notifee.isBatteryOptimizationEnabled()};
}

function eventOf(type, {notification, pressAction}) {
  const action = {
    [EventType.DELIVERED]: "delivered",
    [EventType.PRESS]: "open",
    [EventType.ACTION_PRESS]: pressAction?.id,
  }[type];
  return action && notification
    ? {id: notification.id, action, data: notification.data ?? {}}
    : null;
}

const translated =
  (handle) =>
  async ({type, detail}) => {
    const event = eventOf(type, detail);
    if (event) await handle(event);
  };

/** The likeliest cause of withheld alarms that the user can change. */
async function openBackgroundSettings() {
  if (await notifee.isBatteryOptimizationEnabled())
    return notifee.openBatteryOptimizationSettings();
  const {activity} = await notifee.getPowerManagerInfo();
  return activity ? notifee.openPowerManagerSettings() : Linking.openSettings();
}

const ANDROID_SETTINGS = {
  permission: () => notifee.openNotificationSettings(),
  channel: (name) => notifee.openNotificationSettings(CHANNELS[name].id),
  exact: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  background: openBackgroundSettings,
};

export const notifier = {
  capacity: isAndroid ? 50 : 64,
  // Android puts an app to sleep, and clears its alarms, after about three months without use.
  idleLimitMs: isAndroid ? 85 * DAY_MS : Infinity,
  worksWhenClosed: true,
  hasChannels: isAndroid,
  // Android's alarms need no permission to notify. iOS may refuse a request without it.
  schedulesWhenDenied: isAndroid,
  // A forced stop or a maker's battery saver leaves a notification listed but never fires it.
  canHoldBack: isAndroid,

  /** What the system allows. */
  async prepare() {
    await setUp();
    const settings = await notifee.getNotificationSettings();
    const status = {granted: isGranted(settings), exact: allowsExact(settings)};
    return {
      ...status,
      blockedChannels: [],
      batterySaving: false,
      ...(isAndroid && (await androidStatus())),
    };
  },

  requestPermission: async () =>
    isGranted(await notifee.requestPermission()) ? "granted" : "denied",

  async schedule(id, fireAt, title, body, details) {
    await setUp();
    // A delete that lands late would erase the new trigger.
    if (unsettled.get(id) === false) await pendingIds();
    // Without the permission, an exact alarm is accepted and then never set.
    const exact = !isAndroid || allowsExact(await notifee.getNotificationSettings());
    const type = exact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const trigger = {type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: {type}};
    await notifee.createTriggerNotification(notificationOf({id, title, body, ...details}), trigger);
    unsettled.set(id, true);
  },

  async cancel(id) {
    await notifee.cancelTriggerNotifications([id]);
    unsettled.set(id, false);
  },

  async cancelAll() {
    for (const id of await pendingIds()) await notifier.cancel(id);
  },

  pendingIds,
  shownIds: async () => (await notifee.getDisplayedNotifications()).map(({id}) => id),
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  onForegroundEvent: (handle) => notifee.onForegroundEvent(translated(handle)),
  onBackgroundEvent: (handle) => notifee.onBackgroundEvent(translated(handle)),

  async show(id, title, body, details) {
    await setUp();
    await notifee.displayNotification(notificationOf({id, title, body, ...details}));
  },

  /** The tap that started the app. Wished and a snooze always arrive as events. */
  async initialTap() {
    const initial = await notifee.getInitialNotification();
    const type = {default: EventType.PRESS, call: EventType.ACTION_PRESS}[initial?.pressAction?.id];
    return type === undefined ? null : eventOf(type, initial);
  },

  /** `topic` is "permission", "channel" (with the channel's name), "exact", "battery" or "background". */
  openSettings: (topic, name) =>
    isAndroid ? ANDROID_SETTINGS[topic](name) : Linking.openSettings(),
};
