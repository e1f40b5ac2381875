// The manifest and Info.plist that a native build would get.
import {execFileSync} from "node:child_process";
import {join} from "node:path";
import palette from "../src/shared/styles/palette.json";

const output = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  {
    cwd: join(__dirname, ".."),
    env: {...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1"},
    encoding: "utf8",
    stdio: ["ignore", "pipe", "ignore"],
  },
);
const config = JSON.parse(output);
const {android, ios} = config._internal.modResults;
const {manifest} = android.manifest;

const permissions = (removed) =>
  manifest["uses-permission"]
    .filter(({$}) => ($["tools:node"] === "remove") === removed)
    .map(({$}) => $["android:name"].split(".").at(-1))
    .sort();
const gradleProperty = (name) => android.gradleProperties.find(({key}) => key === name).value;

test("Android asks only for permissions in use, and removes those that libraries add", () => {
  expect(permissions(false)).toEqual([
    "BILLING",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CONTACTS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      "USE_EXACT_ALARM",
      "WRITE_CONTACTS",
      "RECORD_AUDIO",
      "FOREGROUND_SERVICE",
    ]),
  );
});

test("the data is in both systems' device backups, and has room on Android", () => {
  const application = manifest.application[0].$;
  expect(application["android:allowBackup"]).toBe("true");
  expect(
    Object.keys(application).filter((name) => /fullBackupContent|dataExtractionRules/.test(name)),
  ).toEqual([]);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(gradleProperty("AsyncStorage_db_size_in_MB")).toBe("512");
});

test("notifee can be built, and the refill task can run on iOS", () => {
  expect(gradleProperty("android.extraMavenRepos")).toContain("@notifee/react-native/android/libs");
  expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test("iOS starts through a scene", () => {
  const {UISceneConfigurations} = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: "EXExpoAppSceneDelegate"},
  ]);
});

test("Android's time picker has the app's colours in both themes", () => {
  expect(JSON.stringify(android.styles)).toContain("android:timePickerStyle");
  expect(JSON.stringify(android.colors)).toContain(palette.light["accent-ink"]);
  expect(JSON.stringify(android.colorsNight)).toContain(palette.dark["accent-ink"]);
});

test("both systems may look for WhatsApp", () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(["whatsapp"]);
  expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"whatsapp"');
});

test("iOS explains its three permissions in every language", () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(prompts.sort()).toEqual([
    "NSContactsUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(Object.keys(config.locales).sort()).toEqual([
    "cs",
    "de",
    "el",
    "en",
    "hu",
    "it",
    "pl",
    "sk",
    "uk",
  ]);
  for (const prompt of prompts) {
    expect(ios.infoPlist[prompt]).toBe(config.locales.en.ios[prompt]);
    expect(new Set(Object.values(config.locales).map((texts) => texts.ios[prompt])).size).toBe(9);
  }
});
