import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock-alert";
import {useTranslation} from "react-i18next";
import Notice from "../../shared/components/Notice";
import {showError} from "../../shared/lib/showError";
import {useDevice} from "../../shared/stores/deviceStore";
import {notifier} from "../adapters/notifier";
import {askForPermission} from "../lib/permission";
import {replan, useReminders} from "../stores/reminderStore";

/**
 * What stands in the way of reminders, each with the button that fixes it. Without `all`, only what
 * stops them; with it, also what can delay them.
 */
export default function Obstacles({all}) {
  const {t} = useTranslation();
  const status = useReminders((reminders) => reminders.status);
  const failed = useReminders((reminders) => reminders.failed);
  const asked = useDevice((device) => device.permissionAsked);

  const settings = (topic, name) => ({
    actionLabel: t("obstacles.openSettings"),
    onAction: () => notifier.openSettings(topic, name).catch(showError),
  });
  const ask = {actionLabel: t("onboarding.allow"), onAction: askForPermission};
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
    all && granted && !status.exact && {kind: "exact", quiet: true, ...settings("exact")},
    all &&
      granted &&
      status.batterySaving && {kind: "battery", quiet: true, ...settings("battery")},
  ];

  return found.filter(Boolean).map(({kind, name, ...notice}) => (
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
}
