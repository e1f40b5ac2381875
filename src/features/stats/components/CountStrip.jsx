import {View} from "react-native";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {textBasis} from "../../../shared/styles/textBasis";
import {withinTitle} from "../lib/listsBehind";
import {STRIP_DAYS} from "../lib/nearest";

const SPANS = {today: 0, week: 7, month: STRIP_DAYS};

/** The solid tile is the nearest one with something in it. */
export default function CountStrip({counts, openList}) {
  const {t} = useTranslation();
  const nearest = Object.keys(SPANS).find((name) => counts[name] > 0);
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(SPANS).map(([name, days]) => {
        const solid = name === nearest;
        return (
          <Touchable
            key={name}
            aria-label={`${withinTitle(days)}: ${t("stats.events", {count: counts[name]})}`}
            onPress={() => openList("within", days)}
            style={textBasis(days === 0 ? 4.5 : 5.75)}
            className={`shrink grow justify-between rounded-card border px-3 py-2 ${solid ? "border-accent-ink bg-accent-ink" : "border-line bg-card"}`}
          >
            <Typography variant="caption" tone={solid ? "onSolid" : "secondary"}>
              {withinTitle(days)}
            </Typography>
            <Typography variant="figure" tone={solid ? "onSolid" : "ink"}>
              {formatNumber(counts[name])}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
