import {isRuleOn} from "../domain/reminderRules";
import {minutesOf} from "../domain/zones";
import {formatTime} from "./format";
import {t} from "./i18n";

export const leadPhrase = (lead) =>
  lead === 0 ? t("rule.onTheDay") : t("rule.before", {count: lead});

/** A reminder rule in words: "At 09:00: on the day, 7 days before". */
export function rulePhrase(rule) {
  if (!isRuleOn(rule)) return t("rule.off");
  const time = formatTime(minutesOf(rule.timeOfDay));
  return t("rule.summary", {time, leads: rule.leadDays.map(leadPhrase).join(", ")});
}
