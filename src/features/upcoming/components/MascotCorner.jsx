import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Mascot from "../../../shared/components/Mascot";
import Typography from "../../../shared/components/Typography";
import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {useSetting} from "../../../shared/stores/recordStore";
import TodayNames from "./TodayNames";

/** The mascot and its speech bubble: today's name day, or a greeting where there is no such card. */
export default function MascotCorner() {
  const {t} = useTranslation();
  const country = useSetting("country");
  const hasCard = useSetting("todayCard") && NAME_DAY_COUNTRIES.includes(country);
  return (
    <View className="flex-row items-center gap-3">
      <Mascot size={84} />
      <View
        className={`justify-center rounded-card border border-line bg-card px-4 py-3 ${hasCard ? "flex-1" : "shrink"}`}
      >
        <View
          className="absolute -left-[7px] h-3 w-3 border-b border-l border-line bg-card"
          style={{transform: [{rotate: "45deg"}]}}
        />
        {hasCard ? (
          <TodayNames country={country} />
        ) : (
          <Typography variant="label" tone="secondary">
            {t("upcoming.greeting")}
          </Typography>
        )}
      </View>
    </View>
  );
}
