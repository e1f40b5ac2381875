jest.mock("@react-native-community/netinfo", () => require("../network").netInfo);
jest.mock(
  "../../../src/features/backup/lib/drive/googleDrive",
  () => require("../network").googleDrive,
);

beforeEach(() => require("../fakeFileSystem").disk.reset());
