import Field from "../../shared/components/Field";
import {timeOfDayOfStep} from "../../shared/domain/reminderTimes";
import {formatTimeOfDay, leadPhrase} from "../../shared/i18n/rulePhrase";
import {useTranslation} from "../../shared/i18n/useTranslation";
import {useToday} from "../../shared/lib/clock";
import {useRecords} from "../../shared/stores/recordStore";
import {previewRule} from "../lib/preview";
import NotificationCard from "./NotificationCard";

/** The notifications that a type's rule would send, as it is being edited. */
export default function RulePreview({rule}) {
  const {t} = useTranslation();
  const previews = previewRule(rule, useRecords(), useToday());
  if (previews.length === 0) return null;

  const captionOf = (step) =>
    t("rule.summary", {
      time: formatTimeOfDay(timeOfDayOfStep(step, rule)),
      leads: step.followUp ? t("rule.ifNotWished") : leadPhrase(step.leadDays),
    });

  return (
    <Field label={t("reminders.preview")}>
      {previews.map((preview, at) => (
        <NotificationCard key={at} caption={captionOf(preview)} content={preview.content} />
      ))}
    </Field>
  );
}
