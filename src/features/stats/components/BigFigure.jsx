import {View} from "react-native";
import Typography from "../../../shared/components/Typography";
import {textBasis} from "../../../shared/styles/textBasis";

export default function BigFigure({value, label, children}) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View
        accessible
        aria-label={`${value} ${label}`}
        role="group"
        style={textBasis(9)}
        className="shrink grow"
      >
        <Typography variant="figure" tone="accent">
          {value}
        </Typography>
        <Typography variant="detail" tone="secondary">
          {label}
        </Typography>
      </View>
      {children}
    </View>
  );
}
