import {createFakeStorage} from "../../../../test/support/fakeStorage";
import {family, recordsOf} from "../../../../test/support/records";
import {sampleData} from "../../../../test/support/sampleData";
import {MAX_EVENTS, MAX_LENGTH, MAX_PEOPLE} from "../../domain/constants";
import {createRecordArchive} from "./recordArchive";
import {NewerFormatError} from "./pagedStorage";

const plain = (value) => JSON.parse(JSON.stringify(value));
const keyOf = (storage, list) =>
  [...storage.values.keys()].find((key) => key.includes(`/${list}/`));
const FAMILY = plain(recordsOf(family({Eva: "1990-03-10", Jan: "06-24"})));

async function open(storage, copy = null) {
  const archive = createRecordArchive(storage, async () => copy);
  return {...(await archive.load()), save: archive.save};
}

async function storageWith(records) {
  const storage = createFakeStorage();
  await (await open(storage)).save(records);
  return storage;
}

test("a save cut off at any write leaves the old data or the new, and the next save works", async () => {
  const before = plain(recordsOf(sampleData(500, 1)));
  const after = plain(recordsOf({...sampleData(400, 2), settings: {theme: "dark"}}));
  const {values} = await storageWith(before);
  const outcomes = [];
  for (let writes = 0, finished = false; !finished; writes++) {
    const storage = createFakeStorage(values);
    const {save} = await open(storage);
    storage.cutAfter(writes);
    const saved = await save(after).then(
      () => true,
      () => false,
    );
    finished = storage.writes < writes;
    storage.cutAfter(Infinity);

    const restarted = createFakeStorage(storage.values);
    const reopened = await open(restarted);
    expect(reopened).toMatchObject({setAside: [], damagedKeys: []});
    expect(reopened.records).toEqual(saved ? after : before);
    outcomes.push(saved);

    await Promise.all([save(FAMILY), reopened.save(FAMILY)]);
    for (const each of [storage, restarted]) {
      expect((await open(each)).records).toEqual(FAMILY);
      expect(each.values.size).toBe(4);
    }
  }
  expect(outcomes.filter((saved) => !saved).length).toBeGreaterThan(5);
});

test("one edit among 4,000 people rewrites only a few pages", async () => {
  const storage = await storageWith(recordsOf(sampleData(4000)));
  const {records, save} = await open(storage);
  const people = records.people.map((person, at) =>
    at === 2000 ? {...person, name: "Eva"} : person,
  );
  storage.writes = 0;
  await save({...records, people, events: records.events.slice(1)});
  expect(storage.writes).toBeLessThan(14);
  expect(plain((await open(storage)).records)).toEqual(
    plain({...records, people, events: records.events.slice(1)}),
  );
});

test("the largest allowed data keeps every value far below Android's row limit", async () => {
  const note = "語".repeat(MAX_LENGTH.text);
  const people = sampleData(MAX_PEOPLE).people.map((person) => ({...person, note}));
  const storage = await storageWith(recordsOf({people, events: sampleData(MAX_EVENTS / 2).events}));
  const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(200 * 1024);
  // The build allows 512 MB, and a restore holds the data twice.
  expect(sizes.reduce((sum, size) => sum + size) * 2).toBeLessThan(256 * 1024 * 1024);
  const {records} = await open(storage);
  expect([records.people.length, records.events.length]).toEqual([MAX_PEOPLE, MAX_EVENTS]);
});

test("an invalid record is set aside for good, and the others load", async () => {
  const bad = {...FAMILY.events[0], month: 13};
  const storage = await storageWith({
    ...FAMILY,
    events: [bad, FAMILY.events[1]],
    settings: {locale: "cs", theme: "pink"},
  });
  for (let launch = 0; launch < 2; launch++) {
    const {records, setAside, save} = await open(storage);
    expect(records).toMatchObject({
      events: [FAMILY.events[1]],
      settings: {locale: "cs", theme: "system"},
    });
    expect(setAside).toMatchObject([
      {collection: "events", field: "month", value: bad},
      {field: "theme"},
    ]);
    await save(records);
  }
});

test("a damaged page is never overwritten, and the spare copy fills its gap", async () => {
  const storage = await storageWith(FAMILY);
  const key = keyOf(storage, "events");
  storage.values.set(key, '[{"id":"Eva bir');
  const first = await open(storage, FAMILY);
  expect(first).toMatchObject({records: FAMILY, recovered: true, damagedKeys: [key]});
  await first.save(first.records);
  expect(storage.values.get(key)).toBe('[{"id":"Eva bir');
  expect(await open(storage)).toMatchObject({
    records: FAMILY,
    recovered: false,
    damagedKeys: [key],
  });
});

test("a damaged index is kept, and the records come back from their pages", async () => {
  const storage = await storageWith(FAMILY);
  storage.values.set("records/index", "{broken");
  const {records, damagedKeys, save} = await open(storage);
  await save(records);
  expect([records, storage.values.get(damagedKeys[0])]).toEqual([FAMILY, "{broken"]);
});

test("with the index missing, the pages are read, and the next save keeps them", async () => {
  const storage = await storageWith(FAMILY);
  storage.values.delete("records/index");
  const {records, isNew, save} = await open(storage);
  expect([records, isNew]).toEqual([FAMILY, false]);
  await save(records);
  expect(await open(storage)).toMatchObject({records: FAMILY, setAside: [], damagedKeys: []});
});

test("a recovery cut off at any write is finished by the next launch", async () => {
  for (let writes = 0; writes < 4; writes++) {
    const storage = createFakeStorage();
    const {records, save} = await open(storage, FAMILY);
    storage.cutAfter(writes);
    await expect(save(records)).rejects.toThrow();
    expect(await open(storage, FAMILY)).toMatchObject({records: FAMILY, setAside: []});
  }
});

test("an invalid person comes back from the spare copy, or else takes their events aside", async () => {
  const [eva, jan] = FAMILY.people;
  const storage = await storageWith({...FAMILY, people: [{...eva, name: 7}, jan]});
  expect(await open(storage, FAMILY)).toMatchObject({
    records: {people: [jan, eva], events: FAMILY.events},
    recovered: true,
  });
  for (let launch = 0; launch < 2; launch++) {
    const {records, setAside, save} = await open(storage);
    expect(records.events).toEqual([FAMILY.events[1]]);
    expect(setAside).toMatchObject([{collection: "people"}, {value: FAMILY.events[0]}]);
    await save(records);
  }
});

test("storage that the system reset is restored from the spare copy", async () => {
  expect(await open(createFakeStorage(), FAMILY)).toMatchObject({
    records: FAMILY,
    recovered: true,
    isNew: false,
  });
});

test("a newer format is refused untouched", async () => {
  const storage = createFakeStorage([["records/index", '{"formatVersion":99}']]);
  await expect(open(storage)).rejects.toThrow(NewerFormatError);
  expect(storage.writes).toBe(0);
});
