import {COUNTRIES, LOCALES} from "../domain/constants";

/** Each language under its own name, and the country that it suggests. */
export const LANGUAGES = {
  "en-US": {name: "English (US)", country: "US"},
  "en-GB": {name: "English (UK)", country: "GB"},
  cs: {name: "Čeština", country: "CZ"},
  sk: {name: "Slovenčina", country: "SK"},
  pl: {name: "Polski", country: "PL"},
  "de-DE": {name: "Deutsch (Deutschland)", country: "DE"},
  "de-AT": {name: "Deutsch (Österreich)", country: "AT"},
  it: {name: "Italiano", country: "IT"},
  hu: {name: "Magyar", country: "HU"},
  el: {name: "Ελληνικά", country: "GR"},
  uk: {name: "Українська", country: "UA"},
};

function localeFor({languageCode, regionCode}) {
  const exact = `${languageCode}-${regionCode}`;
  if (LOCALES.includes(exact)) return exact;
  // Outside the US, English puts the day before the month.
  if (languageCode === "en" && regionCode) return "en-GB";
  return LOCALES.find((locale) => locale.split("-")[0] === languageCode);
}

/** The language and country that fit the phone's list of preferred locales. */
export function suggestRegion(deviceLocales) {
  const locale = deviceLocales.map(localeFor).find(Boolean) ?? "en-US";
  const region = deviceLocales[0]?.regionCode;
  return {locale, country: COUNTRIES.includes(region) ? region : LANGUAGES[locale].country};
}
