import "intl-pluralrules";
import {createInstance} from "i18next";

const LOADERS = {
  "en-US": () => require("./locales/en-US"),
  "en-GB": () => require("./locales/en-GB"),
  cs: () => require("./locales/cs"),
  sk: () => require("./locales/sk"),
  pl: () => require("./locales/pl"),
  "de-DE": () => require("./locales/de-DE"),
  "de-AT": () => require("./locales/de-AT"),
  it: () => require("./locales/it"),
  hu: () => require("./locales/hu"),
  el: () => require("./locales/el"),
  uk: () => require("./locales/uk"),
};

/** The locales that hold only their differences from another. */
export const VARIANTS = {"en-GB": "en-US", "de-AT": "de-DE"};

const i18n = createInstance({
  lng: "en-US",
  load: "currentOnly",
  fallbackLng: (locale) => VARIANTS[locale] ?? "en-US",
  resources: {"en-US": {translation: LOADERS["en-US"]()}},
  initAsync: false,
  // React Native shows text as it is, and the notifee adapter escapes what Android would parse.
  interpolation: {escapeValue: false},
});
i18n.init();
// The app's locale codes are canonical already, and i18next would ask Intl so for every string.
i18n.services.languageUtils.formatLanguageCode = (code) => code;

let plainStrings = {};

export default i18n;

/** For code outside React. Components use `useTranslation`, which follows a change of language. */
export const t = (key, values) =>
  values ? i18n.t(key, values) : (plainStrings[key] ??= i18n.t(key));

export function setLocale(locale) {
  if (locale === i18n.language) return;
  for (const name of [VARIANTS[locale], locale].filter(Boolean)) {
    if (!i18n.hasResourceBundle(name, "translation"))
      i18n.addResourceBundle(name, "translation", LOADERS[name]());
  }
  plainStrings = {};
  i18n.changeLanguage(locale);
}
