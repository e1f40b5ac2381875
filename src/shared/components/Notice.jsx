import X from "@lucide/icons/icons/x";
import {View} from "react-native";
import {useTranslation} from "../i18n/useTranslation";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Typography from "./Typography";

/** A banner that says what is wrong or worth knowing, with the button that deals with it. */
export default function Notice({icon, title, message, actionLabel, onAction, onDismiss, quiet}) {
  const {t} = useTranslation();
  return (
    <View
      role={quiet ? undefined : "alert"}
      className={`flex-row gap-3 rounded-card p-4 ${quiet ? "border border-line bg-card" : "bg-accent-soft"}`}
    >
      {icon && <Icon as={icon} tone={quiet ? "secondary" : "accent-ink"} size={22} />}
      <View className="flex-1 gap-1">
        {title ? <Typography variant="heading">{title}</Typography> : null}
        {message ? (
          <Typography variant="detail" tone="secondary">
            {message}
          </Typography>
        ) : null}
        {onAction && (
          <Button
            compact
            kind={quiet ? "outline" : "primary"}
            label={actionLabel}
            onPress={onAction}
            className="mt-2 max-w-full self-start"
          />
        )}
      </View>
      {onDismiss && (
        <View className="-mr-3 -mt-3">
          <IconButton icon={X} tone="secondary" label={t("common.close")} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
