import {Platform, ScrollView, View} from "react-native";

// In a browser, a keyboard can scroll only what takes focus.
const FOCUS = Platform.OS === "web" ? {tabIndex: 0} : null;

/** Scrolling content with the screen's margin and the usual gap between its parts. */
export default function ScrollArea({children, ...props}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...FOCUS} {...props}>
      <View className="gap-5 px-5 pb-8 pt-1">{children}</View>
    </ScrollView>
  );
}
