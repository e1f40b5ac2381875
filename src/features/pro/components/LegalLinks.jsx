import Constants from "expo-constants";
import {openURL} from "expo-linking";
import Button from "../../../shared/components/Button";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {showError} from "../../../shared/lib/showError";

/** The App Store asks for these beside a subscription. Each shows when the build has its address. */
export default function LegalLinks() {
  const {t} = useTranslation();
  return Object.entries(Constants.expoConfig?.extra?.legalLinks ?? {})
    .filter(([, url]) => typeof url === "string")
    .map(([name, url]) => (
      <Button
        key={name}
        compact
        kind="quiet"
        role="link"
        label={t(`paywall.links.${name}`)}
        onPress={() => openURL(url).catch(showError)}
      />
    ));
}
