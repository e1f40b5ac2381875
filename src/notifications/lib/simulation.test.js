// Three years in the life of a phone, judged by what it shows against an independent count.
import {createWorld} from "../../../test/support/engine";
import {addDays, firstInstant, plainRuleOf, wallTime} from "../../../test/support/plainCalendar";
import {createPromiseKeeper} from "../../../test/support/promiseKeeper";
import {namedData, randomEdit} from "../../../test/support/randomEdits";
import {recordsOf} from "../../../test/support/records";
import {seededRandom} from "../../../test/support/sampleData";
import {setLocale} from "../../shared/i18n/i18n";

const HOUR = 3600000;
const DAY = 24 * HOUR;
const START = Date.parse("2027-01-06T10:17:00Z");
const ZONES = [
  "Europe/Prague",
  "America/New_York",
  "America/Los_Angeles",
  "Asia/Tokyo",
  "Australia/Sydney",
  "Asia/Kolkata",
];

async function simulate(os, peopleCount, seed) {
  const random = seededRandom(seed);
  const pick = (list) => list[random(list.length)];
  let now = START;
  jest.spyOn(Date, "now").mockImplementation(() => now);
  let data = namedData(peopleCount, seed);
  const world = createWorld(os, {records: recordsOf(data)});
  const {phone, state} = world;
  const keeper = createPromiseKeeper(state);
  const today = () => wallTime(now, state.zone).slice(0, 10);
  const sleepsAt = () => (os === "android" ? state.lastOpenedAt + 90 * DAY : Infinity);
  let asked = false;
  // Asking to open the app excuses only what the phone had no room for, or could not keep.
  let mustCoverUntil;

  /** Runs a pass, which is killed now and then. With `again`, the app is then started at once. */
  async function runPass(pass, again) {
    const killed = await world.withFault("kill", random(5) === 0 ? random(24) : -1, pass);
    if (killed && !again) return;
    if (killed) await again();
    if (!phone.granted) return;
    mustCoverUntil = now + (phone.armed().length >= phone.capacity - 1 ? DAY : 330 * DAY);
  }

  async function open(reason = "refill") {
    const launches = now > sleepsAt() || phone.alarms.size === 0 || random(2) === 0;
    asked = false;
    state.lastOpenedAt = now;
    await runPass(launches ? world.launch : () => world.replan(reason), world.launch);
  }

  function inBackground(details) {
    world.restart();
    return runPass(() => world.replan("refill", details));
  }

  function setData(next) {
    data = next;
    keeper.change(now, () => (state.records = recordsOf(data)));
  }

  async function press(shown, {event, date}) {
    const snooze = random(2) === 0;
    if (snooze) {
      if (keeper.snoozes.some(({fireAt}) => fireAt > now - DAY)) return;
      const {advanceTime, timeOfDay} = plainRuleOf(event, state.records);
      const tomorrow = addDays(today(), 1);
      const time = (date > tomorrow && advanceTime) || timeOfDay;
      const fireAt = date > today() ? firstInstant(tomorrow, time, state.zone) : now + HOUR;
      keeper.snoozes.push({key: `snooze ${now}`, event, date, fireAt});
    } else if (date === today() && event.type === "birthday") {
      const log = {
        id: `${now}`,
        eventId: event.id,
        wishedAt: new Date(now).toISOString(),
        onTime: true,
      };
      setData({...data, wishLogs: [...data.wishLogs, {...log, occurrenceYear: +date.slice(0, 4)}]});
    }
    world.restart();
    await world.replan("refill", {shown, snooze});
  }

  async function deliver(armed) {
    phone.fire(armed);
    asked ||= armed.notification.body.includes("Please open the app");
    if (!phone.granted) return;
    const shown = phone.displayed.at(-1);
    const [debt, ...others] = keeper.see(shown);
    const isOnTime = debt && !debt.late && !debt.excused;
    if (isOnTime && others.length === 0 && random(6) === 0) await press(shown, debt);
    // Android may start the app for a delivery, but is not bound to.
    else if (os === "android" && random(4) === 0) await inBackground({shown});
  }

  function moveClock(until, late) {
    keeper.passTime(now, until, ({fireAt}) => ({
      late,
      excused: !phone.granted || (asked && fireAt > Math.min(mustCoverUntil, sleepsAt() - 5 * DAY)),
    }));
    now = until;
  }

  async function wait(span) {
    const until = now + span;
    for (let [next] = phone.armed(); next?.trigger.timestamp <= until; [next] = phone.armed()) {
      if (next.trigger.timestamp > sleepsAt()) break;
      moveClock(Math.max(now, next.trigger.timestamp));
      await deliver(next);
    }
    moveClock(until);
    if (now > sleepsAt()) phone.clearAlarms();
  }

  async function inApp(change) {
    await open();
    await wait(60000);
    change();
    await open("change");
  }

  const edit = () => inApp(() => setData(randomEdit(data, today(), random)));
  const STEPS = {
    open,
    edit,
    editMore: () => edit().then(edit),
    changeTier: () =>
      inApp(() => keeper.change(now, () => (state.tier = pick(["free", "pro", "pro"])))),
    async travel() {
      await inApp(() => keeper.change(now, () => (state.zone = pick(ZONES))));
      await wait(30 * HOUR);
    },
    async setClockAhead() {
      await open();
      moveClock(now + (1 + random(5)) * HOUR, true);
    },
    async setClockBack() {
      await open();
      await wait(7 * HOUR);
      keeper.setClockBack((now -= (1 + random(5)) * HOUR));
      await open();
    },
    reboot: () => now < sleepsAt() && phone.reboot(),
    async forceStop() {
      await open();
      phone.clearAlarms();
      moveClock(now + random(30) * HOUR, true);
      await open();
    },
    async switchOffAndOn() {
      await wait(60000);
      phone.granted = false;
      if (now < sleepsAt()) await inBackground();
      await wait(random(72) * HOUR);
      phone.granted = true;
    },
  };

  await open();
  while (now < START + 3 * 365 * DAY) {
    const hours =
      random(60) === 0 ? 24 * (60 + random(340)) : random(3) === 0 ? random(24 * 12) : random(20);
    await wait(hours * HOUR + (1 + random(59)) * 60000);
    await pick(Object.values(STEPS))();
  }
  await wait(30 * HOUR);
  return {...keeper.verdict(), dropped: phone.dropped, errors: world.errors};
}

beforeAll(() => setLocale("en-GB"));

test.each([
  ["ios", 2, 1],
  ["ios", 25, 2],
  ["ios", 120, 3],
  ["android", 2, 4],
  ["android", 25, 5],
  ["android", 120, 6],
])(
  "%s, %i people: none twice, none at the wrong time, none lost unannounced",
  async (os, people, seed) => {
    const {paid, ...problems} = await simulate(os, people, seed + Number(process.env.SEED ?? 0));
    expect(problems).toEqual({faults: [], dropped: [], errors: []});
    expect(paid).toBeGreaterThan(people);
  },
);
