import {View} from "react-native";
import Typography from "../../../shared/components/Typography";

/** A hairline card under its name. `bare` leaves the card out, and `action` sits beside the name. */
export default function Section({title, bare, action, children}) {
  const heading = (
    <Typography variant="heading" role="heading" className={action ? "shrink grow" : ""}>
      {title}
    </Typography>
  );
  return (
    <View className={bare ? "gap-2" : "gap-2 rounded-card border border-line bg-card px-4 py-3"}>
      {action ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          {heading}
          {action}
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}
