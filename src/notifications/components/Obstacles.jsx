import BellOff from "@lucide/icons/icons/bell-off";
import Clock from "@lucide/icons/icons/clock-exclamation-point";
import Notice from "../../shared/components/Notice";
import {useTranslation} from "../../shared/i18n/useTranslation";
import {showError} from "../../shared/lib/showError";
import {useDevice} from "../../shared/stores/deviceStore";
import {notifier} from "../adapters/notifier";
import {askForPermission} from "../lib/permission";
import {replan, useReminders} from "../stores/reminderStore";
import HeldBackNotice from "./HeldBackNotice";

/**
 * What stands in the way of reminders, each with the button that fixes it. Without `all`, only what
 * stops them, and once the request for exact alarms; with it, also what can delay them.
 */
export default function Obstacles({all}) {
  const {t} = useTranslation();
  const status = useReminders((reminders) => reminders.status);
  const failed = useReminders((reminders) => reminders.failed);
  const asked = useDevice((device) => device.permissionAsked);
  const exactAsked = useDevice((device) => device.exactAlarmAsked);
  const heldBack = useReminders((reminders) => reminders.heldBack);

  const settings = (topic, name) => ({
    actionLabel: t("obstacles.openSettings"),
    onAction: () => notifier.openSettings(topic, name).catch(showError),
  });
  const ask = {actionLabel: t("onboarding.allow"), onAction: askForPermission};
  const stopAsking = () => useDevice.update({exactAlarmAsked: true}).catch(showError);
  const askOnce = {
    onAction: () => settings("exact").onAction().then(stopAsking),
    onDismiss: stopAsking,
  };
  const granted = status?.granted;
  const found = [
    granted === false && {kind: "permission", ...(asked ? settings("permission") : ask)},
    failed > 0 && {
      kind: "failed",
      actionLabel: t("common.retry"),
      onAction: () => replan("refill"),
    },
    ...(granted ? status.blockedChannels : []).map((name) => ({
      kind: "channel",
      name,
      ...settings("channel", name),
    })),
    (all || !exactAsked) &&
      granted &&
      !status.exact && {kind: "exact", quiet: true, ...settings("exact"), ...(!all && askOnce)},
    all &&
      granted &&
      status.batterySaving && {kind: "battery", quiet: true, ...settings("battery")},
  ];

  const notices = found.filter(Boolean).map(({kind, name, ...notice}) => (
    <Notice
      key={name ?? kind}
      icon={notice.quiet ? Clock : BellOff}
      title={t(`obstacles.${kind}.title`, {
        name: name && t(`notification.channels.${name}`),
      })}
      message={t(`obstacles.${kind}.message`)}
      {...notice}
    />
  ));
  return (
    <>
      {heldBack.length > 0 && <HeldBackNotice heldBack={heldBack} />}
      {notices}
    </>
  );
}
