import {View} from "react-native";
import Field from "./Field";

/** Rows in a hairline card, with an optional title above and a note below. */
export default function RowGroup({title, note, children}) {
  return (
    <Field label={title} hint={note}>
      <View className="rounded-card border border-line bg-card px-4 py-1">{children}</View>
    </Field>
  );
}
