// Which rule reminds of an event: its own, its person's group's, or its type's.
import {RULE_TYPES, TRAITS} from "./eventTypes";
import {byId} from "./lookups";
import {memoizeWeak} from "./memoize";
import {isPaused} from "./tiers";

const DEFAULT_RULE = {enabled: true, timeOfDay: "09:00", leadDays: [0]};

/** Every type's rule, with the default for those that the user has not changed. */
export const rulesByType = memoizeWeak((reminderRules) => {
  const rules = {};
  for (const eventType of RULE_TYPES) rules[eventType] = {eventType, ...DEFAULT_RULE};
  for (const rule of reminderRules) rules[rule.eventType] = rule;
  // The Christmas reminder has a date and a switch of its own, and borrows only the time.
  rules.christmas = {...DEFAULT_RULE, timeOfDay: rules.notable.timeOfDay};
  return rules;
});

export const isRuleOn = (rule) => rule.enabled && rule.leadDays.length > 0;

/** Gives `{rule, source, group}`, where `source` is "event", "group" or "type". */
export function ruleOf(event, {reminderRules, people, groups}) {
  if (event.reminderOverride) return {rule: event.reminderOverride, source: "event"};
  const rule = rulesByType(reminderRules)[event.type];
  const group = byId(groups).get(byId(people).get(event.personId)?.groupId);
  return group?.reminder && TRAITS[event.type].celebration && isRuleOn(rule)
    ? {rule: {...rule, ...group.reminder}, source: "group", group}
    : {rule, source: "type"};
}

/** The rule that reminds of an event, or null when it is off or paused. */
export function activeRuleOf(event, records, tier) {
  const {rule} = ruleOf(event, records);
  return isRuleOn(rule) && !isPaused(event, tier) ? rule : null;
}
