import "intl-pluralrules";
import {createInstance} from "i18next";

const LOADERS = {
  "en-US": () => require("./locales/en-US.json"),
  "en-GB": () => require("./locales/en-GB.json"),
  cs: () => require("./locales/cs.json"),
  sk: () => require("./locales/sk.json"),
  pl: () => require("./locales/pl.json"),
  "de-DE": () => require("./locales/de-DE.json"),
  "de-AT": () => require("./locales/de-AT.json"),
  it: () => require("./locales/it.json"),
  hu: () => require("./locales/hu.json"),
  el: () => require("./locales/el.json"),
  uk: () => require("./locales/uk.json"),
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
