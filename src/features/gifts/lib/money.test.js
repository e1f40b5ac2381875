import fc from "fast-check";
import {setLocale} from "../../../shared/i18n/i18n";
import {amountInputOf, formatMoney, formatTotals, readAmount, totalsOf} from "./money";

beforeEach(() => setLocale("en-GB"));

test.each([
  ["en-GB", "12,50", 12.5],
  ["cs", "12.5", 12.5],
  ["cs", "1 299,90", 1299.9],
  ["de-DE", "1.200", 1200],
  ["en-US", "1,200", 1200],
  ["cs", "1,200.50", 1200.5],
  ["en-GB", "1.200,50", 1200.5],
  ["en-GB", ",5", 0.5],
  ["en-GB", "0", 0],
  ["en-GB", " ", null],
])("in %s, %p is the amount %p", (locale, text, amount) => {
  setLocale(locale);
  expect(readAmount(text)).toEqual({amount});
});

test.each(["-5", "1e3", "ten", ".", "1.234", "0,123", "1,2,3", "0x10", "9".repeat(13)])(
  "%p is refused",
  (text) => expect(readAmount(text)).toEqual({error: "gifts.badAmount"}),
);

test.each(["en-GB", "cs"])("in %s, amounts survive editing and add up exactly", (locale) => {
  setLocale(locale);
  fc.assert(
    fc.property(fc.array(fc.integer({min: 1, max: 1e9}), {minLength: 1}), (hundredths) => {
      const gifts = hundredths.map((minor) => ({
        price: readAmount(amountInputOf(minor / 100)).amount,
        currency: "EUR",
      }));
      expect(totalsOf(gifts).get("EUR")).toBe(hundredths.reduce((sum, minor) => sum + minor));
    }),
    {seed: 1},
  );
});

test("different currencies are never added together", () => {
  const gifts = [
    {price: 0.1, currency: "GBP"},
    {price: 5, currency: "EUR"},
    {price: 0.2, currency: "GBP"},
    {price: null, currency: "CZK"},
  ];
  expect(formatTotals(totalsOf(gifts))).toBe("£0.30 + €5");
});

test("an imported currency that is no ISO code is shown as it is", () => {
  expect([formatMoney(1250, "Kč"), formatMoney(1200, "")]).toEqual(["12.50 Kč", "12"]);
});
