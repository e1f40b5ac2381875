import RotateCcw from "@lucide/icons/icons/rotate-ccw";
import {useNavigation} from "@react-navigation/native";
import PlanRow from "../../../shared/components/PlanRow";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";

export default function ProRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <PlanRow onPress={() => navigation.navigate("Paywall")} />
      <Row
        icon={RotateCcw}
        label={t("billing.restore")}
        onPress={() => navigation.navigate("Paywall", {restore: true})}
      />
    </RowGroup>
  );
}
