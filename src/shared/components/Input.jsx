import {createContext, useContext} from "react";
import {Platform, TextInput, View} from "react-native";
import {useTheme} from "../styles/theme";

/** A sheet provides the kind of text input that lifts it over the keyboard. */
export const TextInputContext = createContext({Box: TextInput});

/** A borderless text box. */
export default function Input({label, invalid, before, after, multiline, ...props}) {
  const {colors} = useTheme();
  const {Box} = useContext(TextInputContext);
  const border = invalid ? "border-danger" : "border-line";
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-card border bg-card px-4 web:focus-within:border-ink ${border}`}
    >
      {before}
      <Box
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.caption}
        style={{
          flex: 1,
          minWidth: 0,
          // The box around it shows the focus.
          outlineStyle: "solid",
          outlineWidth: 0,
          minHeight: multiline ? 96 : 46,
          paddingVertical: 10,
          color: colors.ink,
          fontFamily: "PretendardRegular",
          fontSize: Platform.OS === "web" ? "1rem" : 16,
          textAlignVertical: multiline ? "top" : "center",
        }}
        {...props}
      />
      {after}
    </View>
  );
}
