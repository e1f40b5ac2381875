import {screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {addPerson, launch, relaunch, returnAt, tap} from "../support/app";
import {notifier} from "../support/notifier";
import {pendingTimes, pickTime} from "../support/rules";

const isInApp = () => screen.queryByTestId("tab-Upcoming") !== null;
const region = () => {
  const {locale, country} = useRecords.getState().settings;
  return `${locale} ${country}`;
};

test("the rule chosen in onboarding is previewed, survives going back, and is for every celebration", async () => {
  await launch({fresh: true});
  await tap("Continue");
  await pickTime("Time", "08:00");
  await tap("7 days before");
  await tap("Again at 19:00 if not wished");
  await tap("Back");
  await tap("Continue");
  for (const caption of ["08:00 · 7 days before", "08:00 · on the day", "19:00 · if not wished"])
    expect(screen.getByText(caption)).toBeOnTheScreen();
  await tap("Allow notifications");

  await relaunch();
  const chosen = {timeOfDay: "08:00", leadDays: [0, 7], followUpTime: "19:00"};
  expect(useRecords.getState().reminderRules).toMatchObject(
    ["birthday", "nameday", "anniversary", "work", "pet"].map((eventType) => ({
      eventType,
      ...chosen,
    })),
  );
  await addPerson("Eva", {day: 13, month: "March"});
  expect(pendingTimes()).toEqual(["03-06 07:00", "03-13 07:00", "03-13 18:00"]);
});

test("a rule with no day is refused by both buttons, and Not now keeps a valid one", async () => {
  await launch({fresh: true});
  await tap("Continue");
  await tap("On the day");
  await tap("Allow notifications");
  await tap("Not now");
  expect(isInApp()).toBe(false);
  await tap("1 day before");
  await tap("Not now");
  expect(isInApp()).toBe(true);
  expect(useRecords.getState().reminderRules[0].leadDays).toEqual([1]);
});

test("exact alarms are asked for when they are withheld, and coming back with them ends onboarding", async () => {
  notifier.status.exact = false;
  await launch({fresh: true});
  await tap("Continue");
  await tap("Allow notifications");
  expect(screen.getByText(/a reminder for 09:00 an hour late/)).toBeOnTheScreen();
  await tap("Open system settings");
  expect(notifier.openedSettings).toEqual(["exact"]);
  await returnAt();
  expect(isInApp()).toBe(false);
  notifier.status.exact = true;
  await returnAt();
  expect(isInApp()).toBe(true);
  expect(useRecords.getState().reminderRules).toEqual([]);
});

test("the step for exact alarms has a way back, and is left out without notifications", async () => {
  notifier.status.exact = false;
  await launch({fresh: true});
  await tap("Continue");
  await tap("Allow notifications");
  await tap("Back");
  notifier.status.granted = false;
  await tap("Allow notifications");
  expect(isInApp()).toBe(true);
});

test("the country follows the language until the user sets it", async () => {
  await launch({fresh: true});
  await tap("Language");
  await tap("Čeština", "radio");
  expect(region()).toBe("cs CZ");
  await tap("Země");
  await tap("Slovensko", "radio");
  await tap("Pokračovat");
  await tap("Zpět");
  await tap("Jazyk");
  await tap("English (US)", "radio");
  expect(region()).toBe("en-US SK");
});
