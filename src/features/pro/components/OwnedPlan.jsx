import Button from "../../../shared/components/Button";
import PlanRow from "../../../shared/components/PlanRow";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useDevice} from "../../../shared/stores/deviceStore";
import {TAKES_PAYMENT} from "../lib/billing";
import {openPlanSettings} from "../stores/billingActions";

export default function OwnedPlan() {
  const {t} = useTranslation();
  const lifetime = useDevice(({entitlement}) => entitlement.lifetime);
  return (
    <>
      <RowGroup note={t(lifetime ? "paywall.termsOnce" : "paywall.termsRenewing")}>
        <PlanRow />
      </RowGroup>
      {(!lifetime || !TAKES_PAYMENT) && (
        <Button
          kind="outline"
          label={t(TAKES_PAYMENT ? "paywall.manage" : "paywall.backToFree")}
          onPress={openPlanSettings}
        />
      )}
    </>
  );
}
