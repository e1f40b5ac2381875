import {Fragment} from "react";
import {useTranslation} from "react-i18next";
import {Text} from "react-native";
import Typography from "../../../shared/components/Typography";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {useTheme} from "../../../shared/styles/theme";

const unbroken = (text) => text.replace(/ /g, "\u00A0");

/** What the colours mean. A screen reader skips it, because each day names its own types. */
export default function DotLegend({types}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  return (
    <Typography
      aria-hidden
      inHeader
      variant="caption"
      tone="secondary"
      className="border-t border-line px-5 py-2"
    >
      {types.map((type) => (
        <Fragment key={type}>
          <Text style={{color: hues[TRAITS[type].hue]}}>●</Text>
          {`${unbroken(` ${t(`types.${type}`)}  `)} `}
        </Fragment>
      ))}
    </Typography>
  );
}
