// People and events as a table with one row an event. Its words are English in every language, so
// that a file made in one language imports in any other.
import {byId, byPerson} from "../../../shared/domain/lookups";
import {isoTextOf} from "./dateText";
import {eventText, keyFor} from "./rowKeys";
import {ruleTextOf} from "./ruleText";

const TYPE_WORDS = {
  birthday: "Birthday",
  nameday: "Name day",
  anniversary: "Anniversary",
  work: "Work milestone",
  memorial: "Memorial",
  pet: "Pet birthday",
  other: "Other",
};

const nameOf = (person) => person?.name.trim() ?? "";

const COLUMNS = Object.entries({
  Name: ({person}) => nameOf(person),
  Type: ({event}) => event && TYPE_WORDS[event.type],
  Date: ({event}) => event && isoTextOf(event),
  Title: ({event}) => event?.title,
  Repeat: ({event}) => event?.repeat,
  Nickname: ({person}) => person?.nickname,
  Phone: ({person}) => person?.phone,
  Group: (_, group) => group?.name,
  Labels: ({person}) => person?.labels.join(", "),
  Note: ({person}) => person?.note,
  Deceased: ({person}) => person?.deceased && "yes",
  "Own reminder": ({event}) => event?.reminderOverride && ruleTextOf(event.reminderOverride),
  "Group color": (_, group) => group?.color,
  "Name day key": ({event}) => event?.nameDayKey,
  "Person key": ({person}) => person && keyFor(person.id, nameOf(person)),
  "Event key": ({person, event}) => event && keyFor(event.id, eventText(nameOf(person), event)),
});

/** Each event with its person, each person without a date, and each event without a person. */
export function personEventPairs({people, events}) {
  const [known, eventsOf] = [byId(people), byPerson(events)];
  return [
    ...people.flatMap(
      (person) => eventsOf.get(person.id)?.map((event) => ({person, event})) ?? {person},
    ),
    ...events.filter(({personId}) => !known.has(personId)).map((event) => ({event})),
  ];
}

/** The header and the rows, as arrays of text. */
export function exportRows(records) {
  const groups = byId(records.groups);
  const rows = personEventPairs(records).map((pair) => {
    const group = groups.get(pair.person?.groupId);
    return COLUMNS.map(([, cellOf]) => cellOf(pair, group) || "");
  });
  return [COLUMNS.map(([header]) => header), ...rows];
}
