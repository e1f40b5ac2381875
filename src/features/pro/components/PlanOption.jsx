import {View} from "react-native";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

export default function PlanOption({plan, price, checked, ...props}) {
  const {t} = useTranslation();
  const look = checked ? "border-accent bg-accent-soft" : "border-line bg-card";
  const dot = checked ? "border-[6px] border-accent" : "border border-muted";
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      className={`flex-row items-center gap-3 rounded-card border p-4 ${look}`}
      {...props}
    >
      <View className={`h-5 w-5 rounded-full bg-card ${dot}`} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="heading" className="max-w-full">
          {t(`billing.plans.${plan}`)}
        </Typography>
        <Typography tone="secondary" className="max-w-full">
          {t(`paywall.prices.${plan}`, {price})}
        </Typography>
      </View>
    </Touchable>
  );
}
