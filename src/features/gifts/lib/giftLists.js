// A list's items are `{key, gift}`, under headings that are `{key, person}` or `{key, list}`.
import {groupBy} from "../../../shared/domain/lookups";
import {isForChristmas, yearGivenOf} from "./giftRules";

export const LISTS = ["ideas", "shopping", "history"];

const LIST_BY_STATUS = {idea: "ideas", toBuy: "shopping", bought: "shopping", given: "history"};

const newestFirst = (a, b) =>
  yearGivenOf(b) - yearGivenOf(a) ||
  Date.parse(b.givenAt ?? "1000") - Date.parse(a.givenAt ?? "1000");

/** The gifts of one of `LISTS`, or for "christmas" all those of that year's Christmas. */
export function giftsOfList(gifts, list, year) {
  if (list === "christmas") return gifts.filter((gift) => isForChristmas(gift, year));
  const own = gifts.filter(({status}) => LIST_BY_STATUS[status] === list);
  return list === "history" ? own.sort(newestFirst) : own;
}

const itemOf = (gift) => ({key: `gift ${gift.id}`, gift});

/** Gifts under their people. With `withEveryone`, living people who have none are listed too. */
export function itemsByPerson(people, gifts, withEveryone = false) {
  const groups = groupBy(gifts, (gift) => gift.personId);
  const items = [];
  for (const person of people) {
    const own = groups.get(person.id);
    if (!own && (!withEveryone || person.deceased)) continue;
    items.push({key: `person ${person.id}`, person, hasGifts: Boolean(own)});
    own?.forEach((gift) => items.push(itemOf(gift)));
  }
  return items;
}

/** One person's gifts under the names of their lists. */
export const itemsByList = (gifts) =>
  LISTS.flatMap((list) => {
    const own = giftsOfList(gifts, list);
    return own.length > 0 ? [{key: list, list}, ...own.map(itemOf)] : [];
  });
