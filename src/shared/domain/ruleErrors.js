/** What keeps a reminder rule from being saved, as translation keys by field, or null. */
export function ruleErrorsOf({enabled, leadDays, timeOfDay, followUpTime}) {
  if (!enabled) return null;
  if (leadDays.length === 0) return {leadDays: "rule.noLead"};
  if (!followUpTime) return null;
  if (!leadDays.includes(0)) return {followUpTime: "rule.followUpNeedsDay"};
  return followUpTime > timeOfDay ? null : {followUpTime: "rule.followUpTooEarly"};
}
