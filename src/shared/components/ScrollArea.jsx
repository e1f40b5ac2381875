import {ScrollView, View} from "react-native";
import {KEYBOARD_SCROLL} from "./keyboardScroll";

/** Scrolling content with the screen's margin and the usual gap between its parts. */
export default function ScrollArea({children, ...props}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...KEYBOARD_SCROLL} {...props}>
      <View className="gap-5 px-5 pb-8 pt-1">{children}</View>
    </ScrollView>
  );
}
