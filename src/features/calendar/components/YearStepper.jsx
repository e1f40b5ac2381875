import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import IconButton from "../../../shared/components/IconButton";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const FIRST_YEAR = 1900;
const LAST_YEAR = 2099;

export default function YearStepper({year, onChange, onToday}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between border-b border-line px-2">
      <View className="flex-row items-center">
        <IconButton
          repeatable
          icon={ChevronLeft}
          label={t("calendar.previousYear")}
          disabled={year <= FIRST_YEAR}
          onPress={() => onChange(year - 1)}
        />
        <Typography variant="heading" role="heading" aria-live="polite" className="px-1">
          {year}
        </Typography>
        <IconButton
          repeatable
          icon={ChevronRight}
          label={t("calendar.nextYear")}
          disabled={year >= LAST_YEAR}
          onPress={() => onChange(year + 1)}
        />
      </View>
      <Button compact kind="quiet" label={t("countdown.today")} onPress={onToday} />
    </View>
  );
}
