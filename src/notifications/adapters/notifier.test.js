import {createWorld} from "../../../test/support/engine";
import {family, recordsOf, ruleOf} from "../../../test/support/records";
import {sampleData} from "../../../test/support/sampleData";
import {setLocale} from "../../shared/i18n/i18n";

let now;
const setNow = (time) => (now = Date.parse(time));
const EVA = family({Eva: {birthday: "1990-03-10", phone: "601000111"}});
const withRule = (data, ...rule) =>
  recordsOf({...data, reminderRules: [ruleOf("birthday", ...rule)]});
const timesOf = ({phone}) =>
  phone.armed().map(({trigger}) => new Date(trigger.timestamp).toISOString());

async function launched(os, records, settings) {
  const world = createWorld(os, {records}, settings);
  await world.launch();
  return world;
}

beforeEach(() => {
  setLocale("en-GB");
  setNow("2027-03-05T08:00:00+01:00");
  jest.spyOn(Date, "now").mockImplementation(() => now);
});

describe.each([
  ["android", 50],
  ["ios", 64],
])("on %s", (os, capacity) => {
  test("400 people fill the phone and never overflow it, day after day", async () => {
    const world = await launched(os, withRule(sampleData(400), "09:00", [0, 7]));
    for (let day = 0; day < 5; day++) {
      expect(world.phone.armed()).toHaveLength(capacity);
      const [next] = world.phone.armed();
      now = next.trigger.timestamp;
      world.phone.fire(next);
      await world.replan("refill");
    }
    expect([world.phone.dropped, world.errors, world.result.failed]).toEqual([[], [], 0]);
    expect(world.phone.displayed).toHaveLength(5);
  });

  test("a name that looks like HTML is shown exactly so, with sound", async () => {
    const {phone} = await launched(os, recordsOf(family({"<b>Tom & Co</b>": "03-10"})));
    phone.fire(phone.armed()[0]);
    expect(phone.displayed).toMatchObject([
      {title: "<b>Tom & Co</b> has a birthday today, 10 March", sound: true},
    ]);
  });

  test("a memorial makes no sound", async () => {
    const {phone} = await launched(os, recordsOf(family({Karel: {memorial: "2020-03-10"}})));
    phone.fire(phone.armed()[0]);
    expect(phone.displayed).toMatchObject([{sound: false}]);
  });

  test("a reminder due within a millisecond is set, not refused as past", async () => {
    setNow("2027-03-10T08:59:59.999+01:00");
    const world = createWorld(os, {records: recordsOf(EVA)});
    const {schedule} = world.notifier;
    world.notifier.schedule = (...values) => ((now += 20), schedule(...values));
    await world.launch();
    expect([timesOf(world)[0], world.errors]).toEqual(["2027-03-10T08:00:04.999Z", []]);
  });

  test("background events reach the handler in the app's own terms", async () => {
    const {phone, notifier} = await launched(os, recordsOf(EVA));
    const handle = jest.fn();
    notifier.onBackgroundEvent(handle);
    const {notification} = phone.armed()[0];
    await phone.sendInBackground("ACTION_PRESS", {notification, pressAction: {id: "wished"}});
    expect(handle).toHaveBeenCalledWith({
      id: notification.id,
      action: "wished",
      data: {eventId: "Eva birthday", days: "20887"},
    });
    phone.initial = {notification, pressAction: {id: "default"}};
    expect(await notifier.initialTap()).toMatchObject({action: "open"});
    phone.initial = {notification, pressAction: {id: "later"}};
    expect(await notifier.initialTap()).toBeNull();
  });

  test("refused permission schedules nothing", async () => {
    const world = await launched(os, recordsOf(EVA), {granted: false});
    expect(await world.notifier.requestPermission()).toBe("denied");
    expect([timesOf(world), world.errors]).toEqual([[], []]);
  });

  test("a notification can be scheduled with no call before it", async () => {
    const {phone, notifier} = createWorld(os, {});
    await notifier.schedule("a", now + 1000, "Title", "Body", {
      channel: "today",
      actions: ["later"],
      data: {},
    });
    expect(phone.armed()).toMatchObject([{trigger: {alarmManager: {type: 3}}}]);
    phone.fire(phone.armed()[0]);
    expect(phone.displayed).toMatchObject([{title: "Title"}]);
    expect(phone.categories.some(({id}) => id === "later")).toBe(os === "ios");
  });

  test("flying east past the reminder's time does not lose it", async () => {
    setNow("2027-03-10T04:00:00+01:00");
    const world = await launched(os, recordsOf(EVA));
    world.state.zone = "Asia/Tokyo";
    await world.replan("refill");
    expect(timesOf(world)[0]).toBe("2027-03-10T08:00:00.000Z");
  });

  test("a reminder that fired while the clock was a year ahead comes again on its real day", async () => {
    const world = await launched(os, recordsOf(family({Eva: "03-10", Jan: "04-01"})));
    setNow("2028-03-05T08:00:00+01:00");
    world.phone.armed().forEach(world.phone.fire);
    setNow("2027-03-05T09:00:00+01:00");
    await world.launch();
    expect(timesOf(world)).toEqual(["2027-03-10T08:00:00.000Z", "2027-04-01T07:00:00.000Z"]);
  });

  test("a phone restored from a backup, with a ledger but no triggers, gets them all", async () => {
    setNow("2027-03-10T07:00:00+01:00");
    const world = await launched(os, recordsOf(EVA));
    world.phone.triggers.clear();
    await world.launch();
    expect(timesOf(world)).toEqual(["2027-03-10T08:00:00.000Z"]);
  });
});

