import {fireEvent, screen} from "@testing-library/react-native";
import Share from "react-native-share";
import {captureRef} from "react-native-view-shot";
import {launch, tap, type} from "../support/app";
import {files} from "../support/fakeFileSystem";
import {gallery, pictureOf} from "../support/fakeGallery";
import {family} from "../support/records";

const PICTURE = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

jest.mock("react-native-view-shot", () => ({captureRef: jest.fn()}));
jest.mock("expo-image-picker", () => require("../support/fakeGallery").imagePicker);
jest.mock("expo-image-manipulator", () => require("../support/fakeGallery").imageManipulator);

async function openEditor() {
  Share.open.mockClear();
  captureRef.mockResolvedValue(PICTURE.toString("base64"));
  await launch({
    tier: "pro",
    data: family({Anna: {name: "Anna Nováková", birthday: "1990-03-10"}}),
  });
  await tap(/Anna/);
  await tap("Create card");
}

const photos = () => screen.root.findAll((node) => node.type === "RNSVGImage");

test("a card with a design, a photo and a text reaches the share sheet as an image", async () => {
  await openEditor();
  expect(screen.getAllByRole("radio")).toHaveLength(10);
  await tap("Hearts");
  await type("Text", "Χρόνια πολλά!");
  gallery.choice = pictureOf("Anna");
  await tap("Choose a photo");
  expect(screen.getByText("Χρόνια πολλά!")).toBeOnTheScreen();
  expect(photos()[0].props.src.uri).toBe(
    `data:image/jpeg;base64,${btoa("picture of Anna, 1280 wide, jpeg")}`,
  );

  await tap("Share the card");
  const [{url, type: kind}] = Share.open.mock.lastCall;
  expect([kind, files.get(url)]).toEqual(["image/jpeg", PICTURE]);
  await tap("Back");
  expect(screen.queryByText("Discard changes?")).toBeNull();
});

test("a card that was not shared is not lost without a question", async () => {
  await openEditor();
  await type("Text", "Dear Anna");
  captureRef.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await tap("Share the card");
  expect(screen.getByText("That didn’t work")).toBeOnTheScreen();
  await tap("OK");
  Share.open.mockResolvedValueOnce({dismissedAction: true});
  await tap("Share the card");
  expect(Share.open).toHaveBeenCalledTimes(1);
  await tap("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("text that measures taller than its box shrinks", async () => {
  await openEditor();
  const text = () => screen.getByText(/All the best/);
  const before = text().props.style.fontSize;
  fireEvent(text(), "layout", {nativeEvent: {layout: {height: 400}}});
  expect(text().props.style.fontSize).toBeLessThan(before);
});

test("a card greets by the given name", async () => {
  await openEditor();
  expect(screen.getByDisplayValue(/^Anna\sAll the best/)).toBeOnTheScreen();
});

test("a picture that can be transparent is not turned into a JPEG", async () => {
  await openEditor();
  gallery.choice = pictureOf("a sticker", {mimeType: "image/png"});
  await tap("Choose a photo");
  expect(photos()[0].props.src.uri).toMatch(/^data:image\/png;/);
});

test("Share stays usable when the chosen app never reports back", async () => {
  await openEditor();
  Share.open.mockReturnValueOnce(new Promise(() => {}));
  await tap("Share the card");
  await tap("Share the card");
  expect(Share.open).toHaveBeenCalledTimes(2);
});
