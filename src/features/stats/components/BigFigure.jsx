import {View} from "react-native";
import Typography from "../../../shared/components/Typography";

export default function BigFigure({value, label, children}) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View
        accessible
        aria-label={`${value} ${label}`}
        role="group"
        className="shrink grow basis-[9rem]"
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
