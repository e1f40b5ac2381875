import Plus from "@lucide/icons/icons/plus";
import {useNavigation} from "@react-navigation/native";
import {View} from "react-native";
import DashedRule from "../../../shared/components/DashedRule";
import IconButton from "../../../shared/components/IconButton";
import PersonRow from "../../../shared/components/PersonRow";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** The heading over a person's gifts. A tap opens their history and ideas. */
export default function RecipientRow({person, detail, onAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-1 pt-1">
      <DashedRule />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PersonRow
            person={person}
            detail={person.deceased ? t("person.inMemory") : detail}
            onPress={() => navigation.navigate("PersonGifts", {personId: person.id})}
          />
        </View>
        {!person.deceased && (
          <IconButton
            icon={Plus}
            label={t("gifts.addFor", {name: person.name})}
            onPress={() => onAdd(person.id)}
          />
        )}
      </View>
    </View>
  );
}
