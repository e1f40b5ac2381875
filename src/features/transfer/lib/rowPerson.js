import {MAX_LABELS, MAX_LENGTH} from "../../../shared/domain/constants";
import {fold} from "../../../shared/domain/text";
import {RowFault} from "./rowCells";
import {idInKey} from "./rowKeys";
import {leadsTheName} from "./words/headerWords";
import {hasDiedOfWord} from "./words/typeWords";

// Google Contacts joins several values with ":::", and starts its own labels with "* ".
const GOOGLE_JOINT = ":::";

const contains = (whole, part) => ` ${fold(whole)} `.includes(` ${fold(part)} `);

/** Gives the function that reads a row's person: `{fields, id, group}`, or null without a name. */
export function personReader({columnsOf, text, meaning, refuse}) {
  const familyFirst = columnsOf("lastName").some(({header}) => leadsTheName(header));
  // Without such a column, a row does not say that its person is alive.
  const tellsOfDeath = columnsOf("deceased").length + columnsOf("death").length > 0;

  function nameIn(cells) {
    const name = text(cells, "name", MAX_LENGTH.name);
    let first = text(cells, "firstName", MAX_LENGTH.name);
    let last = text(cells, "lastName", MAX_LENGTH.name);
    // Beside a surname "Name" is the first name, and beside a first name it is the surname.
    if (name) {
      const part = first || last;
      const isWhole = !part || (first && last) || (name.includes(" ") && contains(name, part));
      if (isWhole) return name;
      first ||= name;
      last ||= name;
    }
    const given = [first, text(cells, "middleName", MAX_LENGTH.name)];
    return (familyFirst ? [last, ...given] : [...given, last]).filter(Boolean).join(" ");
  }

  function labelsIn(cells, exported) {
    const value = columnsOf("labels")
      .map(({index}) => cells[index])
      .filter(Boolean)
      .join();
    if (!value) return [];
    const parts = value.split(exported ? "," : /:::|[,;]/).map((label) => label.trim());
    const labels = [...new Set(parts)].filter((one) => one && (exported || !one.startsWith("* ")));
    const tooLong =
      labels.length > MAX_LABELS || labels.some(({length}) => length > MAX_LENGTH.label);
    return tooLong ? refuse("tooLong", cells, "labels") : labels;
  }

  return (cells) => {
    const written = nameIn(cells);
    if (!written) return null;
    const id = idInKey(text(cells, "personKey"), written);
    const name = id ? written : written.replace(/\s+/g, " ").normalize("NFC");
    if (name.length > MAX_LENGTH.name) throw new RowFault("tooLong", {column: name.slice(0, 30)});
    const phone = text(cells, "phone").split(GOOGLE_JOINT)[0].trim();
    if (phone.length > MAX_LENGTH.phone) refuse("tooLong", cells, "phone");
    const group = text(cells, "group", MAX_LENGTH.name);
    return {
      id,
      group: group ? {name: group, color: text(cells, "groupColor", 30)} : null,
      fields: {
        name,
        nickname: text(cells, "nickname", MAX_LENGTH.name) || null,
        phone: phone || null,
        labels: labelsIn(cells, id),
        note: text(cells, "note", MAX_LENGTH.text) || null,
        deceased: tellsOfDeath ? meaning(cells, "deceased", hasDiedOfWord) === "yes" : null,
      },
    };
  };
}
