import {epochDayOf, epochDayOfIso, isoOf, yearOf} from "../../../shared/domain/days";
import {byPerson} from "../../../shared/domain/lookups";
import {memoizeWeak} from "../../../shared/domain/memoize";
import {fold} from "../../../shared/domain/text";

export const STATUSES = ["idea", "toBuy", "bought", "given"];

export const isSpent = ({status}) => status === "bought" || status === "given";

export const isForChristmas = (gift, year) => gift.occasion === "christmas" && gift.year === year;

const foldedTitleOf = memoizeWeak(({title}) => fold(title));

/** A gift can be given in another year than the one whose budget it counts toward. */
export const yearGivenOf = ({givenAt, year}) => (givenAt ? yearOf(epochDayOfIso(givenAt)) : year);

/** Within one year, a gift without a date may have come first. */
const isGivenLater = (gift, other) =>
  gift.givenAt && other.givenAt
    ? gift.givenAt > other.givenAt
    : yearGivenOf(gift) > yearGivenOf(other);

/** The last year before this gift in which its title was given to the person, or null. */
export function yearGivenBefore(gifts, gift) {
  const title = fold(gift.title);
  const years = (byPerson(gifts).get(gift.personId) ?? [])
    .filter((other) => other.status === "given" && other.id !== gift.id)
    .filter((other) => foldedTitleOf(other) === title)
    .filter((other) => gift.status !== "given" || !isGivenLater(other, gift))
    .map(yearGivenOf);
  return years.length > 0 ? Math.max(...years) : null;
}

/** Until 7 January, when the last Christmas gifts are given, Christmas is still the old year's. */
function currentChristmas(today) {
  const year = yearOf(today);
  return today <= epochDayOf(year, 1, 7) ? year - 1 : year;
}

/**
 * The gift after a change of status today. One that was left unbought in an earlier year, or for an
 * earlier Christmas, moves to the present one. Money that is spent stays in its year.
 */
export function withStatus(gift, status, today) {
  if (status === gift.status) return gift;
  const present = gift.occasion === "christmas" ? currentChristmas(today) : yearOf(today);
  const year = isSpent(gift) ? gift.year : Math.max(gift.year, present);
  return {...gift, status, year, givenAt: status === "given" ? isoOf(today) : null};
}
