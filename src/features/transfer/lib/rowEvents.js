import {MAX_LENGTH} from "../../../shared/domain/constants";
import {isRealDate} from "../../../shared/domain/days";
import {DATE_ROLES} from "./columns";
import {dateFrom, literalDateFrom, meansNoDate, scanDate, scanSerial} from "./dateText";
import {RowFault} from "./rowCells";
import {eventText, idInKey} from "./rowKeys";
import {ruleFromText} from "./ruleText";
import {answerOfWord, repeatOfWord, typeOfWord} from "./words/typeWords";

const isPlain = ({role}) => role === "date" || role === "day";

/** Gives the function that reads a row's events, each `{fields, id, isDeath}`. */
export function eventsReader({columnsOf, text, meaning, refuse}, {columns, table, today}) {
  const {topic, rows, date1904} = table;
  const dateColumns = columns.filter(({role}) => DATE_ROLES.has(role));
  const plainColumns = dateColumns.filter(isPlain);
  const hasBirthdays = columnsOf("birthday").length > 0;
  // Among dates such as 241290, the number 10390 is 1 March and not a count of days.
  const packed = dateColumns.filter(({index}) =>
    rows.some(({cells}) => /^\d{6}$/.test(cells[index])),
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
    const titled = isPlain(column) || column.role === "pet" || column.role === "other";
    const title = (titled && text(cells, "title", MAX_LENGTH.name)) || null;
    if (!isPlain(column)) return {type: column.role, title};
    const word = cells[columnsOf("type")[plainColumns.indexOf(column)]?.index];
    if (!word) return {type: topic ?? (hasBirthdays || !name ? "other" : "birthday"), title};
    if (word.length > MAX_LENGTH.name) refuse("tooLong", cells, "type");
    if (!knownTypes.has(word)) knownTypes.set(word, typeOfWord(word));
    const type = knownTypes.get(word);
    return type ? {type, title} : {type: "other", title: title ?? word};
  }

  function eventIn(cells, column, written, name) {
    const value = written.slice(0, 60);
    const scan = scanDate(written) ?? (!packed.includes(column) && scanSerial(written, date1904));
    if (!scan) throw new RowFault(/^\d+$/.test(value) ? "number" : "notADate", {value});
    const kind = kindOf(cells, column, name);
    const type = kind.type === "death" ? "memorial" : kind.type;

    // This app's own rows are taken at their word: a birth year of 1899 is no placeholder there.
    const key = text(cells, "eventKey");
    const literal = key ? literalDateFrom(scan, column.order) : null;
    const id = key ? idInKey(key, eventText(name, {...kind, ...literal})) : null;
    const takesYear = column.role === "birthday" || isPlain(column) || dateColumns.length === 1;
    const spareYear = takesYear ? text(cells, "year") : "";
    const {date, error} =
      id && isRealDate(literal)
        ? {date: literal}
        : dateFrom(scan, {
            order: column.order,
            type,
            today,
            spareYear: meansNoDate(spareYear) ? null : spareYear,
            yearless: meaning(cells, "yearKnown", answerOfWord) === "no",
          });
    if (error) throw new RowFault(error, {value: [value, spareYear].join(" ").trim()});

    // A name-day key overrules the date, so it must not outlive a date that was typed over.
    const keepsKey = type === "nameday" && (id || !key);
    const repeats = type === "other" || id;
    return {
      id,
      isDeath: column.role === "death",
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
    for (const column of dateColumns) {
      // Google Contacts joins the dates that share a label with ":::".
      for (const part of writtenDate(cells, column).split(":::")) {
        if (!meansNoDate(part)) events.push(eventIn(cells, column, part.trim(), name));
      }
    }
    return events;
  };
}
