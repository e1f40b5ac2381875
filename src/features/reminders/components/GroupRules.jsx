import Tags from "@lucide/icons/icons/tags";
import {useNavigation} from "@react-navigation/native";
import FeatureRow from "../../../shared/components/FeatureRow";
import GroupDot from "../../../shared/components/GroupDot";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {sortByName} from "../../../shared/i18n/format";
import {leadsPhrase} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** The groups that have a rule of their own, and the way to give one to another. */
export default function GroupRules({groups}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t("reminders.groupRules")}>
      {sortByName(groups.filter(({reminder}) => reminder)).map(({id, name, color, reminder}) => (
        <Row
          key={id}
          leading={<GroupDot color={color} />}
          label={name}
          detail={leadsPhrase(reminder)}
          onPress={() => navigation.navigate("Group", {groupId: id})}
        />
      ))}
      <FeatureRow
        icon={Tags}
        label={t("reminders.addGroupRule")}
        detail={t("reminders.groupRuleExample")}
        feature="groups"
        route="Groups"
      />
    </RowGroup>
  );
}
