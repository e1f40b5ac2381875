// Reminder rules and their times in words.
import {yearOf} from "../domain/days";
import {isRuleOn} from "../domain/reminderRules";
import {hasFollowUp, timeOfDayOfStep} from "../domain/reminderTimes";
import {minutesOf, wallClockAt} from "../domain/zones";
import {formatDay, formatTime} from "./format";
import {t} from "./i18n";

export const formatTimeOfDay = (timeOfDay) => formatTime(minutesOf(timeOfDay));

export const leadPhrase = (lead) =>
  lead === 0 ? t("rule.onTheDay") : t("rule.before", {count: lead});

/** "on the day, 7 days before", or "Off". A group's rule has no more to it than this. */
export const leadsPhrase = (rule) =>
  isRuleOn(rule) ? rule.leadDays.map(leadPhrase).join(", ") : t("rule.off");

export const followUpPhrase = (timeOfDay) => t("rule.followUp", {time: formatTimeOfDay(timeOfDay)});

/** A rule in words, with a line for each of its times: "09:00 · on the day, 7 days before". */
export function rulePhrase(rule, type = rule.eventType) {
  if (!isRuleOn(rule)) return t("rule.off");
  const timeOf = (leadDays) => timeOfDayOfStep({leadDays}, rule);
  const lines = [...new Set(rule.leadDays.map(timeOf))].map((time) => {
    const leadDays = rule.leadDays.filter((lead) => timeOf(lead) === time);
    return t("rule.summary", {
      time: formatTimeOfDay(time),
      leads: leadsPhrase({...rule, leadDays}),
    });
  });
  if (hasFollowUp(rule, type)) lines.push(followUpPhrase(rule.followUpTime));
  return lines.join("\n");
}

/** Whose rule it is, for what `ruleOf` gives. */
export const ruleSourcePhrase = ({source, group}, type) =>
  t(`rule.sources.${source}`, {name: group?.name ?? t(`types.${type}`)});

/** "Tue 2 March, 09:00", with the year when it is not this one. */
export function reminderTimePhrase(fireAt, {today, zone}) {
  const {epochDay, minutes} = wallClockAt(fireAt, zone);
  const style = yearOf(epochDay) === yearOf(today) ? "reminderDate" : "reminderDateYear";
  return `${formatDay(epochDay, style)}, ${formatTime(minutes)}`;
}
