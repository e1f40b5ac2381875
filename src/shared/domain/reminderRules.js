import {RULE_TYPES} from "./constants";
import {rememberEach} from "./remember";
import {isPaused} from "./tiers";

const DEFAULT_RULE = {enabled: true, timeOfDay: "09:00", leadDays: [0]};

/** Every type's rule, with the default for those that the user has not changed. */
export const rulesByType = rememberEach((reminderRules) => {
  const rules = {};
  for (const eventType of RULE_TYPES) rules[eventType] = {eventType, ...DEFAULT_RULE};
  for (const rule of reminderRules) rules[rule.eventType] = rule;
  // The Christmas reminder has a date and a switch of its own, and borrows only the time.
  rules.christmas = {...DEFAULT_RULE, timeOfDay: rules.notable.timeOfDay};
  return rules;
});

export const isRuleOn = (rule) => rule.enabled && rule.leadDays.length > 0;

/** The rule that reminds of an event, or null when it is off or paused. */
export function activeRuleOf(event, rules, tier) {
  const rule = event.reminderOverride ?? rules[event.type];
  return isRuleOn(rule) && !isPaused(event, tier) ? rule : null;
}
