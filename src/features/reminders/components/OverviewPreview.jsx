import {useMemo, useState} from "react";
import NotificationCard from "../../../notifications/components/NotificationCard";
import {previewOverview} from "../../../notifications/lib/preview";
import Field from "../../../shared/components/Field";
import {reminderTimePhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useClock} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {useRecords} from "../../../shared/stores/recordStore";

/** The first overview that this weekday and time would send. */
export default function OverviewPreview({weekday, timeOfDay}) {
  const {t} = useTranslation();
  const records = useRecords();
  const tier = useTier();
  const clock = useClock();
  const [now] = useState(Date.now);
  const preview = useMemo(
    () => previewOverview({weekday, timeOfDay}, {records, tier, now, zone: clock.zone}),
    [weekday, timeOfDay, records, tier, now, clock],
  );
  return (
    <Field label={preview && t("reminders.preview")} hint={t("reminders.overview.empty")}>
      {preview && (
        <NotificationCard
          caption={reminderTimePhrase(preview.fireAt, clock)}
          content={preview.content}
        />
      )}
    </Field>
  );
}
