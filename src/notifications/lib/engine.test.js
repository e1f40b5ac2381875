import {createWorld} from "../../../test/support/engine";
import {wallTime} from "../../../test/support/plainCalendar";
import {family, recordsOf, ruleOf} from "../../../test/support/records";
import {setLocale} from "../../shared/i18n/i18n";

let now;
const setNow = (time) => (now = Date.parse(`${time}+01:00`));
const recordsWith = (members, leadDays = [0], times) =>
  recordsOf({
    ...family(members),
    reminderRules: [{...ruleOf("birthday", "09:00", leadDays), ...times}],
  });
const EVA = {Eva: "1990-03-10"};
const timesOf = ({phone, state}) =>
  phone.armed().map(({trigger}) => wallTime(trigger.timestamp, state.zone));

async function launched(os, records) {
  const world = createWorld(os, {records});
  await world.launch();
  return world;
}

function fireNext({phone}) {
  const [next] = phone.armed();
  now = Math.max(now, next.trigger.timestamp);
  phone.fire(next);
  return phone.displayed.at(-1);
}

function inBackground(world, details) {
  world.restart();
  return world.replan("refill", details);
}

beforeEach(() => {
  setLocale("en-GB");
  setNow("2027-03-05T08:00");
  jest.spyOn(Date, "now").mockImplementation(() => now);
});

describe.each(["android", "ios"])("on %s", (os) => {
  test("notifications switched off and on again with the app closed go on, less the deleted", async () => {
    const world = await launched(os, recordsWith({...EVA, Jan: "03-12"}));
    world.phone.granted = false;
    Object.assign(world.state, {zone: "Europe/London", records: recordsWith(EVA)});
    await inBackground(world);
    world.phone.granted = true;
    // iOS takes no new notification meanwhile, so it keeps the old zone's time.
    expect(timesOf(world)).toEqual([os === "ios" ? "2027-03-10 08:00" : "2027-03-10 09:00"]);
    expect(world.errors).toEqual([]);
  });

  test.each(["2027-03-09T10:00", "2027-03-10T08:00"])(
    "after the clock was ten days ahead, a launch at %s brings the reminder on its day",
    async (time) => {
      const world = await launched(os, recordsWith({...EVA, Jan: "05-01"}));
      setNow("2027-03-12T08:00");
      await inBackground(world, {shown: fireNext(world)});
      setNow(time);
      await world.launch();
      expect(timesOf(world)).toEqual(["2027-03-10 09:00", "2027-05-01 09:00"]);
    },
  );

  test.each([
    [EVA, "Eva · Birthday: 4 days ago, 10 March"],
    [{...EVA, Jan: "03-10", Karel: {memorial: "03-10"}}, "Eva, Jan"],
  ])("a four-day-old notification can be snoozed", async (members, title) => {
    const world = await launched(os, recordsWith(members));
    const shown = fireNext(world);
    world.phone
      .armed()
      .slice(0, Object.keys(members).length > 1 ? 1 : 0)
      .forEach(world.phone.fire);
    setNow("2027-03-14T12:00");
    await world.launch();
    await inBackground(world, {shown, snooze: true});
    await world.launch();
    expect(timesOf(world)[0]).toBe("2027-03-14 13:00");
    expect(fireNext(world).title).toBe(title);
  });

  test("an advance notification is snoozed until tomorrow, and not doubled there", async () => {
    const world = await launched(os, recordsWith(EVA, [0, 2], {advanceTime: "17:00"}));
    await inBackground(world, {shown: fireNext(world), snooze: true});
    expect(timesOf(world).slice(0, 2)).toEqual(["2027-03-09 17:00", "2027-03-10 09:00"]);
    await inBackground(world, {shown: fireNext(world), snooze: true});
    expect(fireNext(world).title).toBe("Eva turns 37 today, 10 March");
    expect(timesOf(world).filter((time) => time.startsWith("2027-03"))).toEqual([]);
  });

  test("rows that are no rows are left out of the ledger", async () => {
    const world = await launched(os, recordsWith(EVA));
    const [key, text] = [...world.storage.values].find(([name]) => name.includes("/rows/"));
    world.storage.values.set(key, `[null,7,{"id":3},${text.slice(1)}`);
    world.state.records = recordsWith(EVA, [0, 1]);
    await world.launch();
    expect([timesOf(world).length, world.errors]).toEqual([2, []]);
  });

  test("a write that the phone accepts and drops counts as failed, and comes late", async () => {
    const world = createWorld(os, {records: recordsWith(EVA)});
    jest.spyOn(world.notifier, "schedule").mockResolvedValueOnce();
    await world.launch();
    expect(world.result.failed).toBe(1);
    setNow("2027-03-10T12:00");
    await world.launch();
    expect([world.result.failed, timesOf(world)[0]]).toEqual([0, "2027-03-10 12:00"]);
  });

  test("a notification that is about to fire is not rewritten by a refill", async () => {
    const world = await launched(os, recordsWith(EVA));
    setNow("2027-03-10T08:59:58");
    const schedule = jest.spyOn(world.notifier, "schedule");
    await inBackground(world);
    expect([schedule.mock.calls, timesOf(world)]).toEqual([[], ["2027-03-10 09:00"]]);
  });

  test("an overdue notification that the ledger lacks is left to fire", async () => {
    const world = await launched(os, recordsWith(EVA));
    world.storage.values.clear();
    setNow("2027-03-10T09:20");
    await inBackground(world);
    expect(timesOf(world)[0]).toBe("2027-03-10 09:00");
  });

  test("a format-1 ledger's reminders and snooze come once each", async () => {
    const world = await launched(os, recordsWith({...EVA, Jan: "03-11"}));
    const row = (id, eventId, day, flags) => ({
      id,
      fireAt: Number(id.split("-")[2]),
      eventId,
      day,
      leadDays: 0,
      ...flags,
    });
    const snoozeId = `snooze-loud-${Date.parse("2027-03-10T10:05+01:00")}`;
    const [eva, jan] = world.phone.armed().map(({notification}) => notification.id);
    const rows = [
      row(eva, "Eva birthday", 20887, {snoozed: false, delivered: true}),
      row(jan, "Jan birthday", 20888, {snoozed: false}),
      row(snoozeId, "Eva birthday", 20887, {snoozed: true}),
    ];
    fireNext(world);
    await world.notifier.schedule(snoozeId, rows[2].fireAt, "Eva", "", {
      channel: "today",
      actions: [],
      data: {},
    });
    world.storage.values.clear();
    await world.storage.multiSet([
      ["ledger/page/rows/1", JSON.stringify(rows)],
      ["ledger/index", '{"formatVersion":1,"pages":["ledger/page/rows/1"],"damaged":[]}'],
    ]);
    await world.launch();
    expect(timesOf(world)).toEqual(["2027-03-10 10:05", "2027-03-11 09:00", "2028-03-10 09:00"]);
  });

  test("a zone named by its offset works", async () => {
    const world = createWorld(os, {records: recordsWith(EVA), zone: "GMT-03:30"});
    await world.launch();
    expect(world.phone.armed()[0].trigger.timestamp).toBe(Date.parse("2027-03-10T12:30Z"));
  });
});

