import BellOff from "@lucide/icons/icons/bell-off";
import Notice from "../../shared/components/Notice";
import {byId} from "../../shared/domain/lookups";
import {activeEvents} from "../../shared/domain/occurrences";
import {formatDay} from "../../shared/i18n/format";
import {shorten} from "../../shared/i18n/namesPhrase";
import {celebrantOf} from "../../shared/i18n/phrases";
import {useTranslation} from "../../shared/i18n/useTranslation";
import {showError} from "../../shared/lib/showError";
import {useRecords} from "../../shared/stores/recordStore";
import {notifier} from "../adapters/notifier";
import {OVERVIEW} from "../lib/overviews";
import {forgetHeldBack} from "../stores/reminderStore";

const NAMED = 5;

/** Names the reminders that the system withheld, the latest first, and leads to its setting. */
export default function HeldBackNotice({heldBack}) {
  const {t} = useTranslation();
  const records = useRecords();
  const lines = heldBack
    .flatMap(({eventId, epochDay}) => {
      if (eventId === OVERVIEW.id) return {name: t("notification.channels.overview"), epochDay};
      const event = byId(activeEvents(records)).get(eventId);
      return event ? {name: celebrantOf(event, records.people), epochDay} : [];
    })
    .sort((a, b) => b.epochDay - a.epochDay)
    .map(({name, epochDay}) => `${name} · ${formatDay(epochDay)}`);
  if (lines.length === 0) return null;
  const {shown, more} = shorten(lines, NAMED);
  return (
    <Notice
      icon={BellOff}
      title={t("obstacles.heldBack.title")}
      message={[...shown, more, t("obstacles.heldBack.message")].filter(Boolean).join("\n")}
      actionLabel={t("obstacles.openSettings")}
      onAction={() => notifier.openSettings("background").then(forgetHeldBack, showError)}
      onDismiss={forgetHeldBack}
    />
  );
}
