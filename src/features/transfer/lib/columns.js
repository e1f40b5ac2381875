// What each column of a table is taken for. A column is `{index, header, role}`. One whose meaning
// is open has `isOpen` and no role, until the user gives it one.
import {EVENT_TYPES, TRAITS} from "../../../shared/domain/eventTypes";
import {fitsOrder, meansNoDate, ORDERS, scanDate} from "./dateText";
import {namesTheRow, roleOfHeader} from "./words/headerWords";
import {answerOfWord, clearTypeOfWord, isRelation, typeOfWord, UNCLEAR} from "./words/typeWords";

const SAMPLE_SIZE = 50;
const PHONE = /^\+?[\d ()-]{9,}$/;
export const DATE_ROLES = new Set([...EVENT_TYPES, "death", "date", "day"]);

/** The events of a plain column take their type from a "type" column. */
export const isPlain = ({role}) => role === "date" || role === "day";

function sampleOf(rows, index) {
  const values = [];
  for (const {cells, fault} of rows) {
    const cell = !fault && cells[index];
    if (cell && !meansNoDate(cell) && values.push(cell) === SAMPLE_SIZE) break;
  }
  return values;
}

function isDate(text) {
  const scan = scanDate(text);
  return scan !== null && ORDERS.some((order) => fitsOrder(scan, order));
}

const shareOf = ({sample}, test) => sample.filter(test).length / sample.length;
// A lower bar than the others, since a column of dates must not be missed for its remarks.
const holdsDates = (column) => shareOf(column, isDate) > 1 / 3;
const holdsTypes = (column) =>
  shareOf(column, typeOfWord) > 1 / 2 && column.sample.some(clearTypeOfWord);
const holdsRelations = ({sample}) => sample.some(isRelation) && !sample.some(clearTypeOfWord);
const holdsPhones = (column) =>
  shareOf(column, (text) => PHONE.test(text) && !isDate(text)) > 1 / 2;
const holdsWords = (column) => shareOf(column, (text) => !/[\d@]/.test(text)) > 1 / 2;

const leaveOpen = (column) => Object.assign(column, {role: null, isOpen: true});

/** Some headers have two meanings, and the values or the other headers tell which. */
function roleFor(column, named) {
  const role = column.named;
  switch (role) {
    case "mobile":
      return "phone";
    case "category":
      return holdsTypes(column) ? "type" : "group";
    case "type":
      return holdsRelations(column) ? "labels" : role;
    case "death":
    case "deceased":
      return column.sample.every(answerOfWord) ? "deceased" : "death";
    case "day":
      return named.includes("month") ? role : holdsDates(column) ? "date" : null;
    case "birthday":
      if (!named.includes("month") || holdsDates(column)) return role;
      return named.includes("day") ? null : "day";
    case "start":
      return named.includes("birthday") ? "work" : null;
    // "Work" may head a phone number and "Pet" a name.
    case "work":
    case "pet":
    case "other":
      return holdsDates(column) ? role : null;
    case "month":
    case "year":
      return holdsDates(column) ? null : role;
    case "relative":
    case "timestamp":
      return null;
    default:
      return role ?? null;
  }
}

function findByValues(columns) {
  const unknown = (test) => columns.filter((column) => !column.role && test(column));
  const claim = (role, [column]) => column && Object.assign(column, {role});
  const isHeadless = columns.every(({header}) => !header);
  if (!columns.some(({role}) => role === "type")) claim("type", unknown(holdsTypes));
  if (isHeadless) claim("phone", unknown(holdsPhones));
  if (columns.some(({role}) => namesTheRow(role))) return;

  const names = unknown((column) => holdsWords(column) && !holdsDates(column));
  const firstDate = columns.find((column) => DATE_ROLES.has(column.role) || holdsDates(column));
  const rivals = names.filter(({index}) => index < firstDate?.index);
  // Under "Parent" and "Child", the birthday can be either's.
  if (!isHeadless && rivals.length > 1) return rivals.forEach(leaveOpen);
  const name = claim("name", names);
  const isFirstName = isHeadless && name?.sample.every((text) => !text.includes(" "));
  if (isFirstName && names[1]?.index === name.index + 1) names[1].role = "lastName";
}

