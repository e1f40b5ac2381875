import ListFilter from "@lucide/icons/icons/list-filter";
import Users from "@lucide/icons/icons/users";
import X from "@lucide/icons/icons/x";
import {useNavigation} from "@react-navigation/native";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import IconButton from "../../../shared/components/IconButton";
import SearchField from "../../../shared/components/SearchField";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import FilterSheet from "./FilterSheet";

export default function SearchRow({query, onQuery, filter}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {group, groupId, type} = filter;
  const summary = [group?.name, type && t(`types.${type}`)].filter(Boolean).join(" · ");
  return (
    <View className="gap-2 pb-1.5 pl-5 pr-4">
      <View className="flex-row items-center">
        <View className="mr-1 flex-1">
          <SearchField value={query} onChangeText={onQuery} />
        </View>
        <IconButton
          icon={ListFilter}
          tone={filter.active ? "accent-ink" : "ink"}
          label={t("filter.title")}
          onPress={filter.open}
        />
        <IconButton
          icon={Users}
          label={t("person.everyone")}
          onPress={() => navigation.navigate("People")}
        />
      </View>
      {filter.active && (
        <Button
          compact
          kind="outline"
          icon={X}
          label={summary}
          aria-label={`${t("filter.clear")}: ${summary}`}
          onPress={filter.clear}
          className="max-w-full self-start"
        />
      )}
      {filter.editing && (
        <FilterSheet filter={{groupId, type}} onChange={filter.change} onClose={filter.close} />
      )}
    </View>
  );
}
