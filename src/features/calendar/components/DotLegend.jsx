import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {useTheme} from "../../../shared/styles/theme";

/** What the colours mean. A screen reader skips it, because each day names its own types. */
export default function DotLegend({types}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {types.map((type) => (
        <View key={type} className="max-w-full flex-row items-center gap-1.5">
          <View
            className="h-2 w-2 rounded-full"
            style={{backgroundColor: hues[TRAITS[type].hue]}}
          />
          <Typography variant="caption" tone="secondary" className="shrink">
            {t(`types.${type}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
