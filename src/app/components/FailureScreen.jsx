import {View} from "react-native";
import BlankSlate from "../../shared/components/BlankSlate";
import Button from "../../shared/components/Button";
import ScrollArea from "../../shared/components/ScrollArea";
import {useTranslation} from "../../shared/i18n/useTranslation";

/** `reason` names a pair of texts under `failure`. */
export default function FailureScreen({reason, onRetry}) {
  const {t} = useTranslation();
  return (
    <View className="flex-1 bg-page py-20">
      <ScrollArea>
        <BlankSlate title={t(`failure.${reason}.title`)} message={t(`failure.${reason}.message`)}>
          <Button label={t("common.retry")} onPress={onRetry} />
        </BlankSlate>
      </ScrollArea>
    </View>
  );
}
