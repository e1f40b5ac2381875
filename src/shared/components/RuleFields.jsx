import {TRAITS} from "../domain/eventTypes";
import {ruleErrorsOf} from "../domain/ruleErrors";
import {minutesOf, timeOfDayOf} from "../domain/zones";
import {followUpPhrase} from "../i18n/rulePhrase";
import {useTranslation} from "../i18n/useTranslation";
import LeadDaysField from "./LeadDaysField";
import RowGroup from "./RowGroup";
import SwitchRow from "./SwitchRow";
import TimeField from "./TimeField";

const SUGGESTED_ADVANCE_TIME = "17:00";

/** The evening, and at least two hours after the first reminder where the day allows. */
function suggestFollowUp(timeOfDay) {
  const minutes = Math.max(minutesOf("19:00"), minutesOf(timeOfDay) + 120);
  return timeOfDayOf(Math.min(minutes, minutesOf("23:59")));
}

/**
 * The lead days and times of a rule. `onChange` gets the fields that changed. The time for days
 * before is offered once the rule has such a day, or with `offersAdvanceTime`.
 */
export default function RuleFields({rule, onChange, offersAdvanceTime}) {
  const {t} = useTranslation();
  const {eventType, leadDays, timeOfDay, advanceTime, followUpTime} = rule;
  const errors = ruleErrorsOf(rule);
  const errorOf = (field) => errors?.[field] && t(errors[field]);
  const followUpAt = followUpTime ?? suggestFollowUp(timeOfDay);
  const timeField = (field, label) => (
    <TimeField
      label={label}
      value={rule[field]}
      error={errorOf(field)}
      onChange={(time) => onChange({[field]: time})}
    />
  );
  const switchFollowUp = (on) =>
    onChange(
      on
        ? {followUpTime: followUpAt, leadDays: [...new Set([0, ...leadDays])]}
        : {followUpTime: undefined},
    );

  return (
    <>
      <LeadDaysField
        value={leadDays}
        error={errorOf("leadDays")}
        onChange={(chosen) => onChange({leadDays: chosen})}
      />
      <RowGroup>
        {timeField("timeOfDay", t(advanceTime ? "rule.timeOnTheDay" : "rule.time"))}
        {Boolean(offersAdvanceTime || advanceTime || leadDays.at(-1) > 0) && (
          <SwitchRow
            label={t("rule.advance")}
            value={Boolean(advanceTime)}
            onChange={(on) => onChange({advanceTime: on ? SUGGESTED_ADVANCE_TIME : undefined})}
          />
        )}
        {advanceTime && timeField("advanceTime", t("rule.advanceTime"))}
        {TRAITS[eventType].celebration && (
          <SwitchRow
            label={followUpPhrase(followUpAt)}
            value={Boolean(followUpTime)}
            onChange={switchFollowUp}
          />
        )}
        {followUpTime && timeField("followUpTime", t("rule.followUpTime"))}
      </RowGroup>
    </>
  );
}
