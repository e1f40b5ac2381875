import Phone from "@lucide/icons/icons/phone";
import {useTranslation} from "../i18n/useTranslation";
import {dial} from "../lib/dial";
import {showError} from "../lib/showError";
import {UserError} from "../lib/userError";
import Icon from "./Icon";
import RowAction from "./RowAction";

/** Opens the dialler, and is disabled for a person without a number. */
export default function CallButton({person: {name, phone}, disabled, ...props}) {
  const {t} = useTranslation();
  return (
    <RowAction
      label={t("contact.call")}
      aria-label={`${t("contact.call")}: ${name}`}
      disabled={disabled || !/\d/.test(phone ?? "")}
      onPress={() => dial(phone).catch(() => showError(new UserError("contact.noApp")))}
      {...props}
    >
      <Icon as={Phone} tone="accent-ink" />
    </RowAction>
  );
}
