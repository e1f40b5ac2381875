import {formatDay} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";

/** What a screen reader says for each cell. Many days repeat a phrase, so each is translated once. */
export function dayLabels(cells, today) {
  const translateEach = (values, translate) =>
    new Map([...new Set(values)].map((value) => [value, translate(value)]));
  const countPhrases = translateEach(
    cells.map(({count}) => count),
    (count) => count > 0 && t("calendar.events", {count}),
  );
  const typeNames = translateEach(
    cells.flatMap(({types}) => types),
    (type) => t(`types.${type}`),
  );
  return cells.map(({epochDay, count, types}) =>
    [
      epochDay === today && t("countdown.today"),
      formatDay(epochDay, "weekdayDate"),
      countPhrases.get(count),
      ...types.map((type) => typeNames.get(type)),
    ]
      .filter(Boolean)
      .join(", "),
  );
}
