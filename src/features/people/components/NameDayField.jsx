import Globe from "@lucide/icons/icons/globe";
import Search from "@lucide/icons/icons/search";
import {useState} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import ChoiceSheet from "../../../shared/components/ChoiceSheet";
import DateField from "../../../shared/components/DateField";
import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {dateInputOf, isBlankDate, readDateInput} from "../../../shared/domain/dateInput";
import {partsOf} from "../../../shared/domain/days";
import {nameDayOfKey} from "../../../shared/domain/nameDayCalendars";
import {nameDaysFor} from "../../../shared/domain/nameDays";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {useNameDayCalendar} from "../hooks/useNameDayCalendar";
import {nameDayInputOf} from "../lib/nameDayInput";
import NameDayChips from "./NameDayChips";
import NameSearchSheet from "./NameSearchSheet";

/**
 * `value` is a date input with the `key` of its calendar entry. A typed date has no key, and so
 * never moves. `birthday` is a date input too, and orders the suggestions.
 */
export default function NameDayField({
  name,
  nickname,
  birthday,
  value,
  onChange,
  error,
  filledIn,
  renamed,
}) {
  const {t} = useTranslation();
  const today = useToday();
  const chosen = nameDayOfKey(value.key, today);
  const [usualCountry, chooseUsualCountry] = useNameDayCalendar();
  // A saved name day opens with the calendar that it came from.
  const [ownCountry, setOwnCountry] = useState(filledIn ? null : chosen?.country);
  const country = ownCountry ?? usualCountry;
  const [sheet, setSheet] = useState(null);
  const born = birthday && readDateInput({...birthday, year: ""}).date;
  const suggestions = nameDaysFor({country, name, nickname, birthday: born, today});
  const suggested = suggestions.find(({rule, month, day}) =>
    chosen ? rule === chosen.rule : month === value.month && day === Number(value.day),
  );
  const shown = {...(chosen?.movable ? dateInputOf(partsOf(chosen.nextDay)) : value), year: ""};
  const choose = (nameDay) => onChange(nameDayInputOf(nameDay));

  function chooseCountry(code) {
    setOwnCountry(null);
    chooseUsualCountry(code);
  }

  function hintOf() {
    if (renamed && !suggested && suggestions.length > 0) return t("nameDays.renamed");
    if (chosen?.movable) {
      return t("nameDays.movable", {date: formatDayUnbroken(chosen.nextDay, "full")});
    }
    if (filledIn) return t("nameDays.filledIn");
    if (!isBlankDate(shown) || !country || !name.trim()) return null;
    if (suggestions.length === 0) return t("nameDays.notListed");
    return suggestions.length > 1 ? t("nameDays.several") : null;
  }

  return (
    <View className="gap-1">
      <DateField
        label={t("types.nameday")}
        withYear={false}
        value={shown}
        hint={hintOf()}
        error={error}
        onChange={(date) => onChange({...date, year: "", key: null})}
        onClear={() => choose(null)}
      />
      <NameDayChips
        nameDays={chosen && !suggested ? [chosen, ...suggestions] : suggestions}
        first={4}
        chosenKey={chosen && (suggested ?? chosen).nameDayKey}
        onChoose={choose}
      />
      <View className="-mx-3 flex-row flex-wrap justify-between">
        {country && (
          <Button
            compact
            kind="quiet"
            icon={Search}
            label={t("nameDays.find")}
            onPress={() => setSheet("search")}
            className="max-w-full"
          />
        )}
        <Button
          compact
          kind="quiet"
          icon={Globe}
          label={
            country
              ? t("nameDays.calendarOf", {country: t(`countries.${country}`)})
              : t("nameDays.chooseCalendar")
          }
          onPress={() => setSheet("calendar")}
          className="max-w-full"
        />
      </View>
      {sheet === "search" && (
        <NameSearchSheet country={country} onChoose={choose} onClose={() => setSheet(null)} />
      )}
      {sheet === "calendar" && (
        <ChoiceSheet
          title={t("nameDays.calendar")}
          options={[
            ...NAME_DAY_COUNTRIES.map((code) => ({value: code, label: t(`countries.${code}`)})),
            {value: null, label: t("nameDays.noCalendar")},
          ]}
          value={country}
          onChange={chooseCountry}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}
