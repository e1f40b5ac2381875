import {useState} from "react";
import {useTranslation} from "react-i18next";
import {useReminders} from "../../../notifications/stores/reminderStore";
import Button from "../../../shared/components/Button";
import Field from "../../../shared/components/Field";
import {wallClockAt} from "../../../shared/domain/zones";
import {formatDay, formatTime} from "../../../shared/i18n/format";
import {useClock} from "../../../shared/lib/clock";
import NotificationCard from "./NotificationCard";

const SHOWN = 4;

/** The scheduled notifications, word for word as they will fire. */
export default function NextReminders() {
  const {t} = useTranslation();
  const {zone} = useClock();
  const notifications = useReminders((reminders) => reminders.notifications);
  const [all, setAll] = useState(false);
  const shown = all ? notifications : notifications.slice(0, SHOWN);
  const rest = notifications.length - shown.length;
  return (
    <Field label={t("reminders.next")} hint={notifications.length === 0 && t("reminders.none")}>
      {shown.map(({id, fireAt, content}) => {
        const {day, minutes} = wallClockAt(fireAt, zone);
        return (
          <NotificationCard
            key={id}
            caption={`${formatDay(day, "weekdayDate")} · ${formatTime(minutes)}`}
            content={content}
          />
        );
      })}
      {rest > 0 && (
        <Button
          kind="quiet"
          label={t("common.showMore", {number: rest})}
          onPress={() => setAll(true)}
        />
      )}
    </Field>
  );
}
