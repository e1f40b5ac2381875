// The order of day and month is settled once for each spelling in a column: with dots, or without.
// A column's `orders` are `{dotted: {order, guessed, example}, plain: …}`, for those that it has.
import {DATE_ROLES} from "./columns";
import {fitsOrder, ORDERS, scanDate} from "./dateText";

const COUNTRY_ORDERS = {US: "mdy", HU: "ymd"};

const spellingOf = ({mark}) => (mark === "." ? "dotted" : "plain");

/** The order in which the column has this scanned date. */
export const orderOf = ({orders}, scan) => orders?.[spellingOf(scan)]?.order;

/** For each spelling in the column, the orders that fit most of its dates. */
function evidenceIn(rows, index) {
  const tallies = {};
  const yearFirstMarks = new Set();
  for (const {cells} of rows) {
    const scan = scanDate(cells[index]);
    if (!scan) continue;
    if (!scan.numbers) {
      yearFirstMarks.add(scan.mark);
      continue;
    }
    const tally = (tallies[spellingOf(scan)] ??= {dmy: 0, mdy: 0, ymd: 0, first: cells[index]});
    tally.hasYears ||= scan.numbers.length === 3;
    for (const order of ORDERS) if (fitsOrder(scan, order)) tally[order]++;
  }
  return Object.entries(tallies).map(([spelling, tally]) => {
    const most = Math.max(...ORDERS.map((order) => tally[order]));
    const possible = ORDERS.filter((order) => tally[order] === most);
    return {
      spelling,
      possible,
      example: tally.first,
      isShown: !possible.includes("dmy") || !possible.includes("mdy"),
      // "12-24" among dates such as "1990-03-10" is the same spelling without the year.
      isShortened: !tally.hasYears && yearFirstMarks.has(scanDate(tally.first).mark),
    };
  });
}

const orderInHeader = (header) =>
  (/\b(dd|tt)\W+mm\b/i.test(header) && "dmy") || (/\bmm\W+(dd|tt)\b/i.test(header) && "mdy");

/** The order that the first telling column shows, by spelling. */
function shownOrders(columns) {
  const shown = {};
  for (const {spelling, possible, isShown} of columns.flatMap(({evidence}) => evidence ?? [])) {
    if (isShown) shown[spelling] ??= possible[0];
  }
  return shown;
}

function ordersFor({header, evidence}, shown, country) {
  const usual = COUNTRY_ORDERS[country] ?? "dmy";
  const orders = {};
  for (const {spelling, possible, example, isShown, isShortened} of evidence) {
    const candidates = [
      orderInHeader(header),
      isShortened && "ymd",
      !isShown && shown[spelling],
      // Dots put the day first, also for someone who lives in the US.
      spelling === "dotted" && usual === "mdy" ? "dmy" : usual,
      ...ORDERS,
    ];
    const order = candidates.find((candidate) => possible.includes(candidate));
    orders[spelling] = {order, guessed: !isShown, example};
  }
  return orders;
}

/**
 * Settles the orders of each date column that has none yet. What its values leave open is settled
 * by its header, the table's other columns, the file's other tables, and last the country.
 */
export function withOrders(sheets, country) {
  const isDated = ({role}) => DATE_ROLES.has(role) && role !== "day";
  const examined = sheets.map(({table, columns}) => ({
    table,
    columns: columns.map((column) =>
      isDated(column) && !column.evidence
        ? {...column, evidence: evidenceIn(table.rows, column.index)}
        : column,
    ),
  }));
  const inFile = shownOrders(examined.flatMap(({columns}) => columns));
  return examined.map(({table, columns}) => {
    const shown = {...inFile, ...shownOrders(columns)};
    const settle = (column) =>
      column.evidence && !column.orders
        ? {...column, orders: ordersFor(column, shown, country)}
        : column;
    return {table, columns: columns.map(settle)};
  });
}
