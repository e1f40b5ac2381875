import {View} from "react-native";
import Typography from "./Typography";

/** A label over an input, with its error or hint below. */
export default function Field({label, error, hint, children}) {
  return (
    <View className="gap-2">
      {label ? (
        <Typography variant="label" tone="secondary">
          {label}
        </Typography>
      ) : null}
      {children}
      {error || hint ? (
        <Typography
          variant="detail"
          tone={error ? "danger" : "caption"}
          role={error ? "alert" : undefined}
        >
          {error || hint}
        </Typography>
      ) : null}
    </View>
  );
}
