import {useState} from "react";
import DateField from "../../../shared/components/DateField";
import Sheet from "../../../shared/components/Sheet";
import SwitchRow from "../../../shared/components/SwitchRow";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {formatTime} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useClock} from "../../../shared/lib/clock";
import {putRecord} from "../../../shared/stores/recordStore";
import {proposedDate, readReminderDate} from "../lib/christmasReminder";
import {isoDateInputOf} from "../lib/giftForm";

/** `saved` is the year's entry as it is stored now, if there is one. */
export default function ChristmasReminderSheet({year, minutes, saved, onClose}) {
  const {t} = useTranslation();
  const zone = useClock((clock) => clock.zone);
  const [now] = useState(Date.now);
  const timing = {year, minutes, zone, now};
  const {draft, edit, changed, changes} = useDraft(() => ({
    enabled: saved?.enabled ?? true,
    date: isoDateInputOf(
      saved?.enabled ? saved.reminderDate : proposedDate(saved?.reminderDate, timing),
    ),
  }));
  const {reminderDate, error} = readReminderDate(draft.date, timing);
  const isUntouched = Boolean(saved) && !changed;

  function save() {
    const {enabled = saved?.enabled ?? true, date} = changes();
    const keepsDate = !draft.enabled || (saved?.enabled && !date);
    if (!isUntouched) {
      putRecord("christmasSettings", {
        year,
        enabled,
        reminderDate: keepsDate ? saved?.reminderDate : reminderDate,
      });
    }
    onClose();
  }
  const {submit, errorOf} = useSubmit({
    errors: {date: draft.enabled && !isUntouched && error},
    save,
  });

  return (
    <Sheet
      title={t("christmas.reminder", {year})}
      changed={changed}
      onSubmit={submit}
      onClose={onClose}
    >
      <SwitchRow
        label={t("rule.enabled")}
        value={draft.enabled}
        onChange={(enabled) => edit({enabled})}
      />
      {draft.enabled && (
        <DateField
          label={t("event.date")}
          withYear={false}
          error={errorOf("date")}
          hint={t("christmas.reminderHint", {year, time: formatTime(minutes)})}
          value={draft.date}
          onChange={(date) => edit({date})}
        />
      )}
    </Sheet>
  );
}
