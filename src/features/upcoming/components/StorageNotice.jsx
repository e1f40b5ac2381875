import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import {useTranslation} from "react-i18next";
import Notice from "../../../shared/components/Notice";
import {useDevice} from "../../../shared/stores/deviceStore";
import {useStorageStatus} from "../../../shared/stores/recordStore";
import {useNavigation} from "@react-navigation/native";

/** Reports records that were set aside, or taken from the spare copy, until the user has seen it. */
export default function StorageNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setAside, damagedKeys, recovered} = useStorageStatus();
  const seen = useDevice((device) => device.seenUnreadable);
  const unreadable = setAside.length + damagedKeys.length;

  function review() {
    useDevice.update({seenUnreadable: unreadable});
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
      onAction={() => useStorageStatus.setState({recovered: false})}
    />
  );
}
