import {screen} from "@testing-library/react-native";
import {epochDayOf} from "../../src/shared/domain/days";
import {formatDay, formatMonth, formatTime} from "../../src/shared/i18n/format";
import {setLocale} from "../../src/shared/i18n/i18n";
import {countdownPhrase} from "../../src/shared/i18n/phrases";
import {suggestRegion} from "../../src/shared/i18n/regions";
import {launch, openTab, tap} from "../support/app";
import {notifier} from "../support/notifier";
import {family} from "../support/records";

test("a change of language shows at once, and rewrites the reminders", async () => {
  await launch({data: family({Eva: "1990-03-08"})});
  await openTab("Settings");
  await tap("Language");
  await tap("Čeština");
  expect(screen.getByRole("heading", {name: "Nastavení"})).toBeOnTheScreen();
  expect(notifier.pending()[0].title).toContain("dnes, 8. března");
  await openTab("Upcoming");
  expect(screen.getByText(/^za 3 dny, /)).toBeOnTheScreen();
});

test.each([
  ["en-US", "January 10", /^6:30\sPM$/, "in 22 days"],
  ["en-GB", "10 January", /^18:30$/, "in 22 days"],
  ["pl", "10 stycznia", /^18:30$/, "za 22 dni"],
  ["de-DE", "10. Januar", /^18:30$/, "in 22 Tagen"],
  ["de-AT", "10. Jänner", /^18:30$/, "in 22 Tagen"],
  ["hu", "január 10.", /^18:30$/, "22 nap múlva"],
  ["uk", "10 січня", /^18:30$/, "через 22 дні"],
])("%s has its own date order, month form, clock and plurals", (locale, date, time, countdown) => {
  setLocale(locale);
  expect([formatDay(epochDayOf(2027, 1, 10)), countdownPhrase(22)]).toEqual([date, countdown]);
  expect(formatTime(18 * 60 + 30)).toMatch(time);
});

test.each([
  ["cs", "březen"],
  ["pl", "marzec"],
  ["el", "Μάρτιος"],
  ["uk", "березень"],
])("%s names a month alone in the nominative", (locale, name) => {
  setLocale(locale);
  expect([formatMonth(3), formatTime(0)]).toEqual([name, "00:00"]);
});

test.each([
  ["de-AT", "de-AT", "AT"],
  ["de-CH", "de-DE", "DE"],
  ["en-CZ", "en-GB", "CZ"],
  ["uk-PL", "uk", "PL"],
  ["fr-FR", "en-US", "US"],
])("a phone set to %s preselects %s and %s", (tag, locale, country) => {
  const [languageCode, regionCode] = tag.split("-");
  expect(suggestRegion([{languageCode, regionCode}])).toEqual({locale, country});
});