describe("on Android alone", () => {
  test.each([
    ["before the plan is made", "ahead-1", true],
    ["with the app closed", "ahead-1", false],
    ["as well as On the day", "today-1", true],
  ])(
    "with Days ahead muted %s, the request to open the app is seen",
    async (_, channel, replans) => {
      const birthday = channel === "today-1" ? "04-05" : "06-05";
      const world = await launched("android", recordsWith({Eva: birthday}, [0, 14]));
      world.phone.blocked.add("ahead-1").add(channel);
      if (replans) await inBackground(world);
      while (timesOf(world)[0] < "2027-05-29") fireNext(world);
      expect(world.phone.displayed).toMatchObject([{body: expect.stringMatching(/^Please open/)}]);
    },
  );

  test("reminders that were held back are named until the user has seen them", async () => {
    const world = await launched("android", recordsWith({...EVA, Jan: "03-19", Olga: "03-20"}));
    world.phone.clearAlarms();
    setNow("2027-03-20T09:50");
    await inBackground(world);
    await world.launch();
    expect(world.result.heldBack.map(({eventId}) => eventId)).toEqual([
      "Eva birthday",
      "Jan birthday",
    ]);
    expect([fireNext(world).title, fireNext(world).title]).toEqual([
      "Jan · Birthday: yesterday, 19 March",
      "Olga has a birthday today, 20 March",
    ]);
    await world.forgetHeldBack();
    await world.launch();
    expect(world.result.heldBack).toEqual([]);
  });
});
