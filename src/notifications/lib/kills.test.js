// A pass is cut off at each of its storage and native calls in turn.
import {createWorld} from "../../../test/support/engine";
import {wallTime} from "../../../test/support/plainCalendar";
import {family, recordsOf, ruleOf} from "../../../test/support/records";
import {setLocale} from "../../shared/i18n/i18n";

const FAMILY = {Eva: "03-10", Jan: "03-11", Olga: "03-12"};
const recordsAt = (time, members = FAMILY) =>
  recordsOf({...family(members), reminderRules: [ruleOf("birthday", time, [0])]});
let now;

const CHANGES = {
  "a later time": [
    {records: recordsAt("18:00")},
    ["Eva 10 18:00", "Jan 11 18:00", "Olga 12 18:00"],
  ],
  "an earlier time": [
    {records: recordsAt("07:00")},
    ["Eva 10 07:00", "Jan 11 07:00", "Olga 12 07:00"],
  ],
  "a flight west": [{zone: "America/New_York"}, ["Eva 10 09:00", "Jan 11 09:00", "Olga 12 09:00"]],
  "a flight east": [{zone: "Asia/Tokyo"}, ["Eva 10 09:00", "Jan 11 09:00", "Olga 12 09:00"]],
  "two people on one day": [
    {records: recordsAt("09:00", {...FAMILY, Olga: "03-10"})},
    ["Eva, Olga 10 09:00", "Jan 11 09:00"],
  ],
};
const PASSES = {
  "on screen": (world) => world.replan("change"),
  headless: (world) => (world.restart(), world.replan("refill")),
};

function runUntil({phone}, time) {
  for (
    let [next] = phone.armed();
    next?.trigger.timestamp <= Date.parse(time);
    [next] = phone.armed()
  ) {
    now = next.trigger.timestamp;
    phone.fire(next);
  }
  now = Date.parse(time);
}

const shownBy = ({phone, state}) =>
  phone.displayed.map(
    ({title, at}) => `${title.split(" has ")[0]} ${wallTime(at, state.zone).slice(8)}`,
  );

/** Calls `check(world)` after the pass was cut off, once for each of its calls. Gives their names. */
async function atEachCall({os, fault, change, pass, capacity}, check) {
  const world = createWorld(os, {});
  if (capacity) world.phone.capacity = world.notifier.capacity = capacity;
  const names = [];
  for (;;) {
    for (const store of [world.storage.values, world.phone.triggers, world.phone.alarms])
      store.clear();
    world.phone.displayed = [];
    now = Date.parse("2027-03-09T20:00:00+01:00");
    Object.assign(world.state, {records: recordsAt("09:00"), zone: "Europe/Prague"});
    await world.launch();
    Object.assign(world.state, change);
    const name = await world.withFault(fault, names.length, () => pass(world));
    if (name === null) return names;
    names.push(name);
    await check(world, `${name}, call ${names.length}`);
  }
}

beforeAll(() => {
  setLocale("en-GB");
  jest.spyOn(Date, "now").mockImplementation(() => now);
});

describe.each(["android", "ios"])("on %s", (os) => {
  const cases = ["kill", "fail"].flatMap((fault) =>
    Object.keys(CHANGES).flatMap((name) =>
      Object.keys(PASSES).map((where) => [fault, name, where]),
    ),
  );

  test.each(cases)("a %s during %s, %s: each reminder comes once", async (fault, name, where) => {
    const [change, expected] = CHANGES[name];
    for (const capacity of [undefined, 3]) {
      const names = await atEachCall(
        {os, fault, change, pass: PASSES[where], capacity},
        async (world, call) => {
          await world.launch();
          runUntil(world, "2027-03-10T12:00:00+01:00");
          await world.launch();
          runUntil(world, "2027-03-14");
          expect([call, shownBy(world), world.phone.dropped]).toEqual([call, expected, []]);
        },
      );
      expect(names).toEqual(
        expect.arrayContaining([
          "setItem",
          "createTriggerNotification",
          expect.stringMatching(/^cancel/),
        ]),
      );
    }
  });

  test.each(cases.filter(([fault, name]) => fault === "kill" || name !== "two people on one day"))(
    "a %s during %s, %s: with no start for days, none is lost",
    async (fault, name, where) => {
      const [change] = CHANGES[name];
      await atEachCall({os, fault, change, pass: PASSES[where]}, (world, call) => {
        runUntil(world, "2027-03-14");
        const shown = shownBy(world).join();
        expect([call, Object.keys(FAMILY).filter((person) => !shown.includes(person))]).toEqual([
          call,
          [],
        ]);
      });
    },
  );

  test("when the ledger cannot be written at all, a moved reminder still comes once", async () => {
    now = Date.parse("2027-03-09T20:00:00+01:00");
    const world = createWorld(os, {records: recordsAt("09:00")});
    await world.launch();
    world.storage.cutAfter(0);
    world.state.records = recordsAt("18:00");
    await world.replan("change");
    runUntil(world, "2027-03-10T12:00:00+01:00");
    await world.launch();
    runUntil(world, "2027-03-14");
    expect(shownBy(world)).toEqual(CHANGES["a later time"][1]);
  });

  test("one that was written just before the kill, and has been shown, does not come again", async () => {
    const [change] = CHANGES["an earlier time"];
    await atEachCall({os, fault: "kill", change, pass: PASSES.headless}, async (world, call) => {
      runUntil(world, "2027-03-10T08:00:00+01:00");
      await world.launch();
      runUntil(world, "2027-03-14");
      expect([call, shownBy(world).map((entry) => entry.split(" ")[0])]).toEqual([
        call,
        ["Eva", "Jan", "Olga"],
      ]);
    });
  });
});
