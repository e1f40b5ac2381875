import {useTranslation} from "react-i18next";
import Field from "../../shared/components/Field";
import {ruleErrorsOf} from "../../shared/domain/ruleErrors";
import {formatTimeOfDay, leadPhrase} from "../../shared/i18n/rulePhrase";
import {useToday} from "../../shared/lib/clock";
import {useRecords} from "../../shared/stores/recordStore";
import {previewRule} from "../lib/preview";
import NotificationCard from "./NotificationCard";

/** The notifications that a type's rule would send, as it is being edited. */
export default function RulePreview({rule}) {
  const {t} = useTranslation();
  const previews = previewRule(rule, useRecords(), useToday());
  if (ruleErrorsOf(rule)?.leadDays) return null;

  function captionOf({leadDays, followUp}) {
    const time = followUp
      ? rule.followUpTime
      : (leadDays > 0 && rule.advanceTime) || rule.timeOfDay;
    const leads = followUp ? t("rule.ifNotWished") : leadPhrase(leadDays);
    return t("rule.summary", {time: formatTimeOfDay(time), leads});
  }

  return (
    <Field label={t("reminders.preview")}>
      {previews.map((preview, at) => (
        <NotificationCard key={at} caption={captionOf(preview)} content={preview.content} />
      ))}
    </Field>
  );
}
