// Channels, actions and notifications in the shapes that notifee takes.
import {t} from "../../shared/i18n/i18n";
import palette from "../../shared/styles/palette.json";

const IMPORTANCE = {default: 3, high: 4};
const BIG_TEXT = 1;
const LIGHTS_ONLY = [4];

// Android freezes a channel's sound and importance when it is created. To change them, raise the id.
export const CHANNELS = {
  today: {id: "today-1", importance: IMPORTANCE.high, sound: "default", vibration: true},
  ahead: {id: "ahead-1", importance: IMPORTANCE.default, sound: "default", vibration: true},
  memorials: {id: "memorials-1", importance: IMPORTANCE.default, vibration: false},
  overview: {id: "overview-1", importance: IMPORTANCE.default, sound: "default", vibration: true},
  request: {id: "request-1", importance: IMPORTANCE.high, sound: "default", vibration: true},
};

const ACTION_SETS = [
  ["later"],
  ["call", "later"],
  ["tomorrow"],
  ["call", "tomorrow"],
  ["wished", "later"],
  ["call", "wished", "later"],
];
const actionTitle = (action) =>
  action === "wished" ? t("common.wished") : t(`notification.actions.${action}`);

export const androidChannels = () =>
  Object.entries(CHANNELS).map(([name, channel]) => ({
    ...channel,
    name: t(`notification.channels.${name}`),
  }));

// With the scene life cycle, a launch in the background runs no JavaScript and would drop the press.
export const iosCategories = () =>
  ACTION_SETS.map((actions) => ({
    id: actions.join("+"),
    actions: actions.map((id) => ({id, title: actionTitle(id), foreground: true})),
  }));

// Android reads every text of a notification as HTML.
const escapeHtml = (text) =>
  text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;").replace(/\n/g, "<br>");

export function androidNotification({id, title, body, channel, actions, data}) {
  // A long title is cut to one line, so the expanded text repeats a title that carries the date.
  const expanded = escapeHtml([data.eventId && title, body].filter(Boolean).join("\n") || title);
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: CHANNELS[channel].id,
      smallIcon: "notification_icon",
      color: palette.light.accent,
      showTimestamp: true,
      style: {type: BIG_TEXT, text: expanded},
      pressAction: {id: "default"},
      // Android 7 has no channels, and takes the sound from the notification or its defaults.
      ...(CHANNELS[channel].sound ? {sound: "default"} : {defaults: LIGHTS_ONLY}),
      actions: actions.map((action) => ({
        title: escapeHtml(actionTitle(action)),
        pressAction: action === "call" ? {id: action, launchActivity: "default"} : {id: action},
      })),
    },
  };
}

export function iosNotification({id, title, body, channel, actions, data}) {
  const ios = {
    ...(CHANNELS[channel].sound && {sound: "default"}),
    ...(actions.length > 0 && {categoryId: actions.join("+")}),
  };
  // iOS shows nothing for an empty body.
  return {id, title, body: body || t("app.name"), data, ios};
}
