import {MAX_LENGTH} from "../../../shared/domain/constants";
import {isRealDate} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {DATE_ROLES, isPlain} from "./columns";
import {orderOf} from "./dateOrder";
import {dateFrom, literalDateFrom, meansNoDate, scanDate, scanSerial} from "./dateText";
import {RowFault} from "./rowCells";
import {eventText, idInKey} from "./rowKeys";
import {ruleFromText} from "./ruleText";
import {answerOfWord, hasDiedOfWord, repeatOfWord, typeOfWord, UNCLEAR} from "./words/typeWords";

// Google Contacts joins the dates that share a label.
const GOOGLE_JOINT = ":::";

/** Two birthdays in one row are two people's, so the row's person may not be given both. */
function assertOneOfEach(events) {
  const firstOfType = new Map();
  for (const {fields} of events.filter(({fields}) => TRAITS[fields.type].personal)) {
    const {month, day} = firstOfType.get(fields.type) ?? fields;
    if (month !== fields.month || day !== fields.day) throw new RowFault("twoOfAKind");
    firstOfType.set(fields.type, fields);
  }
}

/** Gives the function that reads a row's `{events, hasDied}`. An event is `{fields, id, isDeath}`. */
export function eventsReader({columnsOf, text, meaning, refuse}, {columns, table, today}) {
  const {rows, date1904} = table;
  const topic = table.topic === UNCLEAR ? undefined : table.topic;
  const dateColumns = columns.filter(({role}) => DATE_ROLES.has(role));
  const plainColumns = dateColumns.filter(isPlain);
  const hasBirthdays = columnsOf("birthday").length > 0;
  // Among dates such as 241290, the number 10390 is 1 March and not a count of days.
  const packed = dateColumns.filter(({index}) =>
    rows.some(({cells}) => cells[index] && /^\d{6}$/.test(cells[index])),
  );
  const knownTypes = new Map();

  function writtenDate(cells, {role, index}) {
    const value = cells[index] ?? "";
    if (role !== "day" || !value) return value;
    const month = text(cells, "month");
    return /^\d+\.?$/.test(month) ? `--${month}-${value}` : `${value} ${month}`;
  }

  /** The first plain date goes with the first type column, the second with the second. */
  function kindOf(cells, column, name) {
    const titled = isPlain(column) || TRAITS[column.role]?.titled;
    const title = (titled && text(cells, "title", MAX_LENGTH.name)) || null;
    if (!isPlain(column)) return {type: column.role, title};
    const word = cells[columnsOf("type")[plainColumns.indexOf(column)]?.index];
    if (!word) return {type: topic ?? (hasBirthdays || !name ? "other" : "birthday"), title};
    if (word.length > MAX_LENGTH.name) refuse("tooLong", cells, "type");
    if (!knownTypes.has(word)) knownTypes.set(word, typeOfWord(word));
    const type = knownTypes.get(word);
    return type ? {type, title} : {type: "other", title: title ?? word};
  }

  const scanIn = (column, written) =>
    scanDate(written) ?? (!packed.includes(column) && scanSerial(written, date1904));

  function eventIn(cells, column, written, name) {
    const value = written.slice(0, 60);
    const scan = scanIn(column, written);
    if (!scan) throw new RowFault(/^\d+$/.test(value) ? "number" : "notADate", {value});
    const order = orderOf(column, scan);
    const kind = kindOf(cells, column, name);
    const type = kind.type === "death" ? "memorial" : kind.type;

    // This app's own rows are taken at their word: a birth year of 1899 is no placeholder there.
    const key = text(cells, "eventKey");
    const literal = key ? literalDateFrom(scan, order) : null;
    const id = key ? idInKey(key, eventText(name, {...kind, ...literal})) : null;
    const takesYear = column.role === "birthday" || isPlain(column) || dateColumns.length === 1;
    const spareYear = takesYear ? text(cells, "year") : "";
    const {date, error} =
      id && isRealDate(literal)
        ? {date: literal}
        : dateFrom(scan, {
            order,
            type,
            today,
            spareYear: meansNoDate(spareYear) ? null : spareYear,
            yearless: meaning(cells, "yearKnown", answerOfWord) === "no",
          });
    if (error) throw new RowFault(error, {value: [value, spareYear].join(" ").trim()});

    // A name-day key overrules the date, so it must not outlive a date that was typed over.
    const keepsKey = TRAITS[type].fromCalendar && (id || !key);
    const repeats = TRAITS[type].canBeOnce || id;
    return {
      id,
      isDeath: kind.type === "death",
      fields: {
        type,
        title: kind.title,
        ...date,
        repeat: (repeats && meaning(cells, "repeat", repeatOfWord)) || "yearly",
        nameDayKey: (keepsKey && text(cells, "nameDayKey", MAX_LENGTH.name)) || null,
        reminderOverride: meaning(cells, "reminder", (rule) => ruleFromText(rule, type)),
      },
    };
  }

  return (cells, name) => {
    const events = [];
    let hasDied = false;
    for (const column of dateColumns) {
      const written = writtenDate(cells, column);
      if (!written) continue;
      if (written.length > MAX_LENGTH.text) {
        throw new RowFault("tooLong", {column: column.header || column.index + 1});
      }
      // A death whose day is not known gives no memorial, but it ends the celebrations.
      const isUndatedDeath =
        kindOf(cells, column, name).type === "death" &&
        !scanIn(column, written) &&
        hasDiedOfWord(written);
      if (isUndatedDeath) {
        hasDied ||= hasDiedOfWord(written) === "yes";
        continue;
      }
      for (const part of written.split(GOOGLE_JOINT)) {
        if (!meansNoDate(part)) events.push(eventIn(cells, column, part.trim(), name));
      }
    }
    assertOneOfEach(events);
    return {events, hasDied: hasDied || events.some(({isDeath}) => isDeath)};
  };
}
