import {byId} from "../../../shared/domain/lookups";
import {nameDaysFor, searchNameDays} from "../../../shared/domain/nameDays";
import {activeEvents, pastOneOffs, upcomingOccurrences} from "../../../shared/domain/occurrences";
import {memoizeLast} from "../../../shared/domain/memoize";
import {searchOrGuess} from "../../../shared/domain/search";
import {wordsOf} from "../../../shared/domain/text";
import {nameOf} from "../../../shared/i18n/phrases";

// Shorter queries are in too many names to be a question, and so need not load the calendar.
const SHORTEST_NAME = 3;

// People and named events are searched together, so a typo is assumed only when neither matches.
const searchable = memoizeLast((people, events, _locale) => {
  const named = events.filter((event) => event.title || !event.personId);
  return [
    ...people,
    ...named.map((event) => (event.title ? event : {id: event.id, title: nameOf(event, people)})),
  ];
});

/** The calendar's answer to "Ludm", to "Ludmila", or to "when is Ludmila's name day?". */
function nameDaysAskedFor(query, country, today) {
  const name = wordsOf(query.replace(/['’]s\b/g, "")).join(" ");
  if (name.length < SHORTEST_NAME) return [];
  const whole = nameDaysFor({country, name, today});
  return whole.length > 0 ? whole : searchNameDays({country, query: name, today});
}

/**
 * What a search and the filter leave: `keeps(occurrence)`, the `past` one-offs, the `undated` people,
 * who have no row of their own, the calendar's `nameDays`, and whether the matches are `guessed`.
 */
export function narrow(records, today, {query, groupId, type}) {
  const {people, groups, settings} = records;
  const events = activeEvents(records);
  const {matches, guessed} = query
    ? searchOrGuess(searchable(people, events, settings.locale), query, groups)
    : {};
  const found = matches && byId(matches);
  const inGroup = (personId) => !groupId || byId(people).get(personId)?.groupId === groupId;
  const keeps = ({event}) =>
    (!type || event.type === type) &&
    (!found || found.has(event.personId) || found.has(event.id)) &&
    inGroup(event.personId);

  const undated = new Map(type ? [] : found);
  for (const {event} of upcomingOccurrences(records, today)) undated.delete(event.personId);
  return {
    keeps,
    guessed,
    past: pastOneOffs(events, today).filter(keeps),
    undated: [...undated.values()].filter(({id, name}) => name && inGroup(id)),
    nameDays: nameDaysAskedFor(query, settings.country, today),
  };
}
