import DateTimePicker from "@react-native-community/datetimepicker";
import {useState} from "react";
import {Platform} from "react-native";
import {minutesOf, timeOfDayOf} from "../domain/zones";
import {formatTime, isAmerican} from "../i18n/format";
import {useTranslation} from "../i18n/useTranslation";
import {useTheme} from "../styles/theme";
import Button from "./Button";
import InlineField from "./InlineField";

const NEW_YEAR_2000 = Date.UTC(2000, 0, 1);

/** `value` is "HH:mm". The picker runs in UTC, since Date's own zone can be out of date. */
export default function TimeField({label, value, error, onChange}) {
  const {locale} = useTranslation();
  const {colors, scheme} = useTheme();
  const [open, setOpen] = useState(false);
  const minutes = minutesOf(value);
  const isDialog = Platform.OS === "android";

  function pick(_event, time) {
    if (isDialog) setOpen(false);
    onChange(timeOfDayOf(time.getUTCHours() * 60 + time.getUTCMinutes()));
  }

  return (
    <InlineField label={label} error={error}>
      {isDialog && (
        <Button
          compact
          kind="outline"
          label={formatTime(minutes)}
          aria-label={`${label}: ${formatTime(minutes)}`}
          onPress={() => setOpen(true)}
        />
      )}
      {(open || !isDialog) && (
        <DateTimePicker
          mode="time"
          display={isDialog ? "default" : "compact"}
          accessibilityLabel={label}
          timeZoneName="UTC"
          locale={locale}
          is24Hour={!isAmerican()}
          themeVariant={scheme}
          accentColor={colors["accent-ink"]}
          value={new Date(NEW_YEAR_2000 + minutes * 60000)}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </InlineField>
  );
}
