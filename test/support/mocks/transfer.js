jest.mock("expo-contacts", () => require("../fakeContacts"));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(require("../fakeDocumentPicker").getDocumentAsync),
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
