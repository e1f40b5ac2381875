import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Mascot from "../../../shared/components/Mascot";
import RegionRows from "../../../shared/components/RegionRows";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import StepPage from "./StepPage";

export default function WelcomeStep({steps, onChangeSettings, onNext}) {
  const {t} = useTranslation();
  return (
    <StepPage
      step="welcome"
      steps={steps}
      buttons={<Button label={t("onboarding.next")} onPress={onNext} />}
    >
      <View className="items-center py-2">
        <Mascot size={140} />
      </View>
      <RowGroup note={t("preferences.countryHint")}>
        <RegionRows onChange={onChangeSettings} />
      </RowGroup>
    </StepPage>
  );
}
