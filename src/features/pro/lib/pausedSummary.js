import {activeEvents, nextOccurrences} from "../../../shared/domain/occurrences";
import {activeRuleOf} from "../../../shared/domain/reminderRules";
import {t} from "../../../shared/i18n/i18n";
import {kindOf, nameOf} from "../../../shared/i18n/phrases";

const NAMED = 6;

/** Says which reminders Pro would send and Free does not, naming the soonest. */
export function pausedSummary(records, today) {
  const stopped = activeEvents(records).filter(
    (event) => activeRuleOf(event, records, "pro") && !activeRuleOf(event, records, "free"),
  );
  const paused = nextOccurrences(stopped, today);
  if (paused.length === 0) return t("lapse.nonePaused");
  const lines = paused
    .slice(0, NAMED)
    .map(({event}) => [...new Set([nameOf(event, records.people), kindOf(event)])].join(" · "));
  if (paused.length > NAMED) lines.push(t("lapse.more", {number: paused.length - NAMED}));
  return [t("lapse.paused"), "", ...lines].join("\n");
}
