import ChartColumn from "@lucide/icons/icons/chart-no-axes-column";
import ChartPie from "@lucide/icons/icons/chart-pie";
import Users from "@lucide/icons/icons/users";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Row from "../../../shared/components/Row";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import Section from "./Section";

export default function LockedFigures({onUnlock}) {
  const {t} = useTranslation();
  return (
    <Section title={t("stats.locked.title")}>
      <View>
        <Row icon={ChartPie} label={t("stats.byType")} detail={t("stats.locked.byType")} />
        <Row icon={Users} label={t("stats.averageAge")} detail={t("stats.locked.averageAge")} />
        <Row icon={ChartColumn} label={t("stats.byMonth")} detail={t("stats.locked.byMonth")} />
      </View>
      <Button label={t("stats.locked.unlock")} onPress={onUnlock} />
    </Section>
  );
}
