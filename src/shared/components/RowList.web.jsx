import {useState} from "react";
import {FlatList} from "react-native";
import {KEYBOARD_SCROLL} from "./keyboardScroll";

const MARGINS = {paddingHorizontal: 20, paddingBottom: 24};

/**
 * `List` for many short rows. FlashList measures all its cells whenever one scrolls in, which costs a
 * browser more than recycling saves. Rows out of view wait until the list is scrolled.
 */
export default function RowList({getItemType: _, ...props}) {
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlatList
      contentContainerStyle={MARGINS}
      initialNumToRender={12}
      windowSize={scrolled ? 2 : 1}
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      {...KEYBOARD_SCROLL}
      {...props}
    />
  );
}
