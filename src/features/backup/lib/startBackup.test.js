import AsyncStorage from "@react-native-async-storage/async-storage";
import {startBackup} from "./startBackup";

const mockEvaluated = [];
function mockModule(name, exports) {
  mockEvaluated.push(name);
  return exports;
}
jest.mock("./syncRunner", () => mockModule("syncRunner", {isSyncOn: () => true}));
jest.mock("./autoSync", () => mockModule("autoSync", {startAutoSync: () => () => {}}));
jest.mock("./syncErrors", () => mockModule("syncErrors", {}));
jest.mock("./summary", () => mockModule("summary", {}));

async function start() {
  const stop = startBackup();
  await jest.runAllTimersAsync();
  stop();
}

test("the sync is evaluated at start only on a phone that is signed in", async () => {
  jest.useFakeTimers();
  await start();
  expect(mockEvaluated).toEqual([]);
  await AsyncStorage.setItem("backup", '{"writer":"phone"}');
  await start();
  expect(mockEvaluated).toEqual(["syncRunner", "autoSync"]);
});
