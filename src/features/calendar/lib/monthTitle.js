import {formatMonth} from "../../../shared/i18n/format";

/** Most of the app's languages write a month in lower case, but a heading takes a capital. */
export function monthTitle(month, style) {
  const name = formatMonth(month, style);
  return name[0].toUpperCase() + name.slice(1);
}
