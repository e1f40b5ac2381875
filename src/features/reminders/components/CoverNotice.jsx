import ShieldCheck from "@lucide/icons/icons/shield-check";
import {notifier} from "../../../notifications/adapters/notifier";
import {useReminders} from "../../../notifications/stores/reminderStore";
import Notice from "../../../shared/components/Notice";
import {epochDayAt} from "../../../shared/domain/zones";
import {formatDay} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useClock} from "../../../shared/lib/clock";

export default function CoverNotice() {
  const {t} = useTranslation();
  const {zone, today} = useClock();
  const {notifications, coverEndsAt, failed} = useReminders();
  if (notifications.length === 0 || failed > 0) return null;
  // The last day that is covered whole.
  const date = coverEndsAt && formatDay(Math.max(today, epochDayAt(coverEndsAt, zone) - 1), "full");
  const help = notifier.worksWhenClosed
    ? date && t("reminders.coverHelp")
    : t("reminders.browserOnly");
  return (
    <Notice
      quiet
      icon={ShieldCheck}
      title={date ? t("reminders.coveredUntil", {date}) : t("reminders.allCovered")}
      message={help}
    />
  );
}
