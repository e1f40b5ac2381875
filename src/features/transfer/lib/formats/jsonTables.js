// JSON from other programs: a list of records, on its own or inside an object.
import {isoTextOf} from "../dateText";
import {assertColumnCount, assertRowCount, HEAD_ROWS} from "../limits";
import {lineOf, tableOf} from "../table";

const DEEPEST = 4;

const isObject = (value) => typeof value === "object" && value !== null;
const isList = (value) => Array.isArray(value) && value.some(isObject);
const isDate = (value) =>
  Number.isInteger(value.month) &&
  Number.isInteger(value.day) &&
  Object.keys(value).every((key) => ["year", "month", "day"].includes(key));

/** Calls `put(path, header, text)` for each value. The items of an inner list repeat their headers. */
function flatten(value, path, header, put) {
  if (!isObject(value)) put(path, header, `${value ?? ""}`);
  else if (Array.isArray(value) && !isList(value)) put(path, header, value.join(", "));
  else if (path.length > 0 && isDate(value)) put(path, header, isoTextOf(value));
  else if (path.length < DEEPEST) {
    for (const [key, inner] of Object.entries(value)) {
      const innerHeader = Array.isArray(value) ? "" : `${header} ${key}`;
      flatten(inner, [...path, key], innerHeader, put);
    }
  }
}

function recordsTable(name, records) {
  const header = [];
  const indexes = new Map();
  const lines = records.map((record, at) => {
    const cells = [];
    flatten(record, [], "", (path, words, text) => {
      const key = path.join("\n");
      if (!indexes.has(key)) {
        indexes.set(key, header.length);
        assertColumnCount(header.push(words.trim()));
      }
      cells[indexes.get(key)] = text;
    });
    return lineOf(at + 1, cells);
  });
  return tableOf({name, lines: [{cells: header}, ...lines.filter(Boolean)], headerAt: 0});
}

function listTable(name, list) {
  assertRowCount(list.length - HEAD_ROWS);
  if (!list.every(Array.isArray)) return recordsTable(name, list);
  const textOf = (cell) => (isObject(cell) ? JSON.stringify(cell) : `${cell ?? ""}`);
  const lines = list.map((cells, at) => lineOf(at + 1, cells.map(textOf)));
  return tableOf({name, lines: lines.filter(Boolean)});
}

function listsIn(value, name, depth) {
  if (isList(value)) return [[name, value]];
  if (!isObject(value) || depth === DEEPEST) return [];
  return Object.entries(value).flatMap(([key, inner]) => listsIn(inner, key, depth + 1));
}

/** A table for each list. An object that holds no list is a single record. */
export function readJsonTables(value) {
  const lists = listsIn(value, "", 0);
  if (lists.length === 0 && isObject(value)) return [recordsTable("", [value])];
  return lists.map(([name, list]) => listTable(name, list));
}
