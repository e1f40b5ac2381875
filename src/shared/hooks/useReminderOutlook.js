import {useEffect, useState} from "react";
import {reminderOutlookOf} from "../domain/reminderOutlook";
import {reminderTimePhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import {useClock} from "../lib/clock";
import {useTier} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";

const MINUTE_MS = 60000;

/** An event's `reminderOutlookOf`, kept up to the minute, with its `time` and `why` in words. */
export function useReminderOutlook(event) {
  const {t} = useTranslation();
  const records = useRecords();
  const tier = useTier();
  const clock = useClock();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    const stopWatching = useClock.subscribe(() => setNow(Date.now()));
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [now]);

  const outlook = reminderOutlookOf(event, {records, tier, now, zone: clock.zone});
  const {reminder, reason} = outlook;
  const reasonKey = reason === "passed" && reminder ? "passedThisYear" : reason;
  return {
    ...outlook,
    time: reminder && reminderTimePhrase(reminder.fireAt, clock),
    why: reason && t(reason === "paused" ? "common.paused" : `rule.reasons.${reasonKey}`),
  };
}
