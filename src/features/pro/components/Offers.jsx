import CloudOff from "@lucide/icons/icons/cloud-off";
import {useState} from "react";
import {ActivityIndicator, View} from "react-native";
import Button from "../../../shared/components/Button";
import Notice from "../../../shared/components/Notice";
import Typography from "../../../shared/components/Typography";
import {isLifetime, PLAN_BY_PRODUCT, PRODUCT_IDS} from "../../../shared/domain/plans";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useTheme} from "../../../shared/styles/theme";
import {usePrices} from "../hooks/usePrices";
import PlanOption from "./PlanOption";

/** The plans at the store's prices, with the terms of the chosen one above the button that buys it. */
export default function Offers({busy, onBuy}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {prices, retry} = usePrices();
  const [preferred, setPreferred] = useState("pro_yearly");
  if (!prices) {
    return <ActivityIndicator color={colors.accent} aria-label={t("billing.waiting")} />;
  }
  const onSale = PRODUCT_IDS.filter((productId) => prices[productId]);
  if (onSale.length === 0) {
    const message = t("billing.unreachable");
    return (
      <Notice icon={CloudOff} message={message} actionLabel={t("common.retry")} onAction={retry} />
    );
  }

  const chosen = onSale.includes(preferred) ? preferred : onSale[0];
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t("billing.plan")} className="gap-2">
        {onSale.map((productId) => (
          <PlanOption
            key={productId}
            plan={PLAN_BY_PRODUCT[productId]}
            price={prices[productId]}
            checked={productId === chosen}
            disabled={busy}
            onPress={() => setPreferred(productId)}
          />
        ))}
      </View>
      <Typography variant="detail" tone="secondary">
        {t(isLifetime(chosen) ? "paywall.termsOnce" : "paywall.termsRenewing")}
      </Typography>
      <Button
        label={t(isLifetime(chosen) ? "paywall.buy" : "paywall.subscribe")}
        disabled={busy}
        onPress={() => onBuy(chosen)}
      />
    </View>
  );
}
