export const FORMAT_VERSION = 2;

export const LEAD_DAYS = [0, 1, 2, 3, 7, 14];
/** For this many days after a celebration, a late wish or a late reminder is still of use. */
export const LATE_DAYS = 3;

export const LOCALES = [
  "en-US",
  "en-GB",
  "cs",
  "sk",
  "pl",
  "de-DE",
  "de-AT",
  "it",
  "hu",
  "el",
  "uk",
];
export const COUNTRIES = ["US", "GB", "CZ", "SK", "PL", "DE", "AT", "IT", "HU", "GR", "UA"];
export const NAME_DAY_COUNTRIES = ["CZ", "SK", "PL", "DE", "AT", "IT", "HU", "GR"];
export const THEMES = ["system", "light", "dark"];

export const MAX_PEOPLE = 5000;
export const MAX_EVENTS = 20000;
export const MAX_LENGTH = {name: 200, phone: 60, label: 100, text: 5000};
export const MAX_LABELS = 50;
