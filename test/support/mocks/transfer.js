// Only the native modules are replaced, so each package's own JavaScript runs.
jest.mock("../../../node_modules/expo-contacts/src/ExpoContactsNext", () => ({
  ...require("../fakeContacts"),
}));
jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({
  getDocumentAsync: require("../fakeDocumentPicker").getDocumentAsync,
}));
// Where the decoder finds Node's Buffer it trusts the global TextDecoder, which under Expo knows
// only UTF-8. A phone has no Buffer, so it is hidden while the library loads.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const {Buffer: nodeBuffer} = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding-lite.js");
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
