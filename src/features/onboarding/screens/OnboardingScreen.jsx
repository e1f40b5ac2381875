import {useRef, useState} from "react";
import {useReminders} from "../../../notifications/stores/reminderStore";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {useDraft} from "../../../shared/hooks/useDraft";
import {LANGUAGES} from "../../../shared/i18n/regions";
import {changeSettings, useRecords} from "../../../shared/stores/recordStore";
import ExactStep from "../components/ExactStep";
import RuleStep from "../components/RuleStep";
import WelcomeStep from "../components/WelcomeStep";
import {finishOnboarding} from "../stores/onboardingActions";

export default function OnboardingScreen() {
  const [step, setStep] = useState("welcome");
  const {draft: rule, edit} = useDraft(
    () => rulesByType(useRecords.getState().reminderRules).birthday,
  );
  const lacksExact = useReminders(({status}) => status?.exact === false);
  const steps = ["welcome", "permission", ...(lacksExact ? ["exact"] : [])];
  const hasSetCountry = useRef(false);

  /** The country follows the language until the user sets it. */
  function changeRegion(changes) {
    hasSetCountry.current ||= Boolean(changes.country);
    const {locale} = changes;
    const isNewLanguage = locale && locale !== useRecords.getState().settings.locale;
    const follows = isNewLanguage && !hasSetCountry.current;
    changeSettings(follows ? {locale, country: LANGUAGES[locale].country} : changes);
  }

  function afterAsking() {
    const {status} = useReminders.getState();
    return status?.granted && !status.exact ? setStep("exact") : finishOnboarding();
  }

  if (step === "welcome") {
    return (
      <WelcomeStep
        steps={steps}
        onChangeSettings={changeRegion}
        onNext={() => setStep("permission")}
      />
    );
  }
  if (step === "exact") {
    return (
      <ExactStep steps={steps} timeOfDay={rule.timeOfDay} onBack={() => setStep("permission")} />
    );
  }
  return (
    <RuleStep
      steps={steps}
      rule={rule}
      onChangeRule={edit}
      onBack={() => setStep("welcome")}
      onAsked={afterAsking}
    />
  );
}
