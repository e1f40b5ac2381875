// A tab that is out of sight stays mounted.
import {act, screen} from "@testing-library/react-native";
import {BackHandler, Platform} from "react-native";
import {hold, launch, openTab, returnAt} from "../support/app";
import {family} from "../support/records";

const data = family({Eva: "1990-03-10"});

test("it catches up with midnight when it is opened again", async () => {
  await launch({data});
  await openTab("Settings");
  await returnAt("2027-03-07T08:00:00+01:00");
  await openTab("Upcoming");
  expect(screen.getByText("in 3 days, turns 37")).toBeOnTheScreen();
});

test("Android's back button ends its multi-select only while it is in front", async () => {
  await launch({data});
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const android = jest.replaceProperty(Platform, "OS", "android");
  await hold(/Eva/);
  android.restore();
  const [, pressBack] = listen.mock.lastCall;

  await openTab("Settings");
  expect(pressBack()).toBe(false);
  await openTab("Upcoming");
  expect(screen.getByText("Selected: 1")).toBeOnTheScreen();
  act(() => expect(pressBack()).toBe(true));
  expect(screen.queryByText("Selected: 1")).toBeNull();
});
