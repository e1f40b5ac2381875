import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {textBasis} from "../../../shared/styles/textBasis";
import {withinTitle} from "../lib/listsBehind";
import {STRIP_DAYS} from "../lib/nearest";

const SPANS = {today: 0, week: 7, month: STRIP_DAYS};

export default function CountStrip({counts, openList}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(SPANS).map(([name, days], index) => (
        <Touchable
          key={name}
          aria-label={`${withinTitle(days)}: ${t("stats.events", {count: counts[name]})}`}
          onPress={() => openList("within", days)}
          style={textBasis(5.25)}
          className={`shrink grow justify-between gap-3 rounded-card border p-3 ${index === 0 ? "border-accent-ink bg-accent-ink" : "border-line bg-card"}`}
        >
          <Typography variant="label" tone={index === 0 ? "onSolid" : "secondary"}>
            {withinTitle(days)}
          </Typography>
          <Typography variant="figure" tone={index === 0 ? "onSolid" : "ink"}>
            {formatNumber(counts[name])}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
