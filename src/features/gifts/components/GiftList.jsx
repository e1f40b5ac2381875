import {useEffect} from "react";
import List from "../../../shared/components/List";
import SelectionBar from "../../../shared/components/SelectionBar";
import {useSelection} from "../../../shared/hooks/useSelection";
import {confirmGiftRemoval} from "../stores/giftActions";
import GiftRow from "./GiftRow";
import GiftSheet from "./GiftSheet";

/** Items from `giftLists`, with multi-select and the sheet from `useGiftSheet`. `view` names the list. */
export default function GiftList({items, view, sheet, header, empty, renderHeading}) {
  const selection = useSelection();
  // What was ticked in one list must not be deleted unseen from another.
  const {stop} = selection;
  useEffect(stop, [stop, view]);
  const renderItem = ({item}) =>
    item.gift ? (
      <GiftRow
        gift={item.gift}
        selected={selection.chosen?.has(item.gift.id)}
        onPress={selection.active ? selection.toggle : sheet.open}
        onLongPress={selection.toggle}
      />
    ) : (
      renderHeading(item)
    );
  return (
    <>
      <List
        data={items}
        extraData={selection.chosen}
        keyExtractor={({key}) => key}
        getItemType={({gift}) => (gift ? "gift" : "heading")}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={renderItem}
      />
      {selection.active && (
        <SelectionBar
          selection={selection}
          allIds={items.filter(({gift}) => gift).map(({gift}) => gift.id)}
          onDelete={confirmGiftRemoval}
        />
      )}
      {sheet.gift && <GiftSheet gift={sheet.gift} onClose={sheet.close} />}
    </>
  );
}
