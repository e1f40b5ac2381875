import {useState} from "react";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {searchNameDays} from "../../../shared/domain/nameDays";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import NameDayChips from "./NameDayChips";

/** Finds any name in a calendar, for someone who is listed under another, such as "Mum". */
export default function NameSearchSheet({country, onChoose, onClose}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState("");
  const found = searchNameDays({country, query, today: useToday()});

  function choose(nameDay) {
    onClose();
    onChoose(nameDay);
  }

  return (
    <Sheet title={t("nameDays.find")} onClose={onClose}>
      <TextField
        autoFocus
        label={t("nameDays.givenName")}
        hint={
          query.trim() && found.length === 0
            ? t("nameDays.notListed")
            : t("nameDays.calendarOf", {country: t(`countries.${country}`)})
        }
        maxLength={MAX_LENGTH.name}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <NameDayChips nameDays={found} first={6} onChoose={choose} />
    </Sheet>
  );
}
