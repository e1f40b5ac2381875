import {useNavigation} from "@react-navigation/native";
import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {loadSampleFamily} from "../lib/loadSampleFamily";

export default function NoOneYet() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addPerson = useAddPerson();
  const {guard} = useFeature("transfer");
  return (
    <BlankSlate mascot={false} title={t("upcoming.empty")}>
      <Button label={t("upcoming.addFirst")} onPress={() => addPerson()} />
      <Button
        kind="outline"
        label={t("upcoming.import")}
        onPress={guard(() => navigation.navigate("Transfer"))}
      />
      {loadSampleFamily && (
        <Button kind="quiet" label={t("upcoming.sample")} onPress={loadSampleFamily} />
      )}
    </BlankSlate>
  );
}
