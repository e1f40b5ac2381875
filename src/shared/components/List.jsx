import {FlashList} from "@shopify/flash-list";
import {View} from "react-native";
import {KEYBOARD_SCROLL} from "./keyboardScroll";

const MARGINS = {paddingHorizontal: 20, paddingBottom: 24};
// With it on, a row added at the top, or a search, would leave the list scrolled past its start.
const FIXED_START = {disabled: true};

/** A cell's size can arrive after the list has shrunk. FlashList then throws, which ends a phone app. */
function Cell({index: _, onLayout, ...props}) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes("index out of bounds")) throw error;
    }
  }
  return <View cssInterop={false} onLayout={reportSize} {...props} />;
}

/** A virtualised list with the screen's margins. */
export default function List(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      contentContainerStyle={MARGINS}
      maintainVisibleContentPosition={FIXED_START}
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...KEYBOARD_SCROLL}
      {...props}
    />
  );
}
