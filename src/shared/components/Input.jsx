import {BottomSheetTextInput} from "@gorhom/bottom-sheet";
import {useContext} from "react";
import {Platform, TextInput, View} from "react-native";
import {useTheme} from "../styles/theme";
import {InsideSheet} from "./Sheet";

/** A borderless text box. In a sheet it becomes the kind that lifts the sheet over the keyboard. */
export default function Input({label, invalid, before, after, multiline, ...props}) {
  const {colors} = useTheme();
  const inSheet = useContext(InsideSheet);
  const Box = inSheet && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;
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
