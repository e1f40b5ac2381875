// Records hold an amount as a decimal number. All adding is done in whole hundredths ("minor").
import {formatNumber} from "../../../shared/i18n/format";

const OUTSIDE_EURO = {US: "USD", GB: "GBP", CZ: "CZK", PL: "PLN", HU: "HUF", UA: "UAH"};
const LARGEST_AMOUNT = 1e12;

export const CURRENCIES = ["EUR", ...Object.values(OUTSIDE_EURO)].sort();

export const currencyOf = (country) => OUTSIDE_EURO[country] ?? "EUR";

export const minorOf = (amount) => Math.round(amount * 100);

const decimalMark = () => formatNumber(1.5)[1];

/**
 * Gives `{amount}`, null for a blank, or `{error}`. A comma and a point both mark the decimals,
 * whichever the keypad offers. "1,200" is read as thousands only in a language that writes them so.
 */
export function readAmount(text) {
  const typed = text.replace(/\s/g, "");
  if (!typed) return {amount: null};
  const grouped = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*((?!\1)[.,]\d{1,2})?$/.exec(typed);
  const hasThousands = grouped && (grouped[2] || grouped[1] !== decimalMark());
  const plain = hasThousands ? typed.split(grouped[1]).join("") : typed;
  const amount = /^\d*([.,]\d{0,2})?$/.test(plain) ? Number(plain.replace(",", ".")) : NaN;
  return amount <= LARGEST_AMOUNT ? {amount} : {error: "gifts.badAmount"};
}

/** A stored amount as a field holds it. */
export function amountInputOf(amount) {
  if (amount === null || amount === undefined) return "";
  return (minorOf(amount) / 100).toFixed(2).replace(".00", "").replace(".", decimalMark());
}

export function formatMoney(minor, currency) {
  const digits = minor % 100 === 0 ? 0 : 2;
  const options = {minimumFractionDigits: digits, maximumFractionDigits: digits};
  // An imported file can name a currency in a way that Intl would throw on.
  return /^[A-Z]{3}$/.test(currency)
    ? formatNumber(minor / 100, {...options, style: "currency", currency})
    : `${formatNumber(minor / 100, options)} ${currency}`.trim();
}

/** The gifts' prices as a Map from currency to minor units. */
export function totalsOf(gifts) {
  const totals = new Map();
  for (const {price, currency} of gifts) {
    if (price) totals.set(currency, (totals.get(currency) ?? 0) + minorOf(price));
  }
  return totals;
}

/** "£40 + €12.50". */
export const formatTotals = (totals) =>
  Array.from(totals, ([currency, minor]) => formatMoney(minor, currency)).join(" + ");
