import {parseNameDayKey} from "./dateRules";
import {byPerson} from "./lookups";
import {fold} from "./text";

const SEVERAL_PEOPLE = /[&+]| (?:and|a|i|und|e|és|και|і|та) /;

/**
 * What a wish or a card calls a person: the nickname, or else the given name. That is the word whose
 * name day they have, or the first that is no title or initial; in Hungarian, the last.
 */
export function greetingNameOf({id, name, nickname}, {events, settings}) {
  if (nickname?.trim()) return nickname.trim();
  if (SEVERAL_PEOPLE.test(name)) return name;
  // "Novák, Jan" has the given name after its comma, and "Jan Novák, Ph.D." before it.
  const parts = name.replace(/\(.*\)/, "").split(",");
  const words = parts
    .reverse()
    .flatMap((part) => part.split(/\s+/))
    .filter((word) => word && !word.endsWith("."));
  const nameDayKey = byPerson(events)
    .get(id)
    ?.find((event) => event.nameDayKey)?.nameDayKey;
  const calendarName = nameDayKey && fold(parseNameDayKey(nameDayKey).name ?? "");
  const isGivenNameLast = settings.locale === "hu" && parts.length === 1;
  return (
    words.find((word) => fold(word) === calendarName) ?? words.at(isGivenNameLast ? -1 : 0) ?? name
  );
}
