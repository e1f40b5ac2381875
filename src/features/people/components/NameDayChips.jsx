import Repeat from "lucide-react-native/icons/repeat";
import {useTranslation} from "react-i18next";
import ChipGroup from "../../../shared/components/ChipGroup";
import ShowMore from "../../../shared/components/ShowMore";
import {formatDate, formatDay} from "../../../shared/i18n/format";

const FIRST_SHOWN = 4;

// A movable day's date holds for one year only, so it is given with that year.
function optionOf(nameDay) {
  const {name, rule, movable, nextDay} = nameDay;
  return {
    value: rule,
    label: `${name} · ${movable ? formatDay(nextDay, "full") : formatDate(nameDay)}`,
    icon: movable ? Repeat : undefined,
  };
}

/** The calendar's suggestions, each a single tap. */
export default function NameDayChips({nameDays, chosenRule, onChoose}) {
  const {t} = useTranslation();
  if (nameDays.length === 0) return null;
  return (
    <ShowMore key={nameDays[0].name} items={nameDays} first={FIRST_SHOWN}>
      {(shown) => (
        <ChipGroup
          label={t("nameDays.suggestions")}
          options={shown.map(optionOf)}
          value={chosenRule}
          onChange={(rule) => onChoose(shown.find((nameDay) => nameDay.rule === rule))}
        />
      )}
    </ShowMore>
  );
}
