import X from "lucide-react-native/icons/x";
import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";
import {isBlankDate} from "../../../shared/domain/dateInput";

/** Empties an optional date. `of` names the date for screen readers. */
export default function ClearDateButton({of, value, onPress}) {
  const {t} = useTranslation();
  if (isBlankDate(value)) return null;
  const label = t("nameDays.clear");
  return (
    <Button
      compact
      kind="quiet"
      icon={X}
      label={label}
      aria-label={`${label}: ${of}`}
      onPress={onPress}
      className="max-w-full self-end"
    />
  );
}
