// The order of day and month is settled once for a column.
import {fitsOrder, ORDERS, scanDate} from "./dateText";

const COUNTRY_ORDERS = {US: "mdy", HU: "ymd"};

function evidenceIn(rows, index) {
  const fits = {dmy: 0, mdy: 0, ymd: 0};
  const marks = new Set();
  const yearFirstMarks = new Set();
  let hasYears = false;
  for (const {cells} of rows) {
    const scan = cells[index] && scanDate(cells[index]);
    if (!scan) continue;
    (scan.numbers ? marks : yearFirstMarks).add(scan.mark);
    if (!scan.numbers) continue;
    hasYears ||= scan.numbers.length === 3;
    for (const order of ORDERS) if (fitsOrder(scan, order)) fits[order]++;
  }
  if (marks.size === 0) return null;
  const most = Math.max(...Object.values(fits));
  const possible = ORDERS.filter((order) => fits[order] === most);
  const mark = marks.size === 1 ? [...marks][0] : null;
  return {
    possible,
    shown: !possible.includes("dmy") || !possible.includes("mdy"),
    dotted: mark === ".",
    // "12-24" among dates such as "1990-03-10" is the same spelling without the year.
    shortened: !hasYears && yearFirstMarks.has(mark),
  };
}

const orderInHeader = (header) =>
  (/\b(dd|tt)\W+mm\b/i.test(header) && "dmy") || (/\bmm\W+(dd|tt)\b/i.test(header) && "mdy");

/**
 * Gives `{order, guessed}` for the column at `index`, or null when its dates leave no choice. What
 * the values leave open is settled by the header, the other date columns, and last the country.
 */
export function settleOrder({header, rows}, index, dateIndexes, country) {
  const own = evidenceIn(rows, index);
  if (!own) return null;
  const others = own.shown ? [] : dateIndexes.filter((other) => other !== index);
  const usual = COUNTRY_ORDERS[country] ?? "dmy";
  const wishes = [
    orderInHeader(header[index]),
    own.shortened && "ymd",
    ...others
      .map((other) => evidenceIn(rows, other))
      .map((other) => other?.shown && other.dotted === own.dotted && other.possible[0]),
    // Dots put the day first, also for someone who lives in the US.
    own.dotted && usual === "mdy" ? "dmy" : usual,
    ...ORDERS,
  ];
  return {order: wishes.find((order) => own.possible.includes(order)), guessed: !own.shown};
}
