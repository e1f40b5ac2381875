import {useNavigation} from "@react-navigation/native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import {useTranslation} from "react-i18next";
import PlanRow from "../../../shared/components/PlanRow";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";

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
