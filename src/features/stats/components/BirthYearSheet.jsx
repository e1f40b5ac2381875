import {useState} from "react";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {dateInputOf, readDateInput} from "../../../shared/domain/dateInput";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {formatDate} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {setBirthYear} from "../stores/statsActions";

export default function BirthYearSheet({event, name, onClose}) {
  const {t} = useTranslation();
  const [year, setYear] = useState("");
  const {date, error} = readDateInput(
    {...dateInputOf(event), year},
    {latest: useToday(), yearRequired: true},
  );
  const {submit, errorOf} = useSubmit({
    errors: {year: error},
    save() {
      setBirthYear(event.id, date.year);
      onClose();
    },
  });

  return (
    <Sheet title={name} onClose={onClose} onSubmit={submit} changed={year !== ""}>
      <TextField
        label={t("stats.birthYear")}
        hint={formatDate(event)}
        error={errorOf("year")}
        value={year}
        onChangeText={setYear}
        onSubmitEditing={submit}
        inputMode="numeric"
        maxLength={4}
        autoFocus
      />
    </Sheet>
  );
}
