import {ActivityIndicator, View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useTheme} from "../../../shared/styles/theme";

/** The spinner is native, so it keeps turning through the steps that cannot report a share. */
export default function JobProgress({share}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t("transfer.working");
  return (
    <View className="min-h-12 flex-row items-center justify-center gap-3">
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Typography variant="label" tone="secondary">
        {share > 0 ? formatNumber(share, {style: "percent"}) : label}
      </Typography>
    </View>
  );
}
