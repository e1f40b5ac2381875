import {wallClockAt} from "../../../shared/domain/zones";
import {formatDay, formatNumber, formatTime} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {useClock} from "../../../shared/lib/clock";
import {differencesOf} from "./differences";
import {countsOf} from "./summary";

export function formatDateTime(instant) {
  const {epochDay, minutes} = wallClockAt(Date.parse(instant), useClock.getState().zone);
  return `${formatDay(epochDay, "full")}, ${formatTime(minutes)}`;
}

function formatSize(bytes) {
  return bytes < 1e6
    ? t("backup.kilobytes", {size: formatNumber(Math.ceil(bytes / 1e3))})
    : t("backup.megabytes", {size: formatNumber(bytes / 1e6, {maximumFractionDigits: 1})});
}

export const deviceAndSizeOf = ({deviceName, sizeBytes}) =>
  [deviceName, formatSize(sizeBytes)].filter(Boolean).join(" · ");

export const formatCounts = ({people, events}) => ({
  people: formatNumber(people),
  events: formatNumber(events),
});

/** Two versions of the records in words: who is in one and not the other, then their sizes. */
export function comparison(onPhone, inBackup) {
  const differences = Object.entries(differencesOf(onPhone, inBackup))
    .filter(([, names]) => names.length > 0)
    .map(([kind, names]) =>
      t(`backup.differences.${kind}`, {names: namesPhrase(names, {nameOf: String})}),
    );
  return [
    differences.join("\n") || t("backup.samePeople"),
    "",
    t("backup.onPhone", formatCounts(countsOf(onPhone))),
    t("backup.inBackup", formatCounts(countsOf(inBackup))),
  ].join("\n");
}
