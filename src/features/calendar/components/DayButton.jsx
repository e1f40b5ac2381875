import {Text} from "react-native";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {partsOf} from "../../../shared/domain/days";
import {formatDay} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import {typesOf} from "../lib/typesOf";

const DOTS_PER_LINE = 4;
const DOTS = {fontFamily: "PretendardRegular", fontSize: 8, lineHeight: 9, textAlign: "center"};

function labelOf(day, isToday, count, types) {
  return [
    isToday && t("countdown.today"),
    formatDay(day, "weekdayDate"),
    count > 0 && t("calendar.events", {count}),
    ...types.map((type) => t(`types.${type}`)),
  ]
    .filter(Boolean)
    .join(", ");
}

/** Today is a filled circle and the open day a ring. The dots are one text, to keep views few. */
export default function DayButton({day, occurrences = [], isToday, isOpen, onOpen}) {
  const {hues} = useTheme();
  const types = typesOf(occurrences);
  const ring = isOpen ? "border-accent" : "border-transparent";
  return (
    <Touchable
      aria-label={labelOf(day, isToday, occurrences.length, types)}
      onPress={() => onOpen(day)}
      className="min-h-12 flex-1 items-center"
    >
      <Typography
        variant="label"
        tone={isToday ? "onSolid" : types.length > 0 ? "ink" : "caption"}
        maxFontSizeMultiplier={2}
        className={`min-w-8 overflow-hidden rounded-card border py-[5px] text-center ${ring} ${isToday ? "bg-accent-ink" : "bg-transparent"}`}
      >
        {partsOf(day).day}
      </Typography>
      {types.length > 0 && (
        <Text aria-hidden allowFontScaling={false} style={DOTS}>
          {types.map((type, at) => (
            <Text key={type} style={{color: hues[EVENT_STYLES[type].hue]}}>
              {at > 0 && at % DOTS_PER_LINE === 0 ? "\n●" : "●"}
            </Text>
          ))}
        </Text>
      )}
    </Touchable>
  );
}
