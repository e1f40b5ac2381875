import {isoOf, yearOf} from "../../../shared/domain/days";
import {byPerson} from "../../../shared/domain/lookups";
import {rememberEach} from "../../../shared/domain/remember";
import {fold} from "../../../shared/domain/text";

export const STATUSES = ["idea", "toBuy", "bought", "given"];

export const isSpent = ({status}) => status === "bought" || status === "given";

export const isForChristmas = (gift, year) => gift.occasion === "christmas" && gift.year === year;

const foldedTitleOf = rememberEach(({title}) => fold(title));

/** The last year in which another gift of this title was given to the person, or null. */
export function yearGivenBefore(gifts, {id, personId, title}) {
  const wanted = fold(title);
  let latest = null;
  for (const gift of byPerson(gifts).get(personId) ?? []) {
    if (gift.status === "given" && gift.id !== id && foldedTitleOf(gift) === wanted) {
      latest = Math.max(latest, gift.year);
    }
  }
  return latest;
}

/**
 * The gift after a change of status today. An idea from an earlier year counts toward the year in
 * which it is bought, while a Christmas gift stays with its Christmas.
 */
export function withStatus(gift, status, today) {
  const thisYear = yearOf(today);
  const isBoughtNow = !isSpent(gift) && isSpent({status}) && gift.occasion !== "christmas";
  const year = isBoughtNow ? Math.max(gift.year, thisYear) : gift.year;
  const isGivenNow = gift.status !== "given" && year === thisYear;
  const givenAt = isGivenNow ? isoOf(today) : gift.givenAt;
  return {...gift, status, year, givenAt: status === "given" ? givenAt : null};
}
