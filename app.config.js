const {version} = require("./package.json");
const firebaseFiles = require("./plugins/firebaseFiles");
const systemTexts = require("./plugins/systemTexts");
const {light, dark} = require("./src/shared/styles/palette.json");

const APP_ID = process.env.APP_ID ?? "app.birthdayreminder";
const FIREBASE_PLUGINS = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

module.exports = {
  name: "Birthday Reminder",
  slug: "birthday-name-day-reminder",
  version,
  // Google's sign-in returns to the app through this scheme.
  scheme: APP_ID,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: systemTexts,
  web: {favicon: "./assets/favicon.png", output: "single"},
  extra: {
    legalLinks: {terms: process.env.TERMS_URL, privacy: process.env.PRIVACY_URL},
    googleClientIds: {
      android: process.env.GOOGLE_ANDROID_CLIENT_ID,
      ios: process.env.GOOGLE_IOS_CLIENT_ID,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: {
      ...systemTexts.en.ios,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: false,
      LSApplicationQueriesSchemes: ["whatsapp"],
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: light["accent-soft"],
    },
    permissions: ["POST_NOTIFICATIONS", "SCHEDULE_EXACT_ALARM", "RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "RECORD_AUDIO",
      "CAMERA",
      "WRITE_CONTACTS",
      "SYSTEM_ALERT_WINDOW",
      "USE_EXACT_ALARM",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "FOREGROUND_SERVICE",
      "ACCESS_NOTIFICATION_POLICY",
      "ACCESS_WIFI_STATE",
    ]
      .map((name) => `android.permission.${name}`)
      .concat("com.google.android.gms.permission.AD_ID"),
  },
  plugins: [
    ["./plugins/withStorageSize", {megabytes: 512}],
    ["./plugins/withNotificationIcon", {image: "./assets/notification-icon.png"}],
    [
      "expo-build-properties",
      {
        android: {
          extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"],
          manifestQueries: {intent: [{action: "VIEW", data: {scheme: "whatsapp"}}]},
        },
        // Built with Xcode 27, an app without the scene life cycle stops at launch.
        ios: {enableSceneSupport: true, ...(firebaseFiles && {useFrameworks: "dynamic"})},
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: light.page,
        dark: {backgroundColor: dark.page},
      },
    ],
    // Its own backup rules would leave the records and photos out of Android's device backup.
    ["expo-secure-store", {configureAndroidBackup: false, faceIDPermission: false}],
    ["expo-image-picker", {cameraPermission: false, microphonePermission: false}],
    [
      "@react-native-community/datetimepicker",
      {
        android: {
          timePicker: {
            background: {light: light.card, dark: dark.card},
            // Its text is white in both themes.
            headerBackground: {light: light["accent-ink"], dark: dark.fill},
            numbersBackgroundColor: {light: light.fill, dark: dark.fill},
            numbersSelectorColor: {light: light["accent-ink"], dark: dark["accent-ink"]},
          },
        },
      },
    ],
    "expo-contacts",
    "expo-background-task",
    "expo-localization",
    "expo-iap",
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};
