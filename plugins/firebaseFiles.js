const {existsSync} = require("node:fs");
const {resolve} = require("node:path");

const inRoot = (path) => resolve(__dirname, "..", path);
const files = {
  android: inRoot(process.env.GOOGLE_SERVICES_JSON ?? "google-services.json"),
  ios: inRoot(process.env.GOOGLE_SERVICE_INFO_PLIST ?? "GoogleService-Info.plist"),
};

/** Firebase's two config files, or null. Its plugins and build scripts fail without either. */
module.exports = Object.values(files).every((file) => existsSync(file)) ? files : null;
