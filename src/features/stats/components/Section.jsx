import {View} from "react-native";
import Typography from "../../../shared/components/Typography";

/** A heading over a hairline card. `bare` leaves the card out. */
export default function Section({title, bare, children}) {
  return (
    <View className="gap-2 pt-1">
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      <View className={bare ? "" : "gap-3 rounded-card border border-line bg-card p-4"}>
        {children}
      </View>
    </View>
  );
}
