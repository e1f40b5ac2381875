import RulePreview from "../../../notifications/components/RulePreview";
import {askForPermission} from "../../../notifications/lib/permission";
import Button from "../../../shared/components/Button";
import RuleFields from "../../../shared/components/RuleFields";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {ruleErrorsOf} from "../../../shared/domain/ruleErrors";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {finishOnboarding, setCelebrationRule} from "../stores/onboardingActions";
import StepPage from "./StepPage";

/** One rule for all celebrations, and the request for notifications. */
export default function RuleStep({steps, rule, onChangeRule, onBack, onAsked}) {
  const {t} = useTranslation();
  const stored = useRecords(({reminderRules}) => rulesByType(reminderRules).birthday);
  const saveThen = (next) => ({
    errors: ruleErrorsOf(rule),
    toastErrors: true,
    async save() {
      if (rule !== stored) await setCelebrationRule(rule);
      await next();
    },
  });
  const allow = useSubmit(saveThen(() => askForPermission().then(onAsked)));
  const skip = useSubmit(saveThen(finishOnboarding));

  return (
    <StepPage
      step="permission"
      steps={steps}
      onBack={onBack}
      buttons={
        <>
          <Button label={t("onboarding.allow")} onPress={allow.submit} />
          <Button compact kind="quiet" label={t("onboarding.skip")} onPress={skip.submit} />
        </>
      }
    >
      <RuleFields rule={rule} onChange={onChangeRule} />
      <RulePreview rule={rule} />
    </StepPage>
  );
}
