// The adapter and react-native-share's own JavaScript, over a stand-in for its native module.
import {Platform} from "react-native";
import native from "react-native-share/src/codegenSpec/NativeRNShare";
import {disk, files} from "../../../test/support/fakeFileSystem";
import {shareFile, shareText} from "./sharing";

jest.mock("react-native-share", () => jest.requireActual("react-native-share/src/index.tsx"));
jest.mock("react-native-share/src/codegenSpec/NativeRNShare", () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
}));

const FILE = {name: "people.csv", type: "text/csv", content: "Name\nEva"};
const URI = "file:///cache/people.csv";
const runOn = (system) => jest.replaceProperty(Platform, "OS", system);

beforeEach(() => native.open.mockReset().mockResolvedValue({success: true, message: ""}));

afterEach(() => {
  jest.restoreAllMocks();
  disk.reset();
  files.clear();
});

// The answers of RNShare.mm and RNShareImpl.java.
test.each([
  ["ios", {success: true, message: "com.apple.UIKit.activity.Message"}, "shared"],
  ["ios", {success: false, message: ""}, "cancelled"],
  ["android", {success: true}, "shared"],
  ["android", {success: false, message: "CANCELED"}, "shared"],
])("on %s, the sheet's answer %j counts as %s", async (system, answer, outcome) => {
  runOn(system);
  native.open.mockResolvedValue(answer);
  expect([await shareText("Hooray"), await shareFile(FILE)]).toEqual([outcome, outcome]);
  expect(native.open.mock.calls[0][0].message).toBe("Hooray");
});

test.each([
  ["ios", {urls: [URI], filenames: ["people.csv"]}],
  ["android", {url: URI, filename: "people.csv", type: "text/csv"}],
])("on %s, a file reaches the sheet whole, from the cache", async (system, options) => {
  runOn(system);
  await shareFile(FILE);
  expect(native.open.mock.lastCall[0]).toMatchObject(options);
  expect(files.get(URI).toString()).toBe(FILE.content);
});

test("a full disk is named, and no cut-off file is shared", async () => {
  disk.free = 3;
  await expect(shareFile(FILE)).rejects.toMatchObject({key: "errors.notSaved"});
  expect(native.open).not.toHaveBeenCalled();
});

test("a sheet that the system refuses is an error, not a share", async () => {
  native.open.mockRejectedValue(new Error("activityError"));
  await expect(shareText("Hooray")).rejects.toThrow("activityError");
});
