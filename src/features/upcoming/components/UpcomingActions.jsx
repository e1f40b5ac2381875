import BellRing from "@lucide/icons/icons/bell-ring";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import Plus from "@lucide/icons/icons/plus";
import {useNavigation} from "@react-navigation/native";
import {memo} from "react";
import {View} from "react-native";
import IconButton from "../../../shared/components/IconButton";
import ProMark from "../../../shared/components/ProMark";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";

export default memo(function UpcomingActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addPerson = useAddPerson();
  const {locked, guard} = useFeature("allTypes");
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={BellRing}
        label={t("upcoming.reminders")}
        onPress={() => navigation.navigate("Reminders")}
      />
      <ProMark shown={locked}>
        <IconButton
          icon={CalendarPlus}
          label={t("event.add")}
          onPress={guard(() => navigation.navigate("EventEdit"))}
        />
      </ProMark>
      <IconButton filled icon={Plus} label={t("person.add")} onPress={() => addPerson()} />
    </View>
  );
});
