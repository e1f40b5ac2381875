import {useReminders} from "../../../notifications/stores/reminderStore";
import {hasEnded} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {nextReminderOf} from "../../../shared/domain/reminderTimes";
import {t} from "../../../shared/i18n/i18n";
import {reminderTimePhrase} from "../../../shared/i18n/rulePhrase";
import {useClock} from "../../../shared/lib/clock";
import {currentTier} from "../../../shared/stores/deviceStore";
import {useRecords} from "../../../shared/stores/recordStore";

/** Says when the first reminder of newly saved events will come, or why none will. */
export function savedMessage(isSavedEvent) {
  const records = useRecords.getState();
  const events = records.events.filter(isSavedEvent);
  if (events.length === 0) return t("saved.noDate");
  if (useReminders.getState().status?.granted === false) return t("saved.notAllowed");
  const clock = useClock.getState();
  const state = {records, tier: currentTier(), now: Date.now(), zone: clock.zone};
  const times = events
    .filter((event) => !hasEnded(event, byId(records.people).get(event.personId)))
    .flatMap((event) => nextReminderOf(event, state)?.fireAt ?? []);
  return times.length > 0
    ? t("saved.firstReminder", {time: reminderTimePhrase(Math.min(...times), clock)})
    : t("saved.noReminder");
}
