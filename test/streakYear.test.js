// A year of random use through the real stores, held against a count made at each midnight.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {streakOf} from "../src/features/stats/lib/streak";
import {planMerge} from "../src/features/transfer/lib/planMerge";
import {epochDayOfIso} from "../src/shared/domain/days";
import {planRemoval} from "../src/shared/domain/removal";
import {refreshClock} from "../src/shared/lib/clock";
import {currentTier, useDevice} from "../src/shared/stores/deviceStore";
import {withEvent} from "../src/shared/stores/eventActions";
import {loadStores} from "../src/shared/stores/loadStores";
import {
  changeRecords,
  changeRecordsOrNothing,
  putRecord,
  saveRecords,
  useRecords,
  useStorageStatus,
} from "../src/shared/stores/recordStore";
import {markWished, undoWished} from "../src/shared/stores/wishActions";
import {files} from "./support/fakeFileSystem";
import {phone} from "./support/phone";
import {addDays, fallsOn} from "./support/plainCalendar";
import {recordsOf} from "./support/records";
import {sampleData, sampleWishLogs, seededRandom} from "./support/sampleData";

const START = "2027-06-01";
const CELEBRATIONS = ["birthday", "nameday", "anniversary", "work", "pet"];
const records = () => useRecords.getState();
const celebrationsOn = (date) =>
  records().events.filter((event) => CELEBRATIONS.includes(event.type) && fallsOn(event, date));

function isRemindedOf({type, personId, reminderOverride}) {
  const {people, groups, reminderRules} = records();
  const person = people.find(({id}) => id === personId);
  if (person.deceased && type !== "pet") return false;
  if (currentTier() === "free" && !["birthday", "nameday"].includes(type)) return false;
  if (reminderOverride) return reminderOverride.enabled;
  const typeRule = reminderRules.find(({eventType}) => eventType === type);
  const groupRule = groups.find(({id}) => id === person.groupId)?.reminder;
  return typeRule?.enabled !== false && groupRule?.enabled !== false;
}

async function restart() {
  await saveRecords();
  useStorageStatus.setState({phase: "loading"});
  await loadStores();
}

function importFile(date, seed) {
  const data = sampleData(6, seed);
  const wishLogs = sampleWishLogs(data.events, [2026, 2027, 2028], seed).filter(
    ({wishedAt}) => wishedAt < date,
  );
  const file = recordsOf({...data, wishLogs});
  const when = {today: epochDayOfIso(date), now: Date.now()};
  return changeRecordsOrNothing((current) => planMerge(current, file, when).changes);
}

function randomChange(random, date) {
  const pick = (list) => list[random(list.length)];
  // What fell in the last few days is where an edit could do harm.
  const event = pick(celebrationsOn(addDays(date, -random(4)))) ?? pick(records().events);
  const person = records().people.find(({id}) => id === event.personId);
  const rule = {enabled: random(3) > 0, timeOfDay: "09:00", leadDays: [0]};
  const edit = (changes) =>
    changeRecords(({events}) => ({events: withEvent(events, event, changes)}));
  const [, month, day] = addDays(date, random(8) - 4)
    .split("-")
    .map(Number);
  return pick([
    () => edit({month, day: Math.min(day, 28)}),
    () => edit({reminderOverride: random(2) ? rule : null}),
    () => putRecord("reminderRules", {eventType: event.type, ...rule}),
    () => putRecord("groups", {...pick(records().groups), reminder: rule}),
    () => putRecord("people", {...person, deceased: !person.deceased}),
    () => changeRecords((current) => planRemoval(current, {personIds: [person.id]}).changes),
    () => useDevice.update({entitlement: {tier: pick(["free", "pro"]), lifetime: false}}),
    () => importFile(date, 100 + random(1e6)),
    restart,
  ])();
}

test.each([1, 2, 3])("no settled day changes in a year of random use, seed %i", async (seed) => {
  const random = seededRandom(seed);
  jest.useFakeTimers({now: new Date(`${START}T10:00:00Z`)});
  phone.zone = "Europe/Prague";
  refreshClock();
  AsyncStorage.values.clear();
  files.clear();
  useStorageStatus.setState({phase: "loading"});
  await loadStores();
  const {people, events, groups} = recordsOf(sampleData(60, seed));
  const first = {...events[0], month: 6, day: 1};
  await changeRecords(() => ({people, groups, events: [first, ...events.slice(1)]}));

  const expected = [];
  let [current, best] = [0, 0];
  for (let date = START; date < "2028-06-01"; date = addDays(date, 1)) {
    jest.setSystemTime(new Date(`${date}T10:00:00Z`));
    const today = epochDayOfIso(date);
    const wished = new Set();
    // On a third of the days the app stays closed.
    if (date === START || random(3) > 0) {
      const change = () => date !== START && randomChange(random, date);
      await change();
      for (const event of celebrationsOn(date).filter(() => date === START || random(8) > 0)) {
        await markWished({event, epochDay: today});
        wished.add(event.id);
      }
      for (const event of celebrationsOn(addDays(date, -1))) {
        await undoWished({event, epochDay: today - 1});
        if (random(2)) await markWished({event, epochDay: today - 1});
      }
      await change();
      expect(streakOf(records(), {today, tier: currentTier()})).toMatchObject({
        current: current + wished.size,
        best: Math.max(best, current + wished.size),
      });
      const stored = records().streakDays.filter((entry) => entry.wished + entry.missed > 0);
      expect(stored).toMatchObject(expected.slice(0, stored.length));
    }

    const missed = celebrationsOn(date).filter(
      (event) => !wished.has(event.id) && event.trackedSince < date && isRemindedOf(event),
    ).length;
    if (wished.size + missed > 0) expected.push({date, wished: wished.size, missed});
    best = Math.max(best, current + wished.size);
    current = missed > 0 ? 0 : current + wished.size;
  }
  expect(records().streakDays.length).toBeGreaterThan(expected.length - 10);
  expect(expected.filter(({missed}) => missed > 0).length).toBeGreaterThan(20);
  expect(best).toBeGreaterThan(4);
});
