import DateTimePicker from "@react-native-community/datetimepicker";
import {useState} from "react";
import {useTranslation} from "react-i18next";
import {Platform} from "react-native";
import {minutesOf, timeOfDayOf} from "../domain/zones";
import {formatTime, isAmerican} from "../i18n/format";
import {useTheme} from "../styles/theme";
import Field from "./Field";
import PickerButton from "./PickerButton";

const NEW_YEAR_2000 = Date.UTC(2000, 0, 1);

/** `value` is "HH:mm". The picker runs in UTC, since Date's own zone can be out of date. */
export default function TimeField({label, value, onChange}) {
  const {i18n} = useTranslation();
  const {scheme} = useTheme();
  const [open, setOpen] = useState(false);
  const minutes = minutesOf(value);
  const isDialog = Platform.OS === "android";

  function pick(_event, time) {
    if (isDialog) setOpen(false);
    onChange(timeOfDayOf(time.getUTCHours() * 60 + time.getUTCMinutes()));
  }

  return (
    <Field label={label}>
      {isDialog && (
        <PickerButton label={label} value={formatTime(minutes)} onPress={() => setOpen(true)} />
      )}
      {(open || !isDialog) && (
        <DateTimePicker
          mode="time"
          display={isDialog ? "default" : "compact"}
          accessibilityLabel={label}
          style={{alignSelf: "flex-start"}}
          timeZoneName="UTC"
          locale={i18n.language}
          is24Hour={!isAmerican()}
          themeVariant={scheme}
          value={new Date(NEW_YEAR_2000 + minutes * 60000)}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
