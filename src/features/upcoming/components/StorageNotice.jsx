import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import {useNavigation} from "@react-navigation/native";
import Notice from "../../../shared/components/Notice";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {reportError} from "../../../shared/lib/crashReports";
import {useDevice} from "../../../shared/stores/deviceStore";
import {useStorageStatus} from "../../../shared/stores/recordStore";

/** Reports records that were set aside, or taken from the spare copy, until the user has seen it. */
export default function StorageNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setAside, damagedKeys} = useStorageStatus();
  const seen = useDevice((device) => device.seenUnreadable);
  const recovered = useDevice((device) => device.recoveryToShow);
  const unreadable = setAside.length + damagedKeys.length;

  function review() {
    useDevice.update({seenUnreadable: unreadable}).catch(reportError);
    navigation.navigate("SetAside");
  }

  if (unreadable > seen) {
    return (
      <Notice
        icon={TriangleAlert}
        title={t("storage.setAside")}
        message={t("storage.setAsideHelp")}
        actionLabel={t("storage.review")}
        onAction={review}
      />
    );
  }
  if (!recovered) return null;
  return (
    <Notice
      icon={TriangleAlert}
      message={t("storage.recovered")}
      actionLabel={t("common.ok")}
      onAction={() => useDevice.update({recoveryToShow: false}).catch(reportError)}
    />
  );
}
