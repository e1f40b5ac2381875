import {formatNumber} from "./format";
import {t} from "./i18n";

const NAMES_SHOWN = 4;

/** The first `limit` items, and words for how many more. One more than `limit` is just shown. */
export function shorten(items, limit) {
  if (items.length <= limit + 1) return {shown: items, more: null};
  const more = t("common.andMore", {number: formatNumber(items.length - limit)});
  return {shown: items.slice(0, limit), more};
}

/** "Adam, Eva", or the first few and how many more. */
export function namesPhrase(items, {limit = NAMES_SHOWN, nameOf = ({name}) => name} = {}) {
  const {shown, more} = shorten(items, limit);
  const names = shown.map((item) => nameOf(item)).join(", ");
  return more ? `${names} ${more}` : names;
}
