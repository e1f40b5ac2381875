import {useState} from "react";
import {useTranslation} from "react-i18next";
import DateField from "../../../shared/components/DateField";
import Sheet from "../../../shared/components/Sheet";
import SwitchRow from "../../../shared/components/SwitchRow";
import {useDraft} from "../../../shared/hooks/useDraft";
import {formatTime} from "../../../shared/i18n/format";
import {useClock} from "../../../shared/lib/clock";
import {putRecord} from "../../../shared/stores/recordStore";
import {readReminderDate} from "../lib/christmasReminder";
import {dayMonthInputOf} from "../lib/giftForm";

export default function ChristmasReminderSheet({year, minutes, saved, onClose}) {
  const {t} = useTranslation();
  const {draft, edit, changed} = useDraft({
    enabled: saved?.enabled ?? true,
    date: dayMonthInputOf(saved?.reminderDate ?? `${year}-12-01`),
  });
  const [refusal, setRefusal] = useState(null);

  function submit() {
    const {enabled, date} = draft;
    const {zone} = useClock.getState();
    const {reminderDate, error} = readReminderDate(date, {year, minutes, zone, now: Date.now()});
    if (enabled && error) return setRefusal(error);
    putRecord("christmasSettings", {
      year,
      enabled,
      reminderDate: reminderDate ?? saved?.reminderDate,
    });
    return onClose();
  }

  function changeDate(date) {
    edit({date});
    setRefusal(null);
  }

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
          error={refusal && t(refusal)}
          hint={t("christmas.reminderHint", {year, time: formatTime(minutes)})}
          value={draft.date}
          onChange={changeDate}
        />
      )}
    </Sheet>
  );
}
