import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Mascot from "../../../shared/components/Mascot";
import Typography from "../../../shared/components/Typography";

export default function MascotCorner() {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Mascot size={84} />
      <View className="shrink rounded-card border border-line bg-card px-4 py-3">
        <Typography variant="label" tone="secondary">
          {t("upcoming.greeting")}
        </Typography>
      </View>
    </View>
  );
}
