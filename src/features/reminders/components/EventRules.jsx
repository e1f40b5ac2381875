import {useMemo, useState} from "react";
import EventRuleSheet from "../../../shared/components/EventRuleSheet";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import ShowMore from "../../../shared/components/ShowMore";
import TypeBadge from "../../../shared/components/TypeBadge";
import {byId} from "../../../shared/domain/lookups";
import {upcomingOccurrences} from "../../../shared/domain/occurrences";
import {isPaused} from "../../../shared/domain/tiers";
import {useFeature} from "../../../shared/hooks/useFeature";
import {celebrantOf, kindOf} from "../../../shared/i18n/phrases";
import {rulePhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {putRecord} from "../../../shared/stores/recordStore";

const SHOWN_AT_FIRST = 5;

/** The events to come that have a rule of their own, nearest first. */
export default function EventRules({records, today, tier}) {
  const {t} = useTranslation();
  const {openPaywall} = useFeature("allTypes");
  const [editingId, setEditingId] = useState(null);
  const editing = byId(records.events).get(editingId);
  const events = useMemo(
    () =>
      upcomingOccurrences(records, today)
        .map(({event}) => event)
        .filter((event) => event.reminderOverride),
    [records, today],
  );
  if (events.length === 0) return null;

  function renderRow(event) {
    const paused = isPaused(event, tier);
    const rule = paused ? t("common.paused") : rulePhrase(event.reminderOverride, event.type);
    return (
      <Row
        key={event.id}
        leading={<TypeBadge type={event.type} size={36} />}
        label={celebrantOf(event, records.people)}
        detail={`${kindOf(event)}\n${rule}`}
        locked={paused}
        onPress={paused ? openPaywall : () => setEditingId(event.id)}
      />
    );
  }

  return (
    <RowGroup title={t("reminders.eventRules")} note={t("reminders.eventRulesNote")}>
      <ShowMore items={events} first={SHOWN_AT_FIRST}>
        {(shown) => shown.map(renderRow)}
      </ShowMore>
      {editing && (
        <EventRuleSheet
          event={editing}
          title={celebrantOf(editing, records.people)}
          onSave={(reminderOverride) => putRecord("events", {...editing, reminderOverride})}
          onClose={() => setEditingId(null)}
        />
      )}
    </RowGroup>
  );
}
