import {useNavigation} from "@react-navigation/native";
import Field from "../../../shared/components/Field";
import GroupChips from "../../../shared/components/GroupChips";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";

export default function GroupField({value, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {locked, guard} = useFeature("groups");
  const hasGroups = useRecords(({groups}) => groups.length > 0);
  return (
    <Field label={t("filter.group")}>
      {hasGroups ? (
        <GroupChips value={value} nullLabel={t("person.noGroup")} onChange={guard(onChange)} />
      ) : (
        <RowGroup>
          <Row
            label={t("person.createGroup")}
            locked={locked}
            onPress={guard(() => navigation.navigate("Groups"))}
          />
        </RowGroup>
      )}
    </Field>
  );
}
