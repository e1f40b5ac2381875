import {fireEvent, screen} from "@testing-library/react-native";
import {openTab, settle, tap} from "./app";
import {notifier} from "./notifier";

/** When the pending notifications of 2027 fire, in UTC, such as "03-10 08:00". */
export const pendingTimes = () =>
  notifier
    .pending()
    .map(({fireAt}) => new Date(fireAt).toISOString())
    .filter((time) => time.startsWith("2027"))
    .map((time) => time.slice(5, 16).replace("T", " "));

export async function openReminders() {
  await openTab("Settings");
  await tap("Reminders");
}

/** Sets the phone's time picker that has this label to "HH:mm". */
export async function pickTime(label, time) {
  const picker = screen.UNSAFE_getAllByProps({mode: "time", accessibilityLabel: label})[0];
  fireEvent(picker, "valueChange", {}, new Date(`2000-01-01T${time}:00Z`));
  await settle();
}
