// The real expo-auth-session, with the browser and the token endpoint stood in for.
import {AuthRequest} from "expo-auth-session";
import {createHash} from "node:crypto";
import {createGoogleAccount} from "./googleAccount";

jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: {SHA256: "sha256"},
    CryptoEncoding: {BASE64: "base64"},
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (name, text, {encoding}) =>
      crypto.createHash(name).update(text).digest(encoding),
  };
});
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const keychain = jest.requireMock("expo-secure-store").values;
const SCOPE = "https://www.googleapis.com/auth/drive.appdata";
const GRANT = {access_token: "first", refresh_token: "lasting", scope: SCOPE};
const fieldsOf = (text) => Object.fromEntries(new URLSearchParams(text));
let asked, posted;

const open = (timeoutMs) =>
  createGoogleAccount({
    clientId: "client",
    redirectUri: "app.test:/oauthredirect",
    endpoints: {
      authorizationEndpoint: "http://127.0.0.1/auth",
      tokenEndpoint: "http://127.0.0.1/token",
    },
    timeoutMs,
  });

function browserReturns(query) {
  jest.spyOn(AuthRequest.prototype, "promptAsync").mockImplementation(async function (endpoints) {
    asked = fieldsOf((await this.makeAuthUrlAsync(endpoints)).split("?")[1]);
    if (!query) return {type: "dismiss"};
    return this.parseReturnUrl(`app.test:/oauthredirect?state=${asked.state}&${query}`);
  });
}

function googleAnswers(answer) {
  globalThis.fetch = async (_url, {body}) => {
    posted.push(fieldsOf(body));
    return {headers: new Map(), json: async () => answer};
  };
}

beforeEach(() => {
  keychain.clear();
  posted = [];
  browserReturns("code=one-time");
  googleAnswers(GRANT);
});

test("signs in with PKCE for the app's folder alone, and stores only the refresh token", async () => {
  const account = open();
  expect(await account.signIn()).toBe(true);
  expect(asked).toMatchObject({client_id: "client", scope: SCOPE, code_challenge_method: "S256"});
  const [{code, code_verifier: verifier, client_secret: secret}] = posted;
  expect([code, secret]).toEqual(["one-time", undefined]);
  expect(createHash("sha256").update(verifier).digest("base64url")).toBe(asked.code_challenge);
  expect(await account.accessToken({})).toBe("first");
  expect([...keychain.values()]).toEqual(["lasting"]);

  await account.signOut();
  await expect(account.accessToken({})).rejects.toMatchObject({kind: "signIn"});
  expect(posted).toHaveLength(1);
});

test.each([null, "error=access_denied"])("backing out (%s) is not an error", async (query) => {
  browserReturns(query);
  expect(await open().signIn()).toBe(false);
  expect(posted).toEqual([]);
});

test("a sign-in that withholds Drive is refused", async () => {
  googleAnswers({...GRANT, scope: "openid"});
  await expect(open().signIn()).rejects.toMatchObject({kind: "signIn"});
  expect(keychain.size).toBe(0);
});

test("after a restart it refreshes, and keeps the refresh token that Google leaves out", async () => {
  await open().signIn();
  googleAnswers({access_token: "second"});
  expect(await open().accessToken({})).toBe("second");
  expect(posted.at(-1)).toMatchObject({grant_type: "refresh_token", refresh_token: "lasting"});
  expect([...keychain.values()]).toEqual(["lasting"]);
});

test.each([
  [{error: "invalid_grant"}, "signIn", 0],
  [{error: "invalid_client"}, "refused", 1],
  [{error: "internal_failure"}, "busy", 1],
  [new Promise(() => {}), "busy", 1],
])("a refresh answered with %j means %s", async (answer, kind, tokensLeft) => {
  await open().signIn();
  googleAnswers(answer);
  await expect(open(50).accessToken({renew: true})).rejects.toMatchObject({kind});
  expect(keychain.size).toBe(tokensLeft);
});
