import {formatNumber} from "./format";
import {t} from "./i18n";

const NAMES_SHOWN = 4;

/** A day's calendar entries in words: "Adam, Eva", or the first few and how many more. */
export function namesPhrase(entries) {
  const shown = entries.length > NAMES_SHOWN + 1 ? entries.slice(0, NAMES_SHOWN) : entries;
  const names = shown.map(({name}) => name).join(", ");
  const more = entries.length - shown.length;
  return more > 0 ? t("nameDays.andMore", {names, number: formatNumber(more)}) : names;
}
