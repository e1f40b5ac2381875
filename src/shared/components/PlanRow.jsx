import Sparkles from "@lucide/icons/icons/sparkles";
import {PLAN_BY_PRODUCT} from "../domain/plans";
import {useTranslation} from "../i18n/useTranslation";
import {useDevice} from "../stores/deviceStore";
import Row from "./Row";

/** The tier, and on Pro the plan that was bought. */
export default function PlanRow({onPress}) {
  const {t} = useTranslation();
  const {tier, productId} = useDevice((device) => device.entitlement);
  const plan = PLAN_BY_PRODUCT[productId];
  const status = [t(`billing.tiers.${tier}`), plan && t(`billing.plans.${plan}`)];
  return (
    <Row
      icon={Sparkles}
      label={t("billing.plan")}
      detail={status.filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}
