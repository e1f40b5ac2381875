// Records and edits for the reminder simulation. Each event has a person of its own, and both are
// named like "N12x", so that a notification's text says what it is about.
import {LEAD_DAYS} from "../../src/shared/domain/constants";
import {EVENT_TYPES} from "../../src/shared/domain/eventTypes";
import {addDays} from "./plainCalendar";
import {sampleData} from "./sampleData";

const TIMES = ["00:00", "02:30", "03:30", "09:00", "18:30", "23:30"];
const GROUPS = ["a", "b", "c"];

const personOf = (id, index) => ({id, name: id, groupId: GROUPS[index % 4]});

export function namedData(peopleCount, seed) {
  const events = sampleData(peopleCount, seed).events.map(({title, ...event}, index) => ({
    ...event,
    id: `N${index}x`,
    personId: `N${index}x`,
  }));
  return {
    events,
    people: events.map(({id}, index) => personOf(id, index)),
    groups: GROUPS.map((id) => ({id, name: id, color: "blue"})),
    reminderRules: [],
    wishLogs: [],
  };
}

/** Gives the data after one edit made on `today`. */
export function randomEdit(data, today, random) {
  const pick = (list) => list[random(list.length)];
  const {people, events, groups, reminderRules, wishLogs} = data;
  const leads = {
    enabled: random(8) > 0,
    leadDays: LEAD_DAYS.filter((lead) => random(lead ? 4 : 1.2) === 0),
  };
  const rule = {
    ...leads,
    eventType: pick([...EVENT_TYPES, "birthday", "nameday"]),
    timeOfDay: pick(TIMES),
    advanceTime: pick([null, pick(TIMES)]),
    followUpTime: pick([null, pick(TIMES)]),
  };
  const [year, month, day] = addDays(today, random(2) * random(20))
    .split("-")
    .map(Number);
  const [target, group] = [pick(events), pick(groups)];
  const replaced = (changes) =>
    events.map((event) => (event === target ? {...event, ...changes} : event));
  const id = `N${people.length}x`;
  const added = (fields) => ({
    people: [...people, personOf(id, people.length)],
    events: [...events, {id, personId: id, ...fields}],
  });
  const withRule = {
    reminderRules: [...reminderRules.filter(({eventType}) => eventType !== rule.eventType), rule],
  };
  return {
    ...data,
    ...pick([
      withRule,
      withRule,
      added({type: "other", repeat: "once", year, month, day}),
      added({
        type: "birthday",
        ...pick([
          {month, day},
          {month, day},
          {month: 2, day: 29},
        ]),
      }),
      {
        events: replaced({month, day, year: target.repeat === "once" ? year : null}),
        wishLogs: wishLogs.filter(({eventId}) => eventId !== target.id),
      },
      {events: replaced({reminderOverride: rule})},
      {events: events.length > 2 ? events.filter((event) => event !== target) : events},
      {
        groups: groups.map((other) =>
          other === group ? {...group, reminder: pick([null, leads])} : other,
        ),
      },
      {settings: {weeklyOverview: pick([null, {weekday: 1 + random(7), timeOfDay: pick(TIMES)}])}},
    ]),
  };
}
