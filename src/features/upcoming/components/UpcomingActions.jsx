import {useNavigation} from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import {useTranslation} from "react-i18next";
import IconButton from "../../../shared/components/IconButton";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useFeature} from "../../../shared/hooks/useFeature";

export default function UpcomingActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addPerson = useAddPerson();
  const {guard} = useFeature("allTypes");
  return (
    <>
      <IconButton
        icon={Users}
        label={t("person.everyone")}
        onPress={() => navigation.navigate("People")}
      />
      <IconButton
        icon={CalendarPlus}
        label={t("event.add")}
        onPress={guard(() => navigation.navigate("EventEdit"))}
      />
      <IconButton filled icon={Plus} label={t("person.add")} onPress={() => addPerson()} />
    </>
  );
}
