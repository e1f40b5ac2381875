import {View} from "react-native";
import {textBasis} from "../styles/textBasis";
import Field from "./Field";
import Typography from "./Typography";

/** A label with a small input beside it, or under it when the two do not fit on a line. */
export default function InlineField({label, error, children}) {
  return (
    <View className="py-1">
      <Field error={error}>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Typography variant="strong" style={textBasis(6)} className="shrink grow">
            {label}
          </Typography>
          {children}
        </View>
      </Field>
    </View>
  );
}
