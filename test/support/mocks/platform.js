// Hermes lacks these, so a test that passes without them passes on a phone.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("../fakeStorage").createFakeStorage(),
);
jest.mock("expo-file-system", () => require("../fakeFileSystem"));
jest.mock("expo-localization", () => require("../phone").localization);
jest.mock("expo-crypto", () => ({randomUUID: require("node:crypto").randomUUID}));
jest.mock("expo-font", () => ({useFonts: () => [true, null]}));
jest.mock("react-native-share", () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("nativewind", () => ({vars: () => ({})}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 800}),
    measureItemLayout: box(60),
  };
});
