import {useState} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import {SafeAreaView} from "react-native-safe-area-context";
import {askForPermission} from "../../../notifications/lib/permission";
import Button from "../../../shared/components/Button";
import Mascot from "../../../shared/components/Mascot";
import RegionRows from "../../../shared/components/RegionRows";
import RowGroup from "../../../shared/components/RowGroup";
import ScrollArea from "../../../shared/components/ScrollArea";
import Typography from "../../../shared/components/Typography";
import {showError} from "../../../shared/lib/showError";
import {useDevice} from "../../../shared/stores/deviceStore";
import {changeSettings} from "../../../shared/stores/recordStore";

const STEPS = ["welcome", "permission"];

function finish() {
  // Stores the preselected language and country even when the user changed neither.
  changeSettings({});
  return useDevice.update({onboarded: true}).catch(showError);
}

export default function OnboardingScreen() {
  const {t} = useTranslation();
  const [step, setStep] = useState(STEPS[0]);
  const isWelcome = step === "welcome";
  return (
    <View className="flex-1 bg-page">
      <SafeAreaView style={{flex: 1}}>
        <ScrollArea>
          <View aria-hidden className="mt-10 flex-row justify-center gap-2">
            {STEPS.map((other) => (
              <View
                key={other}
                className={`h-2 rounded-full ${other === step ? "w-6 bg-accent" : "w-2 bg-fill"}`}
              />
            ))}
          </View>
          <View className="gap-2">
            <Typography variant="title" role="heading" className="text-center">
              {t(`onboarding.steps.${step}.title`)}
            </Typography>
            <Typography tone="secondary" className="text-center">
              {t(`onboarding.steps.${step}.message`)}
            </Typography>
          </View>
          <View className="items-center py-2">
            <Mascot size={isWelcome ? 140 : 200} />
          </View>
          {isWelcome && (
            <RowGroup note={t("preferences.countryHint")}>
              <RegionRows />
            </RowGroup>
          )}
        </ScrollArea>
        <View className="gap-2 px-5 py-3">
          {isWelcome ? (
            <Button label={t("onboarding.next")} onPress={() => setStep("permission")} />
          ) : (
            <>
              <Button
                label={t("onboarding.allow")}
                onPress={() => askForPermission().then(finish)}
              />
              <Button kind="quiet" label={t("onboarding.skip")} onPress={finish} />
            </>
          )}
        </View>
      </SafeAreaView>
    </View>
  );
}
