import "intl-pluralrules";
import {createInstance} from "i18next";
import english from "./locales/english";

const i18n = createInstance({
  lng: "en-US",
  fallbackLng: "en-US",
  resources: {"en-US": {translation: english}},
  initAsync: false,
  // React Native shows text as it is, and the notifee adapter escapes what Android would parse.
  interpolation: {escapeValue: false},
});
i18n.init();

export default i18n;

/** For code outside React. Components use `useTranslation`, which follows a change of language. */
export const t = (key, values) => i18n.t(key, values);

export function setLocale(locale) {
  if (locale !== i18n.language) i18n.changeLanguage(locale);
}
