// Three years in the life of a phone, held against an independent day-by-day count.
import {createWorld} from "../../../test/support/engine";
import {addDays, remindersBetween, wallTime} from "../../../test/support/plainCalendar";
import {recordsOf} from "../../../test/support/records";
import {sampleData, seededRandom} from "../../../test/support/sampleData";
import {LEAD_DAYS} from "../../shared/domain/constants";
import {EVENT_TYPES} from "../../shared/domain/eventTypes";
import {isoOf} from "../../shared/domain/days";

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
const TIMES = ["00:00", "02:30", "03:30", "09:00", "18:30", "23:30"];

async function simulate(os, peopleCount, seed) {
  const random = seededRandom(seed);
  const pick = (list) => list[random(list.length)];
  let now = START;
  jest.spyOn(Date, "now").mockImplementation(() => now);
  const world = createWorld(os, {records: recordsOf(sampleData(peopleCount, seed))});
  const {phone, state} = world;
  const dateNow = () => wallTime(now, state.zone).slice(0, 10);

  const planned = new Map();
  const deliveries = new Map();
  const expected = new Map();
  const faults = [];
  let askedAt = Infinity;
  // Right after a launch, a reboot or a jump of the clock, what is overdue arrives late.
  let catchUpUntil = 0;
  world.afterPass = ({notifications}) =>
    notifications.forEach((entry) => planned.set(entry.id, entry));

  async function deliver(armed) {
    phone.fire(armed);
    const {id, body} = armed.notification;
    if (body.includes("Please open the app")) askedAt = Math.min(askedAt, now);
    for (const {event, day, leadDays} of planned.get(id).items) {
      const key = `${event.id} ${isoOf(day)} ${leadDays}`;
      if (deliveries.has(key)) faults.push(`twice: ${key}`);
      const fireDate = isoOf(day - leadDays);
      if (dateNow() < fireDate || (dateNow() > fireDate && now > catchUpUntil))
        faults.push(`wrong day: ${key}`);
      deliveries.set(key, now);
    }
    // Android may start the app for a delivery, but is not bound to.
    if (os === "android" && random(4) === 0) {
      world.restart();
      await world.replan("refill", {deliveredId: id});
    }
  }

  const around = (from, to) =>
    remindersBetween(
      state.records,
      addDays(wallTime(from, state.zone).slice(0, 10), -1),
      addDays(wallTime(to, state.zone).slice(0, 10), 1),
      state.zone,
    );
  const expectAll = (reminders) =>
    reminders.forEach(
      ({key, fireAt}) =>
        expected.has(key) || expected.set(key, {excused: askedAt <= Math.max(fireAt, now)}),
    );

  async function wait(span, {jump = false} = {}) {
    const [from, until] = [now, now + span];
    const sleepsAt = state.lastOpenedAt + 90 * DAY;
    if (jump) catchUpUntil = (now = until) + 60000;
    for (let next = phone.armed()[0]; next?.trigger.timestamp <= until; next = phone.armed()[0]) {
      if (os === "android" && next.trigger.timestamp > sleepsAt) break;
      now = Math.max(now, next.trigger.timestamp);
      await deliver(next);
    }
    if (until > sleepsAt) phone.clearAlarms();
    now = from;
    expectAll(around(from, until).filter(({fireAt}) => fireAt > from && fireAt <= until));
    now = until;
  }

  async function open() {
    askedAt = Infinity;
    catchUpUntil = now + 60000;
    const asleep = now > state.lastOpenedAt + 90 * DAY;
    state.lastOpenedAt = now;
    await (asleep || random(2) ? world.launch() : world.replan("refill"));
  }

  async function edit() {
    const {people, events, reminderRules} = state.records;
    const leadDays = LEAD_DAYS.filter((lead) => random(lead ? 4 : 1.2) === 0);
    const rule = {
      eventType: pick(EVENT_TYPES),
      enabled: random(8) > 0,
      timeOfDay: pick(TIMES),
      leadDays,
    };
    const [year, month, day] = addDays(dateNow(), random(20)).split("-").map(Number);
    const target = pick(events);
    const replaced = (changes) =>
      events.map((event) => (event === target ? {...event, ...changes} : event));
    const changes = pick([
      {
        reminderRules: [
          ...reminderRules.filter(({eventType}) => eventType !== rule.eventType),
          rule,
        ],
      },
      {
        events: [
          ...events,
          {id: `new ${now}`, type: "other", title: "Dentist", repeat: "once", year, month, day},
        ],
      },
      {events: [...events, {id: `new ${now}`, type: "birthday", title: "Ida", month: 2, day: 29}]},
      {events: replaced({month, day, year: target.repeat === "once" ? year : null})},
      {events: replaced({reminderOverride: rule})},
      {events: events.length > 2 ? events.filter((event) => event !== target) : events},
      {
        people: people.map((person) => ({
          ...person,
          name: `${person.name.slice(0, 8)} ${random(99)}`,
        })),
      },
    ]);
    state.records = recordsOf({...state.records, ...changes});
    await world.replan("change");
  }

  async function travel() {
    const ahead = new Set(
      around(now, now + DAY)
        .filter(({fireAt}) => fireAt > now)
        .map(({key}) => key),
    );
    state.zone = pick(ZONES);
    await open();
    expectAll(around(now - DAY, now).filter(({key, fireAt}) => ahead.has(key) && fireAt <= now));
    await wait(30 * HOUR);
  }

  const STEPS = [
    open,
    ...Array(3).fill(() => open().then(edit)),
    () => open().then(travel),
    () => wait((1 + random(5)) * HOUR, {jump: true}),
    () => ((now -= (1 + random(5)) * HOUR), open()),
    () => (now < state.lastOpenedAt + 90 * DAY ? phone.reboot() : null),
    () => (phone.clearAlarms(), (state.lastOpenedAt = -Infinity), open()),
  ];

  await world.launch();
  while (now < START + 3 * 365 * DAY) {
    const hours =
      random(60) === 0 ? 24 * (60 + random(340)) : random(3) === 0 ? random(24 * 12) : random(20);
    await wait(hours * HOUR + (1 + random(59)) * 60000);
    await pick(STEPS)();
  }
  await wait(30 * HOUR);

  for (const [key, {excused}] of expected)
    if (!deliveries.has(key) && !excused) faults.push(`lost: ${key}`);
  return {faults, delivered: deliveries.size, dropped: phone.dropped, errors: world.errors};
}

test.each([
  ["ios", 2, 1],
  ["ios", 25, 2],
  ["ios", 120, 3],
  ["android", 2, 4],
  ["android", 25, 5],
  ["android", 120, 6],
])(
  "%s, %i people: none twice, none on the wrong day, none lost unannounced",
  async (os, people, seed) => {
    const {delivered, ...problems} = await simulate(
      os,
      people,
      seed + Number(process.env.SEED ?? 0),
    );
    expect(problems).toEqual({faults: [], dropped: [], errors: []});
    expect(delivered).toBeGreaterThan(people);
  },
);
