import Repeat from "@lucide/icons/icons/repeat";
import ChipGroup from "../../../shared/components/ChipGroup";
import ShowMore from "../../../shared/components/ShowMore";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {nameDayLabel} from "../lib/nameDayLabel";

const optionOf = (nameDay) => ({
  value: nameDay.nameDayKey,
  label: nameDayLabel(nameDay),
  icon: nameDay.movable ? Repeat : undefined,
});

/** Name days to choose from, each a single tap. The `first` so many show at once. */
export default function NameDayChips({nameDays, first, chosenKey, onChoose}) {
  const {t} = useTranslation();
  if (nameDays.length === 0) return null;
  return (
    <ShowMore key={nameDays[0].name} items={nameDays} first={first}>
      {(shown) => (
        <ChipGroup
          label={t("nameDays.suggestions")}
          options={shown.map(optionOf)}
          value={chosenKey}
          onChange={(key) => onChoose(shown.find(({nameDayKey}) => nameDayKey === key))}
        />
      )}
    </ShowMore>
  );
}
