import {View} from "react-native";
import Svg, {Path} from "react-native-svg";
import Icon from "../../../shared/components/Icon";
import Typography from "../../../shared/components/Typography";
import {formatDay} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import Section from "./Section";

// In the drawing's own units.
const STEP = 10;
const MARK = 7.5;
const STACKED_DOTS = 6;
const TYPES = Object.keys(EVENT_STYLES);

/** One path a type, with a mark for each event. On crowded days the dots become slices of a bar. */
function drawMarks(strip) {
  const most = Math.max(2, ...strip.map((types) => types.length));
  const crowded = most > STACKED_DOTS;
  const height = Math.min(most, STACKED_DOTS) * STEP;
  const unit = height / most;
  const paths = {};
  strip.forEach((types, offset) => {
    [...types].sort().forEach((type, level) => {
      const [x, y] = [(offset + 0.5) * STEP, height - (level + (crowded ? 0 : 0.5)) * unit];
      paths[type] =
        `${paths[type] ?? ""}M${x} ${y.toFixed(2)}v${crowded ? (-unit).toFixed(2) : 0.01}`;
    });
  });
  return {paths, height, cap: crowded ? "butt" : "round"};
}

export default function DayStrip({strip, today}) {
  const {t} = useTranslation();
  const {colors, hues} = useTheme();
  const {paths, height, cap} = drawMarks(strip);
  const [width, fullHeight] = [strip.length * STEP, height + 10];
  const ticks = strip.map(
    (_, offset) => `M${(offset + 0.5) * STEP} ${height + 3}v${offset % 7 ? 2 : 6}`,
  );
  const types = TYPES.filter((type) => paths[type]);
  const spoken = strip.flatMap(({length}, offset) =>
    length > 0 ? `${formatDay(today + offset)}: ${t("stats.events", {count: length})}` : [],
  );

  return (
    <Section title={t("stats.strip")}>
      <View accessible role="img" aria-label={spoken.join("; ")} className="gap-1">
        <View style={{aspectRatio: width / fullHeight}}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${fullHeight}`}>
            <Path
              d={ticks.join("")}
              stroke={colors.muted}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
            {types.map((type) => (
              <Path
                key={type}
                d={paths[type]}
                stroke={hues[EVENT_STYLES[type].hue]}
                strokeWidth={MARK}
                strokeLinecap={cap}
              />
            ))}
          </Svg>
        </View>
        <View className="flex-row justify-between gap-2">
          {[t("countdown.today"), formatDay(today + strip.length - 1, "short")].map((label) => (
            <Typography key={label} variant="caption" tone="caption" className="shrink">
              {label}
            </Typography>
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {types.map((type) => (
          <View key={type} className="max-w-full flex-row items-center gap-1">
            <Icon as={EVENT_STYLES[type].icon} color={hues[EVENT_STYLES[type].hue]} size={16} />
            <Typography variant="caption" tone="secondary" className="shrink">
              {t(`types.${type}`)}
            </Typography>
          </View>
        ))}
      </View>
    </Section>
  );
}
