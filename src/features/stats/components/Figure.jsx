import {View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {textBasis} from "../../../shared/styles/textBasis";

/** A large number with the words that say what it is. */
export default function Figure({value, label}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <Typography variant="figure" tone="accent">
        {value}
      </Typography>
      <Typography variant="detail" tone="secondary" style={textBasis(8)} className="shrink grow">
        {label}
      </Typography>
    </View>
  );
}
