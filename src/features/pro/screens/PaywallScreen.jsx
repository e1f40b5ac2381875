import Info from "@lucide/icons/icons/info";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Mascot from "../../../shared/components/Mascot";
import Notice from "../../../shared/components/Notice";
import Page from "../../../shared/components/Page";
import Typography from "../../../shared/components/Typography";
import {FREE_NOTABLE_DAYS, FREE_PEOPLE} from "../../../shared/domain/tiers";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useTier} from "../../../shared/stores/deviceStore";
import Benefits from "../components/Benefits";
import LegalLinks from "../components/LegalLinks";
import Offers from "../components/Offers";
import OwnedPlan from "../components/OwnedPlan";
import {useCheckout} from "../hooks/useCheckout";
import {TAKES_PAYMENT} from "../lib/billing";

const FREE_LIMITS = {unlimited: FREE_PEOPLE, allNotableDays: FREE_NOTABLE_DAYS};

/** `feature` is the one that led here, and heads the page. `restore` starts a restore at once. */
export default function PaywallScreen({route}) {
  const {t} = useTranslation();
  const {feature, restore} = route.params ?? {};
  const isPro = useTier() === "pro";
  const checkout = useCheckout(restore);
  const limit = FREE_LIMITS[feature];
  const pitch = feature ? t(`paywall.features.${feature}`) : t("paywall.pitch");
  return (
    <Page title={t("paywall.title")}>
      <View className="items-center gap-1">
        <Mascot size={80} />
        <Typography variant="title" className="max-w-full text-center">
          {isPro ? t("paywall.thanks") : pitch}
        </Typography>
        {!isPro && limit && (
          <Typography variant="detail" tone="secondary" className="text-center">
            {t("paywall.freeLimit", {limit})}
          </Typography>
        )}
      </View>
      {!TAKES_PAYMENT && <Notice quiet icon={Info} message={t("paywall.testBilling")} />}
      {isPro ? <OwnedPlan /> : <Offers busy={checkout.busy} onBuy={checkout.buy} />}
      <Button
        compact
        kind="quiet"
        label={t(checkout.busy ? "billing.waiting" : "billing.restore")}
        disabled={checkout.busy}
        onPress={checkout.restore}
      />
      <Benefits />
      <LegalLinks />
    </Page>
  );
}
