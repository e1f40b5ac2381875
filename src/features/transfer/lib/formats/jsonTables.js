// JSON from other programs: lists of records, or objects that map names to dates or records.
import {UserError} from "../../../../shared/lib/userError";
import {DATE_ROLES} from "../columns";
import {isoTextOf} from "../dateText";
import {assertAtMost, MAX_COLUMNS, MAX_ROWS, MAX_TABLES} from "../limits";
import {createLineReader} from "../lines";
import {tableOf, tablesOf} from "../tables";
import {namesTheRow, roleOfHeader} from "../words/headerWords";

const DEEPEST = 12;
const LONGEST_KEY = 200;

const isObject = (value) => typeof value === "object" && value !== null;
const isList = (value) => Array.isArray(value) && value.some(isObject);
const isDate = (value) =>
  Number.isInteger(value.month) &&
  Number.isInteger(value.day) &&
  Object.keys(value).every((key) => ["year", "month", "day"].includes(key));

const hasKeyWith = (object, test) =>
  Object.keys(object)
    .slice(0, MAX_COLUMNS)
    .some((key) => test(roleOfHeader(key)));

function assertDepth(depth) {
  if (depth > DEEPEST) throw new UserError("transfer.refusals.tooDeep");
}

/** Calls `put(path, header, text)` for each value. The items of an inner list repeat their headers. */
function flatten(value, path, header, put) {
  assertDepth(path.length);
  if (!isObject(value)) put(path, header, `${value ?? ""}`);
  else if (Array.isArray(value) && !isList(value)) put(path, header, value.join(", "));
  else if (path.length > 0 && isDate(value)) put(path, header, isoTextOf(value));
  else {
    const keys = Array.isArray(value) ? value.keys() : Object.keys(value);
    for (const key of keys) {
      const word = `${key}`.slice(0, LONGEST_KEY);
      flatten(value[key], [...path, word], Array.isArray(value) ? "" : `${header} ${word}`, put);
    }
  }
}

/** Gives the `header` and the `lines` of records, with a column for each path into them. */
function flattenAll(records, readLine) {
  assertAtMost("rows", records.length, MAX_ROWS + 1);
  const header = [];
  const indexes = new Map();
  const lines = records.flatMap((record, at) => {
    const cells = [];
    flatten(record, [], "", (path, words, text) => {
      const key = path.join("\n");
      if (!indexes.has(key)) {
        indexes.set(key, header.length);
        assertAtMost("columns", header.push(words.trim()), MAX_COLUMNS);
      }
      cells[indexes.get(key)] = text;
    });
    return readLine(at + 1, cells) ?? [];
  });
  return {header, lines};
}

function listTables({name, list}, readLine) {
  const isGrid = list.every(Array.isArray);
  // A row of a grid becomes an object, as a list of plain values would be joined into one cell.
  const records = isGrid ? list.map((cells) => ({...cells.slice(0, MAX_COLUMNS + 1)})) : list;
  const {header, lines} = flattenAll(records, readLine);
  return isGrid ? tablesOf({name, lines}) : tableOf({name, header, rows: lines});
}

function listsIn(value, name, depth) {
  assertDepth(depth);
  if (isList(value)) return [{name, list: value}];
  if (!isObject(value) || Array.isArray(value)) return [];
  const keys = Object.keys(value);
  assertAtMost("rows", keys.length, MAX_ROWS);
  return keys.flatMap((key) => listsIn(value[key], key, depth + 1));
}

/** An object with no list in it is one record, or else its keys are names or the titles of more. */
function keyedListsIn(object, name) {
  if (hasKeyWith(object, namesTheRow)) return [{name, list: [object]}];
  const list = [];
  const inner = Object.keys(object).flatMap((key) => {
    const value = object[key];
    if (!isObject(value) || Array.isArray(value) || isDate(value))
      list.push({name: key, date: value});
    else if (hasKeyWith(value, namesTheRow)) list.push(value);
    else if (hasKeyWith(value, (role) => DATE_ROLES.has(role))) list.push({name: key, ...value});
    else return keyedListsIn(value, key);
    return [];
  });
  return list.length > 0 ? [{name, list}, ...inner] : inner;
}

export function readJsonTables(value) {
  if (!isObject(value)) return [];
  let lists = listsIn(value, "", 0);
  if (lists.length === 0) lists = Array.isArray(value) ? [{list: value}] : keyedListsIn(value, "");
  assertAtMost("content", lists.length, MAX_TABLES);
  const readLine = createLineReader();
  return lists.flatMap((list) => listTables(list, readLine));
}
