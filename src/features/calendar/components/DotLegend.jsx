import {Fragment} from "react";
import {ScrollView, Text} from "react-native";
import Typography from "../../../shared/components/Typography";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useTheme} from "../../../shared/styles/theme";

const FRAME = {flexGrow: 0, flexShrink: 0, maxHeight: 64, borderTopWidth: 1};

const unbroken = (text) => text.replace(/ /g, "\u00A0");

/**
 * What the colours mean. With large text it scrolls, and leaves the months their room. A screen
 * reader skips it, because each day names its own types.
 */
export default function DotLegend({types}) {
  const {t} = useTranslation();
  const {colors, hues} = useTheme();
  return (
    <ScrollView aria-hidden style={[FRAME, {borderColor: colors.line}]}>
      <Typography inHeader variant="caption" tone="secondary" className="px-5 py-1.5">
        {types.map((type) => (
          <Fragment key={type}>
            <Text style={{color: hues[TRAITS[type].hue]}}>●</Text>
            {`${unbroken(` ${t(`types.${type}`)}  `)} `}
          </Fragment>
        ))}
      </Typography>
    </ScrollView>
  );
}
