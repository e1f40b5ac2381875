import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Svg, {Circle} from "react-native-svg";
import Row from "../../../shared/components/Row";
import TypeBadge from "../../../shared/components/TypeBadge";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import Section from "./Section";

const SIZE = 148;
const RING = 20;
const RADIUS = (SIZE - RING) / 2;
const AROUND = 2 * Math.PI * RADIUS;

/** A ring in the types' colours. The rows below it run in the ring's order and carry the figures. */
export default function TypeSplit({byType, openList}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const sumBefore = (end) => byType.slice(0, end).reduce((sum, {count}) => sum + count, 0);
  const total = sumBefore(byType.length);
  const gap = byType.length > 1 ? 3 : 0;
  const percent = (share) => formatNumber(share / 100, {style: "percent"});
  const spoken = byType
    .map(({type, share}) => `${t(`types.${type}`)}: ${percent(share)}`)
    .join("; ");

  return (
    <Section title={t("stats.byType")}>
      <View
        accessible
        role="img"
        aria-label={`${t("stats.events", {count: total})}. ${spoken}`}
        className="items-center justify-center self-center"
      >
        <Svg width={SIZE} height={SIZE}>
          {byType.map(({type, count}, index) => (
            <Circle
              key={type}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={hues[EVENT_STYLES[type].hue]}
              strokeWidth={RING}
              strokeDasharray={[Math.max(1, (count / total) * AROUND - gap), AROUND]}
              transform={`rotate(${(sumBefore(index) / total) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
        <Typography
          variant="figure"
          allowFontScaling={false}
          className="absolute"
          style={{fontSize: 26}}
        >
          {formatNumber(total)}
        </Typography>
      </View>
      <View>
        {byType.map(({type, count, share}) => (
          <Row
            key={type}
            leading={<TypeBadge type={type} size={32} />}
            label={t(`types.${type}`)}
            value={`${formatNumber(count)} · ${percent(share)}`}
            onPress={() => openList("type", type)}
          />
        ))}
      </View>
    </Section>
  );
}
