import "intl-pluralrules";
import {createInstance} from "i18next";
import {memoize} from "../domain/memoize";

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
});
i18n.init();

export default i18n;

// i18next finds a string and its plural form afresh at each call, which was most of a reminder pass.
const templates = new Map();
// The phones' polyfill formats the number with Intl for each answer.
const pluralFormsOf = memoize((locale) => {
  const rules = new Intl.PluralRules(locale);
  return memoize((count) => rules.select(count));
});

function templateOf(key, count) {
  const id = `${key} ${count && pluralFormsOf(i18n.language)(count)}`;
  if (!templates.has(id)) templates.set(id, i18n.t(key, {count, skipInterpolation: true}));
  return templates.get(id);
}

/** For code outside React. Components use `useTranslation`, which follows a change of language. */
export function t(key, values) {
  const template = templateOf(key, values?.count);
  if (!values) return template;
  return template.replace(/{{(\w+)}}/g, (placeholder, name) =>
    name in values ? (values[name] ?? "") : placeholder,
  );
}

export function setLocale(locale) {
  if (locale === i18n.language) return;
  for (const name of [VARIANTS[locale], locale].filter(Boolean)) {
    if (!i18n.hasResourceBundle(name, "translation"))
      i18n.addResourceBundle(name, "translation", LOADERS[name]());
  }
  templates.clear();
  i18n.changeLanguage(locale);
}
