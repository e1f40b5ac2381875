import Check from "@lucide/icons/icons/check";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {PRO_FEATURES} from "../../../shared/domain/tiers";
import {useTranslation} from "../../../shared/i18n/useTranslation";

export default function Benefits() {
  const {t} = useTranslation();
  return (
    <RowGroup title={t("paywall.included")}>
      {PRO_FEATURES.map((feature) => (
        <View key={feature} className="flex-row items-center gap-3 py-2">
          <Icon as={Check} tone="accent-ink" size={18} />
          <Typography variant="detail" className="flex-1">
            {t(`paywall.features.${feature}`)}
          </Typography>
        </View>
      ))}
    </RowGroup>
  );
}
