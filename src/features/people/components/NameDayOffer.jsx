import Plus from "@lucide/icons/icons/plus";
import {useNavigation} from "@react-navigation/native";
import Row from "../../../shared/components/Row";
import {nameDaysFor, soleNameDayFor} from "../../../shared/domain/nameDays";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {giveNameDay} from "../../../shared/stores/eventActions";
import {useNameDayCalendar} from "../hooks/useNameDayCalendar";
import {nameDayLabel} from "../lib/nameDayLabel";

/** For a person with no name day: one tap adds the one that fits, or opens the choice. */
export default function NameDayOffer({person: {id, name, nickname}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [country] = useNameDayCalendar();
  const lookup = {country, name, nickname, today: useToday()};
  const sole = soleNameDayFor(lookup);
  if (!sole && nameDaysFor(lookup).length === 0) return null;
  const add = () =>
    sole
      ? giveNameDay(id, sole)
      : navigation.navigate("EventEdit", {personId: id, type: "nameday"});
  return (
    <Row
      icon={Plus}
      label={t("nameDays.add")}
      detail={sole ? nameDayLabel(sole) : t("nameDays.several")}
      onPress={add}
    />
  );
}