test("iOS has a category for the actions that a notification names, and each opens the app", async () => {
  const {phone} = await launched("ios", recordsOf(EVA));
  const category = phone.categories.find(
    ({id}) => id === phone.armed()[0].notification.ios.categoryId,
  );
  expect(category.actions).toMatchObject([
    {title: "Call", foreground: true},
    {title: "Wished", foreground: true},
    {title: "Remind me later", foreground: true},
  ]);
});

describe("on Android alone", () => {
  test("alarms are inexact without the permission, and exact once it is given", async () => {
    const world = await launched("android", recordsOf(EVA), {exactAllowed: false});
    expect(world.phone.armed()).toMatchObject([{trigger: {alarmManager: {type: 1}}}]);
    world.phone.exactAllowed = true;
    await world.replan("refill");
    expect(world.phone.armed()).toMatchObject([{trigger: {alarmManager: {type: 3}}}]);
  });

  test("a slow delete cannot erase a reminder that was switched off and on again", async () => {
    const world = await launched("android", withRule(EVA, "09:00", [0, 1]), {lag: 2});
    for (const leadDays of [[0], [0, 1]]) {
      world.state.records = withRule(EVA, "09:00", leadDays);
      await world.replan("change");
    }
    const [{notification, trigger}] = world.phone.armed();
    await world.notifier.cancel(notification.id);
    await world.notifier.schedule(notification.id, trigger.timestamp, "Again", "", {
      channel: "today",
      actions: [],
      data: {},
    });
    world.phone.finishWrites();
    expect(timesOf(world)).toEqual(["2027-03-09T08:00:00.000Z", "2027-03-10T08:00:00.000Z"]);
  });

  test("a burst of edits ends in the last state", async () => {
    const world = await launched("android", recordsOf(EVA), {lag: 1});
    const passes = [];
    for (const time of ["10:00", "11:00", "12:00"]) {
      world.state.records = withRule(EVA, time, [0]);
      passes.push(world.replan("change"));
      await Promise.resolve();
    }
    await Promise.all(passes);
    expect(timesOf(world)).toEqual(["2027-03-10T11:00:00.000Z"]);
  });

  test("an overdue alarm is kept, and armed again by a launch after a forced stop", async () => {
    const world = await launched("android", recordsOf(EVA));
    setNow("2027-03-10T09:40:00+01:00");
    await world.replan("refill");
    expect(timesOf(world)[0]).toBe("2027-03-10T08:00:00.000Z");
    world.phone.clearAlarms();
    await world.launch();
    expect(timesOf(world)[0]).toBe("2027-03-10T08:40:05.000Z");
  });

  test("on Android 7 a memorial is silent and a birthday is not", async () => {
    const data = family({Karel: {memorial: "03-10"}, Eva: "03-11"});
    const {phone} = await launched("android", recordsOf(data), {apiLevel: 24});
    phone.armed().forEach(phone.fire);
    expect(phone.displayed.map(({sound}) => sound)).toEqual([false, true]);
  });

  test.each([
    ["the battery settings", true, null, "openBatteryOptimizationSettings"],
    ["the maker's power manager", false, "PowerActivity", "openPowerManagerSettings"],
  ])("withheld alarms lead to %s", async (_, optimised, activity, opener) => {
    const open = jest.fn(async () => {});
    const {phone, notifier} = createWorld("android", {});
    Object.assign(phone.native, {
      isBatteryOptimizationEnabled: async () => optimised,
      getPowerManagerInfo: async () => ({activity}),
      [opener]: open,
    });
    await notifier.openSettings("background");
    expect(open).toHaveBeenCalledTimes(1);
  });

  test("a blocked channel is reported", async () => {
    const world = await launched("android", recordsOf(EVA));
    world.phone.blocked.add("memorials-1");
    await world.replan("refill");
    expect(world.result.status).toEqual({
      granted: true,
      exact: true,
      blockedChannels: ["memorials"],
      batterySaving: true,
    });
  });

  test("with nothing due before the system would put the app to sleep, it asks to be opened", async () => {
    const {phone} = await launched("android", recordsOf(family({Eva: "12-24"})));
    expect(timesOf({phone})).toEqual(["2027-05-26T08:00:00.000Z", "2027-12-24T08:00:00.000Z"]);
    expect(phone.armed()[0].notification.body).toBe(
      "Please open the app, so that it can set your next reminders.",
    );
  });
});
