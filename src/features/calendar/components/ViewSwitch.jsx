import {View} from "react-native";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const VIEWS = ["months", "year"];

/** Month by month or the whole year, and with `onPast` the way to events that are over. */
export default function ViewSwitch({view, onChange, onPast}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-5 pr-2">
      <View className="max-w-full">
        <ChipGroup
          label={t("tabs.Calendar")}
          options={VIEWS.map((value) => ({value, label: t(`calendar.views.${value}`)}))}
          value={view}
          onChange={onChange}
        />
      </View>
      {onPast && <Button compact kind="quiet" label={t("calendar.pastEvents")} onPress={onPast} />}
    </View>
  );
}
