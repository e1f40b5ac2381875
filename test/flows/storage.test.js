import AsyncStorage from "@react-native-async-storage/async-storage";
import {act, screen} from "@testing-library/react-native";
import {MAX_PEOPLE} from "../../src/shared/domain/constants";
import {readSpareCopy} from "../../src/shared/lib/storage/spareCopy";
import {changeSettings, putRecord} from "../../src/shared/stores/recordStore";
import {addPerson, launch, relaunch, returnAt, settle, tap} from "../support/app";
import {disk, files} from "../support/fakeFileSystem";
import {notifier} from "../support/notifier";
import {family} from "../support/records";
import {damagePage} from "../support/storedData";

const DATA = family({Eva: "1990-03-10", Jan: "06-24"});

test("data from a newer version is refused, with nothing written or cancelled", async () => {
  await launch({data: DATA});
  AsyncStorage.values.set("records/index", '{"formatVersion":99}');
  const before = new Map(AsyncStorage.values);
  await relaunch();
  expect(screen.getByText("Please update the app")).toBeOnTheScreen();
  expect(() => changeSettings({theme: "dark"})).toThrow("errors.notLoaded");
  expect(AsyncStorage.values).toEqual(before);
  expect(notifier.pending()).toHaveLength(2);
});

test("storage that cannot be read offers another try", async () => {
  await launch({data: DATA});
  const getAllKeys = jest
    .spyOn(AsyncStorage, "getAllKeys")
    .mockRejectedValueOnce(new Error("locked"));
  await relaunch();
  await tap("Try again");
  expect(screen.getByText("Eva")).toBeOnTheScreen();
  getAllKeys.mockRestore();
});

test("a record that fails validation is reported in words, and the others load", async () => {
  await launch({data: DATA});
  files.clear();
  damagePage("events", (text) => text.replace('"month":6', '"month":66'));
  await relaunch();
  expect(screen.getByText("Eva")).toBeOnTheScreen();
  await tap("See what it is");
  expect(screen.getAllByText("Jan").at(-1)).toBeOnTheScreen();
  expect(screen.queryByText(/month|events/)).toBeNull();
});

test("a person set aside leaves no nameless row or reminder, and the page leads to Backup", async () => {
  await launch({data: DATA});
  files.clear();
  damagePage("people", (text) => text.replace('"name":"Eva"', '"name":"Eva","phone":7'));
  await relaunch();
  expect(screen.queryByText(/turns 37/)).toBeNull();
  expect(notifier.pending().map(({title}) => title)).toEqual([expect.stringContaining("Jan")]);
  await tap("See what it is");
  expect(screen.getAllByText("Eva")).toHaveLength(2);
  expect(screen.getByText(/^Birthday · 10\sMarch 1990/)).toBeOnTheScreen();
  await tap("Restore from a backup");
  expect(screen.getByText("Restore from a file")).toBeOnTheScreen();
});

describe("the spare copy", () => {
  const inSpareCopy = async () => (await readSpareCopy()).people.map(({name}) => name);

  async function failToCopyOlga() {
    await launch({data: DATA});
    await settle(6000);
    disk.free = 0;
    await act(() => putRecord("people", {id: "Olga", name: "Olga"}));
    await settle(6000);
    expect(await inSpareCopy()).toEqual(["Eva", "Jan"]);
    disk.free = Infinity;
  }

  test("is tried again after a failure", async () => {
    await failToCopyOlga();
    await settle(60000);
    expect(await inSpareCopy()).toEqual(["Eva", "Jan", "Olga"]);
  });

  test("is refreshed at launch", async () => {
    await failToCopyOlga();
    jest.clearAllTimers();
    await relaunch();
    await settle(6000);
    expect(await inSpareCopy()).toEqual(["Eva", "Jan", "Olga"]);
  });

  test("is not made of a fresh install, which would pass for a recovery", async () => {
    await launch({fresh: true});
    await settle(6000);
    expect(await readSpareCopy()).toBeNull();
  });
});

test("when the system resets the storage, the spare copy brings everyone back", async () => {
  await launch({data: DATA});
  const {people, events} = family({Olga: "05-01"});
  await act(() => Promise.all([putRecord("people", people[0]), putRecord("events", events[0])]));
  await returnAt();
  AsyncStorage.values.clear();
  await relaunch();
  expect(screen.getByText(/restored from the spare copy/)).toBeOnTheScreen();
  expect(notifier.pending()).toHaveLength(3);
  files.clear();
  await relaunch();
  expect(screen.getByText("Olga")).toBeOnTheScreen();
});

test("one person past the limit is refused clearly, and the form keeps its text", async () => {
  const people = Array.from({length: MAX_PEOPLE}, (_, at) => ({id: `${at}`, name: `Person ${at}`}));
  await launch({tier: "pro", data: {people}});
  await addPerson("One more");
  expect(screen.getByText("The app holds at most 5000 people.")).toBeOnTheScreen();
  await tap("OK");
  expect(screen.getByDisplayValue("One more")).toBeOnTheScreen();
});

test("a screen that crashes shows the error boundary, and Try again recovers", async () => {
  await launch({data: DATA});
  console.error.mockImplementation(() => {});
  const format = jest
    .spyOn(Intl, "Collator")
    .mockImplementationOnce(() => {
      throw new Error("broken");
    })
    .mockImplementationOnce(() => {
      throw new Error("broken");
    });
  await tap("People");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  format.mockRestore();
  console.error.mockReset();
  await tap("Try again");
  expect(screen.getByText("Eva")).toBeOnTheScreen();
});
