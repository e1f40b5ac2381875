import {failure, startDriveServer} from "../../../../../test/support/driveServer";
import {errorText} from "../../../../shared/i18n/errorText";
import {createDriveClient} from "./driveClient";

// The phone's build of axios needs React Native's XMLHttpRequest.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

let server, client, renewals;

function connect(timeoutMs) {
  let token = "valid";
  const accessToken = async ({renew}) => (renew ? (token = `renewed ${++renewals}`) : token);
  client = createDriveClient({baseUrl: server.url, accessToken, timeoutMs});
}

beforeEach(async () => {
  server = await startDriveServer();
  renewals = 0;
  connect();
});
afterEach(() => server.close());

const upload = (content = "{}", deviceName = "Pixel") =>
  client.upload({content, deviceName, tags: {stamp: "1"}});
const rejection = (promise) =>
  promise.then(
    () => null,
    (error) => error,
  );
const LARGE = JSON.stringify({note: "Žofie 🎂 ".repeat(700000)});

test("uploads, lists, downloads and deletes a backup", async () => {
  const content = '{"name": "Ελένη 🎂\\r\\n--"}\r\n';
  const backup = await upload(content);
  expect(backup).toEqual({
    fileId: server.files[0].id,
    createdAt: server.files[0].createdTime,
    sizeBytes: Buffer.byteLength(content),
    deviceName: "Pixel",
    tags: {stamp: "1"},
  });
  expect(await client.list()).toEqual([backup]);
  expect(await client.download(backup)).toBe(content);
  await client.remove(backup);
  expect(await client.list()).toEqual([]);
});

test("shortens a device name to what a property holds", async () => {
  expect((await upload("{}", "🎂".repeat(60))).deviceName).toBe("🎂".repeat(29));
});

test("lists every page, newest first, and reads past an empty one", async () => {
  const made = [];
  for (let count = 0; count < 5; count++) made.unshift(await upload());
  server.pageSize = 2;
  server.script = [{body: {files: [], nextPageToken: "0"}}];
  expect(await client.list()).toEqual(made);
});

test("sends a large backup in pieces, from wherever Drive says it got to", async () => {
  const backup = await upload(LARGE);
  expect(server.requests.map(({method}) => method)).toEqual(["POST", "PUT", "PUT", "PUT"]);
  expect((await client.download(backup)) === LARGE).toBe(true);
});

test.each([
  ["a dropped piece", () => [null, null, "drop"]],
  ["an expired session", () => [null, failure(404, "notFound")]],
  ["a session that stores nothing", () => [null, {status: 308}]],
  ["a session with no address", () => [{}]],
])("a large upload is to be tried later after %s", async (_name, script) => {
  server.script = script();
  expect(await rejection(upload(LARGE))).toMatchObject({kind: "busy"});
  expect(server.files).toEqual([]);
});

test("the token does not follow a session address on another server", async () => {
  const other = await startDriveServer();
  server.script = [{headers: {Location: `${other.url}/upload/drive/v3/files?session=0`}}];
  expect(await rejection(upload(LARGE))).toMatchObject({kind: "busy"});
  await other.close();
  expect(other.requests).toEqual([]);
});

test("a file that Drive stored short is deleted and does not count", async () => {
  server.script = [{body: {id: "short", size: "1", createdTime: "2027-03-05T07:00:00.000Z"}}];
  expect(await rejection(upload())).toMatchObject({kind: "busy"});
  expect(server.requests.at(-1)).toMatchObject({method: "DELETE", path: "/drive/v3/files/short"});
});

test("renews the token once on 401, and then asks for a sign-in", async () => {
  server.token = "renewed 1";
  expect(await upload()).toMatchObject({sizeBytes: 2});
  server.token = "revoked";
  expect(await rejection(client.list())).toMatchObject({kind: "signIn"});
  expect(renewals).toBe(2);
});

test.each([
  [failure(403, "userRateLimitExceeded"), "busy"],
  [failure(403, "rateLimitExceeded"), "busy"],
  ...[429, 500, 502, 503, 504].map((status) => [{status, body: "<html>Sorry</html>"}, "busy"]),
  [failure(403, "storageQuotaExceeded"), "full"],
  [failure(403, "insufficientPermissions"), "signIn"],
  [failure(403, "domainPolicy"), "refused"],
  [{status: 400, body: "Bad"}, "refused"],
  ["drop", "busy"],
])("%j means %s", async (answer, kind) => {
  server.script = [answer, answer];
  expect(await rejection(upload())).toMatchObject({kind});
  expect(await rejection(client.list())).toMatchObject({kind});
});

test("a refusal gives Google's reason, and carries neither token nor data", async () => {
  server.script = [failure(403, "domainPolicy", "Drive apps are disabled."), "drop"];
  const [refusal, drop] = [await rejection(upload()), await rejection(upload())];
  expect(errorText(refusal)).toBe("Google refused the request: Drive apps are disabled.");
  expect(Object.keys(drop).sort()).toEqual(["key", "kind", "values"]);
  expect(drop.values).toEqual({});
});

test("a missing file fails a download and satisfies a delete", async () => {
  const gone = {fileId: "gone", sizeBytes: 1};
  expect(await rejection(client.download(gone))).toMatchObject({kind: "missing"});
  expect(await rejection(client.remove(gone))).toBeNull();
});

test("a download that breaks off is not handed over", async () => {
  const backup = await upload(JSON.stringify({note: "a".repeat(5000)}));
  server.script = ["cut"];
  expect(await rejection(client.download(backup))).toMatchObject({kind: "busy"});
});

test("a page that is not Drive's never passes for an empty folder", async () => {
  server.script = [{body: "<html>Welcome to our Wi-Fi</html>"}];
  expect(await rejection(client.list())).toMatchObject({kind: "busy"});
});

test("gives up on a server that does not answer", async () => {
  connect(50);
  server.script = ["hang"];
  expect(await rejection(client.list())).toMatchObject({kind: "busy"});
});
