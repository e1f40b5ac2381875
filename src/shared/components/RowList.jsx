import {Fragment, memo, useCallback, useMemo, useState} from "react";
import List from "./List";

// Two blocks fill a phone's screen.
const BLOCK_SIZE = 8;
// The rest of the last block adds to it.
const DRAW_DISTANCE = 150;

/**
 * `List` for many short rows. FlashList renders and measures itself again for each cell that scrolls
 * in, which costs more than a row does, so a cell holds several. Rows out of view wait for a scroll.
 */
export default memo(function RowList({data, renderItem, getItemType, ...props}) {
  const [scrolled, setScrolled] = useState(false);
  const blockCount = Math.ceil(data.length / BLOCK_SIZE);
  const starts = useMemo(
    () => Array.from({length: blockCount}, (_, block) => block * BLOCK_SIZE),
    [blockCount],
  );
  const renderBlock = useCallback(
    ({item: start}) => {
      // A recycled cell reuses its first row for the new first row, its first heading likewise.
      const counts = {};
      return data.slice(start, start + BLOCK_SIZE).map((item) => {
        const type = getItemType(item);
        counts[type] = (counts[type] ?? 0) + 1;
        return <Fragment key={`${type} ${counts[type]}`}>{renderItem({item})}</Fragment>;
      });
    },
    [data, renderItem, getItemType],
  );
  return (
    <List
      data={starts}
      renderItem={renderBlock}
      drawDistance={scrolled ? DRAW_DISTANCE : 0}
      onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
});
