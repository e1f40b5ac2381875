import {View} from "react-native";
import Typography from "./Typography";

/**
 * A label over an input, with its error, warning or hint below. `action` is a small button at the
 * end of the label's line.
 */
export default function Field({label, action, error, warning, hint, children}) {
  const note = error || warning || hint;
  const title = label ? (
    <Typography variant="label" tone="secondary" className={action ? "shrink grow" : undefined}>
      {label}
    </Typography>
  ) : null;
  return (
    <View className="gap-2">
      {action ? (
        <View className="flex-row flex-wrap items-center justify-end">
          {title}
          {action}
        </View>
      ) : (
        title
      )}
      {children}
      {note ? (
        <Typography
          variant="detail"
          tone={error ? "danger" : warning ? "accent" : "caption"}
          role={error || warning ? "alert" : undefined}
        >
          {note}
        </Typography>
      ) : null}
    </View>
  );
}
