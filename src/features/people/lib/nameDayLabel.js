import {formatDate, formatDayUnbroken} from "../../../shared/i18n/format";

/** "Jan · 24 June". A movable day's date holds for one year only, so it is given with that year. */
export function nameDayLabel(nameDay) {
  const {name, movable, nextDay} = nameDay;
  return `${name} · ${movable ? formatDayUnbroken(nextDay, "full") : formatDate(nameDay)}`;
}
