import Search from "@lucide/icons/icons/search";
import X from "@lucide/icons/icons/x";
import {View} from "react-native";
import {useTranslation} from "../i18n/useTranslation";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Input from "./Input";

export default function SearchField({value, onChangeText, label}) {
  const {t} = useTranslation();
  const clear = (
    <View className="-mr-3">
      <IconButton
        icon={X}
        tone="caption"
        label={t("search.clear")}
        onPress={() => onChangeText("")}
      />
    </View>
  );
  return (
    <Input
      label={label ?? t("search.label")}
      placeholder={label ?? t("search.placeholder")}
      value={value}
      onChangeText={onChangeText}
      maxLength={60}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon as={Search} tone="caption" size={20} />}
      after={value ? clear : null}
    />
  );
}
