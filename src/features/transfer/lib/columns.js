// What each column of a table is taken for. A column is `{index, header, role, order, guessed}`.
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {settleOrder} from "./dateOrder";
import {meansNoDate, scanDate} from "./dateText";
import {roleOfHeader} from "./words/headerWords";
import {clearTypeOfWord, typeOfWord} from "./words/typeWords";

const SAMPLE_SIZE = 50;
const PHONE = /^\+?[\d ()-]{9,}$/;
const NAME_ROLES = ["name", "firstName", "lastName"];
/** The events of a "date" or "day" column take their type from a "type" column. */
export const DATE_ROLES = new Set([...EVENT_TYPES, "death", "date", "day"]);

function sampleOf(rows, index) {
  const values = [];
  for (const {cells} of rows) {
    if (cells[index] && values.push(cells[index]) === SAMPLE_SIZE) break;
  }
  return values;
}

function mostly(values, test) {
  const filled = values.filter((value) => !meansNoDate(value));
  return filled.filter(test).length * 2 > filled.length;
}
const holdsDates = ({sample}) => mostly(sample, scanDate);
const holdsTypes = ({sample}) => mostly(sample, typeOfWord) && sample.some(clearTypeOfWord);
const holdsPhones = ({sample}) => mostly(sample, (value) => PHONE.test(value) && !scanDate(value));
const holdsWords = ({sample}) => mostly(sample, (value) => !/[\d@]/.test(value));

/** Some headers have two meanings, and the values tell which. */
function roleFor(column, named) {
  const role = named[column.index];
  if (role === "mobile") return "phone";
  if (role === "category") return holdsTypes(column) ? "type" : "group";
  if (role === "deceased" && holdsDates(column)) return "death";
  if (role === "death" && !holdsDates(column)) return "deceased";
  if (role === "day" && !named.includes("month")) return holdsDates(column) ? "date" : null;
  if (role === "birthday" && named.includes("month") && !holdsDates(column)) {
    return named.includes("day") ? null : "day";
  }
  // "Work" may head a phone number and "Pet" a name.
  if (["work", "pet", "other"].includes(role) && !holdsDates(column)) return null;
  return role ?? null;
}

function guessFromValues(columns) {
  const claim = (role, test) => {
    const column = columns.find((other) => !other.role && test(other));
    if (column) column.role = role;
    return column;
  };
  const headless = columns.every(({header}) => !header);
  if (!columns.some(({role}) => role === "type")) claim("type", holdsTypes);
  if (headless) {
    claim("date", holdsDates);
    claim("phone", holdsPhones);
  }
  if (columns.some(({role}) => NAME_ROLES.includes(role) || role === "title")) return;
  const name = claim("name", holdsWords);
  if (headless && name?.sample.every((value) => !value.includes(" "))) {
    claim("lastName", (column) => column.index === name.index + 1 && holdsWords(column));
  }
}

/** Without a type column, a plain "Date" is what the title says, or else a birthday. */
function typePlainDates(columns, topic = "birthday") {
  const has = (wanted) => columns.some(({role}) => role === wanted);
  if (has("type") || !NAME_ROLES.some(has)) return;
  for (const column of columns) {
    if (column.role === "date") column.role = has(topic) ? null : topic;
  }
}

/** Settles the date order of each date column that has none yet. */
export function withOrders(table, columns, country) {
  const dated = columns.filter(({role}) => DATE_ROLES.has(role) && role !== "day");
  const indexes = dated.map(({index}) => index);
  return columns.map((column) =>
    dated.includes(column) && !column.order
      ? {...column, ...settleOrder(table, column.index, indexes, country)}
      : column,
  );
}

export function guessColumns(table, country) {
  const named = table.header.map(roleOfHeader);
  const columns = table.header.map((header, index) => ({
    index,
    header,
    sample: sampleOf(table.rows, index),
    preferred: named[index] === "mobile",
  }));
  for (const column of columns) column.role = roleFor(column, named);
  guessFromValues(columns);
  typePlainDates(columns, table.topic);
  const shown = columns.filter(({role, sample}) => role || sample.length > 0);
  return withOrders(table, shown, country);
}

/** Whether these columns give a name and a date. */
export const isUsable = (columns) =>
  columns.some(({role}) => NAME_ROLES.includes(role) || role === "title") &&
  columns.some(({role}) => DATE_ROLES.has(role));
