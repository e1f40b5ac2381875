import {formatNumber} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";

/** "Eva, Jan", or the first `most` and how many more. */
export function joinNames(items, most, nameOf = String) {
  const shown = items.length <= most + 1 ? items : items.slice(0, most);
  const names = shown.map((item) => nameOf(item)).join(", ");
  const more = items.length - shown.length;
  return more > 0 ? t("stats.andMore", {names, number: formatNumber(more)}) : names;
}

/** A type that has an event never reads as 0%. */
export const sharePhrase = (share) =>
  `${share === 0 ? "<" : ""}${formatNumber(Math.max(share, 1) / 100, {style: "percent"})}`;
