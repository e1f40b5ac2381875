// The texts that iOS itself shows for the app, taken from the translations.
const {readdirSync} = require("node:fs");

const FOLDER = `${__dirname}/../src/shared/i18n/locales`;
const KEYS = {
  NSContactsUsageDescription: "systemPrompts.contacts",
  NSPhotoLibraryUsageDescription: "systemPrompts.photos",
  // "Save Image" in the share sheet needs it.
  NSPhotoLibraryAddUsageDescription: "systemPrompts.saveImage",
};

function textsOf(strings) {
  const lookUp = (key) => key.split(".").reduce((part, name) => part?.[name], strings);
  return Object.fromEntries(Object.entries(KEYS).map(([name, key]) => [name, lookUp(key)]));
}

/** By language. A regional variant that does not change them uses its language's. */
module.exports = Object.fromEntries(
  readdirSync(FOLDER)
    .filter((file) => file.endsWith(".js"))
    .map((file) => [file.slice(0, 2), require(`${FOLDER}/${file}`)])
    .filter(([, strings]) => strings.systemPrompts)
    .map(([language, strings]) => [language, {ios: textsOf(strings)}]),
);
