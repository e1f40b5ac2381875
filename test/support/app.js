// Drives the whole app through its real screens.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, fireEvent, render, screen} from "@testing-library/react-native";
import {AppState} from "react-native";
import App from "../../src/app/App";
import {refreshClock} from "../../src/shared/lib/clock";
import {createRecordArchive} from "../../src/shared/lib/storage/recordArchive";
import {useDialogs} from "../../src/shared/stores/dialogStore";
import {useStorageStatus} from "../../src/shared/stores/recordStore";
import {useSheets} from "../../src/shared/stores/sheetStore";
import {useToast} from "../../src/shared/stores/toastStore";
import {files} from "./fakeFileSystem";
import {phone} from "./phone";
import {recordsOf} from "./records";

const PRO = {tier: "pro", productId: "pro_lifetime", lifetime: true};
const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
  AsyncStorage.values.clear();
  AsyncStorage.cutAfter(Infinity);
  files.clear();
  for (const level of ["error", "warn"]) jest.spyOn(console, level).mockClear();
});

afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

/** Lets promises and short timers run, and the clock move on by `milliseconds`. */
export const settle = (milliseconds = 100) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Closes the app and opens it again on what is stored. */
export async function relaunch() {
  if (!screen.isDetached) screen.unmount();
  useStorageStatus.setState({phase: "loading"});
  useDialogs.setState({waiting: []});
  useSheets.setState({sheets: []});
  useToast.setState({toast: null});
  refreshClock();
  render(<App />);
  await settle();
  await settle();
}

/** Opens the app at `now` with `data` stored. With `fresh`, nothing is stored and onboarding shows. */
export async function launch({
  now = "2027-03-05T08:00:00+01:00",
  zone = "Europe/Prague",
  tier = "free",
  data,
  fresh,
} = {}) {
  jest.useFakeTimers({now: new Date(now)});
  phone.zone = zone;
  if (!fresh) {
    const archive = createRecordArchive(AsyncStorage, async () => null);
    await archive.load();
    await archive.save(recordsOf(data));
    const device = {
      onboarded: true,
      permissionAsked: true,
      ...(tier === "pro" && {entitlement: PRO}),
    };
    await AsyncStorage.setItem("device", JSON.stringify(device));
  }
  await relaunch();
}

/** Sends the app to the background, sets the clock if `now` is given, and brings the app back. */
export async function returnAt(now) {
  for (const state of ["background", "active"]) {
    if (now && state === "active") jest.setSystemTime(new Date(now));
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
  await settle();
}

/** The last match is the one on top: a sheet or a dialog comes after the screen. */
const control = (name, role) =>
  screen.getAllByRole(role ?? /button|radio|checkbox|switch/, {name}).at(-1);

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export async function hold(name) {
  fireEvent(control(name), "longPress");
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(
    screen.getAllByLabelText(label).findLast((node) => node.type === "TextInput"),
    text,
  );
  await settle();
}

/** `route` is Upcoming, Calendar, Stats or Settings. */
export async function openTab(route) {
  fireEvent.press(screen.getByTestId(`tab-${route}`));
  await settle(500);
}

export async function fillDate(label, {day, month, year}) {
  await type(`${label}: Day`, `${day}`);
  if (year) await type(`${label}: Year`, `${year}`);
  const group = screen.getAllByLabelText(label).findLast((node) => node.props.role === "group");
  fireEvent.press(group.findAll((node) => node.props["aria-label"]?.startsWith("Month"))[0]);
  await settle();
  await tap(month, "radio");
}

/** From Upcoming. `birthday` is like `{day: 10, month: "March", year: 1990}`. */
export async function addPerson(name, birthday) {
  fireEvent.press(screen.getAllByRole("button", {name: "Add person"})[0]);
  await settle();
  await type("Name", name);
  if (birthday) await fillDate("Birthday", birthday);
  await tap("Save");
}
