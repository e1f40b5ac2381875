import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {allowsType} from "../../../shared/domain/tiers";
import {t} from "../../../shared/i18n/i18n";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";

/** The rule that all celebrations share, or else that of birthdays, and the weekly overview. */
export function reminderSummaryOf({reminderRules, settings}, tier) {
  const rules = rulesByType(reminderRules);
  const phrase = rulePhrase(rules.birthday);
  const isShared = [...CELEBRATION_TYPES].every(
    (type) => !allowsType(tier, type) || rulePhrase(rules[type]) === phrase,
  );
  const summary = `${t(isShared ? "reminders.celebrations" : "types.birthday")}: ${phrase}`;
  return settings.weeklyOverview ? `${summary}\n${t("reminders.overview.title")}` : summary;
}
