import {useTranslation} from "react-i18next";
import Page from "../../../shared/components/Page";
import Benefits from "../components/Benefits";

export default function PaywallScreen() {
  const {t} = useTranslation();
  return (
    <Page title={t("paywall.title")}>
      <Benefits />
    </Page>
  );
}
