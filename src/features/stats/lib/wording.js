import {formatNumber} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";

/** "Eva, Jan", or the first `most` and how many more. */
export function joinNames(names, most) {
  if (names.length <= most + 1) return names.join(", ");
  const number = formatNumber(names.length - most);
  return t("stats.andMore", {names: names.slice(0, most).join(", "), number});
}

/** A type that has an event never reads as 0%. */
export const sharePhrase = (share) =>
  `${share === 0 ? "<" : ""}${formatNumber(Math.max(share, 1) / 100, {style: "percent"})}`;
