// From a person's name to the name days that a country's calendar has for it.
import {partsOf} from "./days";
import {groupBy} from "./lookups";
import {calendarOf, nameDayOf} from "./nameDayCalendars";
import {memoizeWeak} from "./memoize";
import {fold} from "./text";

const FAMILY_NAME_FIRST = new Set(["HU"]);

const keyOf = (text) => fold(text).replace(/-/g, " ");

const indexOf = memoizeWeak(({names, aliases}) => {
  // A whole list is folded at once: normalising is a slow call on a phone.
  const withKeys = (list) => {
    const keys = keyOf(list).split(",");
    return list.split(",").map((name, at) => ({name, key: keys[at]}));
  };
  const entries = Object.entries(names).flatMap(([rule, list]) =>
    withKeys(list).map(({name, key}) => ({name, key, rule})),
  );
  return {
    entriesByKey: groupBy(entries, ({key}) => key),
    aliasesByKey: groupBy(withKeys(Object.keys(aliases).join()), ({key}) => key),
  };
});

/** The calendar's names for one word. Accents count only when the word is listed with its own. */
function namesLike(word, calendar) {
  const {entriesByKey, aliasesByKey} = indexOf(calendar);
  const key = keyOf(word);
  const spelling = word.normalize().toLowerCase();
  const namesWhere = (fits) => [
    ...(entriesByKey.get(key) ?? []).filter(fits).map(({name}) => name),
    ...(aliasesByKey.get(key) ?? [])
      .filter(fits)
      .flatMap(({name}) => calendar.aliases[name]?.split(",") ?? []),
  ];
  const exact = namesWhere(({name}) => name.toLowerCase() === spelling);
  return exact.length > 0 ? exact : namesWhere(() => true);
}

const wordsOf = (text) => (text ?? "").split(/[\s,.()"„“”/&+]+/).filter(Boolean);

/** Double names such as Maria Magdalena or Anne-Kathrin come before their parts. */
function namesAmong(words, calendar) {
  const parts = words.flatMap((word) => word.split("-"));
  const pairs = parts.slice(1).map((part, at) => `${parts[at]} ${part}`);
  return [...pairs, ...parts].flatMap((word) => namesLike(word, calendar));
}

/** The family name can be a given name too, so it counts only when no other word does. */
function givenNames(fullName, country) {
  const words = wordsOf(fullName);
  // An empty form should not pay for the calendar's index.
  if (words.length === 0) return [];
  const calendar = calendarOf(country);
  const whole = namesLike(words.join(" "), calendar);
  const family = words.splice(FAMILY_NAME_FIRST.has(country) ? 0 : -1, 1);
  const given = namesAmong(words, calendar);
  return [...whole, ...(given.length > 0 ? given : namesAmong(family, calendar))];
}

const placeInYear = ({month, day}) => month * 32 + day;
const PLACES = placeInYear({month: 13, day: 0});

function datesOfName(name, {country, birthday, today}) {
  const calendar = calendarOf(country);
  const start = birthday ? placeInYear(birthday) : 0;
  const rank = (nameDay) => {
    if (calendar.main[name] === nameDay.rule) return -1;
    const date = nameDay.movable ? partsOf(nameDay.nextDay) : nameDay;
    return (placeInYear(date) - start + PLACES) % PLACES;
  };
  return indexOf(calendar)
    .entriesByKey.get(keyOf(name))
    .filter((entry) => entry.name === name)
    .map(({rule}) => nameDayOf({country, name, rule}, today))
    .sort((a, b) => rank(a) - rank(b));
}

/**
 * Every name day that fits a person, likeliest first, each as `nameDayOf` gives it. Of a name's
 * several dates, the calendar's main one leads, and the others follow in turn from `birthday`, a
 * `{month, day}`. `nickname` and `birthday` are optional.
 */
export function nameDaysFor({country, name, nickname, birthday, today}) {
  const names = new Set([
    ...givenNames(name, country),
    ...(nickname ? namesAmong(wordsOf(nickname), calendarOf(country)) : []),
  ]);
  const found = [...names].flatMap((each) => datesOfName(each, {country, birthday, today}));
  return [...groupBy(found, ({rule}) => rule).values()].map(([first]) => first);
}

/**
 * The one name day that can be filled in unasked: the only date, or the main date of the only name.
 * The nickname counts when the name has none. Null when there is a choice to make.
 */
export function soleNameDayFor({country, name, nickname, today}) {
  const byName = nameDaysFor({country, name, today});
  const [first, ...others] =
    byName.length > 0 ? byName : nameDaysFor({country, name: "", nickname, today});
  if (others.length === 0) return first ?? null;
  const isMain = calendarOf(country).main[first.name] === first.rule;
  return isMain && others.every((other) => other.name === first.name) ? first : null;
}

/** The name days of the names and nicknames that start with `query`, whole matches first. */
export function searchNameDays({country, query, today}) {
  const start = keyOf(query);
  if (!start) return [];
  const calendar = calendarOf(country);
  const {entriesByKey, aliasesByKey} = indexOf(calendar);
  const startingIn = (index) =>
    [...index.keys()]
      .filter((key) => key.startsWith(start))
      .sort()
      .flatMap((key) => index.get(key).map(({name}) => name));
  const words = [query.trim(), ...startingIn(entriesByKey), ...startingIn(aliasesByKey)];
  const names = new Set(words.flatMap((word) => namesLike(word, calendar)));
  return [...names].flatMap((name) => datesOfName(name, {country, today}));
}
