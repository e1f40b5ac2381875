import {Children, useRef, useState} from "react";
import {ScrollView} from "react-native";

const CONTENT = {gap: 12, paddingHorizontal: 20, paddingBottom: 24};
// Once the user scrolls, sections are drawn this far ahead.
const DRAW_AHEAD = 500;

/** Draws its `first` children at once, and each later one as the end of the content comes into view. */
export default function SectionScroll({first, children}) {
  const sections = Children.toArray(children);
  const [count, setCount] = useState(first);
  const sizes = useRef({view: 0, content: Infinity, offset: 0});

  function update(changes) {
    const {view, content, offset} = Object.assign(sizes.current, changes);
    const nearEnd = content <= view + (offset > 0 ? offset + DRAW_AHEAD : 0);
    if (nearEnd && count < sections.length) setCount(count + 1);
  }

  return (
    <ScrollView
      testID="stats-sections"
      contentContainerStyle={CONTENT}
      scrollEventThrottle={50}
      onLayout={({nativeEvent}) => update({view: nativeEvent.layout.height})}
      onContentSizeChange={(_width, content) => update({content})}
      onScroll={({nativeEvent}) => update({offset: nativeEvent.contentOffset.y})}
    >
      {sections.slice(0, count)}
    </ScrollView>
  );
}
