import {TRAITS} from "../../../shared/domain/eventTypes";
import {calendarOf} from "../../../shared/domain/nameDayCalendars";
import {nameDaysFor} from "../../../shared/domain/nameDays";
import {search} from "../../../shared/domain/search";

/** The calendar's names with their nicknames. */
function spellingsOf(entries, country) {
  const names = new Set(entries.map(({name}) => name));
  const nicknames = Object.entries(calendarOf(country).aliases)
    .filter(([, full]) => full.split(",").some((name) => names.has(name)))
    .map(([nickname]) => nickname);
  return [...names, ...nicknames];
}

/**
 * Up to `limit` living people who have no name day and whom one of the calendar's `entries` fits, as
 * `{person, nameDay}`. A plain search comes first, so on most days the calendar is not indexed.
 */
export function namesakes({people, events}, entries, {today, limit}) {
  const served = new Set();
  for (const event of events) if (TRAITS[event.type].fromCalendar) served.add(event.personId);
  const lacking = people.filter(({id, deceased}) => !deceased && !served.has(id));
  if (lacking.length === 0 || entries.length === 0) return [];

  const [{country}] = entries;
  const rules = new Set(entries.map(({rule}) => rule));
  const candidates = spellingsOf(entries, country).flatMap((name) => search(lacking, name));
  const found = [];
  for (const person of new Set(candidates)) {
    const {name, nickname} = person;
    const nameDay = nameDaysFor({country, name, nickname, today}).find(({rule}) => rules.has(rule));
    if (nameDay && found.push({person, nameDay}) === limit) break;
  }
  return found;
}
