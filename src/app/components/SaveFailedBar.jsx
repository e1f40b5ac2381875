import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import {View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import Notice from "../../shared/components/Notice";
import {useTranslation} from "../../shared/i18n/useTranslation";
import {saveRecords, useStorageStatus} from "../../shared/stores/recordStore";

/** Stays under every screen until the changes are stored. */
export default function SaveFailedBar() {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  if (!useStorageStatus((status) => status.saveFailed)) return null;
  return (
    <View className="bg-page px-5 pt-2" style={{paddingBottom: bottom + 8}}>
      <Notice
        icon={TriangleAlert}
        title={t("storage.saveFailed")}
        message={t("storage.saveFailedHelp")}
        actionLabel={t("common.retry")}
        onAction={saveRecords}
      />
    </View>
  );
}
