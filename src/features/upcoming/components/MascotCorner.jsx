import Gift from "@lucide/icons/icons/gift";
import {useNavigation} from "@react-navigation/native";
import {memo} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import DashedRule from "../../../shared/components/DashedRule";
import Mascot from "../../../shared/components/Mascot";
import Typography from "../../../shared/components/Typography";
import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {isNarrowScreen} from "../../../shared/styles/room";
import NoOneYet from "./NoOneYet";
import TodayNames from "./TodayNames";

const TAIL = {transform: [{rotate: "45deg"}]};

function Bubble({withMascot, children}) {
  return (
    <View className="flex-row items-center gap-2 pb-2">
      {withMascot && <Mascot size={isNarrowScreen() ? 44 : 60} />}
      <View className="min-h-11 flex-1 justify-center rounded-card border border-line bg-card py-1 pl-3.5 pr-1.5">
        {withMascot && (
          <View
            className="absolute -left-[7px] h-3 w-3 border-b border-l border-line bg-card"
            style={TAIL}
          />
        )}
        {children}
      </View>
    </View>
  );
}

/**
 * What parts today from the days to come: the mascot while it has something to say, the dashed rule,
 * and in an empty app the first steps. `quiet` leaves the name-day card without the mascot.
 */
export default memo(function MascotCorner({records, today, quiet, isEmpty, isFirst}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasGifts = !useFeature("gifts").locked && records.people.length > 0;
  const {todayCard, country} = records.settings;
  const hasCard = todayCard && NAME_DAY_COUNTRIES.includes(country);
  const speaks = hasCard || isEmpty;
  return (
    <View className={speaks && !isFirst ? "pt-3" : ""}>
      {speaks && (
        <Bubble withMascot={!quiet}>
          {hasCard ? (
            <TodayNames records={records} today={today} />
          ) : (
            <Typography variant="label" tone="secondary">
              {t("upcoming.greeting")}
            </Typography>
          )}
        </Bubble>
      )}
      {hasGifts ? (
        <View className={`-mb-2 -mr-3 flex-row items-center ${speaks ? "-mt-2" : ""}`}>
          <View className="flex-1">
            <DashedRule />
          </View>
          <Button
            compact
            kind="quiet"
            icon={Gift}
            label={t("settings.rows.Gifts")}
            onPress={() => navigation.navigate("Gifts")}
            className="shrink"
          />
        </View>
      ) : (
        speaks && <DashedRule />
      )}
      {isEmpty && <NoOneYet />}
    </View>
  );
});
