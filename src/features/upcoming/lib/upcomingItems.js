// The items of the Upcoming list: `{section}` headings, occurrences, `{more}` and `{person}`.
import {LATE_DAYS} from "../../../shared/domain/constants";
import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {
  activeEvents,
  nextOccurrences,
  upcomingOccurrences,
} from "../../../shared/domain/occurrences";
import {rememberEach, rememberLast} from "../../../shared/domain/remember";
import {searchOrGuess} from "../../../shared/domain/search";
import {wishLogOf} from "../../../shared/domain/wishLogs";
import {nameOf} from "../../../shared/i18n/phrases";

const MISSED_SHOWN = 3;

const recentOccurrences = rememberLast((events, today) =>
  nextOccurrences(events, today - LATE_DAYS, today - 1)
    .filter(({event}) => CELEBRATION_TYPES.has(event.type))
    .sort((a, b) => b.day - a.day),
);

// People and named events are searched together, so a typo is assumed only when neither matches.
const searchable = rememberLast((people, events, _locale) => {
  const named = events.filter((event) => event.title || !event.personId);
  return [
    ...people,
    ...named.map((event) => (event.title ? event : {id: event.id, title: nameOf(event, people)})),
  ];
});

const peopleWithEvents = rememberEach(
  (occurrences) => new Set(occurrences.map(({event}) => event.personId)),
);

function firstFrom(occurrences, day) {
  const index = occurrences.findIndex((occurrence) => occurrence.day >= day);
  return index < 0 ? occurrences.length : index;
}

export function upcomingItems(records, today, {query = "", groupId, type, allMissed} = {}) {
  const events = activeEvents(records);
  const all = upcomingOccurrences(records, today);
  const hits = query.trim()
    ? searchOrGuess(
        searchable(records.people, events, records.settings.locale),
        query,
        records.groups,
      ).matches
    : null;
  const found = hits && byId(hits);
  const inGroup = (personId) => !groupId || byId(records.people).get(personId)?.groupId === groupId;
  const matches = ({event}) =>
    (!type || event.type === type) &&
    (!found || found.has(event.personId) || found.has(event.id)) &&
    inGroup(event.personId);

  const coming = hits || groupId || type ? all.filter(matches) : all;
  const missed = recentOccurrences(events, today).filter(
    (occurrence) => matches(occurrence) && !wishLogOf(records.wishLogs, occurrence),
  );
  const missedItems =
    allMissed || missed.length <= MISSED_SHOWN + 1
      ? missed
      : [...missed.slice(0, MISSED_SHOWN), {more: missed.length - MISSED_SHOWN}];
  const withoutDates = (type ? [] : (hits ?? []))
    .filter(({id, name}) => name && inGroup(id) && !peopleWithEvents(all).has(id))
    .map((person) => ({person}));

  const [tomorrow, nextWeek] = [firstFrom(coming, today + 1), firstFrom(coming, today + 8)];
  const sections = {
    today: coming.slice(0, tomorrow),
    missed: missedItems,
    week: coming.slice(tomorrow, nextWeek),
    later: coming.slice(nextWeek),
    undated: withoutDates,
  };
  const filled = Object.entries(sections).filter(([, items]) => items.length > 0);
  return [].concat(...filled.flatMap(([section, items]) => [{section}, items]));
}

export function keyOfItem({section, more, person, event, day}) {
  return event ? `${event.id} ${day}` : (section ?? (more ? "more" : person.id));
}
