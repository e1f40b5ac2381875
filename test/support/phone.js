/** What the stand-in phone's own settings say. */
export const phone = {zone: "Europe/Prague", locales: [{languageCode: "en", regionCode: "GB"}]};

export const localization = {
  getCalendars: () => [{timeZone: phone.zone}],
  getLocales: () => phone.locales,
};
