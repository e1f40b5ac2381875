// The people behind a figure: for each kind of list, its title and its occurrences.
import {partsOf} from "../../../shared/domain/days";
import {completedYears, isOwnEvent} from "../../../shared/domain/occurrences";
import {formatDay, formatMonth} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";
import {birthdaysOf, decadeOf, OLDEST_DECADE, roundOnes} from "./ages";

export const decadeRange = (decade) =>
  decade < OLDEST_DECADE ? `${decade * 10}–${decade * 10 + 9}` : `${decade * 10}+`;

export const withinTitle = (days) =>
  days === 0 ? t("countdown.today") : t("stats.within", {count: days});

export const LISTS = {
  within: {
    title: withinTitle,
    pick: (all, days, today) => all.filter(({epochDay}) => epochDay <= today + days),
  },
  day: {
    title: (epochDay) => formatDay(epochDay, "weekdayDate"),
    pick: (all, chosen) => all.filter(({epochDay}) => epochDay === chosen),
  },
  type: {
    title: (type) => t(`types.${type}`),
    pick: (all, type) => all.filter(({event}) => event.type === type),
  },
  month: {
    title: (month) => formatMonth(month),
    pick: (all, month) =>
      all.filter(({event, epochDay}) => isOwnEvent(event) && partsOf(epochDay).month === month),
  },
  decade: {
    title: (decade) => t("stats.aged", {range: decadeRange(decade)}),
    pick: (all, decade, today) =>
      birthdaysOf(all).filter(({event}) => {
        const age = completedYears(event, today);
        return age !== null && decadeOf(age) === decade;
      }),
  },
  round: {title: () => t("stats.round"), pick: roundOnes},
};
