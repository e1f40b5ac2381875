import {useTranslation} from "react-i18next";
import TabPage from "../../../shared/components/TabPage";

export default function StatsScreen() {
  const {t} = useTranslation();
  return <TabPage title={t("tabs.Stats")} />;
}
