// The phone's contacts as a table, so that they go the way of a file's rows.
import {isoTextOf} from "./dateText";
import {sourceOf} from "./openFile";
import {lineOf} from "./table";
import {typeOfWord} from "./words/typeWords";

// iOS can give a huge number for a missing year.
const textOf = (date) =>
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
    textOf(birthday ?? born?.date),
    ...dated.filter((one) => one !== born).flatMap(({label, date}) => [label, textOf(date)]),
  ];
}

const FIXED_HEADER = ["Name", "Nickname", "Phone", "Birthday"];

/** Gives the source, with `undated`: how many contacts were left out for having no date. */
export function contactsSource(contacts) {
  const rows = [];
  contacts.forEach((contact, index) => {
    const line = lineOf(index + 1, cellsOf(contact)) ?? {number: index + 1, cells: []};
    if (contact.unreadable) rows.push({...line, fault: "unreadableContact"});
    else if (line.cells.length >= FIXED_HEADER.length) rows.push(line);
  });
  const header = [...FIXED_HEADER];
  for (const {cells} of rows) while (header.length < cells.length) header.push("Event", "Date");
  const tables = rows.length > 0 ? sourceOf([{header, rows}]).tables : [];
  return {tables, undated: contacts.length - rows.length};
}
