// The app's own photo modules, with stand-ins for the gallery, the image codec and the disk.
import {act, screen} from "@testing-library/react-native";
import {readPhoto, writePhoto} from "../../src/shared/lib/photos/photoFiles";
import {pickPicture} from "../../src/shared/lib/photos/pickPhoto";
import {useRecords} from "../../src/shared/stores/recordStore";
import {confirmRemoval} from "../../src/shared/stores/removalActions";
import {launch, tap} from "../support/app";
import {disk, files} from "../support/fakeFileSystem";
import {codedError, gallery, pictureOf} from "../support/fakeGallery";
import {family} from "../support/records";

jest.mock("expo-image-picker", () => require("../support/fakeGallery").imagePicker);
jest.mock("expo-image-manipulator", () => require("../support/fakeGallery").imageManipulator);

const NO_ROOM = /no room to save this/;

const filesIn = (folder) => [...files.keys()].filter((uri) => uri.includes(folder));
const photoOfEva = () => useRecords.getState().people[0].photoUri;

async function editEva(data = family({Eva: "1990-03-10"})) {
  await launch({data});
  await tap(/Eva/);
  await tap("Edit person");
}

async function choose(choice) {
  gallery.choice = choice;
  await tap(/(Choose a|Change( the)?) photo/);
}

async function deletePerson(id) {
  await act(async () => void confirmRemoval({personIds: [id]}));
  await tap("Delete");
}

test("a photo is shrunk into the app's folder, leaves the cache, and goes with its person", async () => {
  await editEva();
  await choose(pictureOf("Eva"));
  await tap("Save");
  const saved = files.get(`file:///documents/photos/${photoOfEva()}`);
  expect(saved.toString()).toMatch(/^picture of Eva, \d+ wide, jpeg$/);
  expect(filesIn("/cache/")).toEqual([]);
  await deletePerson("Eva");
  expect(filesIn("/photos/")).toEqual([]);
});

test("cancelling the gallery says nothing and changes nothing", async () => {
  await editEva();
  await choose(null);
  expect(screen.queryByText("That didn’t work")).toBeNull();
  await tap("Save");
  expect(photoOfEva()).toBeFalsy();
});

test.each([
  ["a file that is no picture", pictureOf("", {content: "%PDF"}), Infinity, /is not a picture/],
  ["a file that the gallery cannot read", codedError("ERR_FAILED_TO_READ_IMAGE"), 1e6, /not a pic/],
  ["a refusal", codedError("ERR_USER_REJECTED_PERMISSIONS"), Infinity, /Allow it in the phone/],
  ["no room for the gallery's copy", pictureOf("Eva"), 0, NO_ROOM],
  ["no room for the smaller picture", pictureOf("Eva"), 20, NO_ROOM],
])("%s is explained", async (_name, choice, free, message) => {
  await editEva();
  disk.free = free;
  await choose(choice);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(filesIn("/cache/")).toEqual([]);
});

test("a disk that is full at Save says so, and the photo can be saved once there is room", async () => {
  await editEva();
  await choose(pictureOf("Eva"));
  disk.free = 5;
  await tap("Save");
  expect(screen.getByText(NO_ROOM)).toBeOnTheScreen();
  expect(filesIn("/photos/")).toEqual([]);
  await tap("OK");
  disk.free = Infinity;
  await tap("Save");
  expect(await readPhoto(photoOfEva())).toBeTruthy();
});

describe("a photo that two people share", () => {
  const twin = {birthday: "1990-03-10", photoUri: "twins.jpg"};
  const TWINS = family({Eva: twin, Jan: {...twin, birthday: "1990-04-10"}});

  beforeEach(() => writePhoto("twins.jpg", "AAAA"));

  test("stays until both are deleted", async () => {
    await launch({data: TWINS});
    await deletePerson("Eva");
    expect(await readPhoto("twins.jpg")).toBe("AAAA");
    await deletePerson("Jan");
    expect(await readPhoto("twins.jpg")).toBeNull();
  });

  test("stays when one gets another", async () => {
    await editEva(TWINS);
    await choose(pictureOf("Eva"));
    await tap("Save");
    expect(photoOfEva()).not.toBe("twins.jpg");
    expect(await readPhoto("twins.jpg")).toBe("AAAA");
  });
});

test.each([
  ["image/png", "png"],
  ["image/heic", "jpeg"],
])("a card's %s picture is kept as %s", async (mimeType, format) => {
  gallery.choice = pictureOf("a cake", {mimeType, width: 100, height: 900});
  const content = btoa(`picture of a cake, 500 high, ${format}`);
  expect(await pickPicture(500)).toBe(`data:image/${format};base64,${content}`);
});
