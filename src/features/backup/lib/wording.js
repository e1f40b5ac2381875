import {wallClockAt} from "../../../shared/domain/zones";
import {formatDay, formatNumber, formatTime} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";
import {useClock} from "../../../shared/lib/clock";

export function formatMoment(instant) {
  const {day, minutes} = wallClockAt(Date.parse(instant), useClock.getState().zone);
  return `${formatDay(day, "full")}, ${formatTime(minutes)}`;
}

function formatSize(bytes) {
  return bytes < 1e6
    ? t("backup.kilobytes", {size: formatNumber(Math.ceil(bytes / 1e3))})
    : t("backup.megabytes", {size: formatNumber(bytes / 1e6, {maximumFractionDigits: 1})});
}

export const sourceOf = ({deviceName, sizeBytes}) =>
  [deviceName, formatSize(sizeBytes)].filter(Boolean).join(" · ");

const figures = ({people, events}) => ({
  people: formatNumber(people),
  events: formatNumber(events),
});

/** Both take `{people, events}` as numbers. */
export const comparison = (onPhone, inBackup) =>
  `${t("backup.onPhone", figures(onPhone))}\n${t("backup.inBackup", figures(inBackup))}`;
