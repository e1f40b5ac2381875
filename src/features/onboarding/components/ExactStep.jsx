import {useEffect} from "react";
import {View} from "react-native";
import {notifier} from "../../../notifications/adapters/notifier";
import {useReminders} from "../../../notifications/stores/reminderStore";
import Button from "../../../shared/components/Button";
import Mascot from "../../../shared/components/Mascot";
import {formatTimeOfDay} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {showError} from "../../../shared/lib/showError";
import {finishOnboarding} from "../stores/onboardingActions";
import StepPage from "./StepPage";

/** Android's "Alarms & reminders" is a system setting. Coming back with it on ends onboarding. */
export default function ExactStep({steps, timeOfDay, onBack}) {
  const {t} = useTranslation();
  const exact = useReminders(({status}) => status?.exact);
  useEffect(() => {
    if (exact) finishOnboarding();
  }, [exact]);

  return (
    <StepPage
      step="exact"
      steps={steps}
      values={{time: formatTimeOfDay(timeOfDay)}}
      onBack={onBack}
      buttons={
        <>
          <Button
            label={t("obstacles.openSettings")}
            onPress={() => notifier.openSettings("exact").catch(showError)}
          />
          <Button compact kind="quiet" label={t("onboarding.skip")} onPress={finishOnboarding} />
        </>
      }
    >
      <View className="items-center py-2">
        <Mascot size={200} />
      </View>
    </StepPage>
  );
}
