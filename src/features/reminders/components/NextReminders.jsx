import NotificationCard from "../../../notifications/components/NotificationCard";
import {useReminders} from "../../../notifications/stores/reminderStore";
import Field from "../../../shared/components/Field";
import ShowMore from "../../../shared/components/ShowMore";
import {reminderTimePhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useClock} from "../../../shared/lib/clock";

const SHOWN_AT_FIRST = 4;

/** The scheduled notifications, word for word as they will fire. */
export default function NextReminders() {
  const {t} = useTranslation();
  const clock = useClock();
  const notifications = useReminders((reminders) => reminders.notifications);
  const renderCard = ({id, fireAt, content}) => (
    <NotificationCard key={id} caption={reminderTimePhrase(fireAt, clock)} content={content} />
  );
  return (
    <Field label={t("reminders.next")} hint={notifications.length === 0 && t("reminders.none")}>
      <ShowMore items={notifications} first={SHOWN_AT_FIRST}>
        {(shown) => shown.map(renderCard)}
      </ShowMore>
    </Field>
  );
}
