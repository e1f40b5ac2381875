import Globe from "lucide-react-native/icons/globe";
import {useState} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import ChoiceSheet from "../../../shared/components/ChoiceSheet";
import DateField from "../../../shared/components/DateField";
import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {dateInputOf, isBlankDate, readDateInput} from "../../../shared/domain/dateInput";
import {partsOf} from "../../../shared/domain/days";
import {nameDayOfKey} from "../../../shared/domain/nameDayCalendars";
import {nameDaysFor} from "../../../shared/domain/nameDays";
import {formatDay} from "../../../shared/i18n/format";
import {useToday} from "../../../shared/lib/clock";
import {useSetting} from "../../../shared/stores/recordStore";
import {nameDayInputOf} from "../lib/personForm";
import ClearDateButton from "./ClearDateButton";
import NameDayChips from "./NameDayChips";

/**
 * `value` is a date input with the `key` of its calendar entry. A typed date has no key, and so
 * never moves. `birthday` is a date input too, and orders the suggestions.
 */
export default function NameDayField({name, nickname, birthday, value, onChange, error}) {
  const {t} = useTranslation();
  const today = useToday();
  const home = useSetting("country");
  const chosen = nameDayOfKey(value.key, today);
  const [country, setCountry] = useState(chosen?.country ?? home);
  const [choosing, setChoosing] = useState(false);
  const hasCalendar = NAME_DAY_COUNTRIES.includes(country);
  const born = birthday && readDateInput({...birthday, year: ""}).date;
  const suggestions = nameDaysFor({country, name, nickname, birthday: born, today});
  const blank = isBlankDate(value);

  let hint = null;
  if (chosen?.movable) hint = t("nameDays.movable", {date: formatDay(chosen.nextDay, "full")});
  else if (blank && hasCalendar && name.trim() && suggestions.length === 0) {
    hint = t("nameDays.notListed");
  }

  return (
    <View className="gap-1">
      <DateField
        label={t("types.nameday")}
        withYear={false}
        value={chosen?.movable ? dateInputOf(partsOf(chosen.nextDay)) : value}
        hint={hint}
        error={error}
        onChange={(date) => onChange({...date, year: "", key: null})}
      />
      <NameDayChips
        nameDays={suggestions}
        chosenRule={chosen?.rule}
        onChoose={(nameDay) => onChange(nameDayInputOf(nameDay))}
      />
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <Button
          compact
          kind="quiet"
          icon={Globe}
          label={
            hasCalendar
              ? t("nameDays.calendarOf", {country: t(`countries.${country}`)})
              : t("nameDays.chooseCalendar")
          }
          onPress={() => setChoosing(true)}
          className="max-w-full"
        />
        <ClearDateButton
          of={t("types.nameday")}
          value={value}
          onPress={() => onChange(nameDayInputOf(null))}
        />
      </View>
      {choosing && (
        <ChoiceSheet
          title={t("nameDays.calendar")}
          options={NAME_DAY_COUNTRIES.map((code) => ({value: code, label: t(`countries.${code}`)}))}
          value={country}
          onChange={setCountry}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
