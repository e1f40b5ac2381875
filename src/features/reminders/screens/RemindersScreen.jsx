import BellRing from "@lucide/icons/icons/bell-ring";
import {notifier} from "../../../notifications/adapters/notifier";
import Obstacles from "../../../notifications/components/Obstacles";
import {useReminders} from "../../../notifications/stores/reminderStore";
import Button from "../../../shared/components/Button";
import Page from "../../../shared/components/Page";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {showError} from "../../../shared/lib/showError";
import {showToast} from "../../../shared/stores/toastStore";
import CoverNotice from "../components/CoverNotice";
import EventRules from "../components/EventRules";
import GroupRules from "../components/GroupRules";
import NextReminders from "../components/NextReminders";
import OverviewRow from "../components/OverviewRow";
import TypeRules from "../components/TypeRules";

export default function RemindersScreen() {
  const {t} = useTranslation();
  const {records, today, tier} = useVisibleRecords();
  const granted = useReminders(({status}) => status?.granted);

  const sendTest = () =>
    notifier
      .show("test", t("reminders.testTitle"), t("reminders.testBody"), {
        channel: "today",
        actions: [],
        data: {},
      })
      .then(() => showToast(t("reminders.testSent")), showError);

  return (
    <Page title={t("settings.rows.Reminders")}>
      <CoverNotice />
      <Obstacles all />
      <TypeRules records={records} tier={tier} />
      <OverviewRow overview={records.settings.weeklyOverview} />
      <GroupRules groups={records.groups} />
      <EventRules records={records} today={today} tier={tier} />
      <NextReminders />
      <Button
        kind="outline"
        icon={BellRing}
        label={t("reminders.sendTest")}
        disabled={!granted}
        onPress={sendTest}
      />
    </Page>
  );
}
