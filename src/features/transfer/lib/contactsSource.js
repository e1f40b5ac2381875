// The phone's contacts as a table, so that they go the way of a file's rows.
import {capitalize} from "../../../shared/domain/text";
import {isoTextOf} from "./dateText";
import {createLineReader} from "./lines";
import {sourceOf} from "./openFile";
import {tableOf} from "./tables";
import {typeOfWord} from "./words/typeWords";

// iOS can give a huge number for a missing year.
const dateCell = (date) =>
  date ? isoTextOf({...date, year: date.year < 3000 ? date.year : null}) : "";

function cellsOf({fullName, nickname, phones, birthday, dates}) {
  const dated = (dates ?? []).filter(({date}) => date);
  // Android has no birthday field, and lists it among the dates.
  const born = birthday ? null : dated.find(({label}) => typeOfWord(label ?? "") === "birthday");
  const phone = phones?.find(({label}) => /mobile|iphone/i.test(label)) ?? phones?.[0];
  return [
    fullName,
    nickname,
    phone?.number,
    dateCell(birthday ?? born?.date),
    ...dated.filter((one) => one !== born).flatMap(({label, date}) => [label, dateCell(date)]),
  ];
}

const FIXED_ROLES = ["name", "nickname", "phone", "birthday"];

/** Gives the source, with `undated`: how many contacts were left out for having no date. */
export function contactsSource(contacts) {
  const readLine = createLineReader();
  const rows = [];
  contacts.forEach((contact, index) => {
    const cells = cellsOf(contact);
    const isDated = cells.slice(FIXED_ROLES.indexOf("birthday")).some(Boolean);
    if (!isDated && !contact.unreadable) return;
    const line = readLine(index + 1, cells) ?? {number: index + 1, cells: []};
    rows.push(contact.unreadable ? {...line, fault: "unreadableContact"} : line);
  });
  const roles = [...FIXED_ROLES];
  for (const {cells} of rows) while (roles.length < cells.length) roles.push("type", "date");
  const header = roles.map(capitalize);
  const tables = rows.length > 0 ? sourceOf([tableOf({header, rows, roles})]).tables : [];
  return {tables, undated: contacts.length - rows.length};
}
