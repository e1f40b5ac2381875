import {FlashList} from "@shopify/flash-list";
import {KEYBOARD_SCROLL} from "./keyboardScroll";

const MARGINS = {paddingHorizontal: 20, paddingBottom: 24};
// With it on, a row added at the top, or a search, would leave the list scrolled past its start.
const FIXED_START = {disabled: true};

/** A virtualised list with the screen's margins. */
export default function List(props) {
  return (
    <FlashList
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
