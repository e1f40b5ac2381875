import AsyncStorage from "@react-native-async-storage/async-storage";
import {screen} from "@testing-library/react-native";
import {launchImageLibraryAsync} from "expo-image-picker";
import {MAX_PEOPLE} from "../../src/shared/domain/constants";
import {changeSettings, useRecords} from "../../src/shared/stores/recordStore";
import {addPerson, launch, relaunch, returnAt, tap} from "../support/app";
import {files} from "../support/fakeFileSystem";
import {notifier} from "../support/notifier";
import {family} from "../support/records";

jest.mock("expo-image-picker", () => ({launchImageLibraryAsync: jest.fn()}));
jest.mock("expo-image-manipulator", () => {
  const image = {saveAsync: async () => ({base64: "cGhvdG8="})};
  return {
    SaveFormat: {},
    ImageManipulator: {manipulate: () => ({resize() {}, renderAsync: async () => image})},
  };
});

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

test("a record that fails validation is reported, and the others load", async () => {
  await launch({data: DATA});
  const [key, text] = [...AsyncStorage.values].find(([name]) => name.includes("/events/"));
  AsyncStorage.values.set(key, text.replace('"month":6', '"month":66'));
  await relaunch();
  expect(screen.getByText("Eva")).toBeOnTheScreen();
  await tap("See what it is");
  expect(screen.getByText(/"month":66/)).toBeOnTheScreen();
});

test("when the system resets the storage, the spare copy brings everyone back", async () => {
  await launch({data: DATA});
  await addPerson("Olga", {day: 1, month: "May"});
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

test("a photo is copied into the app's folder, and goes with its person", async () => {
  const photos = () => [...files.keys()].filter((uri) => uri.includes("/photos/"));
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{uri: "file:///cache/picked", width: 4000, height: 3000}],
  });
  await launch({data: DATA});
  await tap(/Eva/);
  await tap("Edit person");
  await tap("Choose a photo");
  await tap("Save");
  expect(photos()).toEqual([
    `file:///documents/photos/${useRecords.getState().people[0].photoUri}`,
  ]);
  await tap("Delete person");
  await tap("Delete");
  expect(photos()).toEqual([]);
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