/** A second name is someone else when it repeats the first's header, or leads a repeated date. */
function findOtherPeople(columns) {
  const first = columns.find(({role}) => role === "name");
  const firstDate = columns.find(({role}) => DATE_ROLES.has(role));
  // Where the dates come before their names, a date after a name is not that person's.
  if (!columns.some(({role, index}) => namesTheRow(role) && index < firstDate?.index)) return;
  columns.forEach((column, at) => {
    if (column.named !== "name" && column.named !== "relative") return;
    const datesBefore = columns.slice(0, at).filter(({role}) => DATE_ROLES.has(role));
    const repeatsName = column !== first && column.header === first?.header;
    const next = columns[at + 1];
    const repeatsDate = datesBefore.some(({role}) => role === next?.role);
    if (repeatsDate || (repeatsName && datesBefore.length > 0)) column.role = "otherName";
    // Under "Name", "Child" and "Birthday", the birthday can be either's.
    else if (column.named === "relative" && TRAITS[next?.role]?.personal) leaveOpen(column);
  });
}

/**
 * The columns of each person in a row. An "otherName" column takes the column after it and those
 * that repeat a role. Under the first name's own header it starts a table alongside, and takes all.
 */
export function columnsByPerson(columns) {
  const people = [[]];
  columns.forEach((column, at) => {
    if (column.role === "otherName") return people.push([{...column, role: "name"}]);
    const [first, last] = [people[0], people.at(-1)];
    const isOthers =
      first !== last &&
      (columns[at - 1].role === "otherName" ||
        first.some(({role, header}) => role === column.role || header === last[0].header));
    (isOthers ? last : first).push(column);
  });
  return people;
}

/** Gives each column of dates its type where only one reading fits, and leaves the others open. */
function settleDates(columns, {topic, isSection}) {
  const isDated = (column) =>
    column.role
      ? DATE_ROLES.has(column.role) && column.role !== "death" && column.sample.length > 0
      : column.named !== "timestamp" && holdsDates(column);
  const isOnly = columns.filter(isDated).length === 1;

  for (const own of columnsByPerson(columns)) {
    const types = own.filter(({role}) => role === "type");
    const typed = own.filter(isPlain).slice(0, types.length);
    const isNamed = own.some(({role, isOpen}) => isOpen || (namesTheRow(role) && role !== "title"));
    const seen = new Set();
    for (const column of own.filter((one) => isDated(one) && !typed.includes(one))) {
      const {role, header} = column;
      const isUntyped = role === "date" || !header;
      if (isOnly && (!role || role === "birthday") && types.some(holdsTypes)) column.role = "date";
      else if (isOnly && isUntyped && !isNamed) column.role = "date";
      else if (isOnly && isUntyped && topic !== UNCLEAR) column.role = topic ?? "birthday";
      else if (isUntyped || !role || seen.has(role)) leaveOpen(column);
      // A heading further down may contradict the header.
      else if (isOnly && isSection && role !== "day" && role !== topic) leaveOpen(column);
      seen.add(role);
    }
  }
}

/** A table that comes with its `roles` is not guessed at. */
export function guessColumns(table) {
  const {header, rows, roles} = table;
  if (roles) return roles.map((role, index) => ({index, header: header[index], role}));
  const named = header.map(roleOfHeader);
  const columns = header
    .map((text, index) => ({
      index,
      header: text,
      named: named[index],
      sample: sampleOf(rows, index),
    }))
    .map((column) => ({...column, role: roleFor(column, named)}))
    .filter(({role, sample}) => role || sample.length > 0);
  findByValues(columns);
  findOtherPeople(columns);
  settleDates(columns, table);
  return columns;
}

/** Whether these columns give a name and a date. */
export const isUsable = (columns) =>
  columns.some(({role}) => namesTheRow(role)) && columns.some(({role}) => DATE_ROLES.has(role));
