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

let exact = false;
// Android's calls resolve before its database has the change. True means that the id should be there.
const unsettled = new Map();

const isGranted = ({authorizationStatus}) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;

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
  await notifee.createChannels(androidChannels());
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

const ANDROID_SETTINGS = {
  permission: () => notifee.openNotificationSettings(),
  channel: (name) => notifee.openNotificationSettings(CHANNELS[name].id),
  exact: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export const notifier = {
  capacity: isAndroid ? 50 : 64,
  // Android puts an app to sleep, and clears its alarms, after about three months without use.
  idleLimitMs: isAndroid ? 85 * DAY_MS : Infinity,
  worksWhenClosed: true,

  /** Sets up channels or categories in the app's language, and gives what the system allows. */
  async prepare() {
    const settings = await notifee.getNotificationSettings();
    exact = settings.android.alarm === AndroidNotificationSetting.ENABLED;
    const status = {granted: isGranted(settings), exact, blockedChannels: [], batterySaving: false};
    if (isAndroid) return {...status, ...(await androidStatus())};
    await notifee.setNotificationCategories(iosCategories());
    return status;
  },

  requestPermission: async () =>
    isGranted(await notifee.requestPermission()) ? "granted" : "denied",

  async schedule(id, fireAt, title, body, details) {
    // A delete that lands late would erase the new trigger.
    if (unsettled.get(id) === false) await pendingIds();
    // Without the permission, an exact alarm is accepted and then never set.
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
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  onForegroundEvent: (handle) => notifee.onForegroundEvent(translated(handle)),
  onBackgroundEvent: (handle) => notifee.onBackgroundEvent(translated(handle)),

  async show(id, title, body, details) {
    await notifee.displayNotification(notificationOf({id, title, body, ...details}));
  },

  /** The tap that started the app. Wished and Remind me later have been dealt with in the background. */
  async initialTap() {
    const initial = await notifee.getInitialNotification();
    const type = {default: EventType.PRESS, call: EventType.ACTION_PRESS}[initial?.pressAction?.id];
    return type === undefined ? null : eventOf(type, initial);
  },

  /** `topic` is "permission", "channel" (with the channel's name), "exact" or "battery". */
  openSettings: (topic, name) =>
    isAndroid ? ANDROID_SETTINGS[topic](name) : Linking.openSettings(),
};
