import {act, screen} from "@testing-library/react-native";
import {useDevice} from "../../src/shared/stores/deviceStore";
import {useRecords} from "../../src/shared/stores/recordStore";
import {addPerson, launch, openTab, relaunch, returnAt, tap, type} from "../support/app";
import {family, ruleOf} from "../support/records";
import {scrollStatsToEnd} from "../support/stats";

const onMarch = (date) => returnAt(`2027-03-${date}T12:00:00+01:00`);
const NAME_DAYS_OFF = [{...ruleOf("nameday", "09:00", [0]), enabled: false}];

async function expectStreak(current, best) {
  await openTab("Stats");
  expect(screen.getByLabelText(`${current} Wished on time in a row`)).toBeOnTheScreen();
  expect(screen.getByText(`Best: ${best}`)).toBeOnTheScreen();
  await openTab("Upcoming");
}

/** Eva is wished on 10 March and Jan on the 11th, which is then today. */
async function wishTwo({kind = "birthday", others, reminderRules, tier} = {}) {
  const data = family({Eva: {[kind]: "1990-03-10"}, Jan: {[kind]: "1990-03-11"}, ...others});
  await launch({now: "2027-03-10T12:00:00+01:00", tier, data: {...data, reminderRules}});
  await tap("Wished: Eva");
  await onMarch(11);
  await tap("Wished: Jan");
}

async function switchReminders(typeName) {
  await openTab("Settings");
  await tap(/^Reminders/);
  await tap(new RegExp(`^${typeName}`));
  await tap("Remind me", "switch");
  await tap("Save");
  await tap("Back");
}

async function editPerson(name) {
  await tap(new RegExp(`^${name}`));
  await tap("Edit person");
}

async function deletePerson(name) {
  await tap(new RegExp(`^${name}`));
  await tap("Delete person");
  await tap("Delete");
}

test("switching birthday reminders off, a death and a deletion on the day all leave it", async () => {
  await wishTwo();
  await switchReminders("Birthday");
  expect(useRecords.getState().reminderRules).toMatchObject([{enabled: false}]);
  await expectStreak(2, 2);

  await editPerson("Eva");
  await tap("Has died", "switch");
  await tap("Save");
  await tap("Back");
  await deletePerson("Jan");
  expect(useRecords.getState().people).toMatchObject([{name: "Eva", deceased: true}]);
  await expectStreak(2, 2);
  await onMarch(12);
  await relaunch();
  await expectStreak(2, 2);
});

test("wishes for anniversaries outlast Pro, and a day is judged by the tier that it had", async () => {
  const others = {Olga: {anniversary: "03-12"}, Petr: {anniversary: "03-14"}};
  const changeTier = (tier) => act(() => useDevice.update({entitlement: {tier, lifetime: false}}));
  await wishTwo({kind: "anniversary", others, tier: "pro"});
  await changeTier("free");
  await expectStreak(2, 2);

  jest.setSystemTime(new Date("2027-03-13T12:00:00+01:00"));
  await changeTier("pro");
  await onMarch(13);
  await expectStreak(2, 2);

  jest.setSystemTime(new Date("2027-03-15T12:00:00+01:00"));
  await changeTier("free");
  await relaunch();
  await expectStreak(0, 2);
});

test("with its reminders off, a name day is no miss, and a wish for it still counts", async () => {
  const others = {Olga: {nameday: "03-12"}, Petr: {nameday: "03-13"}};
  await wishTwo({others, reminderRules: NAME_DAYS_OFF});
  await onMarch(13);
  await expectStreak(2, 2);
  await tap("Wished: Petr");
  await expectStreak(3, 3);
  await switchReminders("Name day");
  expect(useRecords.getState().reminderRules).toMatchObject([{enabled: true}]);
  await expectStreak(3, 3);
});

test("deleting someone who was missed does not revive it, and leaves no name behind", async () => {
  await wishTwo({others: {Olga: "03-12"}});
  await onMarch(13);
  await openTab("Stats");
  scrollStatsToEnd();
  expect(screen.getByLabelText("Olga, 12 March: missed")).toHaveTextContent(/Olga12\sMar/);
  expect(screen.getByLabelText("Jan, 11 March: on time")).toHaveTextContent(/Jan11\sMar/);
  await openTab("Upcoming");
  await deletePerson("Olga");
  await expectStreak(0, 2);
  await openTab("Stats");
  scrollStatsToEnd();
  expect(screen.getByLabelText("Deleted entry, 12 March: missed")).toBeOnTheScreen();
});

test("unticked and ticked again a day later, a wish is still on time", async () => {
  await wishTwo();
  await onMarch(12);
  await tap(/^Jan/);
  await tap("Wished: Jan");
  expect(screen.getByRole("checkbox", {name: "Wished: Jan"})).not.toBeChecked();
  await tap("Wished: Jan");
  expect(screen.getByRole("checkbox", {name: "Wished: Jan"})).toBeChecked();
  await tap("Back");
  expect(useRecords.getState().wishLogs).toMatchObject([{onTime: true}, {onTime: true}]);
  await expectStreak(2, 2);
});

test("a corrected date does not bring the tick along", async () => {
  await wishTwo();
  await editPerson("Jan");
  await type("Birthday: Day", "18");
  await tap("Save");
  await tap("Back");
  await onMarch(18);
  expect(screen.getByRole("checkbox", {name: "Wished: Jan"})).not.toBeChecked();
  await expectStreak(2, 2);
});

test("someone added on their day can only add, and the card says so", async () => {
  await wishTwo({others: {Petr: "03-11"}});
  await addPerson("Olga", {day: 11, month: "March"});
  await openTab("Stats");
  expect(screen.getByText("Wished today: 1 of 2")).toBeOnTheScreen();
  expect(screen.getByText("Still to wish: Petr\nCan only add: Olga")).toBeOnTheScreen();
  await tap("Wished today: 1 of 2");
  await tap("Wished: Petr");
  await tap("Back");
  await onMarch(12);
  await expectStreak(3, 3);
});

test("midnight alone changes no record", async () => {
  await wishTwo({others: {Olga: "03-12"}});
  const before = useRecords.getState();
  await onMarch(14);
  await expectStreak(0, 2);
  expect(useRecords.getState()).toBe(before);
});
