// An event's own reminder in one cell. "on 18:30 0 7" is at 18:30, on the day and 7 days before.
// "advance 17:00" and "again 19:00" may follow, for the advance time and the follow-up.
import {reminderRuleSchema} from "../../../shared/domain/schemas";

const RULE = /^(on|off) (\S+)((?: \d+)*)(?: advance (\S+))?(?: again (\S+))?$/;

export const ruleTextOf = ({enabled, timeOfDay, leadDays, advanceTime, followUpTime}) =>
  [
    enabled ? "on" : "off",
    timeOfDay,
    ...leadDays,
    ...(advanceTime ? ["advance", advanceTime] : []),
    ...(followUpTime ? ["again", followUpTime] : []),
  ].join(" ");

/** The rule, or null when the text is none. */
export function ruleFromText(text, eventType) {
  const match = RULE.exec(
    text
      .toLowerCase()
      .replace(/[\s,]+/g, " ")
      .trim(),
  );
  if (!match) return null;
  const [, state, timeOfDay, leads, advanceTime, followUpTime] = match;
  const rule = {
    eventType,
    enabled: state === "on",
    timeOfDay,
    leadDays: leads.split(" ").slice(1).map(Number),
    ...(advanceTime && {advanceTime}),
    ...(followUpTime && {followUpTime}),
  };
  return reminderRuleSchema.safeParse(rule).data ?? null;
}
