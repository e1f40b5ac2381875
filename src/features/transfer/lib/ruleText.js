// An event's own reminder in one cell: "on 18:30 0 7" is at 18:30, on the day and 7 days before.
import {reminderRuleSchema} from "../../../shared/domain/schemas";

export const ruleTextOf = ({enabled, timeOfDay, leadDays}) =>
  [enabled ? "on" : "off", timeOfDay, ...leadDays].join(" ");

/** The rule, or null when the text is none. */
export function ruleFromText(text, eventType) {
  const [state, timeOfDay, ...leads] = text.toLowerCase().split(/[\s,]+/);
  const enabled = state === "on";
  const rule = {eventType, enabled, timeOfDay, leadDays: leads.map(Number)};
  return ((enabled || state === "off") && reminderRuleSchema.safeParse(rule).data) || null;
}
