import {useTranslation} from "react-i18next";
import TabPage from "../../../shared/components/TabPage";

export default function YearScreen() {
  const {t} = useTranslation();
  return <TabPage title={t("tabs.Calendar")} />;
}
